import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";

import type { LocationAccess } from "@/shared/lib/adapters/location";
import type { Position } from "@/shared/lib/geo";

import { ApiServer } from "./api-server";
import { startPreviewServer } from "./preview-server";

export { expect };
export { STAFF_PASSWORD } from "./api-server";

export type AppOptions = {
  /** The phone's language; "en" by default. */
  language?: "fr" | "en";
  /** "undetermined" by default, or "granted" when `position` is given. */
  locationAccess?: LocationAccess;
  position?: Position;
  signedInAs?: { email: string };
  /** Initial localStorage entries, which back AsyncStorage and, under "secure:", secure storage. */
  storage?: Record<string, string>;
  /** Runs before the app loads, for example to intercept requests. */
  beforeLoad?: (page: Page) => Promise<unknown>;
};

type TestFixtures = {
  /** The real server, with an empty database. */
  api: ApiServer;
  /** Opens the app on a new device. Call it again for a second device. */
  openApp: (path: string, options?: AppOptions) => Promise<Page>;
};

type WorkerFixtures = { apiServer: ApiServer; previewUrl: string };

async function buildStorageState(
  api: ApiServer,
  origin: string,
  { position, locationAccess, signedInAs, storage }: AppOptions,
): Promise<BrowserContextOptions["storageState"]> {
  const access = locationAccess ?? (position ? "granted" : "undetermined");
  const session = signedInAs && (await api.issueSession(signedInAs.email));
  const entries = Object.entries({
    "preview:api-url": api.url,
    "preview:location": JSON.stringify({ access, position }),
    ...(session && { "secure:session": JSON.stringify(session) }),
    ...storage,
  });
  const localStorage = entries.map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  apiServer: [
    async ({}, provide) => {
      const server = new ApiServer();
      await server.start();
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  previewUrl: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.stop();
    },
    { scope: "worker" },
  ],

  api: async ({ apiServer }, provide) => {
    await apiServer.reset();
    await provide(apiServer);
  },

  openApp: async ({ api, browser, previewUrl }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (path, options = {}) => {
      const context = await browser.newContext({
        baseURL: previewUrl,
        locale: options.language ?? "en",
        storageState: await buildStorageState(api, previewUrl, options),
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      await options.beforeLoad?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
