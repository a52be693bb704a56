/**
 * Runs in the page. `window.response` resolves to the milliseconds from `startTime`, a touch or a
 * file read to the complete screen: the first frame that matches `xpath` and after which nothing
 * more appears in view.
 */
export function observeResponse({ xpath, startTime = null }) {
  const TIMEOUT_MS = 20_000;
  const IDLE_MS = 250;
  const OBSERVED_CHANGES = {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['aria-checked', 'aria-selected'],
  };

  async function measureUntilPainted() {
    await new Promise(requestAnimationFrame);
    // A task posted from a frame's callback runs once that frame has been painted.
    const getElapsedMs = () => performance.now() - window.inputTime;
    return scheduler.postTask(getElapsedMs, { priority: 'user-blocking' });
  }

  /** Resolves to each `{ records, elapsedMs }` from the match on, after IDLE_MS without another. */
  function collectUpdates() {
    const updates = [];
    let idleTimeoutId = null;

    return new Promise((resolve, reject) => {
      setTimeout(() => reject(new Error(`Timed out waiting for xpath ${xpath}`)), TIMEOUT_MS);
      new MutationObserver((records, observer) => {
        const isMatched =
          updates.length > 0 || document.evaluate(`boolean(${xpath})`, document).booleanValue;
        if (!isMatched) return;
        updates.push({ records, elapsedMs: measureUntilPainted() });
        clearTimeout(idleTimeoutId);
        idleTimeoutId = setTimeout(() => {
          observer.disconnect();
          resolve(updates);
        }, IDLE_MS);
      }).observe(document, OBSERVED_CHANGES);
    });
  }

  function listNewElements(records) {
    return records
      .flatMap(({ type, target, addedNodes }) =>
        type === 'characterData' ? [target] : [...addedNodes],
      )
      .map((node) => (node instanceof Element ? node : node.parentElement))
      .filter((element) => element?.isConnected)
      .flatMap((element) => [element, ...element.querySelectorAll('*')]);
  }

  function isInView(element) {
    return new Promise((resolve) => {
      new IntersectionObserver(([{ intersectionRect }], observer) => {
        observer.disconnect();
        resolve(
          intersectionRect.height > 0 && element.checkVisibility({ visibilityProperty: true }),
        );
      }).observe(element);
    });
  }

  async function measureResponse() {
    const [matchingUpdate, ...laterUpdates] = await collectUpdates();
    for (const { records, elapsedMs } of laterUpdates.reverse()) {
      const areInView = await Promise.all(listNewElements(records).map(isInView));
      if (areInView.includes(true)) return elapsedMs;
    }
    return matchingUpdate.elapsedMs;
  }

  window.inputTime = startTime;
  addEventListener('touchend', (event) => (window.inputTime = event.timeStamp), {
    capture: true,
    once: true,
  });
  window.response = measureResponse();
}
