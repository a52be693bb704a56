import { memoize } from '../../../utils/memoize';
import { SESSION_MINUTES_RANGE } from '../../limits';
import { canStudyOnDay } from '../planSubjects';
import {
  allocateSession,
  canAllocateSession,
  getMaxSessionMinutes,
  removeSession,
} from './daySchedule';

/**
 * Allocates up to `count` sessions of `subject`, each in place of a session that fits on another
 * day, and returns how many. Short sessions on every day can otherwise exclude long ones.
 */
export function allocateByRelocating(schedules, subject, count) {
  const unfilledSchedules = schedules.filter(
    (schedule) => getMaxSessionMinutes(schedule) >= SESSION_MINUTES_RANGE.min,
  );
  const listOpenSchedules = memoize((other) =>
    unfilledSchedules.filter((schedule) => canAllocateSession(schedule, other)),
  );

  function replaceSession(schedule, bin, other) {
    const freeMinutes = Math.min(bin.freeMinutes + schedule.breakMin, schedule.remainingMinutes);
    if (other === subject || freeMinutes + other.sessionMinutes < subject.sessionMinutes) {
      return false;
    }
    const destination = listOpenSchedules(other).findLast(
      (candidate) => candidate !== schedule && canAllocateSession(candidate, other),
    );
    if (!destination) return false;

    removeSession(schedule, bin, other);
    allocateSession(destination, other);
    allocateSession(schedule, subject);
    return true;
  }

  let allocatedCount = 0;
  for (const schedule of schedules) {
    if (!canStudyOnDay(subject, schedule.dayIndex)) continue;
    for (const bin of schedule.bins) {
      for (const other of bin.subjects.slice(bin.reviewCount)) {
        if (allocatedCount === count) return count;
        if (replaceSession(schedule, bin, other)) allocatedCount += 1;
      }
    }
  }
  return allocatedCount;
}
