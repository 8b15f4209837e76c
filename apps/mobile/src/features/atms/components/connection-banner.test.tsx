import { screen, waitFor } from "@testing-library/react-native";

import { DAY_MS, MINUTE_MS } from "@/shared/lib/time";
import { GRAND_MARCHE, setOnline } from "@test/device";
import { renderApp, restartApp, waitForLiveConnection } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

async function renderMap() {
  standInServer.addAtm();
  await renderApp("/", { position: GRAND_MARCHE });
  await waitForLiveConnection();
}

describe("at a launch with yesterday's cache and a slow server", () => {
  let releaseRequests: () => void;

  beforeEach(async () => {
    await renderMap();
    screen.unmount();
    jest.setSystemTime(Date.now() + DAY_MS);
    releaseRequests = standInServer.holdRequests("GET /atms");
    await restartApp("/");
  });

  test("dates the pins", async () => {
    expect(await screen.findByText(/^Slow network · Last updated yesterday/)).toBeVisible();
  });

  test("dates the recommendation", async () => {
    expect(await screen.findByText(/^ATM recommended yesterday at 12:0\d$/)).toBeVisible();
  });

  test("removes the banner when the list arrives", async () => {
    const banner = await screen.findByText(/^Slow network/);

    releaseRequests();

    await waitFor(() => expect(banner).not.toBeOnTheScreen());
  });
});

test("gives the last update in server time when the phone's clock is wrong", async () => {
  standInServer.clock.advance(20 * MINUTE_MS);
  await renderMap();

  setOnline(false);

  expect(await screen.findByText(/^Offline · Last updated 12:2\d$/)).toBeVisible();
});
