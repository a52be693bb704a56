import { addDaysToDate, splitDateString } from '../../../utils/dates';
import { MS_PER_SECOND, MINUTES_PER_DAY } from '../../../utils/times';
import { toClockTime } from './clockTimes';
import { parseIsoDateTime } from './dateTimes';
import { parseTimeRange } from './parseTimeRange';
import { parseWrittenDate } from './parseWrittenDate';

const MAX_TEXT_LENGTH = 100;
const SPREADSHEET_EPOCH_DATE = '1899-12-30';

// These cover about 2009 to 2039, so that few other numbers pass for a date.
const SPREADSHEET_SERIAL_PATTERN = /^((?:4\d|50)\d{3})(\.\d+)?$/;
const UNIX_TIME_PATTERN = /^((?:1[2-9]|2[01])\d{8})(?:\d{3})?$/;

function parseSpreadsheetSerial(text) {
  const match = SPREADSHEET_SERIAL_PATTERN.exec(text);
  if (!match) return null;
  const [, dayCount, dayFraction = 0] = match;
  return {
    date: addDaysToDate(SPREADSHEET_EPOCH_DATE, Number(dayCount)),
    minuteOfDay: Math.min(Math.round(Number(dayFraction) * MINUTES_PER_DAY), MINUTES_PER_DAY - 1),
    zoneName: null,
  };
}

function parseUnixTime(text) {
  const match = UNIX_TIME_PATTERN.exec(text);
  return match && parseIsoDateTime(new Date(Number(match[1]) * MS_PER_SECOND).toISOString());
}

/** Parses a written or machine-generated date to date parts, or returns null. */
export function parseDateCell(text) {
  if (text === '' || text.length > MAX_TEXT_LENGTH) return null;
  const dateTime = parseIsoDateTime(text) ?? parseSpreadsheetSerial(text) ?? parseUnixTime(text);
  if (!dateTime) return parseWrittenDate(text);

  const { date, minuteOfDay, zoneName } = dateTime;
  const { year, month, day } = splitDateString(date);
  const timeRange =
    minuteOfDay === null
      ? null
      : { start: toClockTime(minuteOfDay), end: null, zoneName, isAfternoon: false };
  return { year, month, day, weekday: null, isOrderUnknown: false, timeRange };
}

/** Returns true when `text` reads as a date and, unlike "9.10" or "9-11", not as a time. */
export function isDateText(text) {
  const dateParts = parseDateCell(text);
  return dateParts !== null && (dateParts.year !== null || parseTimeRange(text) === null);
}

/** Returns true when two texts name the same day and month, or neither is a date. */
export function isSameDay(firstText, secondText) {
  const [first, second] = [firstText, secondText].map(parseDateCell);
  return first?.month === second?.month && first?.day === second?.day;
}
