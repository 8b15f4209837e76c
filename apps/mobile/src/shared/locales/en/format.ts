import type { format as french } from "../fr/format";

export const format: typeof french = {
  number: "{{value, number}}",
  meters: "{{value}} m",
  kilometers: "{{value}} km",
  minutes: "{{value}} min",
  hours: "{{value}} h",
  hoursAndMinutes: "{{hours}} h {{minutes}} min",
  days: "{{value}} d",
  justNow: "just now",
  ago: "{{duration}} ago",
  date: "{{date, datetime}}",
  dateTime: "on {{date}} at {{time}}",
  today: "at {{time}}",
  yesterday: "yesterday at {{time}}",
};
