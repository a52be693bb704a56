import { indexById, sortByStart } from '../../../utils/records';
import { getSessionRange } from '../../sessions/sessionStatus';
import { toTimelineRange } from '../timeline';
import { closeEveEndings, markEves } from './eves';
import { fillSchedules } from './fairQueue';
import { bookFinalReviews } from './finalReviews';
import { listBookings } from './listBookings';
import { listSchedules } from './listSchedules';
import { bookTargetShortfalls, bookTargets } from './targets';

const MAX_ITERATION_COUNT = 8;

function listPreviousBookings({ subjects, replacedSessions, timeline }) {
  const subjectsById = indexById(subjects);
  return sortByStart(replacedSessions)
    .filter((session) => subjectsById.has(session.subjectId))
    .map((session) => {
      const { subjectId, date } = session;
      const { startMinute } = toTimelineRange(getSessionRange(session), timeline.getDayIndex(date));
      return { subject: subjectsById.get(subjectId), date, startMinute };
    });
}

function areBookingsEqual(bookings, otherBookings) {
  const isRepeated = ({ subject, startMinute }, index) =>
    subject === otherBookings[index].subject && startMinute === otherBookings[index].startMinute;
  return bookings.length === otherBookings.length && bookings.every(isRepeated);
}

/** Books the final reviews, then the targets, then shares the rest among the other subjects. */
function reviseBookings(context, previousBookings) {
  const { subjects } = context;
  const schedules = listSchedules(context, previousBookings);
  if (schedules.length === 0) return [];
  const untargetedSubjects = subjects.filter((subject) => subject.targetMinutes === null);

  markEves(schedules, subjects);
  bookFinalReviews(schedules, subjects);
  bookTargets(schedules, subjects);
  closeEveEndings(schedules);
  if (untargetedSubjects.length > 0) fillSchedules(schedules, untargetedSubjects);
  bookTargetShortfalls(schedules, subjects);
  return listBookings(schedules);
}

/**
 * Returns the bookings of the balanced strategy. Targets that compete for time can move again in a
 * second revision, so a plan with targets is revised until it reaches a fixed point.
 */
export function planBalanced(context) {
  const hasTarget = context.subjects.some((subject) => subject.targetMinutes !== null);
  let bookings = listPreviousBookings(context);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const previousBookings = bookings;
    bookings = reviseBookings(context, previousBookings);
    if (!hasTarget || areBookingsEqual(bookings, previousBookings)) break;
  }
  return bookings;
}
