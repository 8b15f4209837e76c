import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { GRAND_MARCHE, setOnline } from "@test/device";
import { pressButton } from "@test/press-button";
import { renderApp, waitForLiveConnection } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

test.each([
  [0, "Koulouba, Working"],
  [1, "Koulouba, Warning"],
  [2, "Koulouba, Out of order"],
])("names the pin of an ATM with %i faults %j", async (faultCount, name) => {
  standInServer.addAtm({ name: "Koulouba", faultCount });

  await renderApp("/");

  expect(await screen.findByRole("button", { name })).toBeVisible();
});

test("reports a fault in three taps from the map", async () => {
  const atm = standInServer.addAtm({ name: "Koulouba" });
  await renderApp("/");

  await pressButton("Koulouba, Working");
  await pressButton("Report not working");
  await pressButton(/^Send/);

  await waitFor(() =>
    expect(standInServer.reports).toMatchObject([{ atm_id: atm.id, kind: "fault" }]),
  );
});

test("removes a pin that turns red while Working only is on", async () => {
  const atm = standInServer.addAtm({ name: "Koulouba" });
  await renderApp("/");
  await waitForLiveConnection();
  await userEvent.press(screen.getByRole("checkbox", { name: "Working only" }));
  const pin = await screen.findByRole("button", { name: "Koulouba, Working" });

  standInServer.addReport({ atm_id: atm.id });
  standInServer.addReport({ atm_id: atm.id });
  standInServer.emitStatus(atm);

  await waitFor(() => expect(pin).not.toBeOnTheScreen());
});

test("shows a new ATM after Refresh", async () => {
  await renderApp("/");
  await waitForLiveConnection();
  standInServer.addAtm({ name: "Koulouba" });

  await pressButton("Refresh");

  expect(await screen.findByRole("button", { name: "Koulouba, Working" })).toBeVisible();
});

test("confirms a Refresh that changes nothing", async () => {
  await renderApp("/");

  await pressButton("Refresh");

  expect(await screen.findByRole("status")).toHaveTextContent("The map is up to date.");
});

test("gives the cause when Refresh fails", async () => {
  await renderApp("/");
  await waitForLiveConnection();
  standInServer.forceRefusal("GET /atms", "server_error");

  await pressButton("Refresh");

  expect(await screen.findByRole("status")).toHaveTextContent(/The server has a problem/);
});

test("keeps the pins under a banner while offline", async () => {
  standInServer.addAtm({ name: "Koulouba" });
  await renderApp("/");
  await waitForLiveConnection();

  setOnline(false);

  expect(await screen.findByText("Offline · Last updated 12:00")).toBeVisible();
  expect(screen.getByRole("button", { name: "Koulouba, Working" })).toBeVisible();
});

test("tells a user outside the city that only Ouagadougou is covered", async () => {
  await renderApp("/", { position: { lat: 11.1771, lon: -4.2979 } });

  expect(await screen.findByText("Only Ouagadougou is covered.")).toBeVisible();
});

test.each([
  ["granted", true],
  ["denied", false],
] as const)("with location %s, showsUserLocation is %s", async (locationAccess, isShown) => {
  await renderApp("/", { position: GRAND_MARCHE, locationAccess });
  await waitForLiveConnection();

  expect(screen.getByTestId("map")).toHaveProp("showsUserLocation", isShown);
});

test("opens Settings", async () => {
  await renderApp("/");

  await pressButton("Settings");

  expect(await screen.findByRole("heading", { name: "Settings" })).toBeVisible();
});
