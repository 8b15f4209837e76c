import { captureState } from "./harness";

const ROUTE = "/operator/statistics";
const STATISTICS = { path: "/statistics", role: "operator" } as const;

captureState("week", { ...STATISTICS, allVariants: true });
captureState("loading", { ...STATISTICS, intercept: { [ROUTE]: "pending" } });
captureState("error", { ...STATISTICS, intercept: { [ROUTE]: "server_error" } });
captureState("offline", { ...STATISTICS, intercept: { [ROUTE]: "offline" } });

captureState("city-month", {
  ...STATISTICS,
  role: "admin",
  steps: ({ page }) => page.getByRole("tab", { name: "30" }).click(),
});

captureState("rankings", {
  ...STATISTICS,
  allVariants: true,
  steps: ({ page, t }) => page.getByText(t.statistics.faultReasons).scrollIntoViewIfNeeded(),
});

captureState("values", {
  ...STATISTICS,
  steps: ({ page, t }) => page.getByRole("button", { name: t.statistics.chart.showValues }).click(),
});

captureState("first-day", {
  role: "admin",
  path: async (api) => {
    const bank = await api.createBank({ name: "Banque du Kadiogo" });
    await api.createAtm({ bank_id: bank.id });
    return `/statistics?bankId=${bank.id}`;
  },
});

captureState("empty", {
  role: "admin",
  path: async (api) =>
    `/statistics?bankId=${(await api.createBank({ name: "Banque du Nord" })).id}`,
});
