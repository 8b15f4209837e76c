import type { OperatorAccount } from "@laafi/api-types";

import { captureFormStates } from "./form-states";
import { captureState } from "./harness";
import { clickButton } from "../e2e/acceptance/actions";

const ECOBANK = { id: "ecobank", name: "Ecobank", short_name: "ECO" };
const CORIS = { id: "coris", name: "Coris Bank International", short_name: "CBI" };
const LONG_NAME_BANK = {
  id: "bsic",
  name: "Banque Sahélo-Saharienne pour l’Investissement et le Commerce du Burkina Faso SA",
  short_name: "BSIC",
};
const DEFAULTS = { active: true, invitation_pending: false, last_login: null };
const OPERATORS: OperatorAccount[] = [
  {
    ...DEFAULTS,
    id: "active",
    email: "gab@example.org",
    bank: ECOBANK,
    last_login: new Date().toISOString(),
  },
  { ...DEFAULTS, id: "deactivated", email: "agence@example.org", bank: CORIS, active: false },
  {
    ...DEFAULTS,
    id: "invited",
    email: "service.monetique.et.maintenance.des.guichets@direction-regionale.example.org",
    bank: LONG_NAME_BANK,
    invitation_pending: true,
  },
];

const LIST_STATE = {
  path: "/admin/operators",
  role: "admin",
  intercept: {
    "/admin/operators": { json: OPERATORS },
    "/admin/banks": { json: [ECOBANK, CORIS, LONG_NAME_BANK] },
  },
} as const;

captureState("list", { ...LIST_STATE, allVariants: true });
captureState("list-empty", { ...LIST_STATE, intercept: { "/admin/operators": { json: [] } } });
captureState("list-no-match", {
  ...LIST_STATE,
  steps: ({ page }) => page.getByRole("searchbox").fill("orabank"),
});

for (const interception of ["pending", "offline", "server_error"] as const) {
  captureState(`list-${interception}`, {
    ...LIST_STATE,
    intercept: { "/admin/operators": interception },
  });
}

for (const id of ["active", "invited", "deactivated", "unknown"]) {
  captureState(`detail-${id}`, {
    ...LIST_STATE,
    path: `/admin/operators/${id}`,
    allVariants: id === "invited",
  });
}

captureState("deactivate", {
  ...LIST_STATE,
  path: "/admin/operators/active",
  steps: ({ page, t }) => page.getByText(t.operatorAccounts.actions.deactivate.action).click(),
});

captureState("new", { path: "/admin/operators/new", role: "admin", allVariants: true });

captureState("new-field-errors", {
  path: "/admin/operators/new",
  role: "admin",
  steps: async ({ page, t }) => {
    await page.getByRole("tab", { name: t.operatorAccounts.create.methods.password }).click();
    await page.getByRole("button", { name: t.operatorAccounts.create.submit.password }).click();
  },
});

captureFormStates("new", {
  path: "/admin/operators/new",
  role: "admin",
  getSubmitLabel: (t) => t.operatorAccounts.create.submit.invitation,
  fillForm: async ({ page, t }) => {
    await page.getByLabel(t.auth.email.label).fill("monetique@example.org");
    await clickButton(page, t.banks.label);
    await page.getByRole("radio", { name: ECOBANK.name }).click();
  },
});

captureState("reassign", {
  ...LIST_STATE,
  path: "/admin/operators/active",
  steps: async ({ page, t }) => {
    await clickButton(page, t.banks.label);
    await page.getByRole("radio", { name: CORIS.name }).click();
  },
});
