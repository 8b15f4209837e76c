import { screen, waitFor } from "@testing-library/react-native";

import { renderAsAdmin } from "@test/admin-console";
import { deviceState, setAppState } from "@test/device";
import { renderApp } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

const EXPIRY_MESSAGE = "Your session has expired. Sign in again.";

test.each(["/account", "/operator", "/statistics", "/admin", "/admin/operators"])(
  "redirects %s to sign-in without a session",
  async (url) => {
    await renderApp(url);

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeVisible();
    expect(screen.queryByText(EXPIRY_MESSAGE)).toBeNull();
  },
);

test("redirects an operator from an admin route to its console", async () => {
  standInServer.addBank({ name: "Ecobank" });

  await renderApp("/admin/operators", { signedInAs: standInServer.addOperator() });

  expect(await screen.findByRole("heading", { name: "Ecobank" })).toBeVisible();
  expect(standInServer.getRequests("GET /admin/operators")).toEqual([]);
});

test("discards an expired token and returns to sign-in with a message", async () => {
  await renderApp("/account", { signedInAs: { ...standInServer.addAdmin(), token: "expired" } });

  expect(await screen.findByText(EXPIRY_MESSAGE)).toBeVisible();
  expect(deviceState.secureStorage.has("session")).toBe(false);
});

test("keeps the session when the server fails", async () => {
  standInServer.forceHtmlResponse("GET /auth/me", 502);

  await renderAsAdmin("/account");

  expect(await screen.findByRole("button", { name: "Retry" })).toBeVisible();
  expect(deviceState.secureStorage.has("session")).toBe(true);
});

test.each(["{", '{"token":1}'])("starts signed out when the stored session is %s", async (text) => {
  deviceState.secureStorage.set("session", text);

  await renderApp("/account");

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeVisible();
});

test("shows the new bank of an operator that was reassigned while signed in", async () => {
  standInServer.addAtm({ name: "Ecobank Pissy" });
  const newBank = standInServer.addBank({ name: "Coris Bank" });
  standInServer.addAtm({ name: "GAB Larlé", bank_id: newBank.id });
  const operator = standInServer.addOperator();
  await renderApp("/operator", { signedInAs: operator });
  await screen.findByText("Ecobank Pissy");

  operator.bank_id = newBank.id;
  setAppState("background");
  setAppState("active");

  await waitFor(() => expect(deviceState.secureStorage.get("session")).toContain(newBank.id));
  expect(await screen.findByText("GAB Larlé")).toBeVisible();
  expect(screen.queryByText("Ecobank Pissy")).toBeNull();
});

test("sets the language of the account to that of the app", async () => {
  const admin = standInServer.addAdmin({ language: "en" });

  await renderApp("/account", { signedInAs: admin, language: "fr" });

  await waitFor(() => expect(admin.language).toBe("fr"));
});
