import { groupBy } from '../../utils/collections';
import { addDaysToDate, getWeekday, listDates, listWeekdaysFrom } from '../../utils/dates';
import { sumMinutes } from '../../utils/records';
import { padRange, subtractRange, toRange } from '../../utils/timeRanges';
import { MINUTES_PER_DAY, roundUpStartMinute } from '../../utils/times';
import { createAvailabilityLookup } from '../availability/dayAvailability';
import { getExamRange } from '../exams/examSchedule';
import { getSessionRange, usesDailyMaximum } from '../sessions/sessionStatus';
import { toTimelineRange } from './timeline';

/** An exam with no start time blocks its day until this time. */
export const UNTIMED_EXAM_END_TIME = '16:00';

const EXAM_DAY_NIGHT = toRange({ startTime: '00:00', endTime: '05:00' });
const UNTIMED_EXAM_RANGE = toRange({ startTime: '00:00', endTime: UNTIMED_EXAM_END_TIME });

function getElapsedRange({ nowMinute }) {
  return { startMinute: 0, endMinute: roundUpStartMinute(nowMinute) };
}

function getBlockedRange(exam, { minutesBefore, minutesAfter }) {
  const range = getExamRange(exam);
  if (!range) return UNTIMED_EXAM_RANGE;
  return {
    startMinute: range.startMinute - minutesBefore,
    endMinute: range.endMinute + minutesAfter,
  };
}

function listExamRanges(exams, examMargin, { getDayIndex }) {
  return exams.flatMap((exam) =>
    [EXAM_DAY_NIGHT, getBlockedRange(exam, examMargin)].map((range) =>
      toTimelineRange(range, getDayIndex(exam.date)),
    ),
  );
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
 * - `slotRanges`: its slots, less exceptions.
 * - `availableRanges`: those, less elapsed time and exams.
 * - `freeRanges`, `remainingMinutes`: what `retainedSessions` leave of those and `maxDailyMin`.
 */
export function listPlanDays(
  input,
  { timeline, retainedSessions, examMargin, startDate, endDate },
) {
  const getAvailability = createAvailabilityLookup(input);
  const subtractUnavailableTime = createSubtractor([
    getElapsedRange(timeline),
    ...listExamRanges(input.exams, examMargin, timeline),
  ]);
  // A session or its break may run past midnight, so the day before the plan also matters.
  const previousDate = addDaysToDate(startDate, -1);
  const sessions = retainedSessions.filter((session) => session.date >= previousDate);
  const subtractRetainedTime = createSubtractor(
    listSessionRanges(sessions, input.planSettings.breakMin, timeline),
  );
  const sessionsByDate = groupBy(
    sessions.filter((session) =>
      usesDailyMaximum(session, timeline.wallClock, input.timedSessionId),
    ),
    (session) => session.date,
  );
  const firstDayIndex = timeline.getDayIndex(startDate);
  const weekdays = listWeekdaysFrom(getWeekday(startDate));

  return listDates(startDate, endDate).map((date, offset) => {
    const dayIndex = firstDayIndex + offset;
    const { freeRanges, maxDailyMin, override } = getAvailability(
      date,
      weekdays[offset % weekdays.length],
    );
    const slotRanges = freeRanges.map((range) => toTimelineRange(range, dayIndex));
    const availableRanges = subtractUnavailableTime(slotRanges, dayIndex);

    return {
      date,
      dayIndex,
      maxDailyMin,
      override,
      slotRanges,
      availableRanges,
      freeRanges: subtractRetainedTime(availableRanges, dayIndex),
      remainingMinutes: maxDailyMin - sumMinutes(sessionsByDate.get(date) ?? []),
    };
  });
}
