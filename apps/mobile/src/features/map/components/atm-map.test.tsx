import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { GRAND_MARCHE, setOnline } from "@test/device";
import { moveMap } from "@test/map";
import { pressButton } from "@test/press-button";
import { renderApp, waitForLiveConnection } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

import { CITY_CAMERA, getPixelsPerDegree } from "../lib/camera";

test("a tap just beside a small pin opens its ATM", async () => {
  standInServer.addAtm({ name: "Koulouba", ...GRAND_MARCHE });
  await renderApp("/");
  await screen.findByRole("button", { name: "Koulouba, Working" });
  const longitude = GRAND_MARCHE.lon + 20 / getPixelsPerDegree(CITY_CAMERA.zoom);

  fireEvent(screen.getByTestId("map"), "press", {
    nativeEvent: { coordinate: { latitude: GRAND_MARCHE.lat, longitude } },
  });

  expect(await screen.findByRole("heading", { name: "Koulouba" })).toBeVisible();
});

test.each([
  { zoom: 12, expectedHeading: "2 ATMs here" },
  { zoom: 13, expectedHeading: "North" },
  { zoom: 14, expectedHeading: "North" },
])(
  "a pin 300 m from another opens $expectedHeading at zoom $zoom",
  async ({ zoom, expectedHeading }) => {
    standInServer.addAtm({ name: "North", lat: 12.3727 });
    standInServer.addAtm({ name: "South", lat: 12.37 });
    await renderApp("/");
    moveMap({ center: GRAND_MARCHE, zoom });

    await pressButton("North, Working");

    expect(await screen.findByRole("heading", { name: expectedHeading })).toBeVisible();
  },
);

describe("after a tap on two pins at the same coordinates", () => {
  beforeEach(async () => {
    standInServer.addAtm({ name: "Left", ...GRAND_MARCHE });
    standInServer.addAtm({ name: "Right", ...GRAND_MARCHE });
    await renderApp("/");
    await waitForLiveConnection();
    await pressButton("Left, Working");
  });

  test.each(["Left", "Right"])("opens %s", async (name) => {
    await userEvent.press(screen.getByText(name));

    expect(await screen.findByRole("heading", { name })).toBeVisible();
  });

  test("two more taps report the chosen ATM", async () => {
    await pressButton("Report not working, Right");
    await pressButton("Send report");

    const expectedReport = { atm_id: standInServer.atms[1]?.id, kind: "fault" };
    await waitFor(() => expect(standInServer.reports).toMatchObject([expectedReport]));
  });

  test("a report closes the list", async () => {
    await pressButton("Report working, Left");
    await pressButton("Send report");

    await screen.findByText(/^Thank you/);
    expect(screen.queryByText("2 ATMs here")).not.toBeOnTheScreen();
  });

  test("offers no report while offline", () => {
    setOnline(false);

    expect(screen.queryAllByRole("button", { name: /^Report/ })).toEqual([]);
  });
});
