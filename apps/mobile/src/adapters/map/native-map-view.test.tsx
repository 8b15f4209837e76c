import "@/shared/lib/i18n";

import { act, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { CITY_CAMERA } from "@/features/map/lib/camera";
import type { MapPin } from "@/shared/lib/adapters/map";
import { usePreferences } from "@/shared/lib/preferences";
import { moveMap } from "@test/map";
import { onCameraMove, onMarkerRender } from "@test/mocks/react-native-maps";

import { GOOGLE_MAP_STYLES } from "./google-map-styles";
import { NativeMapView } from "./native-map-view";

function createPin(id: string): MapPin {
  return { id, name: id, lat: 12.37, lon: -1.52, state: "OK" };
}

test("draws a pin with an image on Android and a child view on iOS, its tip on the coordinate", () => {
  render(<NativeMapView camera={CITY_CAMERA} pins={[createPin("a")]} />);

  const { image, children, tracksViewChanges, anchor, centerOffset } =
    onMarkerRender.mock.lastCall?.[0] ?? {};
  expect({ image, children, tracksViewChanges, anchor, centerOffset }).toEqual(
    Platform.select<object>({
      android: {
        image: expect.anything(),
        tracksViewChanges: false,
        anchor: { x: 0.5, y: 44 / 48 },
      },
      ios: { children: expect.anything(), centerOffset: { x: 0, y: -20 } },
    }),
  );
});

test("orders markers by id, whatever the order of the list", () => {
  render(<NativeMapView camera={CITY_CAMERA} pins={["c", "a", "b"].map(createPin)} />);

  expect(screen.getAllByRole("button")).toEqual(
    [/^a,/, /^b,/, /^c,/].map((name) => screen.getByRole("button", { name })),
  );
});

test("does not move the map when it renders again with the same camera", () => {
  render(<NativeMapView camera={CITY_CAMERA} />);

  screen.rerender(<NativeMapView camera={CITY_CAMERA} pinSize="compact" />);

  expect(onCameraMove).not.toHaveBeenCalled();
});

test("reports the centre and the zoom level after a gesture", () => {
  const onCameraChange = jest.fn();
  const center = { lat: 12.4, lon: -1.57 };
  render(<NativeMapView camera={CITY_CAMERA} onCameraChange={onCameraChange} />);

  moveMap({ center, zoom: 15 });

  expect(onCameraChange).toHaveBeenLastCalledWith({ center, zoom: expect.closeTo(15) });
});

test("keeps the provider's logo clear of the controls", () => {
  render(<NativeMapView camera={CITY_CAMERA} padding={{ top: 140, bottom: 220 }} />);

  expect(screen.getByTestId("map").props.mapPadding).toMatchObject({ top: 140, bottom: 220 });
});

test("uses lite mode for a static map", () => {
  render(<NativeMapView camera={CITY_CAMERA} isStatic />);

  expect(screen.root).toHaveProp("liteMode", true);
});

test("changes style with the theme", () => {
  render(<NativeMapView camera={CITY_CAMERA} />);

  act(() => void usePreferences.setState({ theme: "dark" }));

  expect(screen.getByTestId("map").props).toMatchObject({
    customMapStyle: GOOGLE_MAP_STYLES.dark,
    userInterfaceStyle: "dark",
  });
});
