import { router } from 'expo-router';

import { findCurrentSeasonStart } from '../services/seasons/seasons';
import { useAppStore } from './useAppStore';
import { useToday } from './useNow';
import { useTranslation } from './useTranslation';

/** Returns the first date after the earlier seasons, or null when there are none. */
export function useCurrentSeasonStart() {
  const today = useToday();
  return useAppStore((state) => findCurrentSeasonStart(state, today));
}

/** Returns the `{ label, onPress }` that offers to delete earlier seasons, or null without any. */
export function useEarlierSeasonsAction() {
  const { t } = useTranslation();
  const seasonStart = useCurrentSeasonStart();
  return (
    seasonStart && { label: t('seasons.freeStorage'), onPress: () => router.navigate('/seasons') }
  );
}
