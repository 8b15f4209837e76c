import { screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "@test/render-app";
import { STAFF_PASSWORD, standInServer } from "@test/stand-in-server";

const EMAIL = "monetique@example.org";

async function fillOperatorForm() {
  const bank = standInServer.addBank({ name: "Ecobank" });
  await renderApp("/admin/operators", { signedInAs: standInServer.addAdmin() });
  await userEvent.press(screen.getByRole("button", { name: "Add an operator" }));
  await userEvent.paste(await screen.findByLabelText("E-mail address"), EMAIL);
  await userEvent.press(screen.getByRole("button", { name: "Bank" }));
  await userEvent.press(await screen.findByRole("radio", { name: "Ecobank" }));
  return bank;
}

async function choosePassword(password: string) {
  await userEvent.press(screen.getByRole("tab", { name: "Password" }));
  await userEvent.paste(screen.getByLabelText("Password"), password);
}

test("lists the invited operator", async () => {
  await fillOperatorForm();

  await userEvent.press(screen.getByRole("button", { name: "Send the invitation" }));

  expect(await screen.findByRole("button", { name: EMAIL })).toHaveTextContent(/Invited/);
});

test("sends an invitation with its language and without an abandoned password", async () => {
  const bank = await fillOperatorForm();
  await choosePassword(STAFF_PASSWORD);
  await userEvent.press(screen.getByRole("tab", { name: "Invitation" }));
  await userEvent.press(screen.getByRole("radio", { name: "Invitation in French" }));

  await userEvent.press(screen.getByRole("button", { name: "Send the invitation" }));

  await screen.findByText(`Invitation sent to ${EMAIL}.`);
  expect(standInServer.getRequests("POST /admin/operators").map(({ body }) => body)).toEqual([
    { email: EMAIL, bank_id: bank.id, language: "fr" },
  ]);
});

test("creates an operator with a password", async () => {
  await fillOperatorForm();
  await choosePassword(STAFF_PASSWORD);

  await userEvent.press(screen.getByRole("button", { name: "Create the account" }));

  await screen.findByText(`Account created for ${EMAIL}.`);
  expect(standInServer.staff[1]).toMatchObject({ email: EMAIL, password: STAFF_PASSWORD });
});

test("requires the password when no invitation is sent", async () => {
  await fillOperatorForm();
  await choosePassword("");

  await userEvent.press(screen.getByRole("button", { name: "Create the account" }));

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

  await userEvent.press(screen.getByRole("button", { name: "Create the account" }));

  expect(await screen.findByHintText(message)).toHaveDisplayValue(expectedValue);
});
