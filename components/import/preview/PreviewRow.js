import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../../hooks/useTranslation';
import { isRemovalRow } from '../../../services/import/preview/rowSelection';
import * as icons from '../../../theme/icons';
import { SPACING } from '../../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { CardSegment } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { ROW_TEXT_INSET, RowCheckbox } from './RowCheckbox';
import { SubjectChip } from './SubjectChip';

function listActionOptions(row) {
  if (isRemovalRow(row)) return ['remove', null];
  return row.status === 'changed' ? ['update', 'add'] : [];
}

function ActionOptions({ row, actions, onSetAction }) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={row.title} style={styles.controls}>
      {actions.map((action) => {
        const label = t(`import.actions.${action ?? 'keep'}`);
        return (
          <Chip
            key={label}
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

/** One of the preview's `rows`. Only an exam that can be added has a subject to choose. */
export function PreviewRow({
  row,
  sharedWarnings,
  subjectColour,
  isSubjectSaved,
  isFirst,
  isLast,
  onSetAction,
  onChooseSubject,
  onShowSource,
}) {
  const { t } = useTranslation();
  const actions = listActionOptions(row);

  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={[styles.row, isLast && styles.lastRow]}>
      <RowCheckbox row={row} sharedWarnings={sharedWarnings} onSetAction={onSetAction} />
      {row.source && (
        <IconButton
          icon={icons.textSearch}
          variant="plain"
          label={t('import.source.label', { title: row.title })}
          onPress={() => onShowSource(row)}
          style={styles.sourceButton}
        />
      )}
      {actions.length > 0 && (
        <ActionOptions row={row} actions={actions} onSetAction={onSetAction} />
      )}
      {(actions.length === 0 || row.action === 'add') && (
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
  sourceButton: { position: 'absolute', top: 0, right: 2 },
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
