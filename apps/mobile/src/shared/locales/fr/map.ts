export const map = {
  appName: "Laafi GAB",
  city: "Ouagadougou",
  refresh: "Actualiser",
  refreshed: "La carte est à jour.",
  centerOnUser: "Centrer sur ma position",
  centerOnCity: "Centrer sur Ouagadougou",
  overlapTitle: "{{atms}} à cet endroit",
  card: {
    loading: "Chargement des GAB…",
    recommended: "GAB conseillé près de vous",
    recommendedAt: "GAB conseillé {{time}}",
    nothingToRecommend: "Aucun GAB à conseiller : tous ont récemment été signalés en panne.",
    nothingInFilters: "Aucun GAB à conseiller avec ces filtres.",
    outsideCity: "Vous êtes à {{distance}} du centre de Ouagadougou.",
    locating: "Recherche de votre position…",
    openList: "Voir la liste des GAB",
  },
  location: {
    undetermined: {
      message: "Trouvez un GAB en service près de vous.",
      action: "Activer la localisation",
    },
    denied: {
      message: "Votre position sert à vous conseiller un GAB. Elle reste sur ce téléphone.",
      action: "Autoriser la localisation",
    },
    blocked: {
      message: "Autorisez la localisation dans les réglages pour voir le GAB conseillé.",
      action: "Ouvrir les réglages",
    },
    servicesOff: {
      message: "La localisation du téléphone est désactivée.",
      action: "Activer la localisation",
    },
  },
  position: {
    lat: "Latitude",
    lon: "Longitude",
    pick: "Choisir sur la carte",
    pickHint: "Déplacez la carte pour viser le GAB.",
    confirm: "Valider ce point",
    useMine: "Utiliser ma position",
    unavailable:
      "Position précise introuvable. Activez la localisation exacte, puis réessayez dehors.",
    required: "Choisissez un point sur la carte.",
    invalidLatitude: "La latitude doit être un nombre, comme 12,3714.",
    invalidLongitude: "La longitude doit être un nombre, comme -1,5197.",
    wrongLongitudeSign:
      "Ce point est en dehors de la ville couverte. Vérifiez le signe de la longitude.",
  },
};
