import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns a ref for a ScrollView, and `scrollToOffset`, which follows the reduce-motion setting. */
export function useScrollToOffset() {
  const scrollViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  const scrollToOffset = (y) => scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });

  return { scrollViewRef, scrollToOffset };
}
