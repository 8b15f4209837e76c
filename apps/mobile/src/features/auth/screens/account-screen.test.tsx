import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { queryClient } from "@/shared/lib/api/query-client";
import { deviceState, setOnline } from "@test/device";
import { pressButton } from "@test/press-button";
import { renderApp } from "@test/render-app";
import { standInServer, type StoredStaff } from "@test/stand-in-server";

import { STAFF_KEY } from "../services/staff-api";

async function renderAccount(account: StoredStaff) {
  await renderApp("/account", { signedInAs: account });
  await screen.findByText(account.email);
  return account;
}

async function confirmSignOut() {
  await pressButton("Sign out");
  await userEvent.press(screen.getByLabelText("Sign out"));
  await screen.findByRole("button", { name: "Sign in" });
}

test("shows the role and bank of an operator", async () => {
  standInServer.addBank({ name: "Ecobank" });

  await renderAccount(standInServer.addOperator());

  expect(screen.getByText("Operator")).toBeVisible();
  expect(screen.getByText("Ecobank")).toBeVisible();
});

test("offers no outage alerts to an admin", async () => {
  await renderAccount(standInServer.addAdmin());

  expect(screen.queryByRole("switch")).toBeNull();
});

test("turns outage alerts off", async () => {
  const operator = await renderAccount(standInServer.addOperator());

  await userEvent.press(screen.getByRole("switch", { name: "Outage alerts" }));

  expect(await screen.findByRole("switch", { checked: false, disabled: false })).toBeVisible();
  expect(operator.outage_alerts_enabled).toBe(false);
});

test("restores the switch when the change fails", async () => {
  await renderAccount(standInServer.addOperator());
  setOnline(false);

  await userEvent.press(screen.getByRole("switch"));

  expect(await screen.findByText("No connection, try again")).toBeOnTheScreen();
  expect(await screen.findByRole("switch", { checked: true })).toBeVisible();
});

test("revokes the token on sign-out", async () => {
  const admin = await renderAccount(standInServer.addAdmin());
  const previousToken = admin.token;

  await confirmSignOut();

  await waitFor(() => expect(admin.token).not.toBe(previousToken));
});

test("clears the token and staff data on sign-out while offline", async () => {
  await renderAccount(standInServer.addAdmin());
  setOnline(false);

  await confirmSignOut();

  expect(deviceState.secureStorage.has("session")).toBe(false);
  expect(queryClient.getQueriesData({ queryKey: [STAFF_KEY] }).filter(([, data]) => data)).toEqual(
    [],
  );
});
