import { useAppStore } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { listMissedSessions } from '../../services/sessions/sessionQueries';
import { toWallClock } from '../../utils/times';

export function useMissedSessions() {
  const now = useNow();
  const sessions = useAppStore((state) => state.sessions);
  const exams = useAppStore((state) => state.exams);
  const planSettings = useAppStore((state) => state.planSettings);
  const timedSessionId = useAppStore((state) => state.timer?.sessionId);

  return listMissedSessions({ sessions, exams, planSettings, timedSessionId }, toWallClock(now));
}
