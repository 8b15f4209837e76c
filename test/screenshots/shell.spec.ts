import { captureState } from "./harness";

captureState("unknown-route", { path: "/unknown" });

captureState("crash", {
  path: "/nearby",
  intercept: { "/atms": { json: { computed_at: new Date(), banks: [], atms: [{}, {}] } } },
  steps: ({ page, t }) => page.getByText(t.shell.crash).waitFor(),
});
