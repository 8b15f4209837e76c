import type { operatorAccounts as french } from "../fr/operator-accounts";

export const operatorAccounts: typeof french = {
  title: "Operators",
  search: "E-mail or bank",
  empty: "No operators yet. Invite one to mark their bank’s ATMs as serviced.",
  noMatch: "No operator matches your search.",
  status: { active: "Active", invited: "Invited", deactivated: "Deactivated" },
  create: {
    title: "New operator",
    access: "Access",
    methods: { invitation: "Invitation", password: "Password" },
    invitationHint: "The operator gets a link by e-mail to choose a password.",
    passwordHint: "No e-mail is sent: give them this password yourself.",
    languages: { fr: "Invitation in French", en: "Invitation in English" },
    submit: { invitation: "Send the invitation", password: "Create the account" },
    emailTaken: "An account already exists with this address.",
    done: "Account created for {{email}}.",
  },
  detail: {
    title: "Operator",
    lastSignIn: "Last signed in {{time}}",
    neverSignedIn: "Has not signed in yet",
    reassigned: "Operator assigned to {{bank}}.",
  },
  actions: {
    resendInvitation: {
      action: "Resend the invitation",
      title: "Resend the invitation?",
      message: "A new link to choose a password will be sent to this address.",
      confirm: "Resend",
      done: "Invitation sent to {{email}}.",
    },
    deactivate: {
      action: "Deactivate the account",
      title: "Deactivate this account?",
      message:
        "The operator is signed out at once and gets no more alerts. Their servicing stays in the history.",
      confirm: "Deactivate",
      done: "Account deactivated.",
    },
    reactivate: {
      action: "Reactivate the account",
      title: "Reactivate this account?",
      message: "The operator will be able to sign in again and service their bank’s ATMs.",
      confirm: "Reactivate",
      done: "Account reactivated.",
    },
  },
};
