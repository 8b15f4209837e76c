import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConnectionBanner } from "@/features/atms/components/connection-banner";
import { FilterBar } from "@/features/atms/components/filter-bar";
import { OutsideCityBanner } from "@/features/atms/components/outside-city-banner";
import { IconButton } from "@/shared/components/ui/icon-button";
import { Logo } from "@/shared/components/ui/logo";
import { Typography } from "@/shared/components/ui/typography";
import { FLOATING_SHADOW } from "@/shared/lib/theme/tokens";

export function MapHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View
        pointerEvents="box-none"
        className="h-16 flex-row items-center justify-between gap-2 px-4"
      >
        <View
          accessible
          role="heading"
          className="h-12 shrink flex-row items-center gap-2 rounded-full border border-divider bg-surface pl-2.5 pr-4"
          style={FLOATING_SHADOW}
        >
          <Logo size={30} />
          {/* A logotype keeps its size, so that large text does not truncate it. */}
          <Typography maxFontSizeMultiplier={1} variant="button" weight="bold" className="shrink-0">
            {t("map.appName")}
          </Typography>
          <Typography
            variant="tab"
            weight="regular"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            className="shrink pt-0.5"
          >
            {t("map.city")}
          </Typography>
        </View>
        <IconButton
          variant="floating"
          icon={Settings}
          label={t("common.settings")}
          onPress={() => router.navigate("/settings")}
        />
      </View>
      {/* The map's controls are 16 dp from the edge, and FilterBar pads by 20. */}
      <View className="-mx-1">
        <FilterBar />
      </View>
      <View pointerEvents="box-none" className="gap-2 px-4 pt-1">
        <ConnectionBanner />
        <OutsideCityBanner />
      </View>
    </>
  );
}
