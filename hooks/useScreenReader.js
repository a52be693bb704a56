import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';

import { useServices } from './useServices';

export const LastPressedContext = createContext(null);

/** Returns a ref to the control pressed last, to which a closing sheet returns the focus. */
export function useLastPressedRef() {
  return useContext(LastPressedContext);
}

export function useIsScreenReaderEnabled() {
  const { screenReader } = useServices();
  return useSyncExternalStore(screenReader.subscribe, screenReader.isEnabled);
}

/** Announces `message` when it appears or changes. An empty value announces nothing. */
export function useAnnouncement(message) {
  const { screenReader } = useServices();

  useEffect(() => {
    if (message) screenReader.announce(message);
  }, [message, screenReader]);
}
