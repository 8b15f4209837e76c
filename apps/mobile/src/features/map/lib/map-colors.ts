/** The base map stays grey, so that the pins are its only strong colours. */
export const MAP_COLORS = {
  light: {
    land: "#ebedf3",
    building: "#e1e4ed",
    airport: "#e2e2f0",
    park: "#d6ebdb",
    water: "#c6ddf6",
    street: "#ffffff",
    mainRoad: "#ffffff",
    roadOutline: "#dde1ea",
    label: "#646d80",
  },
  dark: {
    land: "#0e1626",
    building: "#131c2e",
    airport: "#151c33",
    park: "#10281f",
    water: "#0f2a4a",
    street: "#1b2539",
    mainRoad: "#26324b",
    roadOutline: "#0b1220",
    label: "#8f97a6",
  },
};

export type MapColors = typeof MAP_COLORS.light;
