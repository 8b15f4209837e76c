import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/shared/components/ui/button";
import { IconTile } from "@/shared/components/ui/icon-tile";
import type { Tone } from "@/shared/components/ui/tone";
import { Typography } from "@/shared/components/ui/typography";

type CardNoticeProps = {
  icon: LucideIcon;
  tone?: Tone;
  message: string;
  action: { label: string; onPress: () => unknown };
};

/** Says why the card has no recommendation, and what to do next. */
export function CardNotice({ icon, tone = "muted", message, action }: CardNoticeProps): ReactNode {
  return (
    <View className="gap-2 px-4 pb-3 pt-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <Typography aria-live="polite" variant="button" className="flex-1">
          {message}
        </Typography>
      </View>
      <Button isCompact variant={tone === "primary" ? "primary" : "soft"} {...action} />
    </View>
  );
}
