import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getBulkSelection } from '../../../services/import/preview/rowSelection';
import { SectionHeader } from '../../ui/SectionHeader';
import { TextButton } from '../../ui/TextButton';

/** The heading above `rows`, with the button that ticks or unticks them all. */
export function ExamsHeader({ title, rows, onSetAction }) {
  const { t } = useTranslation();
  const { rowIds, action } = getBulkSelection(rows);

  return (
    <SectionHeader title={title} style={styles.header}>
      {rowIds.length > 0 && (
        <TextButton
          label={action ? t('import.selectAll') : t('import.selectNone')}
          onPress={() => onSetAction(rowIds, action)}
        />
      )}
    </SectionHeader>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: 6 },
});
