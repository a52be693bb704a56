const YIELD_INTERVAL_MS = 50;

/**
 * Returns an async function to await between two steps of a long task. After YIELD_INTERVAL_MS of
 * work it passes its argument to `onProgress` and yields to the event loop. It rejects with an
 * AbortError once `signal` is aborted.
 */
export function createProgressReporter({ onProgress, signal }) {
  let lastYieldMs = Date.now();
  return async (progress) => {
    if (!signal?.aborted && Date.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      onProgress?.(progress);
      // A resolved promise would not let React render or a touch arrive.
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldMs = Date.now();
    }
    if (signal?.aborted) {
      throw Object.assign(new Error('signal was aborted'), { name: 'AbortError' });
    }
  };
}
