import type { Page } from "@playwright/test";

import { captureState } from "./harness";

const TWO_MUTES = { "/device/mutes": { json: { muted_author_count: 2 } } };

function openRow(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name }).click();
}

captureState("home", { path: "/settings", intercept: TWO_MUTES, allVariants: true });
captureState("theme", {
  path: "/settings",
  steps: ({ page, t }) => openRow(page, t.settings.theme.title),
});
captureState("erase", {
  path: "/settings",
  steps: ({ page, t }) => openRow(page, t.settings.erase.row),
});
captureState("unmute", {
  path: "/settings",
  intercept: TWO_MUTES,
  steps: ({ page, t }) => openRow(page, t.settings.mutes.row),
});

captureState("rules", { path: "/settings/rules", allVariants: true });
captureState("rules-loading", { path: "/settings/rules", intercept: { "/params": "pending" } });
captureState("rules-offline", { path: "/settings/rules", intercept: { "/params": "offline" } });
captureState("about", { path: "/settings/about", allVariants: true });

for (const legalPage of ["terms", "privacy"]) {
  captureState(legalPage, {
    path: "/settings",
    steps: ({ page, api }) => page.goto(`${api.url}/${legalPage}?lang=fr`),
  });
}
