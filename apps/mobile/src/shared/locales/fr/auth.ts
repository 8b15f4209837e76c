export const auth = {
  email: {
    label: "Adresse e-mail",
    placeholder: "nom@banque.bf",
    invalid: "Saisissez une adresse comme nom@banque.bf.",
  },
  password: {
    label: "Mot de passe",
    show: "Afficher le mot de passe",
    hide: "Masquer le mot de passe",
    hint: "Au moins 10 caractères, pas seulement des chiffres.",
    errors: {
      password_incorrect: "Ce n’est pas votre mot de passe actuel.",
      password_too_short: "Trop court : il faut au moins 10 caractères.",
      password_too_common: "Ce mot de passe est trop courant. Choisissez-en un autre.",
      password_entirely_numeric: "Ajoutez des lettres : les chiffres seuls ne suffisent pas.",
      password_too_similar: "Ce mot de passe ressemble trop à l’adresse e-mail.",
    },
  },
  signIn: {
    title: "Espace banque",
    subtitle: "Pour les opérateurs et les administrateurs",
    submit: "Se connecter",
  },
  forgotPassword: {
    title: "Mot de passe oublié ?",
    subtitle: "Recevez par e-mail un lien pour choisir un nouveau mot de passe.",
    submit: "Envoyer le lien",
    sentTitle: "Consultez vos e-mails",
    sentMessage:
      "Si un compte existe pour {{email}}, vous allez recevoir un lien. Pensez à vérifier vos courriers indésirables.",
    backToSignIn: "Revenir à la connexion",
  },
  account: {
    title: "Mon compte",
    role: "Rôle",
    roles: { operator: "Opérateur", admin: "Administrateur" },
    bank: "Banque",
    notifications: "Notifications",
    outageAlerts: "Alertes de panne",
    outageAlertsHint: "Un e-mail quand un GAB de votre banque tombe en panne",
    security: "Sécurité",
  },
  signOut: {
    action: "Se déconnecter",
    title: "Se déconnecter ?",
    message: "Votre mot de passe vous sera redemandé, ici et sur vos autres téléphones.",
  },
  changePassword: {
    title: "Changer le mot de passe",
    current: "Mot de passe actuel",
    new: "Nouveau mot de passe",
    note: "Vos autres téléphones seront déconnectés.",
    done: "Mot de passe modifié.",
  },
};
