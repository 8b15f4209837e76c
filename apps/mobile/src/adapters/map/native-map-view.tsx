import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import MapView from "react-native-maps";

import type { MapViewProps } from "@/shared/lib/adapters/map";

export function NativeMapView({ initialCenter }: MapViewProps): ReactNode {
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: initialCenter.lat,
        longitude: initialCenter.lon,
        latitudeDelta: 0.1,
        longitudeDelta: 0.1,
      }}
    />
  );
}
