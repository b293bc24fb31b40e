import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const PATTERNS = {
  selection: selectionAsync,
  correct: () => notificationAsync(NotificationFeedbackType.Success),
  incorrect: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** A device without a vibration motor rejects the call, which must not affect the action. */
export function playHaptic(meaning: keyof typeof PATTERNS): void {
  PATTERNS[meaning]().catch(() => undefined);
}
