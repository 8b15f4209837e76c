import type { Page } from "@playwright/test";

import { expect, test } from "../harness";
import { getPin, reportFault } from "./actions";

const SOCKET_CONNECTED_FRAME = "40";

function waitForSocketConnection(page: Page): Promise<void> {
  return new Promise((resolve) => {
    page.on("websocket", (socket) =>
      socket.on("framereceived", ({ payload }) => {
        if (payload.toString().startsWith(SOCKET_CONNECTED_FRAME)) resolve();
      }),
    );
  });
}

test("a second open app turns the pin yellow without a refresh", async ({ api, openApp }) => {
  const atm = await api.createAtm();
  let connection: Promise<void> | undefined;
  const observerPage = await openApp("/", {
    beforeLoad: async (page) => {
      connection = waitForSocketConnection(page);
    },
  });
  await connection;
  await expect(getPin(observerPage, atm.name, "Working")).toBeVisible();
  // With every refetch answered "unchanged", only the socket can deliver the new state.
  await observerPage.route(`${api.url}/atms`, (route) => route.fulfill({ status: 304 }));

  await reportFault(await openApp(`/atm/${atm.id}`));

  await expect(getPin(observerPage, atm.name, "Warning")).toBeVisible();
});

test("offline, the app keeps its data and disables reporting", async ({ api, openApp }) => {
  const atm = await api.createAtm({ faultCount: 1 });
  const page = await openApp("/");
  await getPin(page, atm.name, "Warning").click();

  await page.context().setOffline(true);

  await expect(page.getByText(/Last updated \d\d:\d\d/).last()).toBeVisible();
  await expect(page.getByText("1 active fault report")).toBeVisible();
  await expect(page.getByRole("button", { name: "Report not working" })).toBeDisabled();
});

test("back online, the app fetches what it missed without a refresh", async ({ api, openApp }) => {
  const atm = await api.createAtm();
  const page = await openApp("/");
  await expect(getPin(page, atm.name, "Working")).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText("Last updated")).toBeVisible();
  await api.createReport({ atm_id: atm.id });

  await page.context().setOffline(false);

  await expect(getPin(page, atm.name, "Warning")).toBeVisible();
  await expect(page.getByText("Last updated")).toBeHidden();
});
