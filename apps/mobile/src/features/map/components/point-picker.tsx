import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";

import { useParams } from "@/features/atms/lib/use-atm-data";
import { Button } from "@/shared/components/ui/button";
import { InlineError } from "@/shared/components/ui/inline-error";
import { Screen } from "@/shared/components/ui/screen";
import { Typography } from "@/shared/components/ui/typography";
import { getAdapters } from "@/shared/lib/adapters";
import type { Camera } from "@/shared/lib/adapters/map";
import { isInsideBounds, type Position } from "@/shared/lib/geo";
import { FLOATING_SHADOW } from "@/shared/lib/theme/tokens";

import { CenterPin } from "./center-pin";
import { PrecisePositionButton } from "./precise-position-button";
import { CITY_CAMERA, STREET_ZOOM } from "../lib/camera";
import { useCityPosition } from "../lib/use-city-position";
import { usePrecisePosition } from "../lib/use-precise-position";

type PointPickerProps = {
  /** Without it, the picker opens on the user, or else on the city. */
  initialPosition: Position | null;
  onConfirm: (position: Position) => void;
  onClose: () => void;
};

function createCamera(center: Position | null): Camera {
  return center ? { center, zoom: STREET_ZOOM } : CITY_CAMERA;
}

/** A full-screen map that the user moves under a fixed pin. It is open while mounted. */
export function PointPicker({ initialPosition, onConfirm, onClose }: PointPickerProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = getAdapters();
  const bounds = useParams().data?.city_bounds;
  const userPosition = useCityPosition();
  const [camera, setCamera] = useState(() => createCamera(initialPosition ?? userPosition));
  const [position, setPosition] = useState(camera.center);
  const positionRequest = usePrecisePosition((center) => setCamera(createCamera(center)));
  const isOutsideCity = bounds !== undefined && !isInsideBounds(position, bounds);
  const errorMessage = isOutsideCity ? t("errors.api.outside_city") : positionRequest.errorMessage;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Screen
        title={t("map.position.pick")}
        onBack={onClose}
        footer={
          <Button
            label={t("map.position.confirm")}
            isDisabled={isOutsideCity}
            onPress={() => onConfirm(position)}
          />
        }
      >
        <MapView
          camera={camera}
          userPosition={userPosition}
          onCameraChange={({ center }) => setPosition(center)}
          onGesture={positionRequest.cancelRequest}
        />
        <CenterPin kind="POINT" />
        <View
          pointerEvents="none"
          className="m-4 rounded-md border border-divider bg-surface px-3 py-2.5"
          style={FLOATING_SHADOW}
        >
          {errorMessage ? (
            <InlineError message={errorMessage} />
          ) : (
            <Typography variant="chip" className="text-center">
              {t("map.position.pickHint")}
            </Typography>
          )}
        </View>
        <View className="absolute bottom-8 right-4">
          <PrecisePositionButton request={positionRequest} />
        </View>
      </Screen>
    </Modal>
  );
}
