import path from "node:path";

import type { Page } from "@playwright/test";

import { en } from "@/shared/locales/en";
import { fr } from "@/shared/locales/fr";
import type { Error as ErrorBody, Role } from "@laafi/api-types";

import { test } from "./demo-fixtures";
import { DISPLAY_VARIANTS, emulateSafeArea } from "./variants";
import { expect, type AppOptions } from "../../e2e/harness";
import type { ApiServer } from "../../e2e/harness/api-server";

export { expect };

export const GRAND_MARCHE = { lat: 12.3668, lon: -1.5215 };

const OUTPUT_DIRECTORY = path.join(__dirname, "../../../output/screenshots");
const TRANSLATIONS = { fr, en };
const LAYOUT_DELAY_MS = 300;

type ScreenState = Omit<AppOptions, "language" | "signedInAs" | "beforeLoad"> & {
  path: string | ((api: ApiServer) => Promise<string>);
  /** Signs in with the demo data's first account of this role. */
  role?: Role;
  /** Also captures the state in English, dark, at 320×568 and with 200% text. */
  allVariants?: boolean;
  /** Changes the database before the app opens. */
  seed?: (api: ApiServer) => Promise<unknown>;
  /** Replaces the server's answer on API paths, such as { "/atms": "pending" }; `*` is a segment. */
  intercept?: Record<string, Interception>;
  steps?: (context: { page: Page; t: typeof fr; api: ApiServer }) => Promise<unknown>;
};

type Interception = "pending" | "offline" | "server_error" | { json: unknown; status?: number };

async function interceptRequests(page: Page, url: string, interception: Interception) {
  await page.route(`${url}{,?*}`, async (route) => {
    if (interception === "pending") return;
    if (interception === "offline") return route.abort();
    if (interception !== "server_error") return route.fulfill(interception);
    const json: ErrorBody = { code: "server_error", detail: "Forced by the screenshot harness" };
    return route.fulfill({ status: 500, json });
  });
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  const feature = path.basename(test.info().titlePath[0] ?? "", ".spec.ts");
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, feature, `${name}.png`),
    animations: "disabled",
  });
}

function declareCapture(name: string, language: "fr" | "en", state: ScreenState): void {
  const { path: appPath, role, allVariants, seed, intercept = {}, steps, ...appOptions } = state;
  const t = TRANSLATIONS[language];

  test(name, async ({ api, demoState, openApp }) => {
    demoState.isLoaded &&= !seed;
    await seed?.(api);
    const page = await openApp(typeof appPath === "string" ? appPath : await appPath(api), {
      ...appOptions,
      language,
      signedInAs: role && (await api.findStaff(role)),
      beforeLoad: async (newPage) => {
        newPage.on("request", (request) => {
          demoState.isLoaded &&= request.method() === "GET" || request.url().endsWith("/auth/me");
        });
        await newPage.emulateMedia({ reducedMotion: "reduce" });
        await emulateSafeArea(newPage);
        for (const [apiPath, interception] of Object.entries(intercept)) {
          await interceptRequests(newPage, api.url + apiPath, interception);
        }
      },
    });

    await page.getByRole("button").first().waitFor({ state: "attached" });
    await steps?.({ page, t, api });
    if (!Object.values(intercept).includes("pending")) {
      await expect(page.getByRole("progressbar", { name: t.common.loading })).toHaveCount(0);
    }
    await saveScreenshot(page, name);

    for (const [variant, applyVariant] of allVariants ? Object.entries(DISPLAY_VARIANTS) : []) {
      const revertVariant = await applyVariant(page);
      await saveScreenshot(page, `${name}.${variant}`);
      await revertVariant();
    }
  });
}

/** Declares a capture of the demo data, saved as output/screenshots/<spec name>/<name>.png. */
export function captureState(name: string, state: ScreenState): void {
  declareCapture(name, "fr", state);
  if (state.allVariants) declareCapture(`${name}.en`, "en", { ...state, allVariants: false });
}
