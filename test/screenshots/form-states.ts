import { captureState } from "./harness";
import { clickButton } from "../e2e/acceptance/actions";

type ScreenState = Parameters<typeof captureState>[1];
type Steps = NonNullable<ScreenState["steps"]>;

type FormState = Omit<ScreenState, "steps"> & {
  fillForm: Steps;
  getSubmitLabel: (t: Parameters<Steps>[0]["t"]) => string;
};

/** Captures the states that follow a completed form: discard, submitting, offline and saved. */
export function captureFormStates(name: string, formState: FormState): void {
  const { fillForm, getSubmitLabel, ...state } = formState;
  const outcomes: Record<string, Steps> = {
    discard: async ({ page, t }) => {
      await clickButton(page, t.common.back);
      await page.getByText(t.common.discard.title).waitFor();
    },
    submitting: async ({ page, t, api }) => {
      await page.route(`${api.url}/**`, () => undefined);
      await clickButton(page, getSubmitLabel(t));
    },
    offline: async ({ page, t, api }) => {
      await page.route(`${api.url}/**`, (route) => route.abort());
      await clickButton(page, getSubmitLabel(t));
      await page.getByRole("alert").waitFor();
    },
    saved: async ({ page, t }) => {
      await clickButton(page, getSubmitLabel(t));
      await page.getByRole("status").waitFor();
    },
  };

  for (const [outcome, runSteps] of Object.entries(outcomes)) {
    captureState(`${name}-${outcome}`, {
      ...state,
      steps: async (context) => {
        await fillForm(context);
        await runSteps(context);
      },
    });
  }
}
