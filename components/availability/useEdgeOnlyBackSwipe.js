import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** From iOS 26 a swipe to the right anywhere goes back, which would compete with painting a row. */
export function useEdgeOnlyBackSwipe() {
  const navigation = useNavigation();

  useEffect(() => {
    navigation.setOptions({ fullScreenGestureEnabled: false });
  }, [navigation]);
}
