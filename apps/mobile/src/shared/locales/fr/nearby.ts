export const nearby = {
  title: "À proximité",
  search: "Nom, banque ou quartier",
  noSearchMatch: "Aucun GAB ne correspond à votre recherche.",
  location: {
    undetermined: "Me localiser pour trier par distance",
    denied: "Autoriser la localisation pour trier par distance",
    blocked: "Autoriser la localisation dans les réglages du téléphone",
    servicesOff: "Activer la localisation du téléphone pour trier par distance",
    granted: "Recherche de votre position…",
  },
};
