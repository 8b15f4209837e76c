import type { common as french } from "../fr/common";

export const common: typeof french = {
  back: "Back",
  backToMap: "Back to the map",
  cancel: "Cancel",
  close: "Close",
  retry: "Retry",
  save: "Save",
  search: "Search",
  clearSearch: "Clear search",
  settings: "Settings",
  loading: "Loading",
  offline: "Offline",
  serverUnavailable: "Server unavailable",
  lastUpdated: "Last updated {{time}}",
  discard: {
    title: "Discard your changes?",
    message: "What you entered will be lost.",
    confirm: "Discard",
    keep: "Keep editing",
  },
};
