import { createRequire } from "node:module";
import path from "node:path";

import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";

import { FONT_FAMILIES, PALETTES, TYPE_SCALE } from "./src/shared/lib/theme/tokens";

function toCssVariables(palette: Record<string, string>): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--${name}`, value]));
}

const config: Config = {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  // nativewind/preset is CommonJS with an empty declaration file, so it cannot be imported.
  presets: [createRequire(__filename)("nativewind/preset")],
  darkMode: "class",
  // Android selects a bundled weight by font family, so font-bold names a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
    },
    fontFamily: FONT_FAMILIES,
    fontSize: Object.fromEntries(
      Object.entries(TYPE_SCALE).map(([name, { fontSize, lineHeight }]) => [
        name,
        [`${fontSize}px`, `${lineHeight}px`],
      ]),
    ),
    borderRadius: { xs: "7px", sm: "10px", md: "16px", lg: "22px", xl: "28px", full: "999px" },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": toCssVariables(PALETTES.light),
        ".dark:root": toCssVariables(PALETTES.dark),
      }),
    ),
  ],
};

export default config;
