const HIDDEN_STYLE =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

/** A browser cannot detect a screen reader, so this reports none and speaks through a live region. */
export function createBrowserScreenReader() {
  const host = document.createElement('div');
  host.style.cssText = HIDDEN_STYLE;
  document.body.append(host);

  // The closed shadow root keeps announcements from matching a search for the visible text.
  const liveRegion = document.createElement('div');
  liveRegion.setAttribute('aria-live', 'polite');
  host.attachShadow({ mode: 'closed' }).append(liveRegion);

  return {
    isEnabled: () => false,
    subscribe: () => () => {},
    announce(message) {
      liveRegion.textContent = message;
    },
    // The browser's Modal traps and restores the focus itself.
    focus() {},
  };
}
