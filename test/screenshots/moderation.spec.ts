import type { Page } from "@playwright/test";

import { captureState } from "./harness";
import type { ApiServer } from "../e2e/harness/api-server";

const LONG_NAME =
  "Banque Commerciale du Burkina, agence principale de l’avenue Kwame-Nkrumah Ouest";
const QUEUE_PATH = "/admin/moderation/reports";

async function createHeldComment(api: ApiServer): Promise<void> {
  const atm = await api.createAtm({ name: LONG_NAME });
  const report = await api.createRecord("reports.Report", {
    atm_id: atm.id,
    comment: "Prêt rapide sans garantie, réponse en une heure, écrivez-moi !",
    comment_visibility: "held",
  });
  await api.createRecord("moderation.Flag", { report_id: report.id });
}

async function createCommentedAtmPath(api: ApiServer): Promise<string> {
  const bank = (await api.fetchAtmList()).banks.find(({ name }) => name === "UBA");
  const atm = await api.createAtm({ name: "UBA Pissy", bank_id: bank?.id });
  await api.createReport({ atm_id: atm.id, comment: "Prêt rapide sans garantie, écrivez-moi !" });
  return `/atm/${atm.id}`;
}

function pressFirstButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name }).first().click();
}

captureState("comment-options", {
  path: createCommentedAtmPath,
  allVariants: true,
  steps: ({ page, t }) => pressFirstButton(page, t.moderation.commentOptions),
});
captureState("comment-delete", {
  path: createCommentedAtmPath,
  steps: async ({ page, t }) => {
    await pressFirstButton(page, t.reports.action.fault);
    await page.getByRole("textbox").fill("Écran noir depuis ce matin.");
    await pressFirstButton(page, t.reports.send);
    await page.getByText(`· ${t.atmDetail.comments.mine}`).waitFor();
    await pressFirstButton(page, t.moderation.commentOptions);
  },
});

const ADMIN_SCREEN = { path: "/admin/moderation", role: "admin" } as const;

captureState("queue", ADMIN_SCREEN);
captureState("queue-long-name", { ...ADMIN_SCREEN, seed: createHeldComment, allVariants: true });
captureState("queue-all", {
  ...ADMIN_SCREEN,
  intercept: { [`${QUEUE_PATH}?queue=reports&cursor=*`]: "pending" },
  steps: async ({ page, t }) => {
    await page.getByRole("radio", { name: t.moderation.queues.reports.label }).click();
    await page.getByRole("listitem").nth(5).waitFor();
  },
});
captureState("queue-loading", { ...ADMIN_SCREEN, intercept: { [QUEUE_PATH]: "pending" } });
captureState("queue-error", { ...ADMIN_SCREEN, intercept: { [QUEUE_PATH]: "server_error" } });
captureState("queue-empty", {
  ...ADMIN_SCREEN,
  intercept: { [QUEUE_PATH]: { json: { next_cursor: null, results: [] } } },
});
captureState("block-sheet", {
  ...ADMIN_SCREEN,
  allVariants: true,
  steps: ({ page, t }) => pressFirstButton(page, t.moderation.block.action),
});
captureState("blocks", {
  ...ADMIN_SCREEN,
  steps: async ({ page, t }) => {
    await pressFirstButton(page, t.moderation.block.action);
    await pressFirstButton(page, t.moderation.block.confirm);
    await page.getByRole("tab", { name: t.moderation.tabs.blocks }).click();
  },
});
captureState("blocks-empty", {
  ...ADMIN_SCREEN,
  intercept: { "/admin/moderation/blocks": { json: [] } },
  steps: ({ page, t }) => page.getByRole("tab", { name: t.moderation.tabs.blocks }).click(),
});
captureState("terms", {
  ...ADMIN_SCREEN,
  steps: ({ page, t }) => page.getByRole("tab", { name: t.moderation.tabs.terms }).click(),
});
captureState("terms-refused", {
  ...ADMIN_SCREEN,
  steps: async ({ page, t }) => {
    await page.getByRole("tab", { name: t.moderation.tabs.terms }).click();
    await page.getByRole("textbox").fill("!!!");
    await pressFirstButton(page, t.moderation.terms.add);
    await page.getByText(t.moderation.terms.errors.no_words).waitFor();
  },
});
