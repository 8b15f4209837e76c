import { screen, waitFor } from "@testing-library/react-native";

import { MINUTE_MS } from "@/shared/lib/time";
import { advanceTime, setOnline } from "@test/device";
import { pressButton } from "@test/press-button";
import { renderApp, restartApp, waitForLiveConnection } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

const BUTTON_NAMES = ["Report not working", "Report working"];

async function renderDetail() {
  await renderApp(`/atm/${standInServer.addAtm().id}`);
  await waitForLiveConnection();
}

async function renderDetailInCooldown() {
  await renderDetail();
  await pressButton("Report working");
  await pressButton("Send report");
  await screen.findByText(/Next report in/);
  await waitForLiveConnection();
}

test.each(BUTTON_NAMES)("disables %s during the cooldown", async (name) => {
  await renderDetailInCooldown();

  expect(screen.getByRole("button", { name })).toBeDisabled();
});

test.each(BUTTON_NAMES)("disables %s while offline", async (name) => {
  await renderDetail();

  setOnline(false);

  expect(await screen.findByRole("button", { name })).toBeDisabled();
});

test("enables reporting when the cooldown ends", async () => {
  await renderDetailInCooldown();

  await advanceTime(5 * MINUTE_MS);

  await waitFor(() => expect(screen.getByRole("button", { name: "Report working" })).toBeEnabled());
});

test.each([0, 20, -20])(
  "shows three minutes left after two, when the server is %i minutes ahead",
  async (minutes) => {
    standInServer.clock.advance(minutes * MINUTE_MS);
    await renderDetailInCooldown();

    await advanceTime(2 * MINUTE_MS);

    expect(await screen.findByText(/Next report in (3:00|2:5\d)/)).toBeVisible();
  },
);

test("keeps the countdown on another ATM after a restart", async () => {
  await renderDetailInCooldown();

  await restartApp(`/atm/${standInServer.addAtm().id}`);

  expect(await screen.findByText(/Next report in 4:\d\d/)).toBeVisible();
});

test("follows a change of cooldown_minutes", async () => {
  await renderDetailInCooldown();

  standInServer.params.cooldown_minutes = 30;
  standInServer.emitEvent("params:changed");

  expect(await screen.findByText(/Next report in 29:\d\d/)).toBeVisible();
});
