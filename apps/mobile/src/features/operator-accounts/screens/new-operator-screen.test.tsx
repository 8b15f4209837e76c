import { screen, userEvent } from "@testing-library/react-native";

import { renderAsAdmin, selectBank } from "@test/admin-console";
import { pressButton } from "@test/press-button";
import { STAFF_PASSWORD, standInServer } from "@test/stand-in-server";

const EMAIL = "monetique@example.org";

async function fillOperatorForm() {
  const bank = standInServer.addBank({ name: "Ecobank" });
  await renderAsAdmin("/admin/operators");
  await pressButton("New operator");
  await userEvent.paste(await screen.findByLabelText("E-mail address"), EMAIL);
  await selectBank("Ecobank");
  return bank;
}

async function choosePassword(password: string) {
  await userEvent.press(screen.getByRole("tab", { name: "Password" }));
  await userEvent.paste(screen.getByLabelText("Password"), password);
}

test("lists the invited operator", async () => {
  await fillOperatorForm();

  await pressButton("Send the invitation");

  expect(await screen.findByRole("button", { name: EMAIL })).toHaveTextContent(/Invited/);
});

test("sends an invitation with its language and without an abandoned password", async () => {
  const bank = await fillOperatorForm();
  await choosePassword(STAFF_PASSWORD);
  await userEvent.press(screen.getByRole("tab", { name: "Invitation" }));
  await userEvent.press(screen.getByRole("radio", { name: "Invitation in French" }));

  await pressButton("Send the invitation");

  await screen.findByText(`Invitation sent to ${EMAIL}.`);
  expect(standInServer.getRequests("POST /admin/operators").map(({ body }) => body)).toEqual([
    { email: EMAIL, bank_id: bank.id, language: "fr" },
  ]);
});

test("creates an operator with a password", async () => {
  await fillOperatorForm();
  await choosePassword(STAFF_PASSWORD);

  await pressButton("Create the account");

  await screen.findByText(`Account created for ${EMAIL}.`);
  expect(standInServer.staff[1]).toMatchObject({ email: EMAIL, password: STAFF_PASSWORD });
});

test("requires the password when no invitation is sent", async () => {
  await fillOperatorForm();
  await choosePassword("");

  await pressButton("Create the account");

  expect(await screen.findByRole("alert")).toHaveTextContent("This field is required.");
});

test.each([
  ["email", "unique", "An account already exists with this address.", EMAIL],
  ["password", "password_too_short", "Too short: use at least 10 characters.", "zx9"],
])("shows the %s error %s on its field", async (fieldName, code, message, expectedValue) => {
  standInServer.forceRefusal("POST /admin/operators", "validation_error", {
    field_errors: { [fieldName]: [code] },
  });
  await fillOperatorForm();
  await choosePassword("zx9");

  await pressButton("Create the account");

  expect(await screen.findByHintText(message)).toHaveDisplayValue(expectedValue);
});

test("stays on the list when the creation completes after the admin has gone back", async () => {
  const releaseRequests = standInServer.holdRequests("POST /admin/operators");
  await fillOperatorForm();
  await pressButton("Send the invitation");
  await pressButton("Back");

  releaseRequests();

  await screen.findByText(`Invitation sent to ${EMAIL}.`);
  expect(screen.getByRole("heading", { name: "Operators" })).toBeVisible();
});

test("lists an operator whose creation response was lost", async () => {
  standInServer.forceLostResponse("POST /admin/operators");
  await fillOperatorForm();
  await pressButton("Send the invitation");
  await screen.findByText("No connection, try again");

  await pressButton("Back");
  await pressButton("Discard");

  expect(await screen.findByRole("button", { name: EMAIL })).toBeVisible();
});
