import * as Haptics from 'expo-haptics';

// A phone without a vibration motor rejects; the feedback is optional, so that is not an error.
function ignoreUnavailable() {}

/** For picking up or moving an item. */
export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(ignoreUnavailable);
}

/** For the timer's controls. */
export function playImpactHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreUnavailable);
}

/** For completing a session. */
export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreUnavailable);
}
