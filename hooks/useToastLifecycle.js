import { useEffect } from 'react';

import { selectVisibleToast } from '../store/changeSlice';
import { useAppStore } from './useAppStore';
import { useIsScreenReaderEnabled } from './useScreenReader';
import { useServices } from './useServices';

const MIN_TIMEOUT_MS = 4000;
const UNDO_TIMEOUT_MS = 10_000;
const READING_MS_PER_CHARACTER = 70;

function getToastTimeout({ message, hasUndo }) {
  const readingMs = message.length * READING_MS_PER_CHARACTER;
  return Math.max(readingMs, hasUndo ? UNDO_TIMEOUT_MS : MIN_TIMEOUT_MS);
}

/** Announces each toast and dismisses it. Undo does not time out under a screen reader. */
export function useToastLifecycle() {
  const { screenReader } = useServices();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const toast = useAppStore(selectVisibleToast);
  const dismissToast = useAppStore((state) => state.dismissToast);

  useEffect(() => {
    if (toast) screenReader.announce(toast.message);
  }, [toast, screenReader]);

  useEffect(() => {
    if (!toast || (toast.hasUndo && isScreenReaderEnabled)) return undefined;
    const timeoutId = setTimeout(dismissToast, getToastTimeout(toast));
    return () => clearTimeout(timeoutId);
  }, [toast, isScreenReaderEnabled, dismissToast]);
}
