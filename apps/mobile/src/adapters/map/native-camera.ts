import type { Camera as GoogleCamera, LatLng, Region } from "react-native-maps";

import { getPixelsPerDegree, getZoom } from "@/features/map/lib/camera";
import type { Camera } from "@/shared/lib/adapters/map";
import type { Position } from "@/shared/lib/geo";

/** Smaller than any map's height over its width, so that the width alone sets the zoom. */
const REGION_ASPECT_RATIO = 0.1;

export function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: longitude };
}

/** For Google Maps, which cannot fit a region before its first layout. */
export function toGoogleCamera({ center, zoom }: Camera): GoogleCamera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** For Apple Maps, whose camera has an altitude and no zoom level. */
export function toRegion({ center, zoom }: Camera, mapWidth: number): Region {
  const longitudeDelta = mapWidth / getPixelsPerDegree(zoom);
  return {
    ...toLatLng(center),
    longitudeDelta,
    latitudeDelta: longitudeDelta * REGION_ASPECT_RATIO,
  };
}

export function fromRegion(region: Region, mapWidth: number): Camera {
  return {
    center: fromLatLng(region),
    zoom: getZoom(mapWidth / region.longitudeDelta),
  };
}
