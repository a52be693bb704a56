import { toTimeString } from '../../../utils/times';
import { findDayPeriod, hasExplicitTime } from '../values/classifyTimeText';
import { readDuration } from './readDuration';
import { readStart } from './readStart';

function findTimeText(record, dateCell) {
  // "AM" or "Afternoon" gives no time, and the learner may know the exact one.
  const periodText = [record.session, dateCell.text].find(
    (text) => findDayPeriod(text) && !hasExplicitTime(text),
  );
  const sessionTimeText = hasExplicitTime(record.session) ? record.session : '';
  return record.startTime || sessionTimeText || periodText || dateCell.unreadTimeText;
}

function listUnreadValues(record, dateCell, start, durationMin) {
  const startText = start ? '' : findTimeText(record, dateCell);
  const statedDuration = record.durationMinutes || record.duration || record.durationHours;
  const durationText = durationMin ? '' : statedDuration || (start && record.endTime);
  return [
    { field: 'startTime', text: startText },
    { field: 'durationMin', text: durationText },
  ].filter(({ text }) => text);
}

/** Returns the exam fields for the local date, time and duration of `record`. */
export function readSchedule(record, dateCell, context) {
  if (record.isAllDay) return { date: dateCell.date };

  const start = readStart(record, dateCell, context);
  const durationMin = readDuration(record, start, context);
  const unreadValues = listUnreadValues(record, dateCell, start, durationMin);
  if (!start) return { date: dateCell.date, durationMin, unreadValues };

  const { date, minuteOfDay, unresolvedTimeZone } = context.timeConverter.toLocalTime(start);
  return {
    date,
    startTime: toTimeString(minuteOfDay),
    durationMin,
    unresolvedTimeZone,
    unreadValues,
  };
}
