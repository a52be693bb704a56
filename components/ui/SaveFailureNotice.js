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
  const isStorageFull = useAppStore((state) => state.oversizedCollectionName !== null);
  const isVisible = hasSaveFailed || isStorageFull;
  const message = hasSaveFailed ? t('common.saveFailed') : t('common.storageFull');
  useAnnouncement(isVisible && message);

  if (!isVisible) return null;

  const retryProps = hasSaveFailed && { actionLabel: t('common.retry'), onPress: saveData };
  return <Notice tone="danger" message={message} style={styles.notice} {...retryProps} />;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
});
