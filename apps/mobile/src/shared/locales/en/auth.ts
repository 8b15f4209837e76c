import type { auth as french } from "../fr/auth";

export const auth: typeof french = {
  email: {
    label: "E-mail address",
    placeholder: "name@bank.bf",
    invalid: "Enter an address such as name@bank.bf.",
  },
  password: {
    label: "Password",
    show: "Show password",
    hide: "Hide password",
    hint: "At least 10 characters, not only digits.",
    errors: {
      password_incorrect: "This is not your current password.",
      password_too_short: "Too short: use at least 10 characters.",
      password_too_common: "This password is too common. Choose another.",
      password_entirely_numeric: "Add letters: digits alone are not enough.",
      password_too_similar: "This password is too close to the e-mail address.",
    },
  },
  signIn: {
    title: "Bank area",
    subtitle: "For operators and administrators",
    submit: "Sign in",
  },
  forgotPassword: {
    title: "Forgot password?",
    subtitle: "Get a link by e-mail to choose a new one.",
    submit: "Send the link",
    sentTitle: "Check your e-mail",
    sentMessage:
      "If an account exists for {{email}}, a link is on its way. Look in your spam folder too.",
    backToSignIn: "Back to sign-in",
  },
  account: {
    title: "My account",
    role: "Role",
    roles: { operator: "Operator", admin: "Administrator" },
    bank: "Bank",
    notifications: "Notifications",
    outageAlerts: "Outage alerts",
    outageAlertsHint: "An e-mail when one of your bank’s ATMs goes out of order",
    security: "Security",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message: "You will be asked for your password again, here and on your other phones.",
  },
  changePassword: {
    title: "Change password",
    current: "Current password",
    new: "New password",
    note: "Your other phones will be signed out.",
    done: "Password changed.",
  },
};
