import { generatePlan } from '../services/planner/generatePlan';
import { createId, sumMinutes } from '../utils/records';
import { toInstant } from '../utils/times';
import { buildPlanInput } from './builders/planner';

/** Generates the plan of `buildPlanInput(overrides)` and adds queries on its new sessions. */
export function generateTestPlan(overrides) {
  const plan = generatePlan(buildPlanInput(overrides));
  const filterSessions = (field, value) =>
    plan.newSessions.filter((session) => session[field] === value);

  return {
    ...plan,
    getStartTimes: (date) => filterSessions('date', date).map((session) => session.startTime),
    getSubjectIds: (date) => filterSessions('date', date).map((session) => session.subjectId),
    getDates: (subjectId) => [
      ...new Set(filterSessions('subjectId', subjectId).map((session) => session.date)),
    ],
    getMinutes: (subjectId) => sumMinutes(filterSessions('subjectId', subjectId)),
  };
}

/** Returns `{ sessions, now }` on the morning of `date`, with the earlier sessions of `plan` done. */
export function followPlan({ newSessions }, date) {
  const sessions = newSessions.map((session) => ({
    ...session,
    id: createId(),
    status: session.date < date ? 'done' : 'planned',
  }));
  return { sessions, now: toInstant(date, '08:00') };
}

/** Returns `buildPlanInput(overrides)` as it is once its plan has been generated and stored. */
export function buildPlannedInput(overrides) {
  const input = buildPlanInput(overrides);
  const { retainedSessions, newSessions } = generatePlan(input);
  return {
    ...input,
    sessions: [
      ...retainedSessions,
      ...newSessions.map((session) => ({ id: createId(), ...session })),
    ],
    planSettings: { ...input.planSettings, generatedAt: input.now.toISOString() },
  };
}
