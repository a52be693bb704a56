import { compareStrategies } from '../services/planner/compareStrategies';
import { generatePlan } from '../services/planner/generatePlan';
import { hashPlanInput } from '../services/planner/hashPlanInput';
import { findBlockerCode } from '../services/planner/planStatus';
import { createId } from '../utils/records';

export function createPlanSlice({ get }) {
  function getPlanInput(sessions) {
    return { ...get(), sessions, timedSessionId: get().timer?.sessionId, now: new Date() };
  }

  function commitPlan(input, strategy) {
    const plan = generatePlan({ ...input, strategy });
    const newSessions = plan.newSessions.map((session) => ({ id: createId(), ...session }));
    const sessions = [...plan.retainedSessions, ...newSessions];
    // With no session there is no plan, so the Plan tab stays on its setup screen.
    const generation =
      sessions.length > 0
        ? { generatedAt: input.now.toISOString(), inputHash: hashPlanInput(input) }
        : { generatedAt: null, inputHash: null };

    const planSettings = { ...input.planSettings, ...generation };
    get().commitChanges({ sessions, planSettings }, { isUndoable: true });
    return plan;
  }

  return {
    /** Remembers the learner's own pick, which replaces the default strategy from then on. */
    pickStrategy(strategy) {
      const { planSettings, commitChanges } = get();
      commitChanges({ planSettings: { ...planSettings, strategy } });
    },

    /**
     * Deletes `removedSessionIds` and generates a plan, in one undoable change. Without `strategy`
     * it uses the default one. Returns the result of `generatePlan`.
     */
    replacePlan({ strategy, removedSessionIds = [] }) {
      const sessions = get().sessions.filter(({ id }) => !removedSessionIds.includes(id));
      const input = getPlanInput(sessions);
      return commitPlan(input, strategy ?? compareStrategies(input).defaultStrategy);
    },

    /**
     * Skips `sessionIds` and regenerates with 'balanced', in one undoable change, and returns the
     * result of `generatePlan`. While generation is blocked, it retains every session.
     */
    skipAndReplan(sessionIds) {
      const skippedIds = new Set(sessionIds);
      const sessions = get().sessions.map((session) =>
        skippedIds.has(session.id) ? { ...session, status: 'skipped' } : session,
      );
      const input = getPlanInput(sessions);
      if (findBlockerCode(input) === null) return commitPlan(input, 'balanced');

      get().commitChanges({ sessions }, { isUndoable: true });
      return { retainedSessions: sessions, newSessions: [], unplannedSubjects: [], limit: null };
    },
  };
}
