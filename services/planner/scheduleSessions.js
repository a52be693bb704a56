import { getRangeMinutes, subtractRange } from '../../utils/timeRanges';
import { toTimeString } from '../../utils/times';
import { bookSession, createDaySchedule } from './daySchedule';
import { canStudyOnDay } from './planSubjects';

function fillSchedule(schedule, { dayIndex, subjects, selector }) {
  function bookSubject(subject) {
    if (bookSession(schedule, subject)) selector.recordSession(subject, dayIndex);
  }

  const reservedSubjects = selector.startDay(dayIndex, subjects);
  reservedSubjects.forEach(bookSubject);

  while (schedule.freeRanges.length > 0) {
    const rangeMinutes = getRangeMinutes(schedule.freeRanges[0]);
    const maxMinutes = Math.min(rangeMinutes, schedule.remainingMinutes);
    const candidates = subjects.filter((subject) => subject.sessionMinutes <= maxMinutes);

    if (candidates.length > 0) bookSubject(selector.selectSubject(candidates, dayIndex));
    else schedule.freeRanges = schedule.freeRanges.slice(1);
  }
}

function toSession({ subject, startMinute }, date) {
  return {
    subjectId: subject.id,
    date,
    startTime: toTimeString(startMinute),
    minutes: subject.sessionMinutes,
    status: 'planned',
    locked: false,
    notificationId: null,
    topicIds: null,
    note: null,
    completionSource: null,
  };
}

/**
 * Fills `days` in order and returns the sessions, stopping after the day that exceeds `maxCount`.
 * Every constraint is applied here. A strategy's `selector` only chooses among subjects:
 *
 * - `startDay(dayIndex, subjects)` returns the subjects to book first on that day.
 * - `selectSubject(candidates, dayIndex)` returns one of `candidates`, given in `sortIndex` order.
 * - `recordSession(subject, dayIndex)` is called for each booked session.
 */
export function scheduleSessions({ days, subjects, selector, breakMin, maxCount }) {
  const sessions = [];
  let lastBooking = null;

  for (const day of days) {
    if (sessions.length > maxCount) break;
    if (day.freeRanges.length === 0) continue;

    const { date, dayIndex } = day;
    const schedule = createDaySchedule(day, breakMin);
    if (lastBooking) {
      // The previous day's last break may run past midnight.
      schedule.freeRanges = subtractRange(schedule.freeRanges, lastBooking.busyRange);
    }
    const daySubjects = subjects.filter((subject) => canStudyOnDay(subject, dayIndex));
    fillSchedule(schedule, { dayIndex, subjects: daySubjects, selector });

    schedule.bookings.sort((first, second) => first.startMinute - second.startMinute);
    schedule.bookings.forEach((booking) => sessions.push(toSession(booking, date)));
    lastBooking = schedule.bookings.at(-1);
  }
  return sessions;
}
