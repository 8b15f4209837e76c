import { expect, test } from "./harness";

test("an admin invites an operator", async ({ api, openApp }) => {
  await api.createBank({ name: "Ecobank" });
  const page = await openApp("/admin/operators", { signedInAs: await api.createAdmin() });

  await page.getByRole("button", { name: "New operator" }).click();
  await page.getByLabel("E-mail address").fill("Monetique@example.org");
  await page.getByRole("button", { name: "Bank", exact: true }).click();
  await page.getByRole("radio", { name: "Ecobank" }).click();
  await page.getByRole("button", { name: "Send the invitation" }).click();

  await expect(page.getByRole("button", { name: "monetique@example.org" })).toContainText(
    "Invited",
  );
});

test("a deactivated operator returns to sign-in on its next request", async ({ api, openApp }) => {
  const operator = await api.createOperator({ bank_id: (await api.createBank()).id });
  const operatorPage = await openApp("/account", { signedInAs: operator });
  await operatorPage.getByRole("switch").waitFor();
  const adminPage = await openApp(`/admin/operators/${operator.id}`, {
    signedInAs: await api.createAdmin(),
  });
  await adminPage.getByRole("button", { name: "Deactivate the account" }).click();
  await adminPage.getByRole("button", { name: "Deactivate", exact: true }).click();
  await adminPage.getByText("Account deactivated.").waitFor();

  await operatorPage.getByRole("switch").click();

  await expect(operatorPage.getByRole("button", { name: "Sign in" })).toBeVisible();
});
