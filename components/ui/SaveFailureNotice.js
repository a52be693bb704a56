import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { SPACING } from '../../theme/tokens';
import { Notice } from './Notice';

export function SaveFailureNotice() {
  const { t } = useTranslation();
  const hasSaveFailed = useAppStore((state) => state.hasSaveFailed);
  const saveData = useAppStore((state) => state.saveData);
  const message = hasSaveFailed ? t('common.saveFailed') : null;
  useAnnouncement(message);

  if (!message) return null;

  return (
    <Notice
      tone="danger"
      message={message}
      actionLabel={t('common.retry')}
      onPress={saveData}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
});
