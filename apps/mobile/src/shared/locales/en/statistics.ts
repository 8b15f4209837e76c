import type { statistics as french } from "../fr/statistics";

export const statistics: typeof french = {
  title: "Statistics",
  period: "{{days}} days",
  percent: "{{value}}%",
  availability: "of the time without a reported outage",
  outages_one: "outage",
  outages_other: "outages",
  medianServicing: "median time to servicing",
  noServicing: "no outage marked serviced",
  source_one: "From public reports on {{count}} ATM. An unreported outage is not included.",
  source_other: "From public reports on {{count}} ATMs. An unreported outage is not included.",
  chart: {
    title: "Time without an outage, per day",
    description: "Line chart of the time without a reported outage, per day. {{summary}}",
    lowestDay: "Lowest on {{date}}: {{percent}}",
    noOutage: "No outage in this period",
    showValues: "Show the values",
  },
  worstAtms: "Most affected ATMs",
  outageTotal_one: "{{count}} outage of {{duration}}",
  outageTotal_other: "{{count}} outages, {{duration}} in total",
  faultReasons: "Reported reasons",
  noReason: "No reason given",
  export: {
    action: "Export the reports",
    fileName: "reports-{{bank}}-{{date}}.csv",
  },
};
