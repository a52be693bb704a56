import { i18n } from '../i18n/i18n';
import { compareStrategies } from '../services/planner/compareStrategies';
import { generatePlan } from '../services/planner/generatePlan';
import { hashPlanInput } from '../services/planner/hashPlanInput';
import { findBlockerCode } from '../services/planner/planStatus';
import { createId, findById } from '../utils/records';
import { selectPlanInput } from './selectPlanInput';

export function createPlanSlice({ get }) {
  function getPlanInput(sessions) {
    return { ...selectPlanInput(get(), new Date()), sessions };
  }

  /** Returns the result of `generatePlan` as `plan`, and the `changes` that store it. */
  function createPlanChanges(input, strategy) {
    const plan = generatePlan({ ...input, strategy });
    const newSessions = plan.newSessions.map((session) => ({ id: createId(), ...session }));
    const sessions = [...plan.retainedSessions, ...newSessions];
    // With no session there is no plan, so the Plan tab stays on its setup screen.
    const generation =
      sessions.length > 0
        ? { generatedAt: input.now.toISOString(), inputHash: hashPlanInput(input) }
        : { generatedAt: null, inputHash: null };

    return { plan, changes: { sessions, planSettings: { ...get().planSettings, ...generation } } };
  }

  function describeReplan(skippedCount, unplannedSubjects, formatter) {
    const names = unplannedSubjects.map(
      ({ subjectId }) => findById(get().subjects, subjectId).name,
    );
    const messageKey = names.length > 0 ? 'missed.replannedWithShortage' : 'missed.replanned';
    return i18n.t(messageKey, { count: skippedCount, names: formatter.formatList(names) });
  }

  return {
    /** Remembers the learner's own pick, which replaces the default strategy from then on. */
    pickStrategy(strategy) {
      const { planSettings, commitChanges } = get();
      commitChanges({ planSettings: { ...planSettings, strategy } });
    },

    /**
     * Deletes `removedSessionIds` and generates a plan, in one change. Without `strategy`
     * it uses the default one. Returns the result of `generatePlan`.
     */
    replacePlan({ strategy, removedSessionIds = [] }) {
      const sessions = get().sessions.filter(({ id }) => !removedSessionIds.includes(id));
      const input = getPlanInput(sessions);
      const { plan, changes } = createPlanChanges(
        input,
        strategy ?? compareStrategies(input).defaultStrategy,
      );
      get().commitChanges(changes);
      return plan;
    },

    /**
     * Skips `sessionIds` and regenerates with 'balanced', in one change. While generation is
     * blocked, it retains every session.
     */
    skipAndReplan(sessionIds, formatter) {
      const skippedIds = new Set(sessionIds);
      const sessions = get().sessions.map((session) =>
        skippedIds.has(session.id) ? { ...session, status: 'skipped' } : session,
      );
      const input = getPlanInput(sessions);
      if (findBlockerCode(input) !== null) {
        get().commitWithUndo({ sessions }, describeReplan(sessionIds.length, [], formatter));
        return;
      }

      const { plan, changes } = createPlanChanges(input, 'balanced');
      const message = describeReplan(sessionIds.length, plan.unplannedSubjects, formatter);
      get().commitWithUndo(changes, message);
    },
  };
}
