import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLastPressedRef } from './useScreenReader';
import { useServices } from './useServices';

/**
 * Controls one `BottomSheet`.
 *
 * - `open(payload)` shows it; `payload` stays readable while it closes.
 * - `close(onClosed)` hides it, then calls `onClosed`. Navigate, print, share or open the next
 *   sheet only from there, because iOS presents nothing while a modal is closing.
 * - `replace(openNext)` removes it at once; `openNext` opens another sheet of its `SheetGroup`.
 * - `isMounted` is true until it has closed.
 */
export function useSheet() {
  const { screenReader } = useServices();
  const lastPressedRef = useLastPressedRef();
  const [phase, setPhase] = useState('closed');
  const [payload, setPayload] = useState(null);
  const openerRef = useRef(null);
  const onClosedRef = useRef(null);

  function open(nextPayload = null) {
    Keyboard.dismiss();
    openerRef.current = lastPressedRef.current;
    setPayload(nextPayload);
    setPhase('open');
  }

  function close(onClosed) {
    if (onClosed) onClosedRef.current = onClosed;
    setPhase('closing');
  }

  function replace(openNext) {
    // The next sheet returns the focus to this one's opener.
    lastPressedRef.current = openerRef.current;
    openerRef.current = null;
    setPhase('closed');
    openNext();
  }

  const finishClosing = () => setPhase('closed');

  useEffect(() => {
    if (phase !== 'closed') return;
    const opener = openerRef.current;
    const onClosed = onClosedRef.current;
    openerRef.current = null;
    onClosedRef.current = null;

    if (opener) {
      lastPressedRef.current = opener;
      if (opener.current) screenReader.focus(opener.current);
    }
    onClosed?.();
  }, [phase, lastPressedRef, screenReader]);

  return {
    isOpen: phase === 'open',
    isMounted: phase !== 'closed',
    payload,
    open,
    close,
    replace,
    finishClosing,
  };
}
