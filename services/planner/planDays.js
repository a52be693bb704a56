import { groupBy } from '../../utils/collections';
import { getWeekday, listDates, listWeekdaysFrom } from '../../utils/dates';
import { sumMinutes } from '../../utils/records';
import { subtractRange } from '../../utils/timeRanges';
import { MINUTES_PER_DAY, roundUpStartMinute } from '../../utils/times';
import { createAvailabilityLookup } from '../availability/dayAvailability';
import { getExamRange } from '../exams/examSchedule';
import { getSessionRange } from '../sessions/sessionStatus';
import { padRange, toTimelineRange } from './timeline';

const EXAM_MARGIN_MINUTES = 30;

function getElapsedRange({ nowMinute }) {
  return { startMinute: 0, endMinute: roundUpStartMinute(nowMinute) };
}

function listExamRanges(exams, { getDayIndex }) {
  return exams
    .filter((exam) => exam.startTime)
    .map((exam) => toTimelineRange(getExamRange(exam), getDayIndex(exam.date)))
    .map((range) => padRange(range, EXAM_MARGIN_MINUTES));
}

function listSessionRanges(sessions, breakMin, { getDayIndex }) {
  return sessions
    .map((session) => toTimelineRange(getSessionRange(session), getDayIndex(session.date)))
    .map((range) => padRange(range, breakMin));
}

/** Returns `subtract(ranges, dayIndex)`, which removes `busyRanges` from one day's. */
function createSubtractor(busyRanges) {
  const rangesByDayIndex = new Map();
  const getBusyRanges = (dayIndex) => rangesByDayIndex.get(dayIndex) ?? [];

  for (const range of busyRanges) {
    // A range that crosses midnight belongs to each day that it touches.
    const firstDayIndex = Math.floor(range.startMinute / MINUTES_PER_DAY);
    const lastDayIndex = Math.floor(range.endMinute / MINUTES_PER_DAY);
    for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex += 1) {
      rangesByDayIndex.set(dayIndex, [...getBusyRanges(dayIndex), range]);
    }
  }

  return (ranges, dayIndex) => getBusyRanges(dayIndex).reduce(subtractRange, ranges);
}

/**
 * Returns every day from `startDate` to `endDate`, with ranges in timeline minutes.
 *
 * - `availableRanges`: its slots, less elapsed time and exams.
 * - `freeRanges`, `remainingMinutes`: what `retainedSessions` leave of those and `maxDailyMin`.
 */
export function listPlanDays(input, { timeline, retainedSessions, startDate, endDate }) {
  const getAvailability = createAvailabilityLookup(input);
  const subtractUnavailableTime = createSubtractor([
    getElapsedRange(timeline),
    ...listExamRanges(input.exams, timeline),
  ]);
  const subtractRetainedTime = createSubtractor(
    listSessionRanges(retainedSessions, input.planSettings.breakMin, timeline),
  );
  const sessionsByDate = groupBy(retainedSessions, (session) => session.date);
  const firstDayIndex = timeline.getDayIndex(startDate);
  const weekdays = listWeekdaysFrom(getWeekday(startDate));

  return listDates(startDate, endDate).map((date, offset) => {
    const dayIndex = firstDayIndex + offset;
    const { freeRanges, maxDailyMin } = getAvailability(date, weekdays[offset % weekdays.length]);
    const slotRanges = freeRanges.map((range) => toTimelineRange(range, dayIndex));
    const availableRanges = subtractUnavailableTime(slotRanges, dayIndex);

    return {
      date,
      dayIndex,
      maxDailyMin,
      availableRanges,
      freeRanges: subtractRetainedTime(availableRanges, dayIndex),
      remainingMinutes: maxDailyMin - sumMinutes(sessionsByDate.get(date) ?? []),
    };
  });
}
