import { useEffect, useEffectEvent, useImperativeHandle, type Ref } from "react";
import { Pressable, View } from "react-native";
import type { Camera, LatLng, MapMarkerProps, MapViewProps, Region } from "react-native-maps";

/** Called with the centre of each camera move that the app requests, on either platform. */
export const onCameraMove = jest.fn<void, [LatLng]>();

/** Called with a marker's props each time it renders. */
export const onMarkerRender = jest.fn<void, [MapMarkerProps]>();

export default function MapView({ ref, ...props }: MapViewProps & { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({
    animateCamera: ({ center }: Camera) => onCameraMove(center),
    animateToRegion: ({ latitude, longitude }: Region) => onCameraMove({ latitude, longitude }),
  }));
  const emitReady = useEffectEvent(() => props.onMapReady?.());
  useEffect(() => emitReady(), []);
  return <View testID={props.liteMode ? "static-map" : "map"} {...props} />;
}

/** As on a phone, a screen reader finds a marker through its title or its children. */
export function Marker({
  ref,
  ...props
}: MapMarkerProps & { ref: Ref<object>; onPress: () => void }) {
  useImperativeHandle(ref, () => ({ hideCallout: () => undefined }));
  onMarkerRender(props);
  const { title, onPress, children } = props;
  return (
    <Pressable
      accessible={Boolean(title)}
      role="button"
      aria-label={title}
      onPress={() => onPress()}
    >
      {children}
    </Pressable>
  );
}
