import type { Page } from "@playwright/test";

import { captureState } from "./harness";

const CONSOLE = { path: "/operator", role: "operator" } as const;
const EMPTY_PAGE = { json: { next_cursor: null, results: [] } };
const LONG_NAME =
  "Agence principale de l’avenue du Président Aboubacar Sangoulé Lamizana, hall est";

async function openWorstAtm(page: Page, errorLabel: string) {
  await page.getByRole("button", { name: errorLabel }).first().click();
  await page.waitForURL(/\/operator\/atms\//);
}

captureState("console", { ...CONSOLE, allVariants: true });
captureState("console-city", { ...CONSOLE, role: "admin" });
captureState("console-loading", { ...CONSOLE, intercept: { "/operator/atms": "pending" } });
captureState("console-error", { ...CONSOLE, intercept: { "/operator/atms": "server_error" } });
captureState("console-offline", { ...CONSOLE, intercept: { "/operator/atms": "offline" } });

captureState("console-empty", {
  path: async (api) => `/operator?bankId=${(await api.createBank({ name: "Banque du Sahel" })).id}`,
  role: "admin",
});

captureState("console-long-name", {
  ...CONSOLE,
  allVariants: true,
  seed: async (api) => {
    const { email } = await api.findStaff("operator");
    const { bank_id } = await api.issueSession(email);
    await api.createAtm({ bank_id: bank_id ?? undefined, name: LONG_NAME, faultCount: 2 });
  },
  steps: async ({ page }) => {
    await page.getByRole("searchbox").fill("lamizana");
    await page.getByText(LONG_NAME).waitFor();
  },
});

captureState("console-no-match", {
  ...CONSOLE,
  steps: ({ page }) => page.getByRole("searchbox").fill("xyz"),
});

captureState("servicing", {
  ...CONSOLE,
  allVariants: true,
  steps: ({ page, t }) =>
    page.getByRole("button", { name: t.operator.servicing.action }).first().click(),
});

captureState("servicing-offline", {
  ...CONSOLE,
  intercept: { "/interventions": "offline" },
  steps: async ({ page, t }) => {
    await page.getByRole("button", { name: t.operator.servicing.action }).first().click();
    await page.getByRole("button", { name: t.operator.servicing.confirm }).click();
    await page.getByText(t.errors.api.no_connection).waitFor();
  },
});

captureState("serviced-then-offline", {
  ...CONSOLE,
  steps: async ({ page, t, api }) => {
    await page.getByRole("button", { name: t.operator.servicing.action }).first().click();
    await page.route(`${api.url}/operator/atms`, (route) => route.abort());
    await page.getByRole("button", { name: t.operator.servicing.confirm }).click();
    await page.getByText(t.common.offline).waitFor();
  },
});

captureState("reports", {
  ...CONSOLE,
  steps: ({ page, t }) => page.getByRole("tab", { name: t.operator.tabs.reports }).click(),
});

captureState("reports-empty", {
  ...CONSOLE,
  intercept: { "/operator/reports": EMPTY_PAGE },
  steps: ({ page, t }) => page.getByRole("tab", { name: t.operator.tabs.reports }).click(),
});

captureState("atm", {
  ...CONSOLE,
  allVariants: true,
  steps: ({ page, t }) => openWorstAtm(page, t.atms.state.ERROR),
});

captureState("atm-interventions", {
  ...CONSOLE,
  steps: async ({ page, t }) => {
    await openWorstAtm(page, t.atms.state.ERROR);
    await page.getByRole("tab", { name: t.operator.tabs.interventions }).click();
  },
});

captureState("atm-unknown", { path: "/operator/atms/unknown", role: "operator" });
