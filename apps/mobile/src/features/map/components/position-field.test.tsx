import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { deviceState, GRAND_MARCHE } from "@test/device";
import { moveMap } from "@test/map";
import { pressButton } from "@test/press-button";
import { renderApp } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

async function renderPositionField(options?: Parameters<typeof renderApp>[1]) {
  await renderApp("/admin/atms/new", { signedInAs: standInServer.addAdmin(), ...options });
  await screen.findByLabelText("Latitude");
}

function getInputValues() {
  return ["Latitude", "Longitude"].map((label) => screen.getByLabelText(label).props.value);
}

test("offers a keyboard with a minus and a comma", async () => {
  await renderPositionField();

  expect(screen.getByLabelText("Longitude")).toHaveProp(
    "keyboardType",
    Platform.select({ android: "numeric", ios: "numbers-and-punctuation" }),
  );
});

test("keeps a longitude with a decimal comma in its own input", async () => {
  await renderPositionField();

  await userEvent.type(screen.getByLabelText("Longitude"), "-1,5197");

  expect(getInputValues()).toEqual(["", "-1,5197"]);
});

test.each(["Latitude", "Longitude"])(
  "fills both inputs from a pair pasted into %s",
  async (label) => {
    await renderPositionField();

    fireEvent.changeText(screen.getByLabelText(label), "12.3714, -1.5197");

    expect(getInputValues()).toEqual(["12.3714", "-1.5197"]);
  },
);

test("keeps every digit of a pair that is typed key by key", async () => {
  await renderPositionField();

  await userEvent.type(screen.getByLabelText("Latitude"), "12.3714, -1.5197");

  expect(getInputValues()).toEqual(["12.3714", "-1.5197"]);
});

test("takes the phone's position", async () => {
  await renderPositionField({ position: GRAND_MARCHE });

  await pressButton("Use my position");

  const expectedValues = [GRAND_MARCHE.lat, GRAND_MARCHE.lon].map(String);
  await waitFor(() => expect(getInputValues()).toEqual(expectedValues));
});

test("says so when the phone's position is refused", async () => {
  deviceState.locationDialogResult = "denied";
  await renderPositionField();

  await pressButton("Use my position");

  expect(await screen.findByRole("alert")).toHaveTextContent(/No precise position/);
});

test("takes the point under the picker's pin", async () => {
  await renderPositionField();
  await pressButton("Pick on the map");
  moveMap({ center: { lat: 12.35, lon: -1.49 }, zoom: 16 });

  await pressButton("Use this point");

  expect(getInputValues()).toEqual(["12.35", "-1.49"]);
});

test("does not let the picker confirm a point outside the city", async () => {
  await renderPositionField();
  await pressButton("Pick on the map");

  moveMap({ center: { lat: 11.1771, lon: -4.2979 }, zoom: 16 });

  expect(await screen.findByRole("alert")).toHaveTextContent(/outside supported city/);
  expect(screen.getByRole("button", { name: "Use this point" })).toBeDisabled();
});

test("closes the picker without a change on Android's back button", async () => {
  await renderPositionField();
  await pressButton("Pick on the map");
  moveMap({ center: { lat: 12.35, lon: -1.49 }, zoom: 16 });

  fireEvent(screen.getByTestId("map"), "requestClose");

  expect(screen.queryByTestId("map")).not.toBeOnTheScreen();
  expect(getInputValues()).toEqual(["", ""]);
});
