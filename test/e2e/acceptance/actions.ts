import type { Locator, Page } from "@playwright/test";

export function getPin(page: Page, name: string, state: string): Locator {
  return page.getByRole("button", { name: `${name}, ${state}`, exact: true });
}

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

/** Starts on ATM Detail. */
export async function reportFault(page: Page, comment = ""): Promise<void> {
  await clickButton(page, "Report not working");
  await page.getByRole("textbox", { name: "Comment" }).fill(comment);
  await clickButton(page, "Send report");
}
