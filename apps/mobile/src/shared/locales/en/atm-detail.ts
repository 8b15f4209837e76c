import type { atmDetail as french } from "../fr/atm-detail";

export const atmDetail: typeof french = {
  share: "Share",
  addFavorite: "Add to favourites",
  removeFavorite: "Remove from favourites",
  shareMessage: "{{name}}: {{state}} {{time}}, according to Laafi GAB.\nPosition: {{lat}}, {{lon}}",
  activeFaults_zero: "No active fault reports",
  activeFaults_one: "{{count}} active fault report",
  activeFaults_other: "{{count}} active fault reports",
  faultReason_one: "{{reason}}",
  faultReason_other: "{{reason}} × {{count}}",
  lastReport: "Last report {{age}}",
  timeline: {
    start: "24 h ago",
    end: "Now",
    staleStart: "24 h earlier",
    summary: "Last 24 hours: {{durations}}",
  },
  alternative: {
    prefix: "Try",
    distance: "{{distance}} from there",
  },
  comments: {
    title: "Recent comments",
    empty: "No recent comments.",
    beforeServicing: "before servicing",
    mine: "you",
  },
  unknown: "This ATM could not be found.",
};
