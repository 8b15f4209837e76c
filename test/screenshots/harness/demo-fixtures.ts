import { test as base } from "../../e2e/harness";

type DemoState = { isLoaded: boolean };

export const test = base.extend<object, { demoState: DemoState }>({
  demoState: [({}, provide) => provide({ isLoaded: false }), { scope: "worker" }],

  // Loading is slow, so captures share the demo data until one of them changes it.
  api: async ({ apiServer, demoState }, provide) => {
    if (!demoState.isLoaded) {
      await apiServer.reset();
      await apiServer.loadDemoData();
      demoState.isLoaded = true;
    }
    await provide(apiServer);
  },
});
