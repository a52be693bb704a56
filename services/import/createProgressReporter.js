import { throwIfAborted, yieldToEventLoop } from '../../utils/asyncTasks';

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
      await yieldToEventLoop();
      lastYieldMs = Date.now();
    }
    throwIfAborted(signal);
  };
}
