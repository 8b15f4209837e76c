import clsx from "clsx";
import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { TYPE_SCALE } from "@/shared/lib/theme/tokens";

const WEIGHT_CLASSES = { regular: "font-regular", semibold: "font-semibold", bold: "font-bold" };
type Weight = keyof typeof WEIGHT_CLASSES;

const VARIANTS: Record<keyof typeof TYPE_SCALE, { className: string; weight: Weight }> = {
  title: { className: "text-title", weight: "semibold" },
  section: { className: "text-section", weight: "bold" },
  body: { className: "text-body", weight: "regular" },
  label: { className: "text-label", weight: "regular" },
  meta: { className: "text-meta", weight: "regular" },
  input: { className: "text-input", weight: "regular" },
  button: { className: "text-button", weight: "semibold" },
  chip: { className: "text-chip", weight: "semibold" },
  header: { className: "text-header", weight: "bold" },
  tab: { className: "text-tab", weight: "semibold" },
};

const COLOR_CLASSES = {
  foreground: "text-foreground",
  background: "text-background",
  muted: "text-muted",
  primary: "text-primary",
  "on-primary": "text-on-primary",
  ok: "text-ok",
  warning: "text-warning",
  error: "text-error",
};
export type TextColor = keyof typeof COLOR_CLASSES;

type TypographyProps = Omit<TextProps, "style"> & {
  variant?: keyof typeof VARIANTS;
  weight?: Weight;
  color?: TextColor;
  /** Digits of equal width, for distances, counts and timers. */
  isTabular?: boolean;
};

export function Typography({
  variant = "body",
  weight = VARIANTS[variant].weight,
  color = "foreground",
  isTabular = false,
  className,
  ...textProps
}: TypographyProps): ReactNode {
  return (
    <Text
      className={clsx(
        VARIANTS[variant].className,
        WEIGHT_CLASSES[weight],
        COLOR_CLASSES[color],
        className,
      )}
      style={isTabular ? { fontVariant: ["tabular-nums"] } : undefined}
      maxFontSizeMultiplier={TYPE_SCALE[variant].maxScale}
      {...textProps}
    />
  );
}
