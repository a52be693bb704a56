import { AccessibilityInfo } from 'react-native';

/** Returns the adapter for VoiceOver and TalkBack. */
export function createScreenReader() {
  const listeners = new Set();
  let isEnabled = false;

  function setIsEnabled(nextValue) {
    isEnabled = nextValue;
    listeners.forEach((listener) => listener());
  }

  AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);

  return {
    isEnabled: () => isEnabled,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    // Queued, so that on iOS a focus change does not cut the message off.
    announce: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    focus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  };
}
