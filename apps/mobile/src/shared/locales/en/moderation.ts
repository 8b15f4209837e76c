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
};
