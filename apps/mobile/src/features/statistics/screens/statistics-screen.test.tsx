import type { Statistics } from "@laafi/api-types";
import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { Polyline } from "react-native-svg";

import { pressButton } from "@test/press-button";
import { renderApp } from "@test/render-app";
import { standInServer } from "@test/stand-in-server";

const ROUTE = "GET /operator/statistics";
const EXPORT_ROUTE = "GET /operator/reports/export";

const STATISTICS: Statistics = {
  bank: { id: "bank-id", name: "Société Générale / BF", short_name: "SG" },
  atm_count: 2,
  availability: 0.95,
  days: [
    { date: "2027-01-13", availability: null },
    { date: "2027-01-14", availability: 0.9 },
    { date: "2027-01-15", availability: 1 },
  ],
  outage_count: 3,
  median_servicing_seconds: 9600,
  fault_reasons: [
    { reason: "no_cash", report_count: 8 },
    { reason: null, report_count: 4 },
  ],
  worst_atms: [
    { id: "atm-id", name: "Pissy", bank_name: "SG", outage_count: 3, outage_seconds: 18000 },
  ],
};

async function openStatistics(overrides: Partial<Statistics> = {}) {
  standInServer.respondWith(ROUTE, { ...STATISTICS, ...overrides });
  standInServer.respondWith(EXPORT_ROUTE, "Date;ATM");
  const account = overrides.bank === null ? standInServer.addAdmin() : standInServer.addOperator();
  await renderApp("/statistics", { signedInAs: account });
  return screen.findByRole("button", { name: "Export the reports" });
}

test.each([
  "95%",
  "2 h 40 min",
  "3 outages, 5 h in total",
  "No reason given",
  /^From public reports on 2 ATMs/,
])("shows %s", async (text) => {
  await openStatistics();

  expect(screen.getByText(text)).toBeVisible();
});

test("a period without servicing has no median", async () => {
  await openStatistics({ median_servicing_seconds: null });

  expect(screen.getByText("no outage marked serviced")).toBeVisible();
});

test("a bank without ATMs shows the empty state", async () => {
  standInServer.respondWith(ROUTE, { ...STATISTICS, atm_count: 0, availability: null });

  await renderApp("/statistics", { signedInAs: standInServer.addOperator() });

  expect(await screen.findByText("No cash machines registered yet.")).toBeVisible();
});

test("the 30-day tab requests 30 days", async () => {
  await openStatistics();

  await userEvent.press(screen.getByRole("tab", { name: "30 days" }));

  await waitFor(() => expect(standInServer.getRequests(ROUTE).at(-1)?.query.days).toBe("30"));
});

describe("chart", () => {
  test("plots the measured days from the bottom to the top of the axis", async () => {
    await openStatistics();

    fireEvent(screen.getByRole("img"), "layout", { nativeEvent: { layout: { width: 252 } } });

    expect(screen.UNSAFE_getByType(Polyline).props.points).toBe("146,140 246,10");
  });

  test("names the lowest day in its text alternative", async () => {
    await openStatistics();

    expect(screen.getByRole("img", { name: /Lowest on Jan 14: 90%$/ })).toBeVisible();
  });

  test("lists its values as text", async () => {
    await openStatistics();

    await pressButton("Show the values");

    expect(screen.getAllByText(/^Jan \d+$/)).toHaveLength(2);
  });
});

describe("export", () => {
  test("shares a CSV file named after the bank", async () => {
    await userEvent.press(await openStatistics());

    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(
        expect.stringMatching(/\/reports-societe-generale-bf-\d{4}-\d\d-\d\d\.csv$/),
        { mimeType: "text/csv" },
      ),
    );
  });

  test("asks an admin who views the city for a bank", async () => {
    const bank = standInServer.addBank({ name: "Orabank" });
    await userEvent.press(await openStatistics({ bank: null }));

    await userEvent.press(await screen.findByText("Orabank"));

    await waitFor(() =>
      expect(standInServer.getRequests(EXPORT_ROUTE)[0]?.query).toEqual({
        bank_id: bank.id,
        days: "7",
        language: "en",
      }),
    );
  });

  test("shows a failure and shares nothing", async () => {
    const exportButton = await openStatistics();
    standInServer.forceLostResponse(EXPORT_ROUTE);

    await userEvent.press(exportButton);

    expect(await screen.findByText("No connection, try again")).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

test("refreshes the figures on return from an ATM", async () => {
  standInServer.forceRefusal("GET /operator/atms/{id}", "server_error");
  await openStatistics();
  await pressButton(/Pissy/);
  standInServer.respondWith(ROUTE, { ...STATISTICS, median_servicing_seconds: 600 });

  await pressButton("Back");

  expect(await screen.findByText("10 min")).toBeVisible();
});
