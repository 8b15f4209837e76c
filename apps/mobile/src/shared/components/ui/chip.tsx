import clsx from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { playHaptic } from "@/shared/lib/haptics";

import { Icon } from "./icon";
import { Typography } from "./typography";

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** "button" is for a chip that opens a sheet. */
  role?: "checkbox" | "radio" | "button";
  leading?: ReactNode;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isLabelHidden?: boolean;
};

export function Chip({
  label,
  isSelected,
  onPress,
  role = "checkbox",
  leading,
  icon,
  trailingIcon,
  isLabelHidden = false,
}: ChipProps): ReactNode {
  const color = isSelected ? "primary" : "foreground";
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      className="min-h-12 min-w-12 max-w-full justify-center active:opacity-70"
    >
      <View
        className={clsx(
          "min-h-[38px] flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1",
          isSelected ? "border-primary bg-primary-soft" : "border-divider bg-surface",
        )}
      >
        {leading}
        {icon && <Icon icon={icon} color={color} size={16} />}
        {!isLabelHidden && (
          <Typography variant="chip" color={color} className="shrink">
            {label}
          </Typography>
        )}
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
      </View>
    </Pressable>
  );
}
