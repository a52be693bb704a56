import { router } from 'expo-router';

import { useAppStore } from '../../../hooks/useAppStore';
import { useEarlierSeasonsAction } from '../../../hooks/useEarlierSeasons';
import { useTranslation } from '../../../hooks/useTranslation';
import { MAX_LOG_COUNT } from '../../../services/limits';
import { isHistoryFull } from '../../../services/completion/logChanges';
import { Notice } from '../../ui/Notice';

/**
 * Renders only while no further log can be saved. It offers to delete earlier seasons if there are
 * any, and otherwise, with `hasLink`, opens the history.
 */
export function HistoryFullNotice({ hasLink = false }) {
  const { t } = useTranslation();
  const isFull = useAppStore((state) => isHistoryFull(state.logs));
  const earlierSeasonsAction = useEarlierSeasonsAction();

  if (!isFull) return null;

  const historyAction = {
    label: t('history.full.action'),
    onPress: () => router.navigate('/history'),
  };
  const action = earlierSeasonsAction ?? (hasLink ? historyAction : null);

  return (
    <Notice
      tone="warning"
      title={t('history.full.title')}
      message={t('history.full.message', { maxCount: MAX_LOG_COUNT })}
      actionLabel={action?.label}
      onPress={action?.onPress}
    />
  );
}
