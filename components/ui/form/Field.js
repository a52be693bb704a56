import { View } from 'react-native';

import { createStylesHook } from '../../../hooks/createStylesHook';
import { useAnnouncement } from '../../../hooks/useScreenReader';
import * as icons from '../../../theme/icons';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** A validation message, announced when it appears. */
export function FieldError({ message }) {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View style={styles.error}>
      <Icon icon={icons.circleAlert} color="danger" size={16} />
      <AppText variant="caption" color="danger" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

/** Places a `label` above a form control and its `error` message beneath. */
export function Field({ label, error, children }) {
  const styles = useStyles();

  return (
    <View style={styles.field}>
      {Boolean(label) && (
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && <FieldError message={error} />}
    </View>
  );
}

/** The bordered box of a text or picker field. */
export function FieldBox({ isFocused = false, hasError = false, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
      {children}
    </View>
  );
}

// An outline thickens the border without moving the content.
function createEmphasisStyle(color) {
  return { borderColor: color, outlineColor: color, outlineStyle: 'solid', outlineWidth: 1 };
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focusedBox: createEmphasisStyle(colors.accent),
  invalidBox: createEmphasisStyle(colors.danger),
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  errorText: { flex: 1 },
}));
