import type { settings as french } from "../fr/settings";

export const settings: typeof french = {
  appName: "Laafi GAB",
  sections: {
    map: "The map",
    privacy: "Privacy",
  },
  language: "Language",
  theme: {
    title: "Theme",
    system: "Automatic",
    light: "Light",
    dark: "Dark",
  },
  terms: "Terms of use",
  privacyPolicy: "Privacy policy",
  mutes: {
    row: "Muted authors",
    title_one: "Unmute the muted author?",
    title_other: "Unmute the {{count}} muted authors?",
    message_one: "You will see this author’s comments again.",
    message_other: "You will see their comments again.",
    confirm: "Unmute",
    done: "No author is muted any more.",
  },
  erase: {
    row: "Erase my comments",
    title: "Erase all your comments?",
    message:
      "The comments sent from this phone will be erased for good. Your reports stay, without their text.",
    confirm: "Erase all",
    done: "Your comments are erased.",
  },
  rules: {
    title: "About the rules",
    score: {
      exactly_zero: "No active report",
      exactly_one: "{{count}} active report",
      exactly_other: "{{count}} active reports",
      between_one: "{{minimum}} to {{count}} active report",
      between_other: "{{minimum}} to {{count}} active reports",
      atLeast: "{{minimum}} or more active reports",
    },
    decay: { title: "The count drops", subtitle: "By one, when no new fault is reported" },
    expiry: { title: "A report expires", subtitle: "After that, it no longer counts" },
    cooldown: { title: "Between two reports", subtitle: "To prevent abuse" },
    working: { title: "“Working” counts too", subtitle: "Each one takes a point off" },
    servicing: { title: "The bank services it", subtitle: "The ATM turns green at once" },
  },
  about: {
    title: "About",
    version: "Version {{version}}",
    name: {
      title: "The name",
      text: "In Mooré, “laafi” means that all is well. GAB, for guichet automatique de banque, is what Ouagadougou calls an ATM.",
    },
    reliability: {
      title: "Where the states come from",
      text: "From users’ reports and from the repairs that banks declare. An ATM can break down before anyone reports it.",
    },
    credits: {
      title: "Data sources",
      openStreetMap: "© OpenStreetMap contributors",
      openStreetMapUse: "ATM and branch positions · ODbL 1.0",
      geoNames: "GeoNames",
      geoNamesUse: "Neighbourhood names · CC BY 4.0",
    },
  },
};
