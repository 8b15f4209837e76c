import type { MapStyleElement } from "react-native-maps";

import { MAP_COLORS, type MapColors } from "@/features/map/lib/map-colors";

function createColorRule(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function createHidingRule(featureType: string, elementType: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ visibility: "off" }] };
}

/** Landmarks keep their names, since people navigate by them. A later rule overrides an earlier. */
function createStyle(colors: MapColors): MapStyleElement[] {
  return [
    createColorRule("all", "geometry", colors.land),
    createColorRule("all", "labels.text.fill", colors.label),
    createColorRule("all", "labels.text.stroke", colors.land),
    createColorRule("landscape.man_made", "geometry.stroke", colors.building),
    createColorRule("poi.park", "geometry", colors.park),
    createColorRule("transit.station.airport", "geometry", colors.airport),
    createColorRule("water", "geometry", colors.water),
    createColorRule("road", "geometry.fill", colors.mainRoad),
    createColorRule("road", "geometry.stroke", colors.roadOutline),
    createColorRule("road.local", "geometry", colors.street),
    createHidingRule("all", "labels.icon"),
    createHidingRule("administrative", "geometry"),
    createHidingRule("poi.business", "labels"),
  ];
}

export const GOOGLE_MAP_STYLES = {
  light: createStyle(MAP_COLORS.light),
  dark: createStyle(MAP_COLORS.dark),
};
