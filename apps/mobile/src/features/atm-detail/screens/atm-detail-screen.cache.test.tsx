import { screen, waitFor } from "@testing-library/react-native";

import { HOUR_MS } from "@/shared/lib/time";
import { advanceTime, setOnline } from "@test/device";
import { renderApp, waitForLiveConnection } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

async function renderReportedAtm(report: { comment?: string; fault_reason?: "no_cash" }) {
  const atm = standInServer.addAtm();
  standInServer.addReport({ atm_id: atm.id, minutesAgo: 9.5 * 60, ...report });
  await renderApp(`/atm/${atm.id}`);
  await waitForLiveConnection();
  return atm;
}

test.each([
  ["Écran noir", { comment: "Écran noir" }],
  ["No cash", { fault_reason: "no_cash" }],
] as const)("removes %j when its report expires offline", async (text, report) => {
  await renderReportedAtm(report);
  await screen.findByText(text);
  setOnline(false);

  await advanceTime(HOUR_MS);

  expect(screen.queryByText(text)).not.toBeOnTheScreen();
});

test("removes the fault reasons at a servicing, before the detail is fetched again", async () => {
  const atm = await renderReportedAtm({ fault_reason: "no_cash" });
  const badge = await screen.findByText("No cash");
  standInServer.holdRequests("GET /atms/{id}");

  atm.last_reset_at = standInServer.getTimestamp(0);
  standInServer.emitStatus(atm);

  await waitFor(() => expect(badge).not.toBeOnTheScreen());
});

test("does not claim that there is no comment while a new report is loading", async () => {
  const atm = await renderReportedAtm({});
  const emptyMessage = await screen.findByText("No recent comments.");
  standInServer.holdRequests("GET /atms/{id}");

  standInServer.addReport({ atm_id: atm.id, comment: "Écran noir" });
  standInServer.emitStatus(atm);

  await waitFor(() => expect(emptyMessage).not.toBeOnTheScreen());
});
