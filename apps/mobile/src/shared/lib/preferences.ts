import { z } from "zod/v3";

import { createPersistedStore } from "./persisted-store";

export const LANGUAGES = ["fr", "en"] as const;
export const THEME_PREFERENCES = ["system", "light", "dark"] as const;

export type Language = (typeof LANGUAGES)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

type Preferences = {
  /** null until the user chooses; the phone's language applies meanwhile. */
  language: Language | null;
  theme: ThemePreference;
};

export const usePreferences = createPersistedStore<Preferences>({
  key: "preferences",
  schema: z.object({ language: z.enum(LANGUAGES).nullable(), theme: z.enum(THEME_PREFERENCES) }),
  defaultState: { language: null, theme: "system" },
});
