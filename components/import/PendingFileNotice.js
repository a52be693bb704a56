import { createContext } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useScreenReader';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { Notice } from '../ui/Notice';

/** The function that opens a waiting hand-over, or null while there is none. */
export const OpenPendingFileContext = createContext(null);

/** Reports a file that was handed over while the screen had unsaved input. */
export function PendingFileNotice({ onOpen }) {
  const { t } = useTranslation();
  useAnnouncement(t('import.pendingFile.title'));

  return (
    <Notice
      icon={icons.fileDown}
      title={t('import.pendingFile.title')}
      message={t('import.pendingFile.message')}
      actionLabel={t('import.pendingFile.action')}
      onPress={onOpen}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
});
