// Each action returns a "report" for the summary sheet, or null when a limit refuses its change:
//
// - `kind`: 'first' for a first plan, 'season' for one that starts a new season, 'update' for any
//   other, 'review' when nothing changed.
// - `input`: the plan input afterwards, with its `strategy`.
// - `summary`, `limit`, `unavailableSessions`: from `summarizePlan`, `generatePlan` and
//   `listUnavailableSessions`.
// - `wasOutOfDate`: true when a replan has also applied earlier changes.
import { changeSessionStatuses } from '../services/completion/sessionChanges';
import { generateSelectedPlan, selectStrategy } from '../services/planner/compareStrategies';
import { hashPlanInput, isPlanOutOfDate } from '../services/planner/hashPlanInput';
import { findBlockerCode, hasPlan } from '../services/planner/planStatus';
import { listUnavailableSessions } from '../services/planner/retainedSessions';
import { summarizePlan } from '../services/planner/summarizePlan';
import { getFixChanges } from '../services/planner/warnings/planFixes';
import { findNewSeasonStart, getLastExamReference } from '../services/seasons/seasons';
import { toDateString } from '../utils/dates';
import { createId } from '../utils/records';
import { selectPlanInput } from './selectPlanInput';

function getReportKind(state, nextState) {
  if (!hasPlan(state)) return 'first';
  const isNewSeason = nextState.planSettings.seasonStart !== state.planSettings.seasonStart;
  return isNewSeason ? 'season' : 'update';
}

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

  const generatedAt = input.now.toISOString();
  // Only Regenerate offers a new season, so the plan stays out of date until it has done so.
  if (findNewSeasonStart(input, toDateString(input.now)) !== null) return { generatedAt };
  return {
    generatedAt,
    inputHash: hashPlanInput(input),
    lastExam: getLastExamReference(input.exams),
  };
}

export function createPlanSlice({ get }) {
  /** Commits `changes` and the plan generated from them. While blocked, sessions stay as they are. */
  function commitPlan(changes, requestedStrategy) {
    const previousSessions = get().sessions;
    const state = { ...get(), ...changes };
    const kind = getReportKind(get(), state);
    const input = selectPlanInput(state, new Date());
    const pickedStrategy = requestedStrategy ?? state.planSettings.strategy;
    if (findBlockerCode(input) !== null) {
      if (!get().commitChanges(changes)) return null;
      const strategy = selectStrategy(input, pickedStrategy);
      return createReport(kind, { ...input, strategy }, { previousSessions });
    }

    const { retainedSessions, newSessions, limit, strategy } = generateSelectedPlan(
      input,
      pickedStrategy,
    );
    const sessions = [
      ...retainedSessions,
      ...newSessions.map((session) => (session.id ? session : { id: createId(), ...session })),
    ];
    const planSettings = { ...state.planSettings, ...getGenerationFields(input, sessions) };
    if (!get().commitChanges({ ...changes, sessions, planSettings })) return null;
    return createReport(
      kind,
      { ...input, strategy, sessions, planSettings },
      { previousSessions, limit },
    );
  }

  /** Commits the collections in `changes` and regenerates, in one undoable change. */
  function replan(changes) {
    const wasOutOfDate = isPlanOutOfDate(get());
    const report = commitPlan(changes);
    return report && { ...report, wasOutOfDate };
  }

  return {
    /**
     * Generates a plan with the choices of setup or Regenerate, which have offered any new season.
     * `strategy` may be null for the default one, and is stored when `isStrategyPicked`.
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

    replan,

    skipAndReplan: (sessionIds) =>
      replan(changeSessionStatuses(get(), { sessionIds, status: 'skipped' }, new Date())),

    /** Applies a `fix` from `listWarningNotices` and regenerates, in one undoable change. */
    applyPlanFix: (fix) => commitPlan(getFixChanges(get(), fix), fix.strategy),

    /** Returns the report of the stored plan. */
    reviewPlan() {
      const input = selectPlanInput(get(), new Date());
      const strategy = selectStrategy(input, get().planSettings.strategy);
      return createReport('review', { ...input, strategy });
    },
  };
}
