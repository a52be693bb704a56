import { containsDate } from '../../utils/dateRanges';
import { addDaysToDate, sortUniqueDates } from '../../utils/dates';
import { createId, indexById, sortByStart } from '../../utils/records';
import { splitAtMidnight, toTimes } from '../../utils/timeRanges';
import { DAY_END_TIME, DAY_START_TIME } from '../../utils/times';

// An exception without times is a "day off". A "busy time" is one exception with times, or the two
// into which it was split at midnight, which are consecutive in the collection.

export function isDayOffException(exception) {
  return !exception.startTime;
}

function getExceptionKey({ date, startTime, endTime }) {
  return `${date} ${startTime} ${endTime}`;
}

function listExceptionFields(date, times) {
  if (!times) return [{ date, startTime: null, endTime: null }];
  return splitAtMidnight(times).map((range, dayOffset) => ({
    date: addDaysToDate(date, dayOffset),
    ...toTimes(range),
  }));
}

/**
 * Returns `exceptions` with `times` busy on each of `dates`, or with those days off when `times` is
 * null. Nothing is added twice.
 */
export function addExceptions(exceptions, { dates, times }) {
  const storedKeys = new Set(exceptions.map(getExceptionKey));
  const addedExceptions = sortUniqueDates(dates)
    .map((date) => listExceptionFields(date, times))
    .filter((parts) => !parts.every((fields) => storedKeys.has(getExceptionKey(fields))))
    .flat()
    .map((fields) => ({ id: createId(), ...fields }));
  return [...exceptions, ...addedExceptions];
}

/** Returns the dates of the days off in `exceptions`, in order. */
export function listDaysOff(exceptions) {
  return sortUniqueDates(exceptions.filter(isDayOffException).map(({ date }) => date));
}

/** Returns `exceptions` without the days off in `dateRange`. Busy times on those days remain. */
export function removeDaysOff(exceptions, dateRange) {
  return exceptions.filter(
    (exception) => !(isDayOffException(exception) && containsDate(dateRange, exception.date)),
  );
}

/** Returns true when `exception` is the part of `busyTime` after midnight. */
function isContinuation(exception, busyTime) {
  return (
    busyTime?.times.endTime === DAY_END_TIME &&
    exception.startTime === DAY_START_TIME &&
    exception.endTime < busyTime.times.startTime &&
    exception.date === addDaysToDate(busyTime.startDate, 1)
  );
}

/**
 * Returns the busy times of `exceptions` in order, each `{ id, exceptionIds, startDate, endDate,
 * times }`. One that passes midnight has an `endTime` before its `startTime`.
 */
export function listBusyTimes(exceptions) {
  const busyTimes = [];
  for (const exception of exceptions) {
    if (isDayOffException(exception)) continue;
    const { id, date, startTime, endTime } = exception;
    const previousBusyTime = busyTimes.at(-1);
    if (isContinuation(exception, previousBusyTime)) {
      previousBusyTime.exceptionIds.push(id);
      previousBusyTime.endDate = date;
      previousBusyTime.times.endTime = endTime;
    } else {
      const times = { startTime, endTime };
      busyTimes.push({ id, exceptionIds: [id], startDate: date, endDate: date, times });
    }
  }

  const busyTimesById = indexById(busyTimes);
  return sortByStart(exceptions).flatMap(({ id }) => busyTimesById.get(id) ?? []);
}

export function removeBusyTime(exceptions, { exceptionIds }) {
  return exceptions.filter(({ id }) => !exceptionIds.includes(id));
}
