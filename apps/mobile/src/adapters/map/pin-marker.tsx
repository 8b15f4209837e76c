import { memo, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, Platform } from "react-native";
import { Marker, type MapMarker } from "react-native-maps";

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

/** Has no child view, which would be rasterised for each marker and would keep a stale colour. */
function GoogleMarker({ pin, size, onPress }: PinMarkerProps): ReactNode {
  const { t } = useTranslation();
  const markerRef = useRef<MapMarker>(null);
  const { height, anchorY } = PIN_DIMENSIONS[size];
  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(pin)}
      anchor={{ x: 0.5, y: anchorY / height }}
      image={PIN_IMAGES[pin.state][size]}
      tracksViewChanges={false}
      // accessibilityLabel does not reach the native marker. A title does, but opens a callout.
      title={getPinLabel(pin, t)}
      onPress={() => {
        markerRef.current?.hideCallout();
        onPress?.(pin.id);
      }}
    />
  );
}

/** Apple Maps ignores `anchor`, and does not load `image` on React Native 0.86. */
function AppleMarker({ pin, size, onPress }: PinMarkerProps): ReactNode {
  const { t } = useTranslation();
  const { width, height, anchorY } = PIN_DIMENSIONS[size];
  return (
    <Marker
      // The native view grows with its child but does not shrink, so each size is another marker.
      key={size}
      coordinate={toLatLng(pin)}
      centerOffset={{ x: 0, y: height / 2 - anchorY }}
      onPress={() => onPress?.(pin.id)}
    >
      <Image
        accessible
        role="button"
        aria-label={getPinLabel(pin, t)}
        source={PIN_IMAGES[pin.state][size]}
        style={{ width, height }}
      />
    </Marker>
  );
}

export const PinMarker = memo(Platform.OS === "android" ? GoogleMarker : AppleMarker);
