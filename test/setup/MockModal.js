import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';

// The labels of the modals that the enclosing modal, or else the app, is presenting.
const PresentedLabelsContext = createContext(new Set());

function PresentedModal({ label, onRequestClose, children }) {
  const siblingLabels = useContext(PresentedLabelsContext);
  const [childLabels] = useState(() => new Set());

  useEffect(() => {
    if (Platform.OS === 'ios' && siblingLabels.size > 0) {
      throw new Error(`iOS cannot present modal "${label}" beside modal "${[...siblingLabels]}"`);
    }
    siblingLabels.add(label);
    return () => siblingLabels.delete(label);
  }, [label, siblingLabels]);

  return (
    <View testID="modal" onRequestClose={onRequestClose}>
      <PresentedLabelsContext value={childLabels}>{children}</PresentedLabelsContext>
    </View>
  );
}

/**
 * Unlike React Native's own mock, this reports `onShow`. As on iOS, it also reports `onDismiss` and
 * refuses a sibling.
 */
export function MockModal({ visible, 'aria-label': label, onShow, onDismiss, ...modalProps }) {
  const reportVisibility = useEffectEvent(() => {
    if (visible) onShow?.();
    else if (Platform.OS === 'ios') onDismiss?.();
  });

  useEffect(() => {
    reportVisibility();
  }, [visible]);

  return visible ? <PresentedModal label={label} {...modalProps} /> : null;
}
