import { useWindowDimensions } from 'react-native';

const MIN_PHONE_WIDTH = 320;

/** Returns true when a line holds less text than the narrowest phone's does at the default size. */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_PHONE_WIDTH;
}
