import { captureState } from "./harness";

const EMAIL = "monetique@example.org";

captureState("sign-in", {
  path: "/sign-in",
  allVariants: true,
  steps: ({ page, t }) => page.getByLabel(t.auth.email.label).focus(),
});

captureState("sign-in-field-errors", {
  path: "/sign-in",
  steps: async ({ page, t }) => {
    await page.getByLabel(t.auth.email.label).fill("monetique");
    await page.getByRole("button", { name: t.auth.signIn.submit }).click();
  },
});

const LOGIN_INTERCEPTIONS = {
  submitting: "pending",
  offline: "offline",
  refused: { status: 401, json: { code: "invalid_credentials", detail: "" } },
} as const;

for (const [name, interception] of Object.entries(LOGIN_INTERCEPTIONS)) {
  captureState(`sign-in-${name}`, {
    path: "/sign-in",
    intercept: { "/auth/login": interception },
    steps: async ({ page, t }) => {
      await page.getByLabel(t.auth.email.label).fill(EMAIL);
      await page.getByLabel(t.auth.password.label, { exact: true }).fill("karité du plateau");
      await page.getByRole("button", { name: t.auth.signIn.submit }).click();
    },
  });
}

captureState("sign-in-expired", {
  path: "/account",
  role: "operator",
  intercept: { "/auth/me": { status: 401, json: { code: "not_authenticated", detail: "" } } },
  steps: ({ page, t }) => page.getByText(t.errors.api.not_authenticated).waitFor(),
});

captureState("forgot-password", { path: "/forgot-password" });

captureState("forgot-password-sent", {
  path: `/forgot-password?email=${EMAIL}`,
  steps: async ({ page, t }) => {
    await page.getByRole("button", { name: t.auth.forgotPassword.submit }).click();
    await page.getByText(t.auth.forgotPassword.sentTitle).waitFor();
  },
});

captureState("account-operator", { path: "/account", role: "operator", allVariants: true });
captureState("account-admin", { path: "/account", role: "admin" });

for (const interception of ["pending", "offline", "server_error"] as const) {
  captureState(`account-${interception}`, {
    path: "/account",
    role: "operator",
    intercept: { "/auth/me": interception },
  });
}

captureState("sign-out", {
  path: "/account",
  role: "operator",
  steps: ({ page, t }) => page.getByRole("button", { name: t.auth.signOut.action }).click(),
});

captureState("change-password", { path: "/account/password", role: "admin", allVariants: true });

captureState("change-password-refused", {
  path: "/account/password",
  role: "admin",
  steps: async ({ page, t }) => {
    await page.getByLabel(t.auth.changePassword.current).fill("incorrect");
    await page.getByLabel(t.auth.changePassword.new).fill("karité du plateau");
    await page.getByRole("button", { name: t.auth.password.show }).last().click();
    await page.getByRole("button", { name: t.common.save }).click();
    await page.getByRole("alert").waitFor();
  },
});
