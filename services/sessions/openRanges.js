import { padRange, subtractRange } from '../../utils/timeRanges';
import { roundUpStartMinute } from '../../utils/times';
import { getExamRange } from '../exams/examSchedule';
import { getSessionRange } from './sessionStatus';

/** Returns the sessions on `date` that take time, which skipped ones do not. */
export function listActiveSessionsOn(sessions, date) {
  return sessions.filter((session) => session.date === date && session.status !== 'skipped');
}

/** Returns the parts of `ranges` from `firstMinute` on. */
export function clipRanges(ranges, firstMinute) {
  return subtractRange(ranges, { startMinute: 0, endMinute: firstMinute });
}

/**
 * Returns the parts of one day's `ranges` that a session can take: outside `busyRanges`, and
 * `breakMin` away from the day's `sessions` and timed `exams`. Each starts at a multiple of 5.
 */
export function listOpenRanges(ranges, { sessions, exams, busyRanges, breakMin }) {
  const occupiedRanges = [...sessions.map(getSessionRange), ...exams.map(getExamRange)]
    .filter(Boolean)
    .map((range) => padRange(range, breakMin));

  return [...occupiedRanges, ...busyRanges]
    .reduce(subtractRange, ranges)
    .map((range) => ({ ...range, startMinute: roundUpStartMinute(range.startMinute) }))
    .filter((range) => range.startMinute < range.endMinute);
}
