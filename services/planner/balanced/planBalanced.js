import { closeEveEndings, markEves } from './eves';
import { fillSchedules } from './fairQueue';
import { bookFinalReviews } from './finalReviews';
import { listBookings } from './listBookings';
import { listSchedules } from './listSchedules';
import { bookTargetShortfalls, bookTargets } from './targets';

/**
 * Books each exam's final review, then the targets, then shares the remaining time among the
 * subjects that have no target. Returns the bookings.
 */
export function planBalanced(context) {
  const { subjects } = context;
  const schedules = listSchedules(context);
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
