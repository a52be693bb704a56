import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useTranslation } from '../../../hooks/useTranslation';
import * as icons from '../../../theme/icons';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const INDEX_OFFSET_BY_ACTION = { moveUp: -1, moveDown: 1 };

/** `drag` comes from `useRowDrag`. `onMove` serves the accessibility actions, and `onPress` a tap. */
export function DragHandle({ subject, index, subjectCount, drag, onMove, onPress }) {
  const { t } = useTranslation();
  const { name } = subject;

  const moveActions = [
    index > 0 && { name: 'moveUp', label: t('subjects.order.moveUp') },
    index < subjectCount - 1 && { name: 'moveDown', label: t('subjects.order.moveDown') },
  ].filter(Boolean);

  function handleAccessibilityAction({ nativeEvent }) {
    const indexOffset = INDEX_OFFSET_BY_ACTION[nativeEvent.actionName];
    if (indexOffset) onMove(subject, index + indexOffset);
  }

  return (
    <GestureDetector gesture={drag.gesture}>
      <View collapsable={false}>
        <Touchable
          label={t('subjects.order.handle', { name })}
          accessibilityValue={{
            text: t('subjects.order.position', { position: index + 1, total: subjectCount }),
          }}
          accessibilityHint={t('subjects.order.handleHint')}
          accessibilityActions={moveActions}
          onAccessibilityAction={handleAccessibilityAction}
          // Otherwise the release that ends a drag could count as a tap.
          disabled={drag.isActive}
          onPress={onPress}
          style={styles.handle}
        >
          <Icon icon={icons.gripVertical} color={drag.isActive ? 'accent' : 'textSecondary'} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { flexGrow: 1, width: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
