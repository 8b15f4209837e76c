import { act, screen, userEvent } from "@testing-library/react-native";
import * as Location from "expo-location";
import { FlatList, Linking, RefreshControl } from "react-native";

import { MINUTE_MS } from "@/shared/lib/time";
import { GRAND_MARCHE } from "@test/device";
import { pressButton } from "@test/press-button";
import { renderApp, waitForLiveConnection } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

test("lists ATMs by distance when the position is known", async () => {
  standInServer.addAtm({ name: "GAB Ouaga 2000", lat: 12.31, lon: -1.5 });
  standInServer.addAtm({ name: "GAB Zangouettin", lat: 12.362, lon: -1.52 });

  await renderApp("/nearby", { position: GRAND_MARCHE });

  const names = await screen.findAllByText(/^GAB /);
  expect(names.map((name) => name.props.children)).toEqual(["GAB Zangouettin", "GAB Ouaga 2000"]);
});

test("a row shows name, distance, bank, time since the last report and state", async () => {
  standInServer.addBank({ name: "Ecobank" });
  const atm = standInServer.addAtm({ name: "Koulouba", ...GRAND_MARCHE });
  standInServer.addReport({ atm_id: atm.id, minutesAgo: 250 });

  await renderApp("/nearby", { position: { ...GRAND_MARCHE, lat: GRAND_MARCHE.lat + 0.0108 } });

  expect(await screen.findByRole("button", { name: /Koulouba/ })).toHaveTextContent(
    /Koulouba.*1\.2 km.*Ecobank.*Fault reported 4 h ago.*Working/,
  );
});

test.each([20, -20])("ages are right when the server is %i minutes ahead", async (minutes) => {
  standInServer.clock.advance(minutes * MINUTE_MS);
  standInServer.addReport({ atm_id: standInServer.addAtm().id, kind: "working", minutesAgo: 12 });

  await renderApp("/nearby");

  expect(await screen.findByText("Confirmed 12 min ago")).toBeVisible();
});

test("does not ask for location before the user taps the prompt", async () => {
  standInServer.addAtm();

  await renderApp("/nearby");
  await screen.findByText("Enable location to sort by distance");

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("shows distances once the user allows location", async () => {
  standInServer.addAtm(GRAND_MARCHE);
  await renderApp("/nearby");

  await userEvent.press(await screen.findByText("Enable location to sort by distance"));

  expect(await screen.findByText("0 m")).toBeVisible();
});

test("opens the system settings when location is denied permanently", async () => {
  standInServer.addAtm();
  await renderApp("/nearby", { locationAccess: "blocked" });

  await userEvent.press(await screen.findByText("Allow location in the phone’s settings"));

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("says that only Ouagadougou is covered to a user outside it", async () => {
  await renderApp("/nearby", { position: { lat: 11.1771, lon: -4.2979 } });

  expect(await screen.findByText("Only Ouagadougou is covered.")).toBeVisible();
});

test("says when no ATM is registered", async () => {
  await renderApp("/nearby");

  expect(await screen.findByText("No cash machines registered yet.")).toBeVisible();
});

test("says when a search matches nothing", async () => {
  standInServer.addAtm();
  await renderApp("/nearby");

  await userEvent.paste(screen.getByRole("searchbox"), "bobo");

  expect(await screen.findByText("No ATM matches your search.")).toBeVisible();
});

test("loads the list on Retry after a server error", async () => {
  standInServer.addAtm({ name: "Coris Larlé" });
  const restoreRoute = standInServer.forceRefusal("GET /atms", "server_error");
  await renderApp("/nearby");
  await waitForLiveConnection();
  restoreRoute();

  await pressButton("Retry");

  expect(await screen.findByText("Coris Larlé")).toBeVisible();
});

test("refetches on pull-to-refresh", async () => {
  await renderApp("/nearby");
  await waitForLiveConnection();
  standInServer.addAtm({ name: "Coris Larlé" });

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText("Coris Larlé")).toBeVisible();
});

test("returns to the nearest ATM when a filter changes", async () => {
  standInServer.addAtm({ name: "Zogona" });
  await renderApp("/nearby");
  await screen.findByText("Zogona");
  const scrollToOffset = jest.spyOn(screen.UNSAFE_getByType(FlatList).instance, "scrollToOffset");

  await userEvent.press(screen.getByRole("checkbox", { name: "Working only" }));

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
});

test("names the filters when they hide the only search match", async () => {
  standInServer.addAtm({ name: "Zogona", faultCount: 2 });
  standInServer.addAtm({ name: "Pissy" });
  await renderApp("/nearby");
  await userEvent.press(screen.getByRole("checkbox", { name: "Working only" }));

  await userEvent.paste(screen.getByPlaceholderText("Name, bank or area"), "zogona");

  expect(await screen.findByText("No ATM matches your filters.")).toBeVisible();
});
