import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../hooks/useAppStore';
import { MAX_LOG_COUNT } from '../../../services/limits';
import { isHistoryFull } from '../../../services/completion/logChanges';
import { Notice } from '../../ui/Notice';

/** Renders only while no further log can be saved. With `hasLink` it opens the history. */
export function HistoryFullNotice({ hasLink = false }) {
  const { t } = useTranslation();
  const isFull = useAppStore((state) => isHistoryFull(state.logs));

  if (!isFull) return null;

  return (
    <Notice
      tone="warning"
      title={t('history.full.title')}
      message={t('history.full.message', { maxCount: MAX_LOG_COUNT })}
      actionLabel={hasLink ? t('history.full.action') : undefined}
      onPress={hasLink ? () => router.navigate('/history') : undefined}
    />
  );
}
