import { StyleSheet } from 'react-native';

import { useTranslation } from '../../../hooks/useTranslation';
import * as icons from '../../../theme/icons';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { Field, FieldBox } from './Field';

/**
 * A field whose value is picked, never typed. Its accessible name is "label, value". With
 * `onClear`, a set value shows a clear button in place of `icon`.
 */
export function PickerField({
  label,
  valueText,
  placeholder,
  icon,
  leading,
  error,
  onPress,
  onClear,
}) {
  const { t } = useTranslation();
  const displayedText = valueText ?? placeholder;
  const isClearable = Boolean(onClear && valueText);

  return (
    <Field label={label} error={error}>
      <FieldBox hasError={Boolean(error)}>
        <Touchable
          label={`${label}, ${displayedText}`}
          accessibilityHint={error}
          onPress={onPress}
          style={[styles.control, isClearable && styles.clearableControl]}
        >
          {leading}
          <AppText color={valueText ? 'text' : 'textSecondary'} style={styles.value}>
            {displayedText}
          </AppText>
          {!isClearable && <Icon icon={icon} color="textSecondary" size={18} />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon={icons.x}
            variant="plain"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.sm,
  },
  clearableControl: { paddingRight: 0 },
  value: { flex: 1 },
});
