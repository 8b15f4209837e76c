import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Image, Platform } from "react-native";
import { Marker } from "react-native-maps";

import { PIN_DIMENSIONS } from "@/features/map/lib/pin-svg";
import { getPinLabel } from "@/features/map/lib/pins";
import type { MapPin, PinSize } from "@/shared/lib/adapters/map";

import { toLatLng } from "./native-camera";
import errorCompact from "../../../assets/pins/error-compact.png";
import errorFull from "../../../assets/pins/error-full.png";
import okCompact from "../../../assets/pins/ok-compact.png";
import okFull from "../../../assets/pins/ok-full.png";
import warningCompact from "../../../assets/pins/warning-compact.png";
import warningFull from "../../../assets/pins/warning-full.png";

const PIN_IMAGES = {
  OK: { compact: okCompact, full: okFull },
  WARNING: { compact: warningCompact, full: warningFull },
  ERROR: { compact: errorCompact, full: errorFull },
};

type PinMarkerProps = { pin: MapPin; size: PinSize; onPress?: (pinId: string) => void };

export const PinMarker = memo(function PinMarker({ pin, size, onPress }: PinMarkerProps) {
  const { t } = useTranslation();
  const { width, height, anchorY } = PIN_DIMENSIONS[size];
  const image = PIN_IMAGES[pin.state][size];
  const label = getPinLabel(pin, t);
  const pressPin = (): void => onPress?.(pin.id);

  if (Platform.OS === "android") {
    // A child view would be rasterised for each marker, and would keep a stale colour.
    return (
      <Marker
        coordinate={toLatLng(pin)}
        anchor={{ x: 0.5, y: anchorY / height }}
        image={image}
        tracksViewChanges={false}
        accessibilityLabel={label}
        onPress={pressPin}
      />
    );
  }
  // Apple Maps ignores `anchor`, and does not load `image` on React Native 0.86.
  return (
    <Marker
      coordinate={toLatLng(pin)}
      centerOffset={{ x: 0, y: height / 2 - anchorY }}
      onPress={pressPin}
      // The native view grows with its child but never shrinks, so each size is another marker.
      key={size}
    >
      <Image
        accessible
        role="button"
        aria-label={label}
        onAccessibilityTap={pressPin}
        source={image}
        style={{ width, height }}
      />
    </Marker>
  );
});
