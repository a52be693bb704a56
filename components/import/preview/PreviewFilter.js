import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../../hooks/useTranslation';
import * as icons from '../../../theme/icons';
import { SPACING } from '../../../theme/tokens';
import { Chip } from '../../ui/Chip';
import { TextField } from '../../ui/form/TextField';

// The ids are fixed at this moment, so that a row does not vanish when it is unticked.
function createSelectionFilter(rows) {
  return { rowIds: new Set(rows.filter((row) => row.action !== null).map((row) => row.id)) };
}

/** Sets `filter`: `{ query }` for a search, `{ rowIds }` for the ticked rows, or null. */
export function PreviewFilter({ rows, filter, onChange }) {
  const { t } = useTranslation();
  const query = filter?.query ?? '';
  const isSelectionShown = Boolean(filter?.rowIds);
  const hasSelectionSwitch = isSelectionShown || rows.some((row) => row.action !== null);

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <TextField
          label={t('import.search.label')}
          isLabelHidden
          placeholder={t('import.search.label')}
          icon={icons.search}
          value={query}
          onChangeText={(text) => onChange(text === '' ? null : { query: text })}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      {query !== '' && (
        <Chip
          label={t('import.search.clear')}
          accessibilityLabel={t('import.search.clearLabel')}
          onPress={() => onChange(null)}
        />
      )}
      {query === '' && hasSelectionSwitch && (
        <Chip
          role="switch"
          label={t('import.search.ticked')}
          accessibilityLabel={t('import.search.tickedLabel')}
          isSelected={isSelectionShown}
          onPress={() => onChange(isSelectionShown ? null : createSelectionFilter(rows))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.sm,
  },
  field: { flex: 1 },
});
