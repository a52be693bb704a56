import { useDeferredValue } from 'react';

/** Returns false in a component's first render, and true in a low-priority render after it. */
export function useIsAfterFirstFrame() {
  return useDeferredValue(true, false);
}
