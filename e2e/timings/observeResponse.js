/**
 * Runs in the page. `window.response` resolves to the milliseconds from `startTime`, a touch or a
 * file read to the first frame that matches `xpath`.
 */
export function observeResponse({ xpath, startTime = null }) {
  const TIMEOUT_MS = 20_000;
  const OBSERVED_CHANGES = {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['aria-checked', 'aria-selected'],
  };

  function waitForMatch() {
    return new Promise((resolve, reject) => {
      setTimeout(() => reject(new Error(`Timed out waiting for xpath ${xpath}`)), TIMEOUT_MS);
      new MutationObserver((_records, observer) => {
        if (!document.evaluate(`boolean(${xpath})`, document).booleanValue) return;
        observer.disconnect();
        resolve();
      }).observe(document, OBSERVED_CHANGES);
    });
  }

  async function measureUntilPainted() {
    await waitForMatch();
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
  window.response = measureUntilPainted();
}
