import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlanInput } from '../../hooks/usePlanInput';
import { useTranslation } from '../../hooks/useTranslation';
import { getMoveValues } from '../../services/dayChanges/dayChangeText';
import { moveSessionsToNow } from '../../services/dayChanges/moveSessionsToNow';
import * as icons from '../../theme/icons';
import { toWallClock } from '../../utils/times';

/** Returns the "Start from now" menu item when `date` is today and has a session left to do. */
export function useStartNowItems(date) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const input = usePlanInput();
  const timer = useAppStore((state) => state.timer);
  const startFromNow = useAppStore((state) => state.startFromNow);
  const wallClock = toWallClock(input.now);
  const isPlannedOnDate = (session) => session.date === date && session.status === 'planned';
  if (date !== wallClock.date || !input.sessions.some(isPlannedOnDate)) return [];

  const item = { icon: icons.clockArrowUp, title: t('dayMenu.startNow.title') };
  const movedSessions = moveSessionsToNow({ ...input, timer }, wallClock);
  if (movedSessions.length === 0) {
    return [{ ...item, subtitle: t('dayMenu.startNow.nothingToMove') }];
  }

  const subtitle = t('dayMenu.startNow.preview', getMoveValues(movedSessions, formatter));
  return [{ ...item, subtitle, onSelect: () => startFromNow(formatter) }];
}
