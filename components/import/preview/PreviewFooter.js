import { StyleSheet, View } from 'react-native';

import { useEarlierSeasonsAction } from '../../../hooks/useEarlierSeasons';
import { useTranslation } from '../../../hooks/useTranslation';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/form/Field';
import { Notice } from '../../ui/Notice';
import { TextButton } from '../../ui/TextButton';

function LimitError({ collectionName, count, maxCount }) {
  const { t } = useTranslation();
  const earlierSeasonsAction = useEarlierSeasonsAction();

  return (
    <>
      <FieldError
        message={t(`import.limits.${collectionName}`, { maxCount, count: count - maxCount })}
      />
      {earlierSeasonsAction && <TextButton {...earlierSeasonsAction} />}
    </>
  );
}

/** "Import selected", under the reason why it is disabled. `selection` is `summarizeSelection`'s. */
export function PreviewFooter({ selection, rowCount, onChooseSubject, onImport }) {
  const { t } = useTranslation();
  const { selectedRows, removedCount, rowsWithoutSubject, exceededLimit } = selection;
  const isSubjectMissing = rowsWithoutSubject.length > 0;

  return (
    <>
      {exceededLimit && <LimitError {...exceededLimit} />}
      {!exceededLimit && isSubjectMissing && (
        <Notice
          tone="warning"
          message={t('import.subject.missing', { count: rowsWithoutSubject.length })}
          actionLabel={t('import.subject.choose')}
          onPress={() => onChooseSubject(rowsWithoutSubject[0])}
        />
      )}
      {removedCount > 0 && (
        <AppText variant="caption" color="warning">
          {t('import.removedCount', { count: removedCount })}
        </AppText>
      )}
      <View style={styles.actions}>
        <AppText variant="caption" color="textSecondary" style={styles.count}>
          {t('import.selectedCount', { selectedCount: selectedRows.length, rowCount })}
        </AppText>
        <Button
          label={t('import.importSelected')}
          disabled={selectedRows.length === 0 || isSubjectMissing || exceededLimit !== null}
          onPress={onImport}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  count: { maxWidth: '40%', fontVariant: ['tabular-nums'] },
  button: { flex: 1 },
});
