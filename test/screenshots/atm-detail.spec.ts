import type { Atm } from "@laafi/api-types";

import { captureState, GRAND_MARCHE } from "./harness";
import { clickButton } from "../e2e/acceptance/actions";
import type { ApiServer } from "../e2e/harness/api-server";

const LONG_NAME =
  "Banque Commerciale du Burkina, agence principale de l’avenue Kwame Nkrumah, nord";
const COMMENT = "Écran noir, « hors service » 😕";

function createPathFinder(isMatch: (atm: Atm) => boolean) {
  return async (api: ApiServer) => `/atm/${(await api.fetchAtmList()).atms.find(isMatch)?.id}`;
}

const brokenAtm = {
  path: createPathFinder(({ name }) => name === "Ecobank Place de la Nation"),
  position: GRAND_MARCHE,
};

captureState("error", { ...brokenAtm, allVariants: true });
captureState("warning", { path: createPathFinder(({ state }) => state === "WARNING") });
captureState("ok", {
  path: createPathFinder(({ name }) => name === "Société Générale Grand Marché"),
});
captureState("no-comments", {
  path: createPathFinder(({ name }) => name === "Vista Grand Marché"),
});
captureState("unknown", { path: "/atm/00000000-0000-4000-8000-000000000000" });
captureState("loading", { ...brokenAtm, intercept: { "/atms/*": "pending" } });
captureState("server-error", { ...brokenAtm, intercept: { "/atms/*": "server_error" } });

captureState("retired", {
  ...brokenAtm,
  intercept: { "/atms/*": { status: 404, json: { code: "not_found", detail: "" } } },
  steps: ({ page, t }) => page.getByText(t.errors.api.atm_retired).waitFor(),
});

captureState("offline", {
  ...brokenAtm,
  steps: async ({ page, t }) => {
    await page.getByText(t.atmDetail.timeline.end).waitFor();
    await page.context().setOffline(true);
    await page.getByText(t.reports.disabled.offline).waitFor();
  },
});

captureState("report-fault", {
  ...brokenAtm,
  allVariants: true,
  steps: async ({ page, t }) => {
    await clickButton(page, t.reports.action.fault);
    await page.getByRole("radio", { name: t.atms.faultReason.no_cash }).click();
  },
});

captureState("report-too-long", {
  ...brokenAtm,
  steps: async ({ page, t }) => {
    await clickButton(page, t.reports.action.working);
    await page.getByRole("textbox").fill("Retrait réussi, sans attente. ".repeat(10));
    await clickButton(page, t.reports.send);
  },
});

captureState("report-no-connection", {
  ...brokenAtm,
  intercept: { "/reports": "offline" },
  steps: async ({ page, t }) => {
    await clickButton(page, t.reports.action.fault);
    await page.getByRole("textbox").fill(COMMENT);
    await clickButton(page, t.reports.send);
    await page.getByRole("alert").waitFor();
  },
});

captureState("report-discard", {
  ...brokenAtm,
  steps: async ({ page, t }) => {
    await clickButton(page, t.reports.action.fault);
    await page.getByRole("textbox").fill(COMMENT);
    await clickButton(page, t.common.cancel);
  },
});

captureState("visit-question", {
  path: createPathFinder(({ state }) => state === "OK"),
  steps: async ({ page, t }) => {
    const visit = { atmId: page.url().split("/").at(-1), startedAt: Date.now() - 600_000 };
    const storedVisit = JSON.stringify({ version: 1, state: { visit } });
    await page.evaluate((value) => localStorage.setItem("pending-visit", value), storedVisit);
    await page.reload();
    await page.getByText(t.reports.visit.title).waitFor();
  },
});

captureState("toast-and-cooldown", {
  ...brokenAtm,
  allVariants: true,
  steps: async ({ page, t }) => {
    await clickButton(page, t.reports.action.fault);
    await page.getByRole("textbox").fill(COMMENT);
    await clickButton(page, t.reports.send);
    await page.getByRole("status").waitFor();
  },
});

const busyAtm = {
  seed: async (api: ApiServer) => {
    const { banks } = await api.fetchAtmList();
    const atm = await api.createAtm({ name: LONG_NAME, bank_id: banks[0]?.id });
    for (let index = 0; index < 10; index++) {
      await api.createReport({ atm_id: atm.id, comment: COMMENT, minutesAgo: 20 * index });
    }
  },
  path: createPathFinder(({ name }) => name === LONG_NAME),
};

captureState("long-name", { ...busyAtm, allVariants: true });
captureState("ten-comments", {
  ...busyAtm,
  steps: ({ page }) => page.getByText(COMMENT).nth(9).scrollIntoViewIfNeeded(),
});
