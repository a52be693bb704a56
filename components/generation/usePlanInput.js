import { useMemo } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';

/** Returns what the learner has entered for planning. It keeps its identity until that changes. */
export function usePlanParameters() {
  const subjects = useAppStore((state) => state.subjects);
  const exams = useAppStore((state) => state.exams);
  const slots = useAppStore((state) => state.availabilitySlots);
  const exceptions = useAppStore((state) => state.availabilityExceptions);
  const overrides = useAppStore((state) => state.availabilityOverrides);
  // Selected singly, so that picking a strategy does not recompute the previews.
  const planStart = useAppStore((state) => state.planSettings.planStart);
  const maxDailyMin = useAppStore((state) => state.planSettings.maxDailyMin);
  const breakMin = useAppStore((state) => state.planSettings.breakMin);

  return useMemo(
    () => ({
      subjects,
      exams,
      availabilitySlots: slots,
      availabilityExceptions: exceptions,
      availabilityOverrides: overrides,
      planSettings: { planStart, maxDailyMin, breakMin },
    }),
    [subjects, exams, slots, exceptions, overrides, planStart, maxDailyMin, breakMin],
  );
}

/** Returns the input of `generatePlan`, without a strategy. */
export function usePlanInput() {
  const parameters = usePlanParameters();
  const sessions = useAppStore((state) => state.sessions);
  const timedSessionId = useAppStore((state) => state.timer?.sessionId);
  const now = useNow();

  return useMemo(
    () => ({ ...parameters, sessions, timedSessionId, now }),
    [parameters, sessions, timedSessionId, now],
  );
}
