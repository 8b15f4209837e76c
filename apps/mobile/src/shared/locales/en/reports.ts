import type { reports as french } from "../fr/reports";

export const reports: typeof french = {
  action: {
    fault: "Report not working",
    working: "Report working",
  },
  countdown: "Next report in {{countdown}}",
  disabled: {
    offline: "Reporting needs a connection",
    serverError: "Reporting is unavailable for now",
  },
  reasonQuestion: "What is wrong? (optional)",
  comment: {
    label: "Comment",
    placeholder: "Add a comment (optional)",
    visibility: "Visible to everyone for {{hours}} h",
  },
  terms: {
    notice: "By sending a comment, you accept the",
    link: "terms",
  },
  send: "Send report",
  toast: {
    thanks: "Thank you! This ATM’s state: {{state}}.",
    recorded: "Report recorded. With the other reports, this ATM’s state is: {{state}}.",
  },
  visit: {
    title: "Did it work?",
    working: "Yes, it worked",
    fault: "No, it did not",
    dismiss: "Dismiss",
  },
};
