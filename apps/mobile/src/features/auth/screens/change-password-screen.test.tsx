import { screen, userEvent } from "@testing-library/react-native";

import { deviceState, setAppState } from "@test/device";
import { renderApp } from "@test/render-app";
import { STAFF_PASSWORD, standInServer } from "@test/stand-in-server";

const NEW_PASSWORD = " karité du plateau ";

async function fillPasswordForm() {
  const admin = standInServer.addAdmin();
  await renderApp("/account", { signedInAs: admin });
  await userEvent.press(screen.getByRole("button", { name: "Change password" }));
  await userEvent.paste(await screen.findByLabelText("Current password"), STAFF_PASSWORD);
  await userEvent.paste(screen.getByLabelText("New password"), NEW_PASSWORD);
  return admin;
}

test("changes the password and continues with the new token", async () => {
  const admin = await fillPasswordForm();
  standInServer.respondWith("POST /auth/password", ({ body }) =>
    Object.assign(admin, { token: "new-token", password: body.new_password }),
  );

  await userEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByRole("heading", { name: "My account" })).toBeVisible();
  expect(admin.password).toBe(NEW_PASSWORD);
  expect(deviceState.secureStorage.get("session")).toContain("new-token");
});

test.each([
  ["current_password", "password_incorrect", "This is not your current password."],
  ["new_password", "password_too_short", "Too short: use at least 10 characters."],
  ["new_password", "password_too_common", "This password is too common. Choose another."],
  ["new_password", "password_entirely_numeric", "Add letters: digits alone are not enough."],
  ["new_password", "password_too_similar", "This password is too close to the e-mail address."],
])("attaches the %s error %s to a field", async (fieldName, code, expectedMessage) => {
  standInServer.forceRefusal("POST /auth/password", "validation_error", {
    field_errors: { [fieldName]: [code] },
  });
  await fillPasswordForm();

  await userEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByHintText(expectedMessage)).toBeVisible();
});

test("asks before discarding typed passwords", async () => {
  await fillPasswordForm();

  await userEvent.press(screen.getByRole("button", { name: "Back" }));

  expect(await screen.findByRole("button", { name: "Discard" })).toBeOnTheScreen();
});

test("returns to sign-in when the token is revoked under an edited form", async () => {
  const admin = await fillPasswordForm();

  admin.token = "replaced";
  setAppState("background");
  setAppState("active");

  expect(await screen.findByText("Your session has expired. Sign in again.")).toBeVisible();
});
