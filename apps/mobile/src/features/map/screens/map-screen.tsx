import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsOutsideCity } from "@/features/atms/lib/use-atm-data";
import { IconButton } from "@/shared/components/ui/icon-button";
import { useTabBarClearance } from "@/shared/components/ui/tab-bar";

import { AtmMap } from "../components/atm-map";
import { MapHeader } from "../components/map-header";
import { RecommendationCard } from "../components/recommendation-card";
import { RefreshButton } from "../components/refresh-button";
import { useMapCamera } from "../lib/use-map-camera";

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const isOutsideCity = useIsOutsideCity();
  const { camera, centerOnCity, centerOnUser, cancelCentering } = useMapCamera();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);

  return (
    <View className="flex-1 bg-surface-muted">
      <AtmMap
        camera={camera}
        padding={{ top: insets.top + headerHeight, bottom: tabBarClearance + cardHeight }}
        onGesture={cancelCentering}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-0"
        style={{ paddingTop: insets.top, paddingBottom: tabBarClearance }}
      >
        <View
          pointerEvents="box-none"
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          <MapHeader />
        </View>
        {/* The buttons wrap into a row when large text leaves no room for a column. */}
        <View
          pointerEvents="box-none"
          className="min-h-16 flex-1 flex-wrap content-end justify-end gap-2.5 px-4 pb-3"
        >
          <RefreshButton />
          <IconButton
            variant="floating"
            icon={LocateFixed}
            label={isOutsideCity ? t("map.centerOnCity") : t("map.centerOnUser")}
            onPress={isOutsideCity ? centerOnCity : centerOnUser}
          />
        </View>
        <View
          className="mx-4 shrink"
          onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        >
          <RecommendationCard onLocate={centerOnUser} />
        </View>
      </View>
    </View>
  );
}
