import { StyleSheet } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useEarlierSeasonsAction } from '../../hooks/useEarlierSeasons';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/tokens';
import { Notice } from './Notice';

/** Says why a change is unsaved: the write failed, or the storage is full. */
export function SaveFailureNotice() {
  const { t } = useTranslation();
  const hasSaveFailed = useAppStore((state) => state.hasSaveFailed);
  const saveData = useAppStore((state) => state.saveData);
  const earlierSeasonsAction = useEarlierSeasonsAction();
  const message = hasSaveFailed ? t('common.saveFailed') : t('common.storageFull');
  useAnnouncement(message);

  const action = hasSaveFailed
    ? { label: t('common.retry'), onPress: saveData }
    : earlierSeasonsAction;
  return (
    <Notice
      tone="danger"
      message={message}
      actionLabel={action?.label}
      onPress={action?.onPress}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
});
