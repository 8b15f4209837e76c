import MapPin from "lucide-react-native/icons/map-pin";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";

import { Icon } from "@/shared/components/ui/icon";
import { InlineError } from "@/shared/components/ui/inline-error";
import { Typography } from "@/shared/components/ui/typography";
import type { Position } from "@/shared/lib/geo";
import { FLOATING_SHADOW } from "@/shared/lib/theme/tokens";

import { PointPicker } from "./point-picker";
import { PrecisePositionButton } from "./precise-position-button";
import { StaticMap } from "./static-map";
import { usePrecisePosition } from "../lib/use-precise-position";

type PositionThumbnailProps = {
  position: Position | null;
  onChange: (position: Position) => void;
};

/** Shows a position, and sets it from the point picker or from the phone's location. */
export function PositionThumbnail({ position, onChange }: PositionThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const positionRequest = usePrecisePosition(onChange);

  function openPicker(): void {
    Keyboard.dismiss();
    positionRequest.cancelRequest();
    setIsPickerOpen(true);
  }

  return (
    <View className="gap-1.5">
      <View className="h-40 overflow-hidden rounded-lg border border-divider">
        <StaticMap position={position} />
        <Pressable
          role="button"
          onPress={openPicker}
          className="flex-1 items-end justify-end p-3 active:opacity-70"
        >
          <View
            className="min-h-[38px] flex-row items-center gap-1.5 rounded-full border border-divider bg-surface px-3.5"
            style={FLOATING_SHADOW}
          >
            <Icon icon={MapPin} size={16} />
            <Typography variant="chip">{t("map.position.pick")}</Typography>
          </View>
        </Pressable>
        <View className="absolute right-3 top-3">
          <PrecisePositionButton request={positionRequest} />
        </View>
      </View>
      <InlineError message={positionRequest.errorMessage} />
      {isPickerOpen && (
        <PointPicker
          initialPosition={position}
          onConfirm={(pickedPosition) => {
            setIsPickerOpen(false);
            onChange(pickedPosition);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
