import { memoize } from '../../../utils/memoize';
import { SESSION_MINUTES_RANGE } from '../../limits';
import { canStudyOnDay } from '../planSubjects';
import { bookSession, canBookSession, getMaxSessionMinutes, removeSession } from './daySchedule';

/**
 * Books up to `count` sessions of `subject`, each in place of a session that fits on another day,
 * and returns how many. Short sessions on every day can otherwise exclude long ones.
 */
export function bookByRelocating(schedules, subject, count) {
  const unfilledSchedules = schedules.filter(
    (schedule) => getMaxSessionMinutes(schedule) >= SESSION_MINUTES_RANGE.min,
  );
  const listOpenSchedules = memoize((other) =>
    unfilledSchedules.filter((schedule) => canBookSession(schedule, other)),
  );

  function replaceSession(schedule, bin, other) {
    const freeMinutes = Math.min(bin.freeMinutes + schedule.breakMin, schedule.remainingMinutes);
    if (other === subject || freeMinutes + other.sessionMinutes < subject.sessionMinutes)
      return false;
    const destination = listOpenSchedules(other).findLast(
      (candidate) => candidate !== schedule && canBookSession(candidate, other),
    );
    if (!destination) return false;

    removeSession(schedule, bin, other);
    bookSession(destination, other);
    bookSession(schedule, subject);
    return true;
  }

  let bookedCount = 0;
  for (const schedule of schedules) {
    if (!canStudyOnDay(subject, schedule.dayIndex)) continue;
    for (const bin of schedule.bins) {
      for (const other of bin.subjects.slice(bin.reviewCount)) {
        if (bookedCount === count) return count;
        if (replaceSession(schedule, bin, other)) bookedCount += 1;
      }
    }
  }
  return bookedCount;
}
