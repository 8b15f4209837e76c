export const settings = {
  appName: "Laafi GAB",
  sections: {
    map: "La carte",
    privacy: "Vie privée",
  },
  language: "Langue",
  theme: {
    title: "Thème",
    system: "Automatique",
    light: "Clair",
    dark: "Sombre",
  },
  terms: "Conditions d’utilisation",
  privacyPolicy: "Politique de confidentialité",
  mutes: {
    row: "Auteurs masqués",
    title_one: "Réafficher l’auteur masqué ?",
    title_other: "Réafficher les {{count}} auteurs masqués ?",
    message_one: "Vous verrez de nouveau ses commentaires.",
    message_other: "Vous verrez de nouveau leurs commentaires.",
    confirm: "Réafficher",
    done: "Plus aucun auteur n’est masqué.",
  },
  erase: {
    row: "Effacer mes commentaires",
    title: "Effacer tous vos commentaires ?",
    message:
      "Les commentaires envoyés depuis ce téléphone seront effacés définitivement. Vos signalements restent, sans leur texte.",
    confirm: "Tout effacer",
    done: "Vos commentaires sont effacés.",
  },
  rules: {
    title: "À propos des règles",
    score: {
      exactly_zero: "Aucun signalement actif",
      exactly_one: "{{count}} signalement actif",
      exactly_other: "{{count}} signalements actifs",
      between_one: "De {{minimum}} à {{count}} signalement actif",
      between_other: "De {{minimum}} à {{count}} signalements actifs",
      atLeast: "{{minimum}} signalements actifs ou plus",
    },
    decay: { title: "Le compteur baisse", subtitle: "D’un point, sans nouvelle panne signalée" },
    expiry: { title: "Un signalement expire", subtitle: "Ensuite, il ne compte plus" },
    cooldown: { title: "Entre deux signalements", subtitle: "Pour éviter les abus" },
    working: { title: "« En service » compte aussi", subtitle: "Chaque avis retire un point" },
    servicing: { title: "La banque répare", subtitle: "Le GAB repasse au vert aussitôt" },
  },
  about: {
    title: "À propos",
    version: "Version {{version}}",
    name: {
      title: "Le nom",
      text: "En mooré, « laafi » veut dire que tout va bien. Un GAB est un guichet automatique de banque.",
    },
    reliability: {
      title: "D’où viennent les états",
      text: "Des signalements des usagers et des réparations déclarées par les banques. Un GAB peut tomber en panne sans que personne l’ait encore signalé.",
    },
    credits: {
      title: "Sources des données",
      openStreetMap: "© les contributeurs d’OpenStreetMap",
      openStreetMapUse: "Positions des GAB et des agences · ODbL 1.0",
      geoNames: "GeoNames",
      geoNamesUse: "Noms des quartiers · CC BY 4.0",
    },
  },
};
