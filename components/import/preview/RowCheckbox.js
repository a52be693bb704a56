import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useTranslation } from '../../../hooks/useTranslation';
import { describeRow } from '../../../services/import/preview/describeRow';
import { getToggledAction } from '../../../services/import/preview/rowSelection';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { CheckboxMark } from '../../ui/SelectionMarks';
import { Touchable } from '../../ui/Touchable';

const CHECKBOX_WIDTH = 24;

/** The distance from a row's left edge to its text. */
export const ROW_TEXT_INSET = SPACING.card + CHECKBOX_WIDTH + SPACING.md;

/** The checkbox and all the text of a preview row, as one control. */
export function RowCheckbox({ row, sharedWarnings, onSetAction }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { details, changes, warnings, label } = describeRow(row, sharedWarnings, { t, formatter });
  const isChecked = row.action !== null;

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onSetAction([row.id], getToggledAction(row))}
      style={styles.checkbox}
    >
      <CheckboxMark isChecked={isChecked} />
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          style={[styles.title, row.action === 'remove' && styles.removedTitle]}
        >
          {row.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
        {changes.map(({ fieldName, oldValue, newValue }) => (
          <AppText key={fieldName} variant="caption" color="textSecondary">
            {`${fieldName}: ${oldValue} → `}
            <AppText variant="captionStrong">{newValue}</AppText>
          </AppText>
        ))}
        {warnings.map((warning) => (
          <AppText key={warning} variant="caption" color="warning">
            {warning}
          </AppText>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  text: { flex: 1, gap: 1 },
  // The row's source button lies over this margin.
  title: { marginRight: SPACING.xxl },
  removedTitle: { textDecorationLine: 'line-through' },
});
