import type { admin as french } from "../fr/admin";

export const admin: typeof french = {
  home: {
    title: "Admin Console",
    network: "Network",
    monitoring: "Monitoring",
    import: "Import from map data",
    moderation: "Moderation",
    pending: "{{pendingCount}} to review",
    inviteOperator: "Invite an operator to mark their bank’s ATMs as serviced.",
    firstStep: {
      title: "The map is empty",
      message:
        "Start with the ATMs already known in Ouagadougou. The import also creates their banks.",
      import: "Import the ATMs",
      create: "Add an ATM by hand",
    },
  },
  atms: {
    title: "ATMs",
    create: "New ATM",
    edit: "Edit the ATM",
    search: "Name, bank or landmark",
    active: { tab: "Active ({{atmCount}})", empty: "Every ATM is retired." },
    retired: { tab: "Retired ({{atmCount}})", empty: "No ATM has been retired." },
    noMatch: "No ATM in this list matches your search.",
  },
  atmForm: {
    name: "Name",
    namePlaceholder: "Bank and neighbourhood",
    note: "Landmark (optional)",
    duplicate: {
      active: "Probable duplicate: “{{name}}”, of the same bank, is {{meters}} m away.",
      retired: "Probable duplicate: “{{name}}”, retired, is {{meters}} m away. You can restore it.",
    },
    chooseBank: "Choose this ATM’s bank.",
    checkPosition: "Check the coordinates.",
    saveDuplicate: "Save despite the duplicate",
    saved: "ATM saved: {{name}}",
    photoFailed: "The ATM is saved, but not its photo. {{reason}}",
    retiredNotice: "This ATM is retired: the public cannot see it.",
  },
  retire: {
    action: "Retire this ATM",
    title: "Retire this ATM?",
    message: "It disappears from the map. Its history is kept, and you can restore it.",
    confirm: "Retire",
    done: "ATM retired: {{name}}",
  },
  restore: {
    action: "Restore this ATM",
    title: "Restore this ATM?",
    message: "It returns to the map and takes reports again.",
    confirm: "Restore",
    done: "ATM restored: {{name}}",
  },
  params: {
    title: "Rule parameters",
    saved: "Rules updated.",
    sections: {
      thresholds: "Thresholds",
      durations: "Back to normal",
      cooldown: "Protection against abuse",
      bounds: "City bounds",
    },
    fields: {
      warn_threshold: "“Warning” threshold",
      fault_threshold: "“Out of order” threshold",
      decay_hours: "One report drops off every (hours)",
      expiry_hours: "A report expires after (hours)",
      cooldown_minutes: "Wait between two reports (minutes)",
      city_bounds: {
        minLat: "South latitude",
        maxLat: "North latitude",
        minLon: "West longitude",
        maxLon: "East longitude",
      },
    },
    effects: {
      invalid: "The effect appears here once the values entered are valid.",
      thresholds_one:
        "An ATM turns “Warning” at {{count}} fault report, then “Out of order” at {{faultThreshold}}.",
      thresholds_other:
        "An ATM turns “Warning” at {{count}} fault reports, then “Out of order” at {{faultThreshold}}.",
      durations:
        "With no other report, an ATM that has just turned “Out of order” is “Working” again in {{hours}} h.",
      cooldown: "After a report, a phone waits {{duration}} before the next one.",
      noCooldown: "A single phone can report every ATM in a row, without waiting.",
      bounds: "The covered area is {{width}} from west to east and {{height}} from south to north.",
      exclusion_one: "{{count}} active ATM would be outside the area. Retire it or widen the area.",
      exclusion_other:
        "{{count}} active ATMs would be outside the area. Retire them or widen the area.",
    },
    errors: {
      integer: "Enter a whole number from {{min}} to {{max}}.",
      degrees: "Enter a number from -{{max}} to {{max}}.",
      thresholdOrder: "This threshold must be above the “Warning” threshold.",
      latitudeOrder: "Must be above the south latitude.",
      longitudeOrder: "Must be above the west longitude.",
    },
  },
  suggestions: {
    title: "Suggested ATMs",
    empty: "No suggestion to review.",
    refresh: "Refresh",
    unknownBank: "Unknown bank",
    sent: "Suggested {{time}}",
    nearestAtm: "Nearest ATM: “{{name}}”, {{distance}} away.",
    remaining_one: "{{count}} more suggestion will follow these.",
    remaining_other: "{{count}} more suggestions will follow these.",
    accept: "Accept and complete",
    acceptTitle: "Add the suggested ATM",
    dismiss: {
      action: "Dismiss",
      title: "Dismiss this suggestion?",
      message: "It leaves the list for good, and no ATM is created.",
      confirm: "Dismiss the suggestion",
      done: "Suggestion dismissed.",
    },
  },
};
