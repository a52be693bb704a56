import { useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

/** Unlike React Native's own mock, this reports `onShow`, and `onDismiss` on iOS, as a phone does. */
export function MockModal({ visible, onShow, onDismiss, onRequestClose, children }) {
  const reportVisibility = useEffectEvent(() => {
    if (visible) onShow?.();
    else if (Platform.OS === 'ios') onDismiss?.();
  });

  useEffect(() => {
    reportVisibility();
  }, [visible]);

  if (!visible) return null;

  return (
    <View testID="modal" onRequestClose={onRequestClose}>
      {children}
    </View>
  );
}
