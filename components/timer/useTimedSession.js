import { useAppStore } from '../../hooks/useAppStore';
import { findLinkedSession, getLoggedMinutes } from '../../services/progress/sessionCompletion';

/** Returns the `session` that `timer` counts toward, or null, and its logged `earlierMinutes`. */
export function useTimedSession(timer) {
  const sessions = useAppStore((state) => state.sessions);
  const logs = useAppStore((state) => state.logs);

  const session = findLinkedSession(timer, sessions);
  return { session, earlierMinutes: session ? getLoggedMinutes(session, logs) : 0 };
}
