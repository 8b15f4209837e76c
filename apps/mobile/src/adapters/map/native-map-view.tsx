import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { Platform, StyleSheet, useWindowDimensions } from "react-native";
import MapView from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";

import type { MapViewProps } from "@/shared/lib/adapters/map";
import { sortByKey } from "@/shared/lib/sort";
import { useTheme } from "@/shared/lib/theme/use-theme";

import { GOOGLE_MAP_STYLES } from "./google-map-styles";
import { fromLatLng, fromRegion, toGoogleCamera, toRegion } from "./native-camera";
import { PinMarker } from "./pin-marker";

const IS_GOOGLE_MAPS = Platform.OS === "android";
const MOVE_DURATION_MS = 450;

/** A flat, north-up map without the provider's own controls. */
const FIXED_PROPS = {
  moveOnMarkerPress: false,
  pitchEnabled: false,
  rotateEnabled: false,
  showsBuildings: false,
  showsIndoors: false,
  showsMyLocationButton: false,
  showsPointsOfInterests: false,
  toolbarEnabled: false,
  // The default keeps the GPS on for as long as the map is mounted.
  userLocationPriority: "balanced",
  mapType: IS_GOOGLE_MAPS ? "standard" : "mutedStandard",
  style: StyleSheet.absoluteFill,
} as const;

export function NativeMapView({
  camera,
  isStatic = false,
  pins,
  pinSize = "full",
  userPosition,
  padding,
  onPinPress,
  onPress,
  onCameraChange,
  onGesture,
}: MapViewProps): ReactNode {
  const { scheme } = useTheme();
  const { width } = useWindowDimensions();
  const duration = useReducedMotion() || isStatic ? 0 : MOVE_DURATION_MS;
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(camera);
  const appliedCamera = useRef(camera);
  const [isReady, setIsReady] = useState(false);
  // Android tracks markers by child index, and older native code loses those that change order.
  const orderedPins = useMemo(() => sortByKey(pins ?? [], (pin) => pin.id), [pins]);

  useEffect(() => {
    // The native view drops a move that arrives before it is ready.
    if (!isReady || camera === appliedCamera.current) return;
    appliedCamera.current = camera;
    if (IS_GOOGLE_MAPS) mapRef.current?.animateCamera(toGoogleCamera(camera), { duration });
    else mapRef.current?.animateToRegion(toRegion(camera, width), duration);
  }, [isReady, camera, duration, width]);

  return (
    <MapView
      {...FIXED_PROPS}
      ref={mapRef}
      initialCamera={IS_GOOGLE_MAPS ? toGoogleCamera(initialCamera) : undefined}
      initialRegion={IS_GOOGLE_MAPS ? undefined : toRegion(initialCamera, width)}
      liteMode={isStatic}
      mapPadding={padding && { ...padding, left: 0, right: 0 }}
      // Google Maps reads userInterfaceStyle only at creation; Apple Maps has no custom style.
      customMapStyle={GOOGLE_MAP_STYLES[scheme]}
      userInterfaceStyle={scheme}
      showsUserLocation={Boolean(userPosition)}
      onMapReady={() => setIsReady(true)}
      onPress={(event) => onPress?.(fromLatLng(event.nativeEvent.coordinate))}
      onRegionChange={(region) => onCameraChange?.(fromRegion(region, width))}
      onRegionChangeComplete={(region) => onCameraChange?.(fromRegion(region, width))}
      // Only Google Maps reports isGesture.
      onRegionChangeStart={(_region, { isGesture }) => isGesture && onGesture?.()}
      onPanDrag={IS_GOOGLE_MAPS ? undefined : () => onGesture?.()}
    >
      {orderedPins.map((pin) => (
        <PinMarker key={pin.id} pin={pin} size={pinSize} onPress={onPinPress} />
      ))}
    </MapView>
  );
}
