import { useColorScheme } from "react-native";

import { usePreferences } from "../preferences";
import { PALETTES, type Palette } from "./tokens";

type Theme = { scheme: "light" | "dark"; palette: Palette };

/** For props that take a colour value, such as SVG fills. Views and text use classes. */
export function useTheme(): Theme {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const preference = usePreferences((preferences) => preferences.theme);
  const scheme = preference === "system" ? systemScheme : preference;
  return { scheme, palette: PALETTES[scheme] };
}
