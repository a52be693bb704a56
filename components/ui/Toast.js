import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useAppStore } from '../../hooks/useAppStore';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';

/**
 * Shows the store's `toast`, in inverted colours. It takes space in the layout, so it covers no
 * control. `useToastLifecycle` announces and dismisses it.
 */
export function Toast({ toast }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useAppStore((state) => state.showToast);
  const dismissToast = useAppStore((state) => state.dismissToast);
  const undoLastChange = useAppStore((state) => state.undoLastChange);

  function undoChange() {
    undoLastChange();
    showToast(t('common.undone'));
  }

  return (
    <View style={styles.toast}>
      <View style={styles.content}>
        <AppText variant="note" color="background" style={styles.message}>
          {toast.message}
        </AppText>
        <View style={styles.actions}>
          {toast.action && <TextButton color="accentInverse" {...toast.action} />}
          {toast.hasUndo && (
            <TextButton label={t('common.undo')} color="accentInverse" onPress={undoChange} />
          )}
        </View>
      </View>
      <IconButton
        icon={icons.x}
        variant="plain"
        color="background"
        label={t('common.dismiss')}
        onPress={dismissToast}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    marginHorizontal: SPACING.gutter,
    marginVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: 2,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
  },
  // The actions move beneath the message when they would leave it less than its `minWidth`.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  message: { flex: 1, minWidth: 130, paddingVertical: 6 },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gutter },
}));
