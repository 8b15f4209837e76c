import type { suggestions as french } from "../fr/suggestions";

export const suggestions: typeof french = {
  title: "Suggest an ATM",
  position: "Where is it?",
  unknownBank: "Other, or I don’t know",
  note: "Landmark (optional)",
  notePlaceholder: "Opposite the pharmacy, under the awning…",
  reviewNotice:
    "The point you pick is sent to an administrator, who checks it before adding it to the map.",
  submit: "Send the suggestion",
  sent: "Thank you! Your suggestion will be checked.",
};
