import { createContext, useContext } from 'react';

import { DOUBLE_TAP_DISTANCE, DOUBLE_TAP_TIMEOUT_MS } from '../theme/tokens';
import { useServices } from './useServices';

/** Holds a ref to the tap that a second one could still double, or to null. */
export const RecentTapContext = createContext(null);

function isSecondTap(tap, recentTap) {
  if (!recentTap || (tap.repeatKey && tap.repeatKey === recentTap.repeatKey)) return false;
  return Math.hypot(tap.x - recentTap.x, tap.y - recentTap.y) <= DOUBLE_TAP_DISTANCE;
}

/**
 * Returns `acceptTap({ x, y, repeatKey })`, which is false for the second tap of a double tap,
 * whichever control it reaches. `x` and `y` are window coordinates. Taps with an equal `repeatKey`
 * may follow each other at any rate.
 */
export function useTapGuard() {
  const { screenReader } = useServices();
  const recentTapRef = useContext(RecentTapContext);

  function expireTap(tap) {
    if (recentTapRef.current === tap) recentTapRef.current = null;
  }

  return function acceptTap(tap) {
    // A key or a switch reports no coordinates, but VoiceOver synthesises a touch.
    if (tap.x === undefined || screenReader.isEnabled()) return true;
    if (isSecondTap(tap, recentTapRef.current)) return false;

    recentTapRef.current = tap;
    // The timeout starts at the next frame, so that a slow handler does not use it up.
    requestAnimationFrame(() => setTimeout(() => expireTap(tap), DOUBLE_TAP_TIMEOUT_MS));
    return true;
  };
}
