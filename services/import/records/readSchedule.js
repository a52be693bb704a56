import { toTimeString } from '../../../utils/times';
import { findDayPeriod, hasExplicitTime, isEveningText } from '../values/classifyTimeText';
import { readDuration } from './readDuration';
import { readStart } from './readStart';

function findTimeText(record, dateCell) {
  const periodText = [record.session, dateCell.text].find(
    (text) => findDayPeriod(text) && !hasExplicitTime(text),
  );
  const sessionTimeText = hasExplicitTime(record.session) ? record.session : '';
  return record.startTime || sessionTimeText || periodText || dateCell.unreadTimeText || '';
}

/** An evening session may be a third one, so it does not take the afternoon's start time. */
function findPeriod(timeText) {
  return hasExplicitTime(timeText) || isEveningText(timeText) ? null : findDayPeriod(timeText);
}

function listUnreadValues(startText, durationText) {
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
  const statedDuration = record.durationMinutes || record.duration || record.durationHours;
  const unreadDuration = durationMin ? '' : statedDuration || (start && record.endTime);
  if (!start) {
    const timeText = findTimeText(record, dateCell);
    const period = findPeriod(timeText);
    return {
      date: dateCell.date,
      startTime: context.periodStartTimes?.[period],
      period,
      durationMin,
      unreadValues: listUnreadValues(period ? '' : timeText, unreadDuration),
    };
  }

  const { date, minuteOfDay, unresolvedTimeZone } = context.timeConverter.toLocalTime(start);
  return {
    date,
    startTime: toTimeString(minuteOfDay),
    durationMin,
    unresolvedTimeZone,
    unreadValues: listUnreadValues('', unreadDuration),
  };
}
