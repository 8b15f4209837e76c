import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { goBack } from "@/shared/lib/navigation";

import { IconButton } from "./icon-button";
import { Typography } from "./typography";

const BUTTON_WIDTH = 48;

export type ScreenHeaderProps = { title?: string; actions?: ReactNode; onBack?: () => void };

export function ScreenHeader({ title, actions, onBack = goBack }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const [actionsWidth, setActionsWidth] = useState(BUTTON_WIDTH);
  return (
    <View pointerEvents="box-none" className="h-16 flex-row items-center gap-2 px-4">
      <IconButton icon={ChevronLeft} label={t("common.back")} onPress={onBack} />
      <View pointerEvents="none" className="flex-1 flex-row">
        {/* Centres the title on the screen, and shrinks when the title needs the width. */}
        <View className="shrink" style={{ width: Math.max(0, actionsWidth - BUTTON_WIDTH) }} />
        {title ? (
          <Typography
            role="heading"
            variant="header"
            numberOfLines={2}
            className="max-w-full shrink-0 grow text-center"
          >
            {title}
          </Typography>
        ) : null}
      </View>
      <View
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        className="min-w-12 flex-row gap-2"
      >
        {actions}
      </View>
    </View>
  );
}
