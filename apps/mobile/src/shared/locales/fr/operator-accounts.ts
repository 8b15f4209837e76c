export const operatorAccounts = {
  title: "Opérateurs",
  search: "E-mail ou banque",
  empty:
    "Aucun opérateur pour l’instant. Invitez-en un : il enregistrera les réparations de sa banque.",
  noMatch: "Aucun opérateur ne correspond à votre recherche.",
  status: { active: "Actif", invited: "Invité", deactivated: "Désactivé" },
  create: {
    title: "Nouvel opérateur",
    access: "Accès",
    methods: { invitation: "Invitation", password: "Mot de passe" },
    invitationHint: "L’opérateur reçoit par e-mail un lien pour choisir son mot de passe.",
    passwordHint: "Aucun e-mail n’est envoyé : transmettez-lui ce mot de passe vous-même.",
    languages: { fr: "Invitation en français", en: "Invitation en anglais" },
    submit: { invitation: "Envoyer l’invitation", password: "Créer le compte" },
    emailTaken: "Un compte existe déjà avec cette adresse.",
    done: "Compte créé pour {{email}}.",
  },
  detail: {
    title: "Opérateur",
    lastSignIn: "Dernière connexion {{time}}",
    neverSignedIn: "Aucune connexion pour l’instant",
    reassigned: "Opérateur rattaché à {{bank}}.",
  },
  actions: {
    resendInvitation: {
      action: "Renvoyer l’invitation",
      title: "Renvoyer l’invitation ?",
      message: "Un nouveau lien pour choisir un mot de passe sera envoyé à cette adresse.",
      confirm: "Renvoyer",
      done: "Invitation envoyée à {{email}}.",
    },
    deactivate: {
      action: "Désactiver le compte",
      title: "Désactiver ce compte ?",
      message:
        "L’opérateur est déconnecté aussitôt et ne reçoit plus d’alertes. Ses réparations restent dans l’historique.",
      confirm: "Désactiver",
      done: "Compte désactivé.",
    },
    reactivate: {
      action: "Réactiver le compte",
      title: "Réactiver ce compte ?",
      message:
        "L’opérateur pourra de nouveau se connecter et enregistrer les réparations de sa banque.",
      confirm: "Réactiver",
      done: "Compte réactivé.",
    },
  },
};
