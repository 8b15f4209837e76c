import { act, screen, userEvent } from "@testing-library/react-native";

import { deviceState, setAppState } from "@test/device";
import { pressButton } from "@test/press-button";
import { renderApp } from "@test/render-app";
import { STAFF_PASSWORD, standInServer } from "@test/stand-in-server";

import { signOut } from "../services/credentials";

const NEW_PASSWORD = " karité du plateau ";

async function fillPasswordForm() {
  const admin = standInServer.addAdmin();
  await renderApp("/account", { signedInAs: admin });
  await pressButton("Change password");
  await userEvent.paste(await screen.findByLabelText("Current password"), STAFF_PASSWORD);
  await userEvent.paste(screen.getByLabelText("New password"), NEW_PASSWORD);
  return admin;
}

test("changes the password and continues with the new token", async () => {
  const admin = await fillPasswordForm();
  standInServer.respondWith("POST /auth/password", ({ body }) =>
    Object.assign(admin, { token: "new-token", password: body.new_password }),
  );

  await pressButton("Save");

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

  await pressButton("Save");

  expect(await screen.findByHintText(expectedMessage)).toBeVisible();
});

test("asks before discarding typed passwords", async () => {
  await fillPasswordForm();

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "Discard" })).toBeOnTheScreen();
});

test("returns to sign-in when the token is revoked under an edited form", async () => {
  const admin = await fillPasswordForm();

  admin.token = "replaced";
  setAppState("background");
  setAppState("active");

  expect(await screen.findByText("Your session has expired. Sign in again.")).toBeVisible();
});

describe("a response that arrives after Back", () => {
  async function submitAndGoBack() {
    const admin = await fillPasswordForm();
    standInServer.respondWith("POST /auth/password", { ...admin, token: "new-token" });
    const releaseRequests = standInServer.holdRequests("POST /auth/password");
    await pressButton("Save");
    await pressButton("Back");
    return releaseRequests;
  }

  test("leaves the current screen open", async () => {
    const releaseRequests = await submitAndGoBack();

    releaseRequests();

    await screen.findByText("Password changed.");
    expect(screen.getByRole("heading", { name: "My account" })).toBeVisible();
  });

  test("does not undo a sign-out", async () => {
    standInServer.forceRefusal("POST /auth/logout", "server_error");
    const releaseRequests = await submitAndGoBack();
    await act(signOut);

    releaseRequests();

    await screen.findByText("Password changed.");
    expect(deviceState.secureStorage.has("session")).toBe(false);
  });
});
