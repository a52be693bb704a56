import { useState } from 'react';
import { TextInput } from 'react-native';

import { createStylesHook } from '../../../hooks/createStylesHook';
import { useTheme } from '../../../hooks/useTheme';
import { SPACING, TYPOGRAPHY } from '../../../theme/tokens';
import { Icon } from '../Icon';
import { Field, FieldBox } from './Field';

/** A labelled text input. It takes TextInput's props, `ref` included. */
export function TextField({ label, isLabelHidden = false, error, icon, ...inputProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={isLabelHidden ? null : label} error={error}>
      <FieldBox isFocused={isFocused} hasError={Boolean(error)}>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {icon && <Icon icon={icon} color="textSecondary" size={18} style={styles.icon} />}
      </FieldBox>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  // No `lineHeight`: on iOS it misaligns the text of a single-line input.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.sm,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  // The height is fixed and the text scrolls, so a long paste leaves the error in view.
  multilineInput: { height: 220, paddingTop: SPACING.md, lineHeight: 26, textAlignVertical: 'top' },
  icon: { paddingRight: SPACING.card },
}));
