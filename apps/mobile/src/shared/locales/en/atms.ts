import type { atms as french } from "../fr/atms";

export const atms: typeof french = {
  state: {
    OK: "Working",
    WARNING: "Warning",
    ERROR: "Out of order",
  },
  reportKind: {
    fault: "Not working",
    working: "Works",
  },
  faultReason: {
    no_cash: "No cash",
    network_error: "Network error",
    screen_off: "Screen off",
    card_retained: "Card retained",
    access_closed: "Access closed",
  },
  evidence: {
    confirmed: "Confirmed {{age}}",
    fault: "Fault reported {{age}}",
    serviced: "Serviced by the bank {{age}}",
    none: "No recent report",
    noneSince: "No recent report ({{duration}})",
  },
  count_one: "{{count}} ATM",
  count_other: "{{count}} ATMs",
  empty: "No cash machines registered yet.",
  suggest: "Suggest a missing ATM",
  outsideCity: "Only Ouagadougou is covered.",
  openInMapsApp: "Open in maps app",
  noMapsApp: "No maps app is installed.",
  filters: {
    workingOnly: "Working only",
    workingOnlyShort: "Working only",
    favoritesOnly: "Favourites only",
    banks_zero: "Banks",
    banks_one: "{{count}} bank",
    banks_other: "{{count}} banks",
    bankSheetTitle: "My banks",
    allBanks: "All banks",
    show_one: "Show {{count}} ATM",
    show_other: "Show {{count}} ATMs",
    noMatch: "No ATM matches your filters.",
    noFavorites: "Tap the star on an ATM to find it here.",
    clear: "Clear filters",
  },
};
