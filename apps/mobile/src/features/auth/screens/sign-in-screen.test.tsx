import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, userEvent } from "@testing-library/react-native";

import { deviceState, setOnline } from "@test/device";
import { pressButton } from "@test/press-button";
import { renderApp, restartApp } from "@test/render-app";
import { STAFF_PASSWORD, standInServer } from "@test/stand-in-server";

async function submitCredentials(email: string, password = STAFF_PASSWORD) {
  await userEvent.paste(screen.getByLabelText("E-mail address"), email);
  await userEvent.paste(screen.getByLabelText("Password"), password);
  await pressButton("Sign in");
}

async function signInAsAdmin() {
  const admin = standInServer.addAdmin();
  await renderApp("/sign-in");
  await submitCredentials(admin.email);
  await screen.findByRole("heading", { name: "Admin Console" });
  return admin;
}

test("leads an operator to the console of its bank", async () => {
  standInServer.addBank({ name: "Ecobank" });
  const operator = standInServer.addOperator();
  await renderApp("/sign-in");

  await submitCredentials(operator.email);

  expect(await screen.findByRole("heading", { name: "Ecobank" })).toBeVisible();
});

test("signs an admin in with spaces and capitals in the address", async () => {
  standInServer.addAdmin({ email: "admin@example.org" });
  await renderApp("/sign-in");

  await submitCredentials(" Admin@Example.org ");

  expect(await screen.findByRole("heading", { name: "Admin Console" })).toBeVisible();
});

test("stays signed in after a restart", async () => {
  const admin = await signInAsAdmin();

  await restartApp("/account");

  expect(await screen.findByText(admin.email)).toBeVisible();
});

test("writes the session to secure storage only", async () => {
  const { token, email } = await signInAsAdmin();

  await restartApp("/nearby");

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toMatch(new RegExp(`${token}|${email}|"staff`));
  expect(deviceState.secureStorage.get("session")).toContain(token);
});

test("shows the refusal of a wrong password", async () => {
  await renderApp("/sign-in");

  await submitCredentials(standInServer.addAdmin().email, "wrong");

  expect(await screen.findByRole("alert")).toHaveTextContent("Wrong e-mail or password.");
});

test.each([
  ["", "secret", "This field is required."],
  ["admin", "secret", "Enter an address such as name@bank.bf."],
  ["admin@example.org", "", "This field is required."],
])("refuses email=%j with password=%j without a request", async (email, password, message) => {
  await renderApp("/sign-in");

  await submitCredentials(email, password);

  expect(await screen.findByRole("alert")).toHaveTextContent(message);
  expect(standInServer.getRequests("POST /auth/login")).toEqual([]);
});

test("keeps the input without a connection", async () => {
  await renderApp("/sign-in");
  setOnline(false);

  await submitCredentials("admin@example.org");

  expect(await screen.findByRole("alert")).toHaveTextContent("No connection, try again");
  expect(screen.getByLabelText("Password")).toHaveDisplayValue(STAFF_PASSWORD);
});

test("masks the password until Show password is pressed", async () => {
  await renderApp("/sign-in");
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);

  await pressButton("Show password");

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});
