// Each action returns a "report" for the summary sheet, or null when a limit refuses its change:
//
// - `kind`: 'first' for a first plan, 'update' for a later one, 'review' when nothing changed.
// - `input`: the plan input afterwards, with its `strategy`.
// - `summary`, `limit`, `unavailableSessions`: from `summarizePlan`, `generatePlan` and
//   `listUnavailableSessions`.
import { selectStrategy } from '../services/planner/compareStrategies';
import { generatePlan } from '../services/planner/generatePlan';
import { hashPlanInput } from '../services/planner/hashPlanInput';
import { findBlockerCode, hasPlan } from '../services/planner/planStatus';
import { listUnavailableSessions } from '../services/planner/retainedSessions';
import { summarizePlan } from '../services/planner/summarizePlan';
import { getFixChanges } from '../services/planner/warnings/planFixes';
import { findNewSeasonStart, getLastExamReference } from '../services/seasons/seasons';
import { toDateString } from '../utils/dates';
import { createId } from '../utils/records';
import { selectPlanInput } from './selectPlanInput';

function createReport(kind, input, { previousSessions = input.sessions, limit = null } = {}) {
  return {
    kind,
    input,
    limit,
    summary: summarizePlan(input, previousSessions),
    unavailableSessions: listUnavailableSessions(input),
  };
}

/** Returns the fields of `planSettings` that record a generation of `sessions` from `input`. */
function getGenerationFields(input, sessions) {
  // With no session there is no plan, so the Plan tab stays on its setup screen.
  if (sessions.length === 0) return { generatedAt: null, inputHash: null, lastExam: null };

  // A new season that has not been offered yet depends on the stored `lastExam`.
  const isSeasonDue = findNewSeasonStart(input, toDateString(input.now)) !== null;
  return {
    generatedAt: input.now.toISOString(),
    inputHash: hashPlanInput(input),
    lastExam: isSeasonDue ? input.planSettings.lastExam : getLastExamReference(input.exams),
  };
}

export function createPlanSlice({ get }) {
  /** Commits `changes` and the plan generated from them. While blocked, sessions stay as they are. */
  function commitPlan(changes, requestedStrategy) {
    const previousSessions = get().sessions;
    const kind = hasPlan(get()) ? 'update' : 'first';
    const state = { ...get(), ...changes };
    const stateInput = selectPlanInput(state, new Date());
    const strategy = selectStrategy(stateInput, requestedStrategy ?? state.planSettings.strategy);
    const input = { ...stateInput, strategy };
    if (findBlockerCode(input) !== null) {
      return get().commitChanges(changes) ? createReport(kind, input, { previousSessions }) : null;
    }

    const { retainedSessions, newSessions, limit } = generatePlan(input);
    const sessions = [
      ...retainedSessions,
      ...newSessions.map((session) => (session.id ? session : { id: createId(), ...session })),
    ];
    const planSettings = { ...state.planSettings, ...getGenerationFields(input, sessions) };
    if (!get().commitChanges({ ...changes, sessions, planSettings })) return null;
    return createReport(kind, { ...input, sessions, planSettings }, { previousSessions, limit });
  }

  return {
    /**
     * Generates a plan with the choices of setup or Regenerate, which have offered any new season.
     * `strategy` may be null for the default one, and is remembered when `isStrategyPicked`.
     */
    replacePlan({ strategy, isStrategyPicked, seasonStart, removedSessionIds = [] }) {
      const { exams, sessions, planSettings } = get();
      const changes = {
        sessions: sessions.filter(({ id }) => !removedSessionIds.includes(id)),
        planSettings: {
          ...planSettings,
          strategy: isStrategyPicked ? strategy : planSettings.strategy,
          seasonStart: seasonStart ?? planSettings.seasonStart,
          lastExam: getLastExamReference(exams),
        },
      };
      return commitPlan(changes, strategy);
    },

    /** Commits the collections in `changes` and regenerates, in one undoable change. */
    replan: (changes) => commitPlan(changes),

    skipAndReplan(sessionIds) {
      const skippedIds = new Set(sessionIds);
      const sessions = get().sessions.map((session) =>
        skippedIds.has(session.id) ? { ...session, status: 'skipped' } : session,
      );
      return commitPlan({ sessions });
    },

    /** Applies a `fix` from `listAdvice` and regenerates, in one undoable change. */
    applyPlanFix: (fix) => commitPlan(getFixChanges(get(), fix), fix.strategy),

    /** Returns the report of the stored plan. */
    reviewPlan() {
      const input = selectPlanInput(get(), new Date());
      const strategy = selectStrategy(input, get().planSettings.strategy);
      return createReport('review', { ...input, strategy });
    },
  };
}
