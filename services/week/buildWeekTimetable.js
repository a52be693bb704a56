import { groupBy } from '../../utils/collections';
import { containsDate } from '../../utils/dateRanges';
import { listDates } from '../../utils/dates';
import { getRangeMinutes } from '../../utils/timeRanges';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../utils/times';
import { createAvailabilityLookup } from '../availability/dayAvailability';
import { getExamRange } from '../exams/examSchedule';
import { MANUAL_SESSION_MINUTES_RANGE } from '../limits';
import { summarizeSessions } from '../sessions/agenda';
import { listOpenRanges } from '../sessions/openRanges';
import { getSessionRange } from '../sessions/sessionStatus';
import { assignLanes } from './assignLanes';

const HOURS_PER_DAY = MINUTES_PER_DAY / MINUTES_PER_HOUR;
const EMPTY_WEEK_HOURS = { startHour: 9, endHour: 17 };
const MIN_HOUR_COUNT = 5;
const MIN_BLOCK_MINUTES = MANUAL_SESSION_MINUTES_RANGE.min;

/** A block is long enough to draw, and ends by midnight. */
function createBlock(type, { startMinute, endMinute }, record) {
  const range = {
    startMinute: Math.min(startMinute, MINUTES_PER_DAY - MIN_BLOCK_MINUTES),
    endMinute: Math.min(Math.max(endMinute, startMinute + MIN_BLOCK_MINUTES), MINUTES_PER_DAY),
  };
  return { type, key: `${type}-${record.id ?? startMinute}`, range, record };
}

function buildDay(date, { sessions = [], exams = [], availability, breakMin }) {
  const { freeRanges, busyRanges, isDayOff } = availability;
  const blocks = [
    ...exams
      .filter((exam) => exam.startTime)
      .map((exam) => createBlock('exam', getExamRange(exam), exam)),
    ...sessions.map((session) => createBlock('session', getSessionRange(session), session)),
    ...listOpenRanges(freeRanges, { sessions, exams, busyRanges, breakMin })
      .filter((range) => getRangeMinutes(range) >= MIN_BLOCK_MINUTES)
      .map((range) => createBlock('open', range, range)),
  ];
  const untimedExams = exams.filter((exam) => !exam.startTime);

  return { date, isDayOff, freeRanges, busyRanges, blocks, untimedExams };
}

/** Busy time does not extend the hours, so that a night shift leaves the sessions readable. */
function listBusyBlocks(busyRanges, { startHour, endHour }) {
  return busyRanges.flatMap((busyRange) => {
    const startMinute = Math.max(busyRange.startMinute, startHour * MINUTES_PER_HOUR);
    const endMinute = Math.min(busyRange.endMinute, endHour * MINUTES_PER_HOUR);
    if (endMinute - startMinute < MIN_BLOCK_MINUTES) return [];
    return createBlock('busy', { startMinute, endMinute }, busyRange);
  });
}

function fitHours(ranges) {
  if (ranges.length === 0) return EMPTY_WEEK_HOURS;
  const firstHour = Math.floor(
    Math.min(...ranges.map((range) => range.startMinute)) / MINUTES_PER_HOUR,
  );
  const lastHour = Math.ceil(
    Math.max(...ranges.map((range) => range.endMinute)) / MINUTES_PER_HOUR,
  );
  const hourCount = Math.max(MIN_HOUR_COUNT, lastHour - firstHour);
  const centeredStartHour = Math.ceil((firstHour + lastHour - hourCount) / 2);
  const startHour = Math.min(Math.max(0, centeredStartHour), HOURS_PER_DAY - hourCount);
  return { startHour, endHour: startHour + hourCount };
}

/**
 * Returns the timetable of `weekRange`, from the store's collections in `data`:
 *
 * - `days`: `{ date, isDayOff, freeRanges, blocks, untimedExams }`. `blocks` are results of
 *   `assignLanes`. Their `type` is 'session' or 'exam', with that `record`, or 'busy' or 'open'
 *   (free time that can take a session), whose `record` is a range.
 * - `startHour`, `endHour`: the whole hours that hold every block and free range.
 * - `totalMinutes`: the length of the sessions that are not skipped.
 */
export function buildWeekTimetable(weekRange, data) {
  const getAvailability = createAvailabilityLookup(data);
  const isInWeek = (record) => containsDate(weekRange, record.date);
  const weekSessions = data.sessions.filter(isInWeek);
  const sessionsByDate = groupBy(weekSessions, (session) => session.date);
  const examsByDate = groupBy(data.exams.filter(isInWeek), (exam) => exam.date);

  const days = listDates(weekRange.startDate, weekRange.endDate).map((date) =>
    buildDay(date, {
      sessions: sessionsByDate.get(date),
      exams: examsByDate.get(date),
      availability: getAvailability(date),
      breakMin: data.planSettings.breakMin,
    }),
  );
  const hours = fitHours(
    days.flatMap((day) => [...day.freeRanges, ...day.blocks.map(({ range }) => range)]),
  );

  return {
    ...hours,
    days: days.map(({ busyRanges, blocks, ...day }) => ({
      ...day,
      blocks: assignLanes([...blocks, ...listBusyBlocks(busyRanges, hours)]),
    })),
    totalMinutes: summarizeSessions(weekSessions).totalMinutes,
  };
}
