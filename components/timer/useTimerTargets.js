import { router, useLocalSearchParams } from 'expo-router';

import { useAppStore } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { findSessionAfterBreak } from '../../services/timer/sessionBreak';
import { listTimerTargets, selectTimerTarget } from '../../services/timer/timerTargets';
import { findById } from '../../utils/records';
import { toWallClock } from '../../utils/times';

/**
 * Returns the `targets` of `listTimerTargets` and the `selectedTarget`, which is undefined only
 * when there are no subjects. The learner's pick is held in the route's `sessionId` or `subjectId`
 * parameter, so that a link can set it too. `sessionBreak` is null unless it leads to that target.
 */
export function useTimerTargets() {
  const subjects = useAppStore((state) => state.subjects);
  const exams = useAppStore((state) => state.exams);
  const sessions = useAppStore((state) => state.sessions);
  const sessionBreak = useAppStore((state) => state.sessionBreak);
  const now = useNow();
  const wallClock = toWallClock(now);
  const { sessionId, subjectId, pickDate } = useLocalSearchParams();

  const sessionAfterBreak = findSessionAfterBreak({ sessionBreak, sessions }, now);
  // The tab can stay open overnight.
  const pickedId = sessionId ?? (pickDate < wallClock.date ? undefined : subjectId);
  const targets = listTimerTargets({ subjects, exams, sessions, wallClock, requestedId: pickedId });
  const selectedTarget =
    findById(targets, pickedId) ?? selectTimerTarget(targets, sessionAfterBreak?.id);

  function pickTarget(targetId) {
    const { subject, session } = findById(targets, targetId);
    router.setParams({ subjectId: subject.id, sessionId: session?.id, pickDate: wallClock.date });
  }

  function clearPick() {
    if (!pickedId) return;
    router.setParams({ subjectId: undefined, sessionId: undefined, pickDate: undefined });
  }

  return {
    targets,
    selectedTarget,
    sessionBreak:
      sessionAfterBreak && sessionAfterBreak === selectedTarget.session ? sessionBreak : null,
    pickTarget,
    clearPick,
  };
}
