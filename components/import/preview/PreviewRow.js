import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { CardSegment } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ROW_TEXT_INSET, RowCheckbox } from './RowCheckbox';
import { SubjectChip } from './SubjectChip';

const CHANGE_ACTIONS = ['update', 'add'];

function ChangeOptions({ row, onSetAction }) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={row.title} style={styles.controls}>
      {CHANGE_ACTIONS.map((action) => {
        const label = t(`import.changed.actions.${action}`);
        return (
          <Chip
            key={action}
            role="radio"
            label={label}
            accessibilityLabel={`${label}, ${row.title}`}
            isSelected={row.action === action}
            onPress={() => onSetAction([row.id], action)}
          />
        );
      })}
    </View>
  );
}

/** An upcoming exam of the file. An exam that will be updated keeps its subject. */
export function PreviewRow({
  row,
  subjectColour,
  isSubjectSaved,
  isFirst,
  isLast,
  onSetAction,
  onChooseSubject,
}) {
  const { t } = useTranslation();
  const isChanged = row.status === 'changed';

  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={[styles.row, isLast && styles.lastRow]}>
      <RowCheckbox row={row} onSetAction={onSetAction} />
      {isChanged && <ChangeOptions row={row} onSetAction={onSetAction} />}
      {(!isChanged || row.action === 'add') && (
        <View style={styles.controls}>
          <SubjectChip row={row} colour={subjectColour} onPress={() => onChooseSubject(row)} />
          {row.subjectName !== null && !isSubjectSaved && (
            <Badge tone="accent" label={t('import.subject.new')} />
          )}
          {row.status === 'duplicate' && <Badge tone="warning" label={t('import.row.duplicate')} />}
          {row.isRepeating && <Badge label={t('import.row.repeats')} />}
        </View>
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.xs },
  lastRow: { marginBottom: SPACING.md },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: ROW_TEXT_INSET,
    paddingRight: SPACING.card,
    paddingBottom: SPACING.sm,
  },
});
