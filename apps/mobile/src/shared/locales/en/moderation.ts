import type { moderation as french } from "../fr/moderation";

export const moderation: typeof french = {
  commentOptions: "Comment options",
  readerSheet: {
    title: "A problem with this comment?",
    message: "Its author will not know who acted.",
  },
  flag: {
    option: "Flag as abusive",
    description: "Insult, advert, scam or personal data",
    confirm: "Send to moderators",
    done: "Thank you, a moderator will review it.",
  },
  mute: {
    option: "Mute this author",
    description: "You will not see their comments for 90 days",
    confirm: "Hide their comments",
    done: "Author muted. You can undo this in Settings.",
  },
  delete: {
    title: "Delete your comment?",
    message: "The text will be erased for good. Your report still counts.",
    confirm: "Delete",
    done: "Comment deleted.",
  },
  title: "Moderation",
  tabs: { reports: "Reports", blocks: "Blocks", terms: "Terms" },
  showReports: "See the reports",
  queues: {
    pending: { label: "To review", empty: "No comments to review." },
    hidden: { label: "Hidden", empty: "No hidden comments." },
    comments: { label: "Comments", empty: "No comments yet." },
    reports: { label: "All", empty: "No reports yet." },
  },
  badges: {
    held: "Held",
    hidden: "Hidden",
    flags_one: "{{count}} flag",
    flags_other: "{{count}} flags",
    voided: "Voided",
    blocked: "Phone blocked",
    activity: "Author of {{reportCount}} reports in 24 h",
  },
  review: {
    hide: { action: "Hide", done: "Comment hidden." },
    restore: { action: "Restore", done: "Comment restored." },
    keep: { action: "Keep", done: "Comment kept." },
  },
  block: {
    action: "Block",
    title: "Block this phone?",
    message: "It can still read the map, but can no longer report or suggest an ATM.",
    voidOption: "Also void all its reports",
    voidDescription: "This cannot be undone. The map is corrected at once.",
    confirm: "Block the phone",
    done: "Phone blocked.",
  },
  unblock: {
    action: "Unblock",
    title: "Unblock this phone?",
    message: "It will be able to report again. Its voided reports stay voided.",
    confirm: "Unblock the phone",
    done: "Phone unblocked.",
  },
  blocks: {
    since: "Phone blocked {{time}}",
    empty: "No blocked phones.",
  },
  terms: {
    label: "Word or phrase",
    hint: "A comment that contains it is held for your review. Capitals and accents are ignored.",
    add: "Block this term",
    added: "Term blocked.",
    empty: "No blocked terms.",
    errors: {
      unique: "This term is already blocked.",
      no_words: "Enter at least one letter or digit.",
    },
    remove: {
      action: "Remove “{{term}}”",
      title: "Remove this term?",
      message: "New comments that contain it will be published at once.",
      confirm: "Remove the term",
      done: "Term removed.",
    },
  },
};
