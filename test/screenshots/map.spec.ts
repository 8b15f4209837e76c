import type { AtmList } from "@laafi/api-types";

import { captureState, GRAND_MARCHE } from "./harness";

const BOBO_DIOULASSO = { lat: 11.1771, lon: -4.2979 };
const LONG_NAME =
  "Banque Commerciale du Burkina, agence de l’avenue Kwame-Nkrumah, guichet nord 12";

const EMPTY_LIST: AtmList = { computed_at: new Date().toISOString(), banks: [], atms: [] };

function createSingleAtmList(state: "OK" | "ERROR"): AtmList {
  return {
    ...EMPTY_LIST,
    banks: [{ id: "bcb", name: "BCB", short_name: "BCB" }],
    atms: [
      {
        id: "atm",
        bank_id: "bcb",
        name: LONG_NAME,
        lat: 12.36539,
        lon: -1.51815,
        note: null,
        state,
        score: state === "OK" ? 0 : 2,
        last_report_at: null,
        last_report_kind: null,
        last_reset_at: null,
      },
    ],
  };
}

captureState("recommended", { path: "/", position: GRAND_MARCHE, allVariants: true });
captureState("location-not-asked", { path: "/", allVariants: true });
captureState("location-denied", { path: "/", locationAccess: "denied" });
captureState("location-blocked", { path: "/", locationAccess: "blocked" });
captureState("location-services-off", { path: "/", locationAccess: "servicesOff" });
captureState("outside-city", { path: "/", position: BOBO_DIOULASSO, allVariants: true });
captureState("loading", { path: "/", intercept: { "/atms": "pending" } });
captureState("server-error", { path: "/", intercept: { "/atms": "server_error" } });
captureState("offline-without-cache", { path: "/", intercept: { "/atms": "offline" } });
captureState("empty", { path: "/", intercept: { "/atms": { json: EMPTY_LIST } } });

captureState("long-name", {
  path: "/",
  position: GRAND_MARCHE,
  intercept: { "/atms": { json: createSingleAtmList("OK") } },
  allVariants: true,
});

captureState("nothing-to-recommend", {
  path: "/",
  position: GRAND_MARCHE,
  intercept: { "/atms": { json: createSingleAtmList("ERROR") } },
});

captureState("offline", {
  path: "/",
  position: GRAND_MARCHE,
  allVariants: true,
  steps: async ({ page, t }) => {
    await page.getByText(t.map.card.recommended).waitFor();
    await page.context().setOffline(true);
    await page.getByText(t.common.offline).waitFor();
  },
});

for (const [name, position] of Object.entries({ city: GRAND_MARCHE, outside: BOBO_DIOULASSO })) {
  captureState(`small-offline-${name}`, {
    path: "/",
    position,
    allVariants: true,
    steps: async ({ page, t }) => {
      await page.setViewportSize({ width: 320, height: 568 });
      await page
        .getByRole("button", { name: /^Ecobank/ })
        .first()
        .waitFor();
      await page.context().setOffline(true);
      await page.getByText(t.common.offline).waitFor();
    },
  });
}

captureState("no-filter-match", {
  path: "/",
  steps: ({ page, t }) =>
    page.getByRole("checkbox", { name: t.atms.filters.favoritesOnly }).click(),
});

captureState("overlapping-pins", {
  path: "/",
  position: { lat: 12.3745, lon: -1.4955 },
  allVariants: true,
  steps: async ({ page, t }) => {
    await page.getByText(t.map.card.recommended).waitFor();
    await page
      .getByRole("button", { name: /^Ecobank Université.*,/ })
      .last()
      .press("Enter");
    await page.getByRole("dialog").waitFor();
  },
});

captureState("point-picker", {
  path: "/suggest",
  position: GRAND_MARCHE,
  allVariants: true,
  steps: ({ page, t }) => page.getByRole("button", { name: t.map.position.pick }).click(),
});

captureState("position-field", {
  path: "/admin/atms/new",
  role: "admin",
  steps: ({ page, t }) => page.getByLabel(t.map.position.lat).fill("12.3714, -1.5197"),
});
