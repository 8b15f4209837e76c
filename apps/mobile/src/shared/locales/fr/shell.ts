export const shell = {
  mapTab: "Carte",
  notFound: "Cette page n’existe pas.",
  crash: "L’application a rencontré un problème.",
};
