import { router } from 'expo-router';

import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { useMissedSessions } from '../sessions/useMissedSessions';
import { Notice } from '../ui/Notice';

/** Counts the missed sessions, and the `shortfallCount` targets that fall short without them. */
export function MissedNotice({ shortfallCount }) {
  const { t } = useTranslation();
  const missedCount = useMissedSessions().length;
  if (missedCount === 0) return null;

  const countText = t('missed.notice', { count: missedCount });
  const textProps =
    shortfallCount > 0
      ? {
          title: countText,
          message: t('generation.outcome.shortTargets', { count: shortfallCount }),
        }
      : { message: countText };

  return (
    <Notice
      icon={icons.history}
      {...textProps}
      actionLabel={t('missed.review')}
      onPress={() => router.navigate('/missed')}
    />
  );
}
