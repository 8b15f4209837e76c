import { screen } from "@testing-library/react-native";

import { renderAsAdmin, selectBank } from "@test/admin-console";
import { pressButton } from "@test/press-button";
import { standInServer, type StoredStaff } from "@test/stand-in-server";

async function openOperator(fields: Partial<StoredStaff> = {}) {
  const operator = standInServer.addOperator(fields);
  standInServer.addBank({ name: "Coris Bank" });
  await renderAsAdmin("/admin/operators");
  await pressButton(operator.email);
  return operator;
}

test("lists the operator under its new bank after a reassignment", async () => {
  const { email } = await openOperator();
  await selectBank("Coris Bank");

  await pressButton("Save");

  expect(await screen.findByRole("button", { name: email })).toHaveTextContent(/Coris Bank/);
});

test.each([
  ["Deactivate", true, "Deactivated"],
  ["Reactivate", false, "Active"],
])("%s changes the status after confirmation", async (action, active, expectedStatus) => {
  const operator = await openOperator({ active });

  await pressButton(`${action} the account`);
  await pressButton(action);

  expect(await screen.findByText(expectedStatus)).toBeVisible();
  expect(operator.active).toBe(!active);
});

test("resends a pending invitation", async () => {
  standInServer.respondWith("POST /admin/operators/{id}/invitation", undefined);
  const { email } = await openOperator({ password: null });

  await pressButton("Resend the invitation");
  await pressButton("Resend");

  expect(await screen.findByText(`Invitation sent to ${email}.`)).toBeOnTheScreen();
});

test("offers no invitation to an operator that has a password", async () => {
  await openOperator();

  await screen.findByRole("button", { name: "Deactivate the account" });
  expect(screen.queryByText("Resend the invitation")).toBeNull();
});

test("says that an unknown operator does not exist", async () => {
  await renderAsAdmin("/admin/operators/unknown");

  expect(await screen.findByText("This item no longer exists.")).toBeVisible();
});

test("stays on the list when a reassignment completes after the admin has gone back", async () => {
  const releaseRequests = standInServer.holdRequests("PATCH /admin/operators/{id}");
  await openOperator();
  await selectBank("Coris Bank");
  await pressButton("Save");
  await pressButton("Back");

  releaseRequests();

  await screen.findByText("Operator assigned to Coris Bank.");
  expect(screen.getByRole("heading", { name: "Operators" })).toBeVisible();
});
