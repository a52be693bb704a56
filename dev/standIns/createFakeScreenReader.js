/** Records `announcements` and the `focusedElement`. */
export function createFakeScreenReader({ isEnabled = false } = {}) {
  const screenReader = {
    announcements: [],
    focusedElement: null,

    isEnabled: () => isEnabled,
    subscribe: () => () => {},
    announce(message) {
      screenReader.announcements.push(message);
    },
    focus(element) {
      screenReader.focusedElement = element;
    },
  };
  return screenReader;
}
