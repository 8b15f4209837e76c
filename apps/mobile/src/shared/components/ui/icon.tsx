import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import type { ColorToken } from "@/shared/lib/theme/tokens";
import { useTheme } from "@/shared/lib/theme/use-theme";

type IconProps = { icon: LucideIcon; color?: ColorToken; size?: number; strokeWidth?: number };

export function Icon({
  icon: Glyph,
  color = "foreground",
  size = 20,
  strokeWidth = 2,
}: IconProps): ReactNode {
  const { palette } = useTheme();
  return (
    <Glyph color={palette[color]} size={size} strokeWidth={strokeWidth} style={{ flexShrink: 0 }} />
  );
}
