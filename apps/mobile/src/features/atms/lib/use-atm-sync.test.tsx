import { screen, waitFor } from "@testing-library/react-native";

import { MINUTE_MS, SECOND_MS } from "@/shared/lib/time";
import { advanceTime, setAppState, setOnline } from "@test/device";
import { renderApp, restartApp, waitForLiveConnection } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

import { useStatusEvents } from "./status-events";

async function renderConnectedApp() {
  const atm = standInServer.addAtm();
  await renderApp("/nearby");
  await waitForLiveConnection();
  return atm;
}

test("shows a status event without fetching the list", async () => {
  const atm = await renderConnectedApp();
  standInServer.holdRequests("GET /atms");

  standInServer.addReport({ atm_id: atm.id });
  standInServer.emitStatus(atm);

  expect(await screen.findByText("Warning")).toBeVisible();
});

test.each(["atms:changed", "params:changed"] as const)("refetches after %s", async (eventName) => {
  await renderConnectedApp();
  standInServer.addAtm({ name: "Coris Larlé" });

  standInServer.emitEvent(eventName);

  expect(await screen.findByText("Coris Larlé")).toBeVisible();
});

test("closes the socket in the background", async () => {
  await renderConnectedApp();

  setAppState("background");

  await waitFor(() => expect(standInServer.socketCount).toBe(0));
});

test("refetches on return to the foreground", async () => {
  const atm = await renderConnectedApp();
  setAppState("background");
  standInServer.addReport({ atm_id: atm.id });

  setAppState("active");

  expect(await screen.findByText("Warning")).toBeVisible();
});

test("refetches when the network returns", async () => {
  const atm = await renderConnectedApp();
  setOnline(false);
  standInServer.addReport({ atm_id: atm.id });

  setOnline(true);

  expect(await screen.findByText("Warning")).toBeVisible();
});

test("refetches when the socket reconnects", async () => {
  const atm = await renderConnectedApp();
  standInServer.setReachable(false);
  standInServer.addReport({ atm_id: atm.id });

  standInServer.setReachable(true);

  expect(await screen.findByText("Warning")).toBeVisible();
});

test("recovers a lost event within five minutes", async () => {
  const atm = await renderConnectedApp();
  standInServer.addReport({ atm_id: atm.id });

  await advanceTime(5 * MINUTE_MS);

  expect(await screen.findByText("Warning")).toBeVisible();
});

test("retries by itself after a server error", async () => {
  standInServer.addAtm({ name: "Coris Larlé" });
  const restoreRoute = standInServer.forceRefusal("GET /atms", "server_error");
  await renderApp("/nearby");
  await waitForLiveConnection();
  restoreRoute();

  await advanceTime(14 * SECOND_MS);

  expect(await screen.findByText("Coris Larlé")).toBeVisible();
});

test("revalidates the cached list after a restart", async () => {
  await renderConnectedApp();
  const requestCount = standInServer.getRequests("GET /atms").length;

  await restartApp("/nearby");
  await waitForLiveConnection();

  const firstRequest = standInServer.getRequests("GET /atms")[requestCount];
  expect(firstRequest?.headers["if-none-match"]).toEqual(expect.any(String));
});

test("revalidates a list that was requested before the socket connected", async () => {
  const releaseRequests = standInServer.holdRequests("GET /atms");
  await renderApp("/nearby");
  await waitFor(() => expect(standInServer.socketCount).toBe(1));
  standInServer.emitStatus(standInServer.addAtm());
  await waitFor(() => expect(useStatusEvents.getState().eventsByAtmId).not.toEqual({}));

  releaseRequests();

  await waitFor(() => expect(standInServer.getRequests("GET /atms")).toHaveLength(2));
});
