import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { useMissedSessions } from '../sessions/useMissedSessions';
import { Notice } from '../ui/Notice';

/** Counts the missed sessions, above the optional `shortfallMessage` that they cause. */
export function MissedNotice({ shortfallMessage }) {
  const { t } = useTranslation();
  const missedCount = useMissedSessions().length;
  if (missedCount === 0) return null;

  const countText = t('missed.notice', { count: missedCount });

  return (
    <Notice
      icon={History}
      title={shortfallMessage && countText}
      message={shortfallMessage ?? countText}
      actionLabel={t('missed.review')}
      onPress={() => router.navigate('/missed')}
    />
  );
}
