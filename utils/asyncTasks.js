/** Resolves in a later task. A resolved promise would not let React render or a touch arrive. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Throws an AbortError once `signal` is aborted. React Native's signals lack this method. */
export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw Object.assign(new Error('signal was aborted'), { name: 'AbortError' });
  }
}
