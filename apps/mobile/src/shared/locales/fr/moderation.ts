export const moderation = {
  commentOptions: "Options du commentaire",
  readerSheet: {
    title: "Ce commentaire vous gêne ?",
    message: "Son auteur ne saura pas qui a agi.",
  },
  flag: {
    option: "Signaler un abus",
    description: "Insulte, publicité, arnaque ou données personnelles",
    confirm: "Envoyer à la modération",
    done: "Merci, la modération va l’examiner.",
  },
  mute: {
    option: "Masquer cet auteur",
    description: "Vous ne verrez plus ses commentaires pendant 90 jours",
    confirm: "Masquer ses commentaires",
    done: "Auteur masqué. Vous pouvez annuler dans les réglages.",
  },
  delete: {
    title: "Supprimer votre commentaire ?",
    message: "Le texte sera effacé définitivement. Votre signalement compte toujours.",
    confirm: "Supprimer",
    done: "Commentaire supprimé.",
  },
};
