export const suggestions = {
  title: "Proposer un GAB",
  position: "Où se trouve-t-il ?",
  unknownBank: "Autre, ou je ne sais pas",
  note: "Repère (facultatif)",
  notePlaceholder: "Face à la pharmacie, sous l’auvent…",
  reviewNotice:
    "Le point choisi est envoyé à un administrateur, qui le vérifie avant de l’ajouter à la carte.",
  submit: "Envoyer la proposition",
  sent: "Merci ! Votre proposition sera vérifiée.",
};
