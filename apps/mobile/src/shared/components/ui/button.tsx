import clsx from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";

import { useTheme } from "@/shared/lib/theme/use-theme";

import { Icon } from "./icon";
import { Typography, type TextColor } from "./typography";

type Appearance = { className: string; color: TextColor };

const VARIANTS = {
  primary: { className: "bg-primary", color: "on-primary" },
  soft: { className: "bg-primary-soft", color: "primary" },
  neutral: { className: "bg-surface-muted", color: "foreground" },
  positive: { className: "bg-ok-soft", color: "ok" },
  destructive: { className: "bg-error-soft", color: "error" },
  text: { className: "bg-transparent", color: "primary" },
} satisfies Record<string, Appearance>;
const DISABLED_APPEARANCE: Appearance = { className: "bg-surface-muted", color: "muted" };

type ButtonProps = {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** For a button inside a row. The touch target stays 48 dp high. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers where several rows show the same label. */
  accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const { palette } = useTheme();
  const { className, color } = isDisabled ? DISABLED_APPEARANCE : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className="min-h-12 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          "flex-row items-center justify-center gap-2 rounded-full",
          isCompact ? "min-h-10 px-3.5 py-1.5" : "min-h-[52px] px-5 py-2",
          className,
        )}
      >
        {isLoading && <ActivityIndicator aria-hidden size="small" color={palette[color]} />}
        {icon && !isLoading && <Icon icon={icon} color={color} size={18} strokeWidth={2.4} />}
        <Typography
          variant={isCompact ? "chip" : "button"}
          color={color}
          className="shrink text-center"
        >
          {label}
        </Typography>
      </View>
    </Pressable>
  );
}
