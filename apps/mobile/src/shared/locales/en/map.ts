import type { map as french } from "../fr/map";

export const map: typeof french = {
  appName: "Laafi GAB",
  city: "Ouagadougou",
  refresh: "Refresh",
  refreshed: "The map is up to date.",
  centerOnUser: "Centre on my position",
  centerOnCity: "Centre on Ouagadougou",
  overlapTitle: "{{atms}} here",
  card: {
    loading: "Loading ATMs…",
    recommended: "Recommended ATM near you",
    recommendedAt: "ATM recommended {{time}}",
    nothingToRecommend: "No ATM to recommend: all have had a fault reported recently.",
    nothingInFilters: "No ATM to recommend with these filters.",
    outsideCity: "You are {{distance}} from the centre of Ouagadougou.",
    locating: "Finding your position…",
    openList: "See the list of ATMs",
  },
  location: {
    undetermined: {
      message: "Find a working ATM near you.",
      action: "Enable location",
    },
    denied: {
      message: "Your position is used to recommend an ATM. It stays on this phone.",
      action: "Allow location",
    },
    blocked: {
      message: "Allow location in the phone’s settings to see the recommended ATM.",
      action: "Open phone settings",
    },
    servicesOff: {
      message: "The phone’s location is turned off.",
      action: "Turn on location",
    },
  },
  position: {
    lat: "Latitude",
    lon: "Longitude",
    pick: "Pick on the map",
    pickHint: "Move the map to put the pin on the ATM.",
    confirm: "Use this point",
    useMine: "Use my position",
    unavailable: "No precise position. Turn on precise location, then try again outdoors.",
    required: "Pick a point on the map.",
    invalidLatitude: "Latitude must be a number, such as 12.3714.",
    invalidLongitude: "Longitude must be a number, such as -1.5197.",
    wrongLongitudeSign: "This point is outside supported city limits. Check the longitude’s sign.",
  },
};
