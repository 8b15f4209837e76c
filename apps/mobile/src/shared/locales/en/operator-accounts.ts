import type { operatorAccounts as french } from "../fr/operator-accounts";

export const operatorAccounts: typeof french = {
  title: "Operators",
  search: "E-mail or bank",
  empty: "No operators yet. Add one so that their bank can mark its repairs.",
  noMatch: "No operator matches this search.",
  status: { active: "Active", invited: "Invited", deactivated: "Deactivated" },
  create: {
    action: "Add an operator",
    title: "New operator",
    access: "Access",
    methods: { invitation: "Invitation", password: "Password" },
    invitationHint: "The operator gets a link by e-mail to choose a password.",
    passwordHint: "No e-mail is sent: give them this password yourself.",
    languages: { fr: "Invitation in French", en: "Invitation in English" },
    submit: { invitation: "Send the invitation", password: "Create the account" },
    emailTaken: "An account already exists with this address.",
    success: "Account created for {{email}}.",
  },
  detail: {
    title: "Operator",
    lastSignIn: "Last signed in {{time}}",
    neverSignedIn: "Has not signed in yet",
    reassigned: "Operator assigned to {{bank}}.",
  },
  actions: {
    resendInvitation: {
      label: "Resend the invitation",
      title: "Resend the invitation?",
      message: "A new link to choose a password will be sent to this address.",
      confirm: "Resend",
      success: "Invitation sent to {{email}}.",
    },
    deactivate: {
      label: "Deactivate the account",
      title: "Deactivate this account?",
      message:
        "The operator is signed out at once and gets no more alerts. Their interventions stay in the history.",
      confirm: "Deactivate",
      success: "Account deactivated.",
    },
    reactivate: {
      label: "Reactivate the account",
      title: "Reactivate this account?",
      message: "The operator will be able to sign in again and service their bank’s ATMs.",
      confirm: "Reactivate",
      success: "Account reactivated.",
    },
  },
};
