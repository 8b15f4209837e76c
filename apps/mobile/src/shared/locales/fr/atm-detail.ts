export const atmDetail = {
  share: "Partager",
  addFavorite: "Ajouter aux favoris",
  removeFavorite: "Retirer des favoris",
  shareMessage: "{{name}} : {{state}} {{time}}, d’après Laafi GAB.\nPosition : {{lat}}, {{lon}}",
  activeFaults_zero: "Aucun signalement de panne actif",
  activeFaults_one: "{{count}} signalement actif",
  activeFaults_other: "{{count}} signalements actifs",
  faultReason_one: "{{reason}}",
  faultReason_other: "{{reason}} × {{count}}",
  lastReport: "Dernier signalement {{age}}",
  timeline: {
    start: "Il y a 24 h",
    end: "Maintenant",
    staleStart: "24 h avant",
    summary: "Dernières 24 heures : {{durations}}",
  },
  alternative: {
    prefix: "Essayez",
    distance: "à {{distance}} de là",
  },
  comments: {
    title: "Commentaires récents",
    empty: "Aucun commentaire récent.",
    beforeServicing: "avant réparation",
    mine: "vous",
  },
  unknown: "Ce GAB est introuvable.",
};
