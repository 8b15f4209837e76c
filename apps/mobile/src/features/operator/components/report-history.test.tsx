import type { OperatorReport } from "@laafi/api-types";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { renderApp, waitForLiveConnection } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

const ROUTE = "GET /operator/reports";

function buildReport(comment: string): OperatorReport {
  return {
    id: comment,
    atm_id: "atm-id",
    atm_name: "Pissy",
    kind: "fault",
    fault_reason: "no_cash",
    comment,
    created_at: standInServer.getTimestamp(),
  };
}

function respondWithTwoPages() {
  standInServer.respondWith(ROUTE, ({ query }) =>
    query.cursor === "second"
      ? { next_cursor: null, results: [buildReport("Ancien")] }
      : { next_cursor: "second", results: [buildReport("Récent")] },
  );
}

async function openReportsTab() {
  await renderApp("/operator", { signedInAs: standInServer.addOperator() });
  await waitForLiveConnection();
  await userEvent.press(screen.getByRole("tab", { name: "Reports" }));
}

test("a report gives its ATM, reason and comment", async () => {
  respondWithTwoPages();

  await openReportsTab();

  expect(await screen.findByRole("button", { name: /Pissy/ })).toHaveTextContent(
    /Not working · No cash.*Récent/,
  );
});

test("the end of the list loads the next page", async () => {
  respondWithTwoPages();
  await openReportsTab();

  fireEvent(await screen.findByText("Récent"), "endReached");

  expect(await screen.findByText("Ancien")).toBeVisible();
});

test("a failed next page can be retried", async () => {
  respondWithTwoPages();
  await openReportsTab();
  const firstComment = await screen.findByText("Récent");
  const restoreRoute = standInServer.forceRefusal(ROUTE, "server_error");
  fireEvent(firstComment, "endReached");
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  restoreRoute();

  await userEvent.press(retryButton);

  expect(await screen.findByText("Ancien")).toBeVisible();
});

test("a new report replaces the empty state without a refresh", async () => {
  const atm = standInServer.addAtm();
  standInServer.respondWith(ROUTE, { next_cursor: null, results: [] });
  await openReportsTab();
  await screen.findByText("Reports from the public will appear here.");

  respondWithTwoPages();
  standInServer.emitStatus(atm);

  expect(await screen.findByText("Récent")).toBeVisible();
});
