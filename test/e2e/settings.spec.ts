import { expect, test } from "./harness";

test("erasing my comments removes the text and keeps the cooldown", async ({ api, openApp }) => {
  const atm = await api.createAtm();
  const page = await openApp(`/atm/${atm.id}`);
  await page.getByRole("button", { name: "Report not working" }).click();
  await page.getByRole("textbox", { name: "Comment" }).fill("Écran noir");
  await page.getByRole("button", { name: /^Send/ }).click();
  await expect(page.getByRole("button", { name: "Comment options" })).toBeVisible();

  await page.goto(new URL("/settings", page.url()).href);
  await page.getByRole("button", { name: "Erase my comments" }).click();
  await page.getByRole("button", { name: "Erase all" }).click();
  await expect(page.getByText("Your comments are erased.")).toBeVisible();
  await page.goBack();

  await expect(page.getByText("No recent comments.")).toBeVisible();
  await expect(page.getByText(/Next report in/)).toBeVisible();
});
