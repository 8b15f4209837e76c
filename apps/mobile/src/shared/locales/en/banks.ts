import type { banks as french } from "../fr/banks";

export const banks: typeof french = {
  title: "Banks",
  label: "Bank",
  choose: "Choose a bank",
  wholeCity: "Whole city",
  oneBank: "One bank",
  create: "New bank",
  rename: "Rename the bank",
  empty: "No banks yet. Create the first one.",
  saved: "Bank saved: {{name}}",
  form: {
    name: "Bank name",
    nameTaken: "A bank already has this name.",
    shortName: "Short name (optional)",
    shortNameHint: "At most {{max}} characters. Left empty, it is taken from the name.",
    submit: "Create the bank",
  },
};
