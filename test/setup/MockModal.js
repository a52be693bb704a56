import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';

// The labels of the modals that the enclosing modal, or else the app, is presenting.
const PresentedLabelsContext = createContext(new Set());

let presentedModalCount = 0;

/** Returns the number of open modals without a search of the rendered tree, which is slow. */
export function getModalCount() {
  return presentedModalCount;
}

function PresentedModal({ label, onRequestClose, children }) {
  const siblingLabels = useContext(PresentedLabelsContext);
  const [childLabels] = useState(() => new Set());

  useEffect(() => {
    if (Platform.OS === 'ios' && siblingLabels.size > 0) {
      throw new Error(`iOS cannot present modal "${label}" beside modal "${[...siblingLabels]}"`);
    }
    siblingLabels.add(label);
    presentedModalCount += 1;
    return () => {
      siblingLabels.delete(label);
      presentedModalCount -= 1;
    };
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
