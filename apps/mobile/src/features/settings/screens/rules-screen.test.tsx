import { screen } from "@testing-library/react-native";

import { renderApp, restartApp, waitForLiveConnection } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

test.each([
  [1, 2, ["No active report", "1 active report", "2 or more active reports"]],
  [2, 3, ["0 to 1 active report", "2 active reports", "3 or more active reports"]],
  [3, 7, ["0 to 2 active reports", "3 to 6 active reports", "7 or more active reports"]],
])("describes the thresholds %i and %i", async (warn_threshold, fault_threshold, expected) => {
  Object.assign(standInServer.params, { warn_threshold, fault_threshold });

  await renderApp("/settings/rules");

  const ranges = await screen.findAllByText(/active report/);
  expect(ranges.map((range) => range.props.children)).toEqual(expected);
});

test.each([
  [{ decay_hours: 4 }, "4 h"],
  [{ expiry_hours: 60 }, "60 h"],
  [{ cooldown_minutes: 15 }, "15 min"],
])("follows a live change to %j", async (changes, expectedValue) => {
  await renderApp("/settings/rules");
  await waitForLiveConnection();

  Object.assign(standInServer.params, changes);
  standInServer.emitEvent("params:changed");

  expect(await screen.findByText(expectedValue)).toBeOnTheScreen();
});

test("omits the cooldown rule when the cooldown is zero", async () => {
  standInServer.params.cooldown_minutes = 0;

  await renderApp("/settings/rules");

  await screen.findByText("A report expires");
  expect(screen.queryByText("Between two reports")).not.toBeOnTheScreen();
});

test("shows the cached values under a banner while offline", async () => {
  await renderApp("/settings/rules");
  await screen.findByText("10 h");

  await restartApp("/settings/rules", { isOnline: false });

  expect(await screen.findByText(/Last updated/)).toBeOnTheScreen();
  expect(screen.getByText("10 h")).toBeOnTheScreen();
});
