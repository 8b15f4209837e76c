import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { goBack } from "@/shared/lib/navigation";

import { IconButton } from "./icon-button";
import { Typography } from "./typography";

export type ScreenHeaderProps = { title?: string; actions?: ReactNode; onBack?: () => void };

export function ScreenHeader({ title, actions, onBack = goBack }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View pointerEvents="box-none" className="h-16 flex-row items-center gap-2 px-4">
      <IconButton icon={ChevronLeft} label={t("common.back")} onPress={onBack} />
      <View pointerEvents="none" className="flex-1">
        {title ? (
          <Typography role="heading" variant="header" numberOfLines={2} className="text-center">
            {title}
          </Typography>
        ) : null}
      </View>
      <View className="min-w-12 flex-row gap-2">{actions}</View>
    </View>
  );
}
