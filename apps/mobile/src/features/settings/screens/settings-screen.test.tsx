import { screen, userEvent } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

import { deviceState } from "@test/device";
import { pressButton } from "@test/press-button";
import { renderApp, restartApp } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

async function selectOption(rowName: RegExp, optionName: string) {
  await pressButton(rowName);
  await userEvent.press(screen.getByRole("radio", { name: optionName }));
}

test("applies the chosen language at once", async () => {
  await renderApp("/settings");

  await selectOption(/Language/, "Français");

  expect(await screen.findByRole("button", { name: /Langue/ })).toHaveTextContent(/Français/);
});

test("keeps the chosen theme after a restart", async () => {
  await renderApp("/settings");
  await selectOption(/Theme/, "Dark");

  await restartApp("/settings");

  expect(screen.getByRole("button", { name: /Theme/ })).toHaveTextContent(/Dark/);
});

test.each([
  ["en", "Terms of use", "/terms?lang=en"],
  ["fr", "Politique de confidentialité", "/privacy?lang=fr"],
])("in %s, %s opens %s", async (language, name, expectedPath) => {
  await renderApp("/settings", { language });

  await pressButton(name);

  expect(openBrowserAsync).toHaveBeenCalledWith(standInServer.url + expectedPath);
});

test("leads signed-out staff to the sign-in", async () => {
  await renderApp("/settings");

  await pressButton("Bank area");

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("links to the OpenStreetMap licence from About", async () => {
  await renderApp("/settings");
  await pressButton("About");

  await pressButton(/© OpenStreetMap contributors/);

  expect(openBrowserAsync).toHaveBeenCalledWith("https://www.openstreetmap.org/copyright");
});

test("unmutes every muted author", async () => {
  standInServer.respondWith("GET /device/mutes", { muted_author_count: 2 });
  standInServer.respondWith("DELETE /device/mutes", undefined);
  await renderApp("/settings");

  await pressButton(/Muted authors/);
  await pressButton("Unmute");

  expect(await screen.findByText("No author is muted any more.")).toBeOnTheScreen();
  expect(standInServer.getRequests("DELETE /device/mutes")).toHaveLength(1);
});

describe("Erase my comments", () => {
  async function eraseComments() {
    await pressButton("Erase my comments");
    await pressButton("Erase all");
  }

  test("also removes them from the offline cache", async () => {
    const deviceId = "3f0c5a52-6f0e-4b57-9d43-0c1f6f1f7a11";
    deviceState.secureStorage.set("device-id", deviceId);
    const atm = standInServer.addAtm();
    standInServer.addReport({ atm_id: atm.id, comment: "Écran noir", device_id: deviceId });
    standInServer.addReport({ atm_id: atm.id, comment: "Vide" });
    standInServer.respondWith("DELETE /device/comments", undefined);
    await renderApp(`/atm/${atm.id}`);
    await screen.findByText("Écran noir");
    await restartApp("/settings");

    await eraseComments();
    await screen.findByText("Your comments are erased.");

    standInServer.holdRequests("GET /atms/{id}");
    await restartApp(`/atm/${atm.id}`);
    expect(await screen.findByText("Vide")).toBeOnTheScreen();
    expect(screen.queryByText("Écran noir")).not.toBeOnTheScreen();
  });

  test("shows the failure when the request times out", async () => {
    standInServer.forceTimeout("DELETE /device/comments");
    await renderApp("/settings");

    await eraseComments();

    expect(await screen.findByRole("alert")).toHaveTextContent("No connection, try again");
  });
});
