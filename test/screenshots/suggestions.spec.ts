import { captureState, GRAND_MARCHE } from "./harness";

const path = "/suggest";

captureState("pristine", { path, allVariants: true });

captureState("point-required", {
  path,
  steps: ({ page, t }) => page.getByRole("button", { name: t.suggestions.submit }).click(),
});

captureState("bank-picker", {
  path,
  steps: ({ page, t }) => page.getByRole("button", { name: t.banks.label, exact: true }).click(),
});

captureState("limit-reached", {
  path,
  position: GRAND_MARCHE,
  intercept: { "/suggestions": { status: 429, json: { code: "suggestion_limit", detail: "" } } },
  steps: async ({ page, t }) => {
    await page.getByRole("button", { name: t.map.position.useMine }).click();
    await page.getByLabel(t.suggestions.note).fill("Face à l’entrée nord du marché");
    await page.getByRole("button", { name: t.suggestions.submit }).click();
    await page.getByText(t.errors.api.suggestion_limit).waitFor();
  },
});
