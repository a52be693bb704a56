import { containsDate } from '../../utils/dateRanges';
import { addDaysToDate, sortUniqueDates } from '../../utils/dates';
import { createId, sortByStart } from '../../utils/records';
import { splitAtMidnight, toTimes } from '../../utils/timeRanges';
import { DAY_END_TIME, DAY_START_TIME } from '../../utils/times';
import { MAX_EXCEPTION_COUNT } from '../limits';

// An exception without times is a "day off". A "busy time" is one exception with times, or the two
// into which it was split at midnight.

function isDayOff(exception) {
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

function dropExcessPastExceptions(exceptions, today) {
  const excessCount = exceptions.length - MAX_EXCEPTION_COUNT;
  if (excessCount <= 0) return exceptions;
  const pastExceptions = sortByStart(exceptions.filter(({ date }) => date < today));
  const droppedExceptions = new Set(pastExceptions.slice(0, excessCount));
  return exceptions.filter((exception) => !droppedExceptions.has(exception));
}

/**
 * Returns `exceptions` with `times` busy on each of `dates`, or with those days off when `times` is
 * null. Nothing is added twice. Above MAX_EXCEPTION_COUNT, the oldest before `today` are dropped.
 */
export function addExceptions(exceptions, { dates, times }, today) {
  const storedKeys = new Set(exceptions.map(getExceptionKey));
  const addedExceptions = sortUniqueDates(dates)
    .flatMap((date) => listExceptionFields(date, times))
    .filter((fields) => !storedKeys.has(getExceptionKey(fields)))
    .map((fields) => ({ id: createId(), ...fields }));
  return dropExcessPastExceptions([...exceptions, ...addedExceptions], today);
}

/** Returns the dates of the days off in `exceptions`, in order. */
export function listDaysOff(exceptions) {
  return sortUniqueDates(exceptions.filter(isDayOff).map(({ date }) => date));
}

/** Returns `exceptions` without the days off in `dateRange`. Busy times on those days remain. */
export function removeDaysOff(exceptions, dateRange) {
  return exceptions.filter(
    (exception) => !(isDayOff(exception) && containsDate(dateRange, exception.date)),
  );
}

/**
 * Returns the busy times of `exceptions` in order, each `{ id, exceptionIds, startDate, endDate,
 * times }`. One that passes midnight has an `endTime` before its `startTime`.
 */
export function listBusyTimes(exceptions) {
  const busyTimes = [];
  // The busy time that lasts until the midnight at which a date starts.
  const precedingByDate = new Map();

  for (const { id, date, startTime, endTime } of sortByStart(exceptions)) {
    if (!startTime) continue;
    const preceding = startTime === DAY_START_TIME && precedingByDate.get(date);
    if (preceding && endTime < preceding.times.startTime) {
      preceding.exceptionIds.push(id);
      preceding.endDate = date;
      preceding.times.endTime = endTime;
      precedingByDate.delete(date);
    } else {
      const times = { startTime, endTime };
      const busyTime = { id, exceptionIds: [id], startDate: date, endDate: date, times };
      busyTimes.push(busyTime);
      if (endTime === DAY_END_TIME) precedingByDate.set(addDaysToDate(date, 1), busyTime);
    }
  }
  return busyTimes;
}

export function removeBusyTime(exceptions, { exceptionIds }) {
  return exceptions.filter(({ id }) => !exceptionIds.includes(id));
}
