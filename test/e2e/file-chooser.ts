import type { Page } from "@playwright/test";

type ChosenFile = { name: string; mimeType: string; buffer: Buffer };

export function createCsvFile(lines: string[]): ChosenFile {
  return { name: "liste-gab.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\r\n")) };
}

/** The page's own screenshot is a real image that needs no fixture file. */
export async function createImageFile(page: Page): Promise<ChosenFile> {
  return { name: "photo.png", mimeType: "image/png", buffer: await page.screenshot() };
}

export async function chooseFile(page: Page, buttonName: string, file: ChosenFile): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await chooser).setFiles(file);
}
