import { pickKeys } from '../utils/collections';

const PLAN_COLLECTION_NAMES = [
  'subjects',
  'exams',
  'sessions',
  'logs',
  'availabilitySlots',
  'availabilityExceptions',
  'availabilityOverrides',
  'planSettings',
];

/** Returns the collections that the planner reads, and the id of the session being timed. */
export function selectPlanRecords(state) {
  return { ...pickKeys(state, PLAN_COLLECTION_NAMES), timedSessionId: state.timer?.sessionId };
}

/** Returns the input of `generatePlan` at `now`, without a strategy. */
export function selectPlanInput(state, now) {
  return { ...selectPlanRecords(state), now };
}
