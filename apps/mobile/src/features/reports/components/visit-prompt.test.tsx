import { screen, waitFor } from "@testing-library/react-native";

import { MINUTE_MS } from "@/shared/lib/time";
import { advanceTime, setAppState, setOnline } from "@test/device";
import { pressButton } from "@test/press-button";
import { renderApp, restartApp, waitForLiveConnection } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

async function leaveForMapsApp(durationMinutes: number) {
  await renderApp(`/atm/${standInServer.addAtm().id}`);
  await waitForLiveConnection();
  await pressButton("Open in maps app");
  setAppState("background");
  await advanceTime(durationMinutes * MINUTE_MS);
}

test.each([2, 59])("asks on a return after %i minutes", async (minutes) => {
  await leaveForMapsApp(minutes);

  setAppState("active");

  expect(screen.getByText("Did it work?")).toBeVisible();
});

test.each([1, 61])("does not ask on a return after %i minutes", async (minutes) => {
  await leaveForMapsApp(minutes);

  setAppState("active");

  expect(screen.queryByText("Did it work?")).not.toBeOnTheScreen();
});

describe("on a return without a connection", () => {
  beforeEach(async () => {
    await leaveForMapsApp(10);
    setOnline(false);
    setAppState("active");
    await screen.findByText("Reporting needs a connection");
  });

  test("does not ask", () => {
    expect(screen.queryByText("Did it work?")).not.toBeOnTheScreen();
  });

  test("asks once the connection is back", async () => {
    setOnline(true);

    expect(await screen.findByText("Did it work?")).toBeVisible();
  });
});

test("asks when the system closed the app meanwhile", async () => {
  await leaveForMapsApp(10);
  screen.unmount();
  setAppState("active");

  await restartApp("/nearby");

  expect(await screen.findByText("Did it work?")).toBeVisible();
});

test.each([
  ["Yes, it worked", "working"],
  ["No, it did not", "fault"],
])("one tap on %j sends a %s report", async (name, expectedKind) => {
  await leaveForMapsApp(10);
  setAppState("active");

  await pressButton(name);

  await waitFor(() => expect(standInServer.reports[0]?.kind).toBe(expectedKind));
});

test("does not ask again after a dismissal", async () => {
  await leaveForMapsApp(10);
  setAppState("active");
  await pressButton("Dismiss");
  setAppState("background");

  setAppState("active");

  expect(screen.queryByText("Did it work?")).not.toBeOnTheScreen();
});
