import { indexById, sortByStart } from '../../../utils/records';
import { getSessionRange } from '../../sessions/sessionStatus';
import { toTimelineRange } from '../timeline';
import { blockShortEveRanges, markEves } from './eves';
import { fillSchedules } from './fairQueue';
import { allocateFinalReviews } from './finalReviews';
import { listAllocations } from './listAllocations';
import { listSchedules } from './listSchedules';
import { allocateTargetShortfalls, allocateTargets } from './targets';

const MAX_ITERATION_COUNT = 8;

function listPreviousAllocations({ subjects, replacedSessions, timeline }) {
  const subjectsById = indexById(subjects);
  return sortByStart(replacedSessions)
    .filter((session) => subjectsById.has(session.subjectId))
    .map((session) => {
      const { subjectId, date } = session;
      const { startMinute } = toTimelineRange(getSessionRange(session), timeline.getDayIndex(date));
      return { subject: subjectsById.get(subjectId), date, startMinute };
    });
}

function areAllocationsEqual(allocations, otherAllocations) {
  const isRepeated = ({ subject, startMinute }, index) =>
    subject === otherAllocations[index].subject &&
    startMinute === otherAllocations[index].startMinute;
  return allocations.length === otherAllocations.length && allocations.every(isRepeated);
}

/** Allocates the final reviews, then the targets, then shares the rest among the other subjects. */
function reviseAllocations(context, previousAllocations) {
  const { subjects } = context;
  const schedules = listSchedules(context, previousAllocations);
  if (schedules.length === 0) return [];
  const untargetedSubjects = subjects.filter((subject) => subject.targetMinutes === null);

  markEves(schedules, subjects);
  allocateFinalReviews(schedules, subjects);
  allocateTargets(schedules, subjects);
  blockShortEveRanges(schedules);
  if (untargetedSubjects.length > 0) fillSchedules(schedules, untargetedSubjects);
  allocateTargetShortfalls(schedules, subjects);
  return listAllocations(schedules);
}

/**
 * Returns the allocations of the balanced strategy. Targets that compete for time can move again in
 * a second revision, so a plan with targets is revised until it reaches a fixed point.
 */
export function planBalanced(context) {
  const hasTarget = context.subjects.some((subject) => subject.targetMinutes !== null);
  let allocations = listPreviousAllocations(context);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const previousAllocations = allocations;
    allocations = reviseAllocations(context, previousAllocations);
    if (!hasTarget || areAllocationsEqual(allocations, previousAllocations)) break;
  }
  return allocations;
}
