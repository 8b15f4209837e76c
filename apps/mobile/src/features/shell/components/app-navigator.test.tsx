import { screen, waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";
import * as SecureStore from "expo-secure-store";
import { Linking, Platform } from "react-native";

import { requestLocationAccess } from "@/shared/lib/location";
import { closeQuickSettings, deviceState, GRAND_MARCHE } from "@test/device";
import { renderApp } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

test("shows distances once location is turned on from the quick settings", async () => {
  standInServer.addAtm({ ...GRAND_MARCHE, lat: GRAND_MARCHE.lat + 0.001, name: "Koulouba" });
  await renderApp("/nearby", { locationAccess: "servicesOff" });
  await screen.findByText("Koulouba");
  deviceState.locationAccess = "granted";

  closeQuickSettings();

  expect(await screen.findByText(/110\sm/)).toBeVisible();
});

test("offers to turn location on right after the permission is granted", async () => {
  deviceState.locationDialogResult = "servicesOff";
  await renderApp("/nearby");

  await requestLocationAccess();

  expect(
    Platform.OS === "ios" ? Linking.openSettings : Location.enableNetworkProviderAsync,
  ).toHaveBeenCalledTimes(1);
});

test("connects when the network returns without an event", async () => {
  deviceState.isConnected = false;
  standInServer.addAtm();
  await renderApp("/nearby");
  await screen.findByText(/Offline/);

  deviceState.isConnected = true;

  await waitFor(() => expect(screen.queryByText(/Offline/)).toBeNull());
});

test("requests an ATM's detail when the keystore fails", async () => {
  const atm = standInServer.addAtm();
  const error = new Error("Could not decrypt the value.");
  // The session is read first, then the device id.
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(error);

  await renderApp(`/atm/${atm.id}`);

  await waitFor(() => expect(standInServer.getRequests("GET /atms/{id}")).not.toHaveLength(0));
  expect(SecureStore.setItemAsync).toHaveBeenCalledTimes(1);
});
