import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollToOffset } from '../useScrollToOffset';
import {
  getInitialScrollOffset,
  getRevealingScrollOffset,
  getViewportHeight,
} from './gridGeometry';

/**
 * Sizes and scrolls the visible hours of the grid, which open at those of `week`. `reservedHeight`
 * is the part of the screen left to everything else. `revealRange(range)` scrolls a range into view.
 */
export function useGridViewport(week, reservedHeight) {
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { scrollViewRef, scrollToOffset } = useScrollToOffset();
  const scrollOffsetRef = useRef(0);
  const viewportHeight = getViewportHeight(
    windowHeight - insets.top - insets.bottom - reservedHeight,
  );

  function revealRange(range) {
    scrollToOffset(getRevealingScrollOffset(range, scrollOffsetRef.current, viewportHeight));
  }

  function scrollToInitialOffset() {
    scrollOffsetRef.current = getInitialScrollOffset(week, viewportHeight);
    scrollViewRef.current?.scrollTo({ y: scrollOffsetRef.current, animated: false });
  }

  function trackScrollOffset(event) {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
  }

  return {
    revealRange,
    scrollViewProps: {
      ref: scrollViewRef,
      style: { height: viewportHeight },
      scrollEventThrottle: 16,
      onContentSizeChange: scrollToInitialOffset,
      onScroll: trackScrollOffset,
    },
  };
}
