import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollToOffset } from '../../../hooks/useScrollToOffset';
import {
  GRID_RANGE,
  NIGHT_GRID_RANGE,
  hasNightHours,
} from '../../../services/availability/gridCells';
import * as geometry from './gridGeometry';

// The header, the controls around the hours and the footer, plus the heading beneath the grid.
const RESERVED_HEIGHT = 430;

/**
 * Chooses, sizes and scrolls the hours of the grid, which open at those of `week`. Night hours are
 * shown on request, and whenever `week` has some. `revealRange(range)` scrolls a range into view.
 */
export function useGridViewport(week) {
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { scrollViewRef, scrollToOffset } = useScrollToOffset();
  const visibleMinutes = geometry.getVisibleMinutes(
    windowHeight - insets.top - insets.bottom - RESERVED_HEIGHT,
  );
  // `topMinute` follows the scroll position. `targetTopMinute` is restored when the hours change.
  const [topMinute, setTopMinute] = useState(() =>
    geometry.getInitialTopMinute(week, visibleMinutes),
  );
  const [targetTopMinute, setTargetTopMinute] = useState(topMinute);
  const [isNightRequested, setIsNightRequested] = useState(() => hasNightHours(week));

  const isNightShown = isNightRequested || hasNightHours(week);
  const gridRange = isNightShown ? NIGHT_GRID_RANGE : GRID_RANGE;
  const visibleRange = geometry.getVisibleRange(topMinute, visibleMinutes, gridRange);

  function revealRange(range) {
    const revealingMinute = geometry.getRevealingTopMinute(range, visibleRange);
    scrollToOffset(geometry.getMinuteOffset(revealingMinute, gridRange));
  }

  function toggleNight() {
    const revealedRange = isNightShown ? visibleRange : geometry.getNearestNightRange(visibleRange);
    setTargetTopMinute(geometry.getRevealingTopMinute(revealedRange, visibleRange));
    setIsNightRequested(!isNightShown);
  }

  function scrollToTarget() {
    const { startMinute } = geometry.getVisibleRange(targetTopMinute, visibleMinutes, gridRange);
    const y = geometry.getMinuteOffset(startMinute, gridRange);
    scrollViewRef.current?.scrollTo({ y, animated: false });
    // An unchanged offset sends no scroll event, although it now shows other hours.
    setTopMinute(startMinute);
  }

  function trackTopMinute(event) {
    setTopMinute(geometry.getMinuteAtOffset(event.nativeEvent.contentOffset.y, gridRange));
  }

  return {
    gridRange,
    visibleRange,
    isNightShown,
    toggleNight,
    revealRange,
    scrollViewProps: {
      ref: scrollViewRef,
      style: { height: geometry.getRangeHeight(visibleRange) + 2 * geometry.GRID_PADDING },
      scrollEventThrottle: 16,
      onContentSizeChange: scrollToTarget,
      onScroll: trackTopMinute,
    },
  };
}
