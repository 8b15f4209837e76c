import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, Platform } from "react-native";

import { toRegion } from "@/adapters/map/native-camera";
import type { Camera } from "@/shared/lib/adapters/map";

/** Sends the events of a pan or pinch that ends at `camera`, as the platform's map does. */
export function moveMap(camera: Camera): void {
  const map = screen.getByTestId("map");
  const region = toRegion(camera, Dimensions.get("window").width);
  fireEvent(map, "regionChangeStart", region, { isGesture: Platform.OS === "android" });
  fireEvent(map, "panDrag");
  fireEvent(map, "regionChangeComplete", region);
}
