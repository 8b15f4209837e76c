const FIXED_COLORS = {
  brand: "#7c35e8",
  "ok-fill": "#059669",
  "warning-fill": "#facc15",
  "error-fill": "#dc2626",
  "on-fill": "#ffffff",
  "on-warning-fill": "#141f33",
  position: "#2563eb",
};

const LIGHT_PALETTE = {
  ...FIXED_COLORS,
  background: "#f7f8fc",
  surface: "#ffffff",
  "surface-muted": "#eef1f7",
  foreground: "#141f33",
  muted: "#5b6475",
  divider: "#dfe3ec",
  primary: "#7c35e8",
  "primary-soft": "#efe7fc",
  "on-primary": "#ffffff",
  ok: "#047857",
  "ok-soft": "#dcf5ea",
  warning: "#854d0e",
  "warning-soft": "#fef3c7",
  error: "#b91c1c",
  "error-soft": "#fde4e4",
  scrim: "#060c1780",
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;

const DARK_PALETTE: Palette = {
  ...FIXED_COLORS,
  background: "#060c17",
  surface: "#0b1220",
  "surface-muted": "#111a2b",
  foreground: "#ffffff",
  muted: "#a8abb0",
  divider: "#232c3d",
  primary: "#ab8ae6",
  "primary-soft": "#201944",
  "on-primary": "#060c17",
  ok: "#34d399",
  "ok-soft": "#0d2a26",
  warning: "#facc15",
  "warning-soft": "#2b2711",
  error: "#f87171",
  "error-soft": "#2f1a22",
  scrim: "#000000b3",
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

/** `maxScale` caps the system text size; it is lower for text in bars of a fixed height. */
export const TYPE_SCALE = {
  title: { fontSize: 24, lineHeight: 30, maxScale: 1.4 },
  section: { fontSize: 18, lineHeight: 24, maxScale: 1.7 },
  body: { fontSize: 15, lineHeight: 22, maxScale: 2 },
  label: { fontSize: 13, lineHeight: 18, maxScale: 2 },
  meta: { fontSize: 12, lineHeight: 16, maxScale: 2 },
  input: { fontSize: 15, lineHeight: 20, maxScale: 1.5 },
  button: { fontSize: 15, lineHeight: 20, maxScale: 1.5 },
  chip: { fontSize: 13, lineHeight: 18, maxScale: 1.5 },
  header: { fontSize: 18, lineHeight: 22, maxScale: 1.2 },
  tab: { fontSize: 12, lineHeight: 16, maxScale: 1.2 },
};

export const FLOATING_SHADOW = { boxShadow: "0 4px 16px rgba(6, 12, 23, 0.14)" };
