import { useFocusEffect } from 'expo-router';
import { useRef, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const SCROLL_EVENT_INTERVAL_MS = 16;

/** Pages the ScrollView that receives `scrollViewProps`. Android Back shows the previous page. */
export function usePager(pageWidth) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  // Set while `showPage` animates, so that the pages it passes do not become current.
  const targetIndexRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);

  function showPage(index, { isAnimated = !isMotionReduced } = {}) {
    setPageIndex(index);
    targetIndexRef.current = isAnimated ? index : null;
    scrollViewRef.current.scrollTo({ x: index * pageWidth, animated: isAnimated });
  }

  function clearTarget() {
    targetIndexRef.current = null;
  }

  function handleScroll({ nativeEvent }) {
    const scrolledIndex = Math.round(nativeEvent.contentOffset.x / pageWidth);
    if (scrolledIndex === targetIndexRef.current) clearTarget();
    if (targetIndexRef.current === null) setPageIndex(scrolledIndex);
  }

  useFocusEffect(() => {
    if (Platform.OS !== 'android' || pageIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      showPage(pageIndex - 1);
      return true;
    });
    return () => subscription.remove();
  });

  const scrollViewProps = {
    ref: scrollViewRef,
    horizontal: true,
    pagingEnabled: true,
    bounces: false,
    showsHorizontalScrollIndicator: false,
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onScroll: handleScroll,
    onScrollBeginDrag: clearTarget,
    onContentSizeChange: () => showPage(pageIndex, { isAnimated: false }),
  };

  return { pageIndex, showPage, scrollViewProps };
}
