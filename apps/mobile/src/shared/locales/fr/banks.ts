export const banks = {
  title: "Banques",
  label: "Banque",
  choose: "Choisir une banque",
  wholeCity: "Toute la ville",
  oneBank: "Une banque",
  create: "Nouvelle banque",
  rename: "Renommer la banque",
  empty: "Aucune banque pour l’instant. Créez la première.",
  saved: "Banque enregistrée : {{name}}",
  form: {
    name: "Nom de la banque",
    nameTaken: "Une banque porte déjà ce nom.",
    shortName: "Sigle (facultatif)",
    shortNameHint: "{{max}} caractères au maximum. Laissé vide, il est tiré du nom.",
    submit: "Créer la banque",
  },
};
