import "./schematic-map.css";

import type { CSSProperties, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAP_COLORS } from "@/features/map/lib/map-colors";
import { createPinSvg, PIN_DIMENSIONS } from "@/features/map/lib/pin-svg";
import { getPinLabel } from "@/features/map/lib/pins";
import type { MapViewProps } from "@/shared/lib/adapters/map";
import type { Position } from "@/shared/lib/geo";
import { sortByKey } from "@/shared/lib/sort";
import { useTheme } from "@/shared/lib/theme/use-theme";

import { CityDrawing } from "./city-drawing";
import { getScale, toPoint, toPosition } from "./projection";
import { useMapGestures } from "./use-map-gestures";
import { useSchematicCamera } from "./use-schematic-camera";

/** A touchpad's pinch is a wheel event that zooms the page; React's passive listener cannot stop it. */
function preventPageZoom(element: HTMLElement | null): void {
  element?.addEventListener("wheel", (event) => event.preventDefault(), { passive: false });
}

/** Stands in for react-native-maps with a drawing of the city. It fetches no tiles. */
export function SchematicMapView(props: MapViewProps): ReactNode {
  const { pins = [], pinSize = "full", userPosition, padding, onPinPress, onPress } = props;
  const { t } = useTranslation();
  const { land } = MAP_COLORS[useTheme().scheme];
  const [camera, changeCamera] = useSchematicCamera(props);
  const centerOffsetY = padding ? (padding.top - padding.bottom) / 2 : 0;
  const scale = getScale(camera.zoom);
  const center = toPoint(camera.center);
  const gestureHandlers = useMapGestures(centerOffsetY, changeCamera, ({ x, y }) =>
    onPress?.(toPosition({ x: center.x + x / scale, y: center.y + y / scale })),
  );
  const translate = `${-center.x * scale}px ${centerOffsetY - center.y * scale}px`;
  const { width, anchorY } = PIN_DIMENSIONS[pinSize];

  function getPositionStyle(position: Position): CSSProperties {
    const { x, y } = toPoint(position);
    return { left: x * scale, top: y * scale };
  }

  return (
    <div ref={preventPageZoom} className="map" style={{ background: land }} {...gestureHandlers}>
      <svg aria-hidden width="100%" height="100%">
        <svg x="50%" y="50%" overflow="visible">
          <g style={{ translate }}>
            <CityDrawing zoom={camera.zoom} />
          </g>
        </svg>
      </svg>
      <div className="map-markers" style={{ translate }}>
        {sortByKey(pins, (pin) => -pin.lat).map((pin) => (
          <button
            key={pin.id}
            className="map-pin"
            aria-label={getPinLabel(pin, t)}
            style={{ ...getPositionStyle(pin), marginLeft: -width / 2, marginTop: -anchorY }}
            onClick={() => onPinPress?.(pin.id)}
          >
            <img
              alt=""
              src={`data:image/svg+xml,${encodeURIComponent(createPinSvg(pin.state, pinSize))}`}
            />
          </button>
        ))}
        {userPosition && <div className="map-user" style={getPositionStyle(userPosition)} />}
      </div>
    </div>
  );
}
