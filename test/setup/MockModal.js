import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';

// The title ids of the modals that the enclosing modal, or else the app, is presenting.
const PresentedIdsContext = createContext(new Set());

let presentedModalCount = 0;

/** Returns the number of open modals without a search of the rendered tree, which is slow. */
export function getModalCount() {
  return presentedModalCount;
}

function PresentedModal({ 'aria-labelledby': titleId, onRequestClose, children }) {
  const siblingIds = useContext(PresentedIdsContext);
  const [childIds] = useState(() => new Set());

  useEffect(() => {
    if (Platform.OS === 'ios' && siblingIds.size > 0) {
      throw new Error(`iOS cannot present modal ${titleId} beside modal ${[...siblingIds]}`);
    }
    siblingIds.add(titleId);
    presentedModalCount += 1;
    return () => {
      siblingIds.delete(titleId);
      presentedModalCount -= 1;
    };
  }, [titleId, siblingIds]);

  return (
    <View testID="modal" onRequestClose={onRequestClose}>
      <PresentedIdsContext value={childIds}>{children}</PresentedIdsContext>
    </View>
  );
}

/**
 * Unlike React Native's own mock, this reports `onShow`. As on iOS, it also reports `onDismiss` and
 * refuses a sibling.
 */
export function MockModal({ visible, onShow, onDismiss, ...modalProps }) {
  const reportVisibility = useEffectEvent(() => {
    if (visible) onShow?.();
    else if (Platform.OS === 'ios') onDismiss?.();
  });

  useEffect(() => {
    reportVisibility();
  }, [visible]);

  return visible ? <PresentedModal {...modalProps} /> : null;
}
