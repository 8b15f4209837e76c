export const SOFT_BACKGROUND_CLASSES = {
  muted: "bg-surface-muted",
  primary: "bg-primary-soft",
  ok: "bg-ok-soft",
  warning: "bg-warning-soft",
  error: "bg-error-soft",
};

/** A text colour that has a matching soft background. */
export type Tone = keyof typeof SOFT_BACKGROUND_CLASSES;
