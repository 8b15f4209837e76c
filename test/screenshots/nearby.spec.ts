import { captureState, GRAND_MARCHE } from "./harness";

const path = "/nearby";
const position = GRAND_MARCHE;

captureState("list", { path, position, allVariants: true });
captureState("loading", { path, intercept: { "/atms": "pending" } });
captureState("server-error", { path, intercept: { "/atms": "server_error" } });
captureState("offline-without-cache", { path, intercept: { "/atms": "offline" } });
captureState("outside-city", { path, position: { lat: 11.1771, lon: -4.2979 } });

for (const locationAccess of ["undetermined", "denied", "blocked", "servicesOff"] as const) {
  captureState(`location-${locationAccess}`, { path, locationAccess });
}

captureState("empty", {
  path,
  intercept: { "/atms": { json: { computed_at: new Date(), banks: [], atms: [] } } },
});

captureState("offline", {
  path,
  position,
  steps: async ({ page, t }) => {
    await page.getByText(t.atms.state.OK, { exact: true }).first().waitFor();
    await page.context().setOffline(true);
    await page.getByText(t.common.offline).waitFor();
  },
});

for (const [name, query] of Object.entries({ search: "boa kossodo", "no-match": "bobo" })) {
  captureState(name, {
    path,
    position,
    steps: ({ page }) => page.getByRole("searchbox").fill(query),
  });
}

captureState("no-favorites", {
  path,
  steps: ({ page, t }) =>
    page.getByRole("checkbox", { name: t.atms.filters.favoritesOnly }).click(),
});

captureState("bank-filter", {
  path,
  position,
  allVariants: true,
  steps: async ({ page, t }) => {
    await page.getByRole("button", { name: t.atms.filters.banks_zero, exact: true }).click();
    await page.getByRole("checkbox", { name: "Ecobank" }).click();
  },
});
