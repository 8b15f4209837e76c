import { useEffect, useEffectEvent, useImperativeHandle, type Ref } from "react";
import { Pressable, View } from "react-native";
import type { Camera, LatLng, MapMarkerProps, MapViewProps, Region } from "react-native-maps";

/** Called with the centre of each camera move that the app requests, on either platform. */
export const onCameraMove = jest.fn<void, [LatLng]>();

/** Called with a marker's label each time it renders. */
export const onMarkerRender = jest.fn<void, [string | undefined]>();

export default function MapView({ ref, ...props }: MapViewProps & { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({
    animateCamera: ({ center }: Camera) => onCameraMove(center),
    animateToRegion: ({ latitude, longitude }: Region) => onCameraMove({ latitude, longitude }),
  }));
  const emitReady = useEffectEvent(() => props.onMapReady?.());
  useEffect(() => emitReady(), []);
  return <View testID={props.liteMode ? "static-map" : "map"} {...props} />;
}

export function Marker(props: Omit<MapMarkerProps, "onPress"> & { onPress: () => void }) {
  onMarkerRender(props.accessibilityLabel);
  return <Pressable role="button" aria-label={props.accessibilityLabel} onPress={props.onPress} />;
}
