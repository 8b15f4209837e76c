import { screen, userEvent } from "@testing-library/react-native";

import { pressButton } from "@test/press-button";
import { renderApp, waitForLiveConnection } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

async function openAtm({ active = true } = {}) {
  const atm = standInServer.addAtm({ name: "Pissy", faultCount: 2, active });
  standInServer.respondWith("GET /operator/atms/{id}", {
    ...atm,
    state: "ERROR",
    score: 2,
    last_report_at: standInServer.getTimestamp(),
    last_report_kind: "fault",
    state_since: standInServer.getTimestamp(35.1),
    main_fault_reason: null,
    computed_at: standInServer.getTimestamp(),
  });
  standInServer.respondWith("GET /operator/reports", { next_cursor: null, results: [] });
  await renderApp(`/operator/atms/${atm.id}`, { signedInAs: standInServer.addOperator() });
  await waitForLiveConnection();
  return atm;
}

test("requests the reports of this ATM only", async () => {
  const atm = await openAtm();

  await screen.findByText("Reports from the public will appear here.");

  expect(standInServer.getRequests("GET /operator/reports")[0]?.query).toEqual({ atm_id: atm.id });
});

test("the Servicing tab says who serviced the ATM and when", async () => {
  const atm = await openAtm();
  const created_at = standInServer.getTimestamp(24 * 60);
  standInServer.respondWith("GET /operator/interventions", {
    next_cursor: null,
    results: [{ id: "1", atm_id: atm.id, operator_email: "technician@example.org", created_at }],
  });

  await userEvent.press(await screen.findByRole("tab", { name: "Servicing" }));

  expect(await screen.findByText("technician@example.org")).toBeVisible();
  expect(screen.getByText(/^Serviced yesterday at \d\d:\d\d$/)).toBeVisible();
});

test("Mark serviced updates the status card", async () => {
  await openAtm();
  await screen.findByText("Out of order for 35 min");

  await pressButton("Mark serviced");
  await pressButton("Confirm servicing");

  expect(await screen.findByText("Working")).toBeVisible();
});

test("a retired ATM keeps its history but cannot be serviced", async () => {
  await openAtm({ active: false });

  await screen.findByRole("tab", { name: "Reports" });

  expect(screen.queryByRole("button", { name: "Mark serviced" })).toBeNull();
});

test.each(["not_found", "permission_denied"] as const)("%s leads to the console", async (code) => {
  standInServer.forceRefusal("GET /operator/atms/{id}", code);
  await openAtm();

  await pressButton("Open the console");

  expect(await screen.findByRole("tab", { name: "ATMs" })).toBeVisible();
});
