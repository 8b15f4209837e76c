import type { operator as french } from "../fr/operator";

export const operator: typeof french = {
  title: "Operator Console",
  tabs: {
    atms: "ATMs",
    reports: "Reports",
    interventions: "Servicing",
  },
  search: "Name or landmark",
  noMatch: "No ATM matches your search.",
  stateSince: "{{state}} for {{duration}}",
  faultCount_one: "{{count}} report",
  faultCount_other: "{{count}} reports",
  reportedAt: "Reported {{time}}",
  servicedAt: "Serviced {{time}}",
  noReports: "Reports from the public will appear here.",
  noInterventions: "No servicing recorded for this ATM.",
  atmTitle: "ATM history",
  atmUnavailable: "This ATM does not exist or belongs to another bank.",
  openConsole: "Open the console",
  servicing: {
    action: "Mark serviced",
    actionFor: "Mark serviced: {{name}}",
    title: "Has this ATM been serviced?",
    message:
      "It returns to “Working” for everyone. Earlier reports stay in the history, but no longer count.",
    confirm: "Confirm servicing",
    done: "“{{name}}” is working.",
    doneWithNewFault: "Servicing recorded, but “{{name}}” has been reported again since.",
  },
};
