export const reports = {
  action: {
    fault: "Signaler en panne",
    working: "Signaler en service",
  },
  countdown: "Prochain signalement dans {{countdown}}",
  disabled: {
    offline: "Signalement impossible hors ligne",
    serverError: "Signalement momentanément impossible",
  },
  reasonQuestion: "Que se passe-t-il ? (facultatif)",
  comment: {
    label: "Commentaire",
    placeholder: "Ajouter un commentaire (facultatif)",
    visibility: "Visible par tous pendant {{hours}} h",
  },
  terms: {
    notice: "En commentant, vous acceptez les",
    link: "conditions",
  },
  send: "Envoyer le signalement",
  toast: {
    thanks: "Merci ! État de ce GAB : {{state}}.",
    recorded: "Signalement enregistré. État de ce GAB, compte tenu des autres avis : {{state}}.",
  },
  visit: {
    title: "Le GAB a-t-il fonctionné ?",
    working: "Oui, il fonctionne",
    fault: "Non, il est en panne",
    dismiss: "Ignorer",
  },
};
