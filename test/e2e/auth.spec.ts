import type { Page } from "@playwright/test";

import { expect, STAFF_PASSWORD, test } from "./harness";

const NEW_PASSWORD = "karité du plateau";

async function signIn(page: Page, email: string, password: string) {
  await page.getByLabel("E-mail address").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
}

test("an admin signs in from Settings, and Back skips the sign-in screen", async ({
  api,
  openApp,
}) => {
  await api.createAdmin({ email: "admin@example.org" });
  const page = await openApp("/settings");
  await page.getByRole("button", { name: "Bank area" }).click();

  await signIn(page, " Admin@Example.org ", STAFF_PASSWORD);
  await expect(page.getByRole("heading", { name: "Admin Console" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("an operator signs in again with a changed password", async ({ api, openApp }) => {
  const bank = await api.createBank({ name: "Ecobank" });
  const operator = await api.createOperator({ bank_id: bank.id });
  const page = await openApp("/account", { signedInAs: operator });
  await page.getByRole("button", { name: "Change password" }).click();
  await page.getByLabel("Current password").fill(STAFF_PASSWORD);
  await page.getByLabel("New password").fill(NEW_PASSWORD);
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByLabel("Sign out").click();

  await signIn(page, operator.email, NEW_PASSWORD);

  await expect(page.getByRole("heading", { name: "Ecobank" })).toBeVisible();
});
