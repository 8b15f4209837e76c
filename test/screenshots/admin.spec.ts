import { captureFormStates } from "./form-states";
import { captureState } from "./harness";
import { clickButton } from "../e2e/acceptance/actions";
import type { ApiServer } from "../e2e/harness/api-server";

const role = "admin";
const LONG_NAME =
  "Agence principale de l’avenue Kwamé-N’Krumah, hall d’entrée côté parking central";
const EMPTY_OVERVIEW = {
  atm_count: 0,
  bank_count: 0,
  operator_count: 0,
  pending_comment_count: 0,
  pending_suggestion_count: 0,
};

async function createLongNameAtm(api: ApiServer, active: boolean): Promise<void> {
  const { banks } = await api.fetchAtmList();
  await api.createAtm({ name: LONG_NAME, bank_id: banks[0]?.id, active });
}

const LOADING_SCREENS = [
  { name: "home", path: "/admin", apiPath: "/admin/overview", emptyBody: EMPTY_OVERVIEW },
  { name: "atms", path: "/admin/atms", emptyBody: [] },
  { name: "banks", path: "/admin/banks", emptyBody: [] },
  { name: "queue", path: "/admin/suggestions", emptyBody: { pending_count: 0, suggestions: [] } },
];

for (const { name, path, apiPath = path, emptyBody } of LOADING_SCREENS) {
  captureState(name, { path, role, allVariants: true });
  captureState(`${name}-empty`, { path, role, intercept: { [apiPath]: { json: emptyBody } } });
  captureState(`${name}-loading`, { path, role, intercept: { [apiPath]: "pending" } });
  captureState(`${name}-offline`, { path, role, intercept: { [apiPath]: "offline" } });
  captureState(`${name}-error`, { path, role, intercept: { [apiPath]: "server_error" } });
}

captureState("atms-no-match", {
  path: "/admin/atms",
  role,
  steps: ({ page }) => page.getByRole("searchbox").fill("Bobo-Dioulasso"),
});

captureState("form", { path: "/admin/atms/new", role });

captureState("form-loading", {
  path: "/admin/atms/new",
  role,
  intercept: { "/admin/atms": "pending" },
});

captureState("form-refused", {
  path: "/admin/atms/new",
  role,
  allVariants: true,
  steps: async ({ page, t }) => {
    await page.getByRole("textbox", { name: t.admin.atmForm.name }).fill("Coris Larlé");
    await page.getByLabel(t.map.position.lat).fill("11,1771 -4,2979");
    await clickButton(page, t.common.save);
  },
});

captureState("form-duplicate", {
  path: "/admin/atms/new",
  role,
  allVariants: true,
  steps: async ({ page, t, api }) => {
    const { atms, banks } = await api.fetchAtmList();
    const [atm] = atms;
    await page.getByLabel(t.map.position.lat).fill(`${atm?.lat}, ${atm?.lon}`);
    await clickButton(page, t.banks.label);
    await page
      .getByRole("radio", { name: banks.find(({ id }) => id === atm?.bank_id)?.name })
      .click();
    await page.getByText(t.admin.atmForm.saveDuplicate).waitFor();
  },
});

captureState("form-bank-picker", {
  path: "/admin/atms/new",
  role,
  steps: ({ page, t }) => clickButton(page, t.banks.label),
});

captureState("params", { path: "/admin/params", role, allVariants: true });

captureState("params-refused", {
  path: "/admin/params",
  role,
  steps: async ({ page, t }) => {
    await page.getByLabel(t.admin.params.fields.warn_threshold).fill("3");
    await page.getByLabel(t.admin.params.fields.decay_hours).fill("0");
    await clickButton(page, t.common.save);
  },
});

captureState("params-bounds", {
  path: "/admin/params",
  role,
  allVariants: true,
  steps: async ({ page, t }) => {
    await page.getByLabel(t.admin.params.fields.city_bounds.maxLon).fill("-1,48");
    await page
      .getByText(t.admin.params.effects.exclusion_other.replace("{{count}}", ""))
      .scrollIntoViewIfNeeded();
  },
});

captureState("queue-review", {
  path: "/admin/suggestions",
  role,
  allVariants: true,
  steps: ({ page, t }) => page.getByText(t.admin.suggestions.unknownBank).first().click(),
});

captureState("banks-name-taken", {
  path: "/admin/banks",
  role,
  allVariants: true,
  steps: async ({ page, t }) => {
    await clickButton(page, t.banks.create);
    await page.getByLabel(t.banks.form.name).fill("ECOBANK");
    await clickButton(page, t.banks.form.submit);
    await page.getByText(t.banks.form.nameTaken).waitFor();
  },
});

captureState("form-retired", {
  path: "/admin/atms",
  role,
  seed: (api) => createLongNameAtm(api, false),
  steps: async ({ page }) => {
    await page.getByRole("tab").last().click();
    await page.getByRole("button", { name: LONG_NAME }).click();
  },
});

captureState("form-retire", {
  path: "/admin/atms",
  role,
  allVariants: true,
  seed: (api) => createLongNameAtm(api, true),
  steps: async ({ page, t }) => {
    await page.getByRole("searchbox").fill(LONG_NAME);
    await page.getByRole("button", { name: LONG_NAME }).click();
    await clickButton(page, t.admin.retire.action);
  },
});

captureState("form-unknown", { path: "/admin/atms/unknown", role });

captureState("queue-dismiss", {
  path: "/admin/suggestions",
  role,
  steps: async ({ page, t }) => {
    await page.getByText(t.admin.suggestions.unknownBank).first().click();
    await clickButton(page, t.admin.suggestions.dismiss.action);
  },
});

captureFormStates("form", {
  path: "/admin/atms/new",
  role,
  getSubmitLabel: (t) => t.common.save,
  fillForm: async ({ page, t }) => {
    await page.getByRole("textbox", { name: t.admin.atmForm.name }).fill("Aéroport, arrivées");
    await page.getByLabel(t.map.position.lat).fill("12.3532, -1.5124");
    await clickButton(page, t.banks.label);
    await page.getByRole("radio", { name: "Ecobank" }).click();
  },
});
