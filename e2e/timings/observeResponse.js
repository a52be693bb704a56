/**
 * Runs in the page. `window.response` resolves to the milliseconds from `startTime`, a touch or a
 * file read to the first frame that changes the page, and to the first that matches `xpath`.
 */
export function observeResponse({ xpath, startTime = null }) {
  const TIMEOUT_MS = 20_000;
  // A pressed state or an animation changes only styles, so neither counts as a response.
  const OBSERVED_CHANGES = {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['aria-checked', 'aria-selected'],
  };

  function waitForChange(isExpected) {
    return new Promise((resolve, reject) => {
      setTimeout(() => reject(new Error(`Timed out waiting for xpath ${xpath}`)), TIMEOUT_MS);
      new MutationObserver((_records, observer) => {
        if (!isExpected()) return;
        observer.disconnect();
        resolve();
      }).observe(document, OBSERVED_CHANGES);
    });
  }

  async function measureUntilPainted(isExpected) {
    await waitForChange(isExpected);
    await new Promise(requestAnimationFrame);
    // A task posted from a frame's callback runs once that frame has been painted.
    const getElapsedMs = () => performance.now() - window.inputTime;
    return scheduler.postTask(getElapsedMs, { priority: 'user-blocking' });
  }

  window.inputTime = startTime;
  addEventListener('touchend', (event) => (window.inputTime = event.timeStamp), {
    capture: true,
    once: true,
  });
  window.response = Promise.all([
    measureUntilPainted(() => window.inputTime !== null),
    measureUntilPainted(() => document.evaluate(`boolean(${xpath})`, document).booleanValue),
  ]);
}
