import { MINUTES_PER_HOUR } from '../../../utils/times';
import { getEndMinute } from '../values/clockTimes';
import { parseDuration, toExamDuration } from '../values/parseDuration';

function parseDurationCell(text, defaultUnit) {
  return text ? toExamDuration(parseDuration(text, defaultUnit)) : null;
}

/** Reads Hours 1 and Minutes 30 as one duration. Hours 1.5 and Minutes 90 each give all of it. */
function sumHoursAndMinutes({ durationHours, durationMinutes }) {
  const isSplit = /^\d$/.test(durationHours) && /^[0-5]?\d$/.test(durationMinutes);
  if (!isSplit) return null;
  return toExamDuration(Number(durationHours) * MINUTES_PER_HOUR + Number(durationMinutes));
}

/** Returns the minutes from `start` to the end time of `record`, or null. */
export function measureToEndCell(
  record,
  start,
  { parseTimeCell, parseDateCell, readDate, timeConverter },
) {
  const endCell = parseTimeCell(record.endTime) ?? parseTimeCell(record.endDate);
  if (!endCell) return null;
  const end = {
    date: readDate(endCell.dateParts ?? parseDateCell(record.endDate)) ?? start.date,
    minuteOfDay: getEndMinute(endCell.timeRange.start, start.minuteOfDay),
    zoneName: endCell.timeRange.zoneName,
  };
  return toExamDuration(timeConverter.countMinutesBetween(start, end));
}

function measureToRangeEnd({ minuteOfDay, rangeEnd }) {
  return rangeEnd && toExamDuration(getEndMinute(rangeEnd, minuteOfDay) - minuteOfDay);
}

/** Returns the minutes of `record`, from a duration or else an end time, or null. */
export function readDuration(record, start, context) {
  const statedMinutes =
    sumHoursAndMinutes(record) ??
    parseDurationCell(record.durationMinutes, 'minutes') ??
    parseDurationCell(record.duration) ??
    parseDurationCell(record.durationHours, 'hours');
  if (statedMinutes !== null || !start) return statedMinutes;
  return measureToRangeEnd(start) ?? measureToEndCell(record, start, context);
}
