import { groupBy } from '../../utils/collections';
import { getWeekday, listDates, listWeekdaysFrom } from '../../utils/dates';
import { sumMinutes } from '../../utils/records';
import { MINUTES_PER_DAY, roundUpStartMinute } from '../../utils/times';
import { createAvailabilityLookup } from '../availability/dayAvailability';
import { subtractRange } from '../availability/timeRanges';
import { getExamInterval } from '../exams/examSchedule';
import { getSessionInterval } from '../sessions/sessionStatus';
import { padInterval, toTimelineInterval } from './timeline';

const EXAM_MARGIN_MINUTES = 30;

function getElapsedInterval({ nowMinute }) {
  return { startMinute: 0, endMinute: roundUpStartMinute(nowMinute) };
}

function listExamIntervals(exams, { getDayIndex }) {
  return exams
    .filter((exam) => exam.startTime)
    .map((exam) => toTimelineInterval(getExamInterval(exam), getDayIndex(exam.date)))
    .map((interval) => padInterval(interval, EXAM_MARGIN_MINUTES));
}

function listSessionIntervals(sessions, breakMin, { getDayIndex }) {
  return sessions
    .map((session) => toTimelineInterval(getSessionInterval(session), getDayIndex(session.date)))
    .map((interval) => padInterval(interval, breakMin));
}

/** Returns `subtract(intervals, dayIndex)`, which removes `busyIntervals` from one day's. */
function createSubtractor(busyIntervals) {
  const intervalsByDayIndex = new Map();
  const getBusyIntervals = (dayIndex) => intervalsByDayIndex.get(dayIndex) ?? [];

  for (const interval of busyIntervals) {
    // An interval that crosses midnight belongs to each day that it touches.
    const firstDayIndex = Math.floor(interval.startMinute / MINUTES_PER_DAY);
    const lastDayIndex = Math.floor(interval.endMinute / MINUTES_PER_DAY);
    for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex += 1) {
      intervalsByDayIndex.set(dayIndex, [...getBusyIntervals(dayIndex), interval]);
    }
  }

  return (intervals, dayIndex) => getBusyIntervals(dayIndex).reduce(subtractRange, intervals);
}

/**
 * Returns every day from `startDate` to `endDate`, with intervals in timeline minutes.
 *
 * - `availableIntervals`: its slots, less elapsed time and exams.
 * - `freeIntervals`, `remainingMinutes`: what `retainedSessions` leave of those and `maxDailyMin`.
 */
export function listPlanDays(input, { timeline, retainedSessions, startDate, endDate }) {
  const getAvailability = createAvailabilityLookup(input);
  const subtractUnavailableTime = createSubtractor([
    getElapsedInterval(timeline),
    ...listExamIntervals(input.exams, timeline),
  ]);
  const subtractRetainedTime = createSubtractor(
    listSessionIntervals(retainedSessions, input.planSettings.breakMin, timeline),
  );
  const sessionsByDate = groupBy(retainedSessions, (session) => session.date);
  const firstDayIndex = timeline.getDayIndex(startDate);
  const weekdays = listWeekdaysFrom(getWeekday(startDate));

  return listDates(startDate, endDate).map((date, offset) => {
    const dayIndex = firstDayIndex + offset;
    const { freeRanges, maxDailyMin } = getAvailability(date, weekdays[offset % weekdays.length]);
    const slotIntervals = freeRanges.map((interval) => toTimelineInterval(interval, dayIndex));
    const availableIntervals = subtractUnavailableTime(slotIntervals, dayIndex);

    return {
      date,
      dayIndex,
      maxDailyMin,
      availableIntervals,
      freeIntervals: subtractRetainedTime(availableIntervals, dayIndex),
      remainingMinutes: maxDailyMin - sumMinutes(sessionsByDate.get(date) ?? []),
    };
  });
}
