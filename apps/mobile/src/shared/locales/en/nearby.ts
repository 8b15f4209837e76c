import type { nearby as french } from "../fr/nearby";

export const nearby: typeof french = {
  title: "Nearby",
  search: "Name, bank or area",
  noSearchMatch: "No ATM matches your search.",
  location: {
    undetermined: "Enable location to sort by distance",
    denied: "Allow location to sort by distance",
    blocked: "Allow location in the phone’s settings",
    servicesOff: "Turn on the phone’s location to sort by distance",
    granted: "Finding your position…",
  },
};
