import * as Haptics from "expo-haptics";

const PATTERNS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  refusal: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(pattern: keyof typeof PATTERNS): void {
  // A phone without a vibrator rejects; the action has visible feedback too.
  PATTERNS[pattern]().catch(() => undefined);
}
