import FileDown from 'lucide-react-native/icons/file-down';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useScreenReader';
import { SPACING } from '../../theme/tokens';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';

/** What stays above the list: the notice of a second file, and the search field. */
export function PreviewToolbar({ hasSearch, query, onQueryChange, onOpenPendingFile }) {
  const { t } = useTranslation();
  useAnnouncement(onOpenPendingFile && t('import.pendingFile.title'));

  return (
    <>
      {onOpenPendingFile && (
        <Notice
          icon={FileDown}
          title={t('import.pendingFile.title')}
          message={t('import.pendingFile.message')}
          actionLabel={t('import.pendingFile.action')}
          onPress={onOpenPendingFile}
          style={styles.bar}
        />
      )}
      {hasSearch && (
        <View style={[styles.bar, styles.search]}>
          <View style={styles.searchField}>
            <TextField
              label={t('import.search.label')}
              isLabelHidden
              placeholder={t('import.search.placeholder')}
              icon={Search}
              value={query}
              onChangeText={onQueryChange}
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="search"
            />
          </View>
          {query !== '' && (
            <TextButton
              label={t('import.search.clear')}
              accessibilityLabel={t('import.search.clearLabel')}
              onPress={() => onQueryChange('')}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
  search: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  searchField: { flex: 1 },
});
