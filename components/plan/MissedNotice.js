import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { useMissedSessions } from '../sessions/useMissedSessions';
import { Notice } from '../ui/Notice';

export function MissedNotice() {
  const { t } = useTranslation();
  const missedCount = useMissedSessions().length;
  if (missedCount === 0) return null;

  return (
    <Notice
      icon={History}
      message={t('missed.notice', { count: missedCount })}
      actionLabel={t('missed.review')}
      onPress={() => router.navigate('/missed')}
    />
  );
}
