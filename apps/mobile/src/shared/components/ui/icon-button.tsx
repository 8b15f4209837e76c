import clsx from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { FLOATING_SHADOW, type ColorToken } from "@/shared/lib/theme/tokens";
import { useTheme } from "@/shared/lib/theme/use-theme";

const VARIANTS = {
  outline: { className: "border border-divider bg-surface", color: "foreground" },
  floating: { className: "border border-divider bg-surface", color: "foreground" },
  primary: { className: "bg-primary", color: "on-primary" },
  plain: { className: "bg-transparent", color: "muted" },
} satisfies Record<string, { className: string; color: ColorToken }>;

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  /** Fills the icon, as for a favourite's star. */
  isSelected?: boolean;
  isLoading?: boolean;
};

export function IconButton({
  icon: Glyph,
  label,
  onPress,
  variant = "outline",
  isSelected,
  isLoading = false,
}: IconButtonProps): ReactNode {
  const { palette } = useTheme();
  const color = palette[isSelected ? "primary" : VARIANTS[variant].color];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className={clsx(
        "h-12 w-12 items-center justify-center rounded-full active:opacity-70",
        VARIANTS[variant].className,
      )}
      style={variant === "floating" ? FLOATING_SHADOW : undefined}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size="small" color={color} />
      ) : (
        <Glyph size={20} color={color} fill={isSelected ? color : "none"} />
      )}
    </Pressable>
  );
}
