import { addDaysToDate } from '../../utils/dates';
import { createId, findById } from '../../utils/records';
import { getRangeMinutes } from '../../utils/timeRanges';
import {
  MINUTES_PER_DAY,
  roundUpStartMinute,
  toMinuteOfDay,
  toTimeString,
} from '../../utils/times';
import { getDayAvailability } from '../availability/dayAvailability';
import { findNextExam } from '../exams/examSchedule';
import { MANUAL_SESSION_MINUTES_RANGE } from '../limits';
import { clipRanges, listActiveSessionsOn, listOpenRanges } from './openRanges';
import { getSessionRange } from './sessionStatus';

const DEFAULT_START_MINUTE = toMinuteOfDay('16:00');
const MORNING_START_MINUTE = toMinuteOfDay('08:00');
const MIN_MINUTES = MANUAL_SESSION_MINUTES_RANGE.min;

function getFirstMinute(date, wallClock) {
  return date === wallClock.date ? roundUpStartMinute(wallClock.minuteOfDay) : 0;
}

/**
 * Prefers open time after the day's sessions, then from its first free time, then from the
 * morning. A day with no open time gets a range that conflicts, which the editor reports.
 */
function suggestRange({ date, minutes }, data, wallClock) {
  const { freeRanges, busyRanges } = getDayAvailability(data, date);
  const sessions = listActiveSessionsOn(data.sessions, date);
  const remainingRanges = [
    { startMinute: getFirstMinute(date, wallClock), endMinute: MINUTES_PER_DAY },
  ];
  const openRanges = listOpenRanges(remainingRanges, {
    sessions,
    exams: data.exams.filter((exam) => exam.date === date),
    busyRanges,
    breakMin: data.planSettings.breakMin,
  });
  const firstFreeMinute = freeRanges[0]?.startMinute ?? DEFAULT_START_MINUTE;
  const sessionEndMinutes = sessions.map((session) => getSessionRange(session).endMinute);
  const candidates = [
    Math.max(firstFreeMinute, ...sessionEndMinutes),
    firstFreeMinute,
    MORNING_START_MINUTE,
  ].flatMap((firstMinute) => clipRanges(openRanges, firstMinute));

  return (
    candidates.find((range) => getRangeMinutes(range) >= minutes) ??
    candidates.find((range) => getRangeMinutes(range) >= MIN_MINUTES) ??
    clipRanges(remainingRanges, DEFAULT_START_MINUTE)[0]
  );
}

/**
 * Returns an unsaved, locked session of the subject whose exam is next. It starts `range` on `date`
 * and ends within it. Without `range` it takes open time, on the next day once no session fits
 * before midnight. `data` holds the store's collections, with at least one subject.
 */
export function createManualSession({ date, range }, data, wallClock) {
  if (!range && getFirstMinute(date, wallClock) + MIN_MINUTES > MINUTES_PER_DAY) {
    return createManualSession({ date: addDaysToDate(date, 1) }, data, wallClock);
  }
  const nextExam = findNextExam(data.exams, { date, minuteOfDay: MINUTES_PER_DAY });
  const subject = findById(data.subjects, nextExam?.subjectId) ?? data.subjects[0];
  const openRange =
    range ?? suggestRange({ date, minutes: subject.sessionMinutes }, data, wallClock);

  return {
    id: createId(),
    subjectId: subject.id,
    date,
    startTime: toTimeString(openRange.startMinute),
    minutes: Math.min(subject.sessionMinutes, getRangeMinutes(openRange)),
    status: 'planned',
    locked: true,
    notificationId: null,
    topicIds: null,
    note: null,
    completionSource: null,
  };
}
