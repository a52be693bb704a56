import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../../hooks/useTranslation';
import { getBulkSelection } from '../../../services/import/preview/rowSelection';
import { AppText } from '../../ui/AppText';
import { SectionHeader } from '../../ui/SectionHeader';
import { TextButton } from '../../ui/TextButton';

/** The heading above the `rows` of one section, with the button that ticks or unticks them all. */
export function RowsHeader({ sectionName, rows, isFiltered, onSetAction }) {
  const { t } = useTranslation();
  const { rowIds, action } = getBulkSelection(rows, sectionName);
  const titleKey =
    isFiltered && sectionName === 'exams'
      ? 'import.search.matches'
      : `import.sections.${sectionName}.title`;

  return (
    <View style={styles.header}>
      <SectionHeader title={t(titleKey, { count: rows.length })}>
        {rowIds.length > 0 && (
          <TextButton
            label={t(`import.sections.${sectionName}.${action ? 'selectAll' : 'selectNone'}`)}
            onPress={() => onSetAction(rowIds, action)}
          />
        )}
      </SectionHeader>
      {sectionName === 'pastChanges' && (
        <AppText variant="caption" color="textSecondary">
          {t('import.sections.pastChanges.hint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: 6 },
});
