import "intl-pluralrules";

import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import { usePreferences, type Language } from "./preferences";
import { en } from "../locales/en";
import { fr } from "../locales/fr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

export function getLanguage(): Language {
  const deviceLanguage = getLocales()[0].languageCode === "en" ? "en" : "fr";
  return usePreferences.getState().language ?? deviceLanguage;
}

void i18next.use(initReactI18next).init({
  resources: { fr: { translation: fr }, en: { translation: en } },
  lng: getLanguage(),
  fallbackLng: "fr",
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(() => void i18next.changeLanguage(getLanguage()));
