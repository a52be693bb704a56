import { addDaysToDate } from '../../../utils/dates';
import { memoize } from '../../../utils/memoize';
import { MINUTES_PER_DAY, splitMinutes } from '../../../utils/times';

const EPOCH_DATE = '1899-12-30';
const EPOCH_DATE_1904 = '1904-01-01';
// 31 December 9999, the last date that a spreadsheet shows.
const MAX_SERIAL = 2_958_465;
// Quoted text, an escaped character, or a locale or colour in brackets.
const FORMAT_LITERAL_PATTERN = /"[^"]*"|\\.|\[[^\]]{3,}\]|am\/pm/gi;
const NUMERIC_DATE_PATTERN = /^\d+\/\d+\/\d+/;

/** Has no leading zero, because a cell that was typed as "1:30" may mean the afternoon. */
function formatClock(totalMinutes) {
  const { hours, minutes } = splitMinutes(totalMinutes);
  return `${hours}:${String(minutes).padStart(2, '0')}`;
}

function formatSerial(serial, is1904) {
  const totalMinutes = Math.round(serial * MINUTES_PER_DAY);
  if (totalMinutes <= MINUTES_PER_DAY) return formatClock(totalMinutes);
  const dayCount = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const minuteOfDay = totalMinutes % MINUTES_PER_DAY;
  const date = addDaysToDate(is1904 ? EPOCH_DATE_1904 : EPOCH_DATE, dayCount);
  return minuteOfDay === 0 ? date : `${date} ${formatClock(minuteOfDay)}`;
}

/** SheetJS gives no `z` to the first cell with a regional built-in format, such as a Chinese date. */
function getNumberFormat(cell) {
  return cell.z ?? (NUMERIC_DATE_PATTERN.test(cell.w) ? 'm/d/yy' : 'General');
}

/** Returns what a number `format` shows: 'time', 'date', 'month', or null for anything else. */
function classifyFormat(format, SSF) {
  if (!SSF.is_date(format)) return null;
  const tokens = format.replace(FORMAT_LITERAL_PATTERN, '');
  if (!/[dy]/i.test(tokens) && /[hs]/i.test(tokens)) return 'time';
  // "ddd" is a weekday.
  if (/(?<!d)dd?(?!d)/i.test(tokens)) return 'date';
  return /y/i.test(tokens) ? 'month' : null;
}

/**
 * Returns a function that gives the text of a SheetJS cell. A typed date is written from its value,
 * year first, since its formatted text is month first in any locale. `SSF` is SheetJS's number
 * formatter.
 */
export function createCellFormatter(SSF, is1904) {
  const getFormatType = memoize((format) => classifyFormat(format, SSF));
  const getSerialText = memoize((serial) => formatSerial(serial, is1904));

  return (cell) => {
    if (cell?.v === undefined || cell.t === 'e') return '';
    const isSerial = cell.t === 'n' && cell.v >= 0 && cell.v <= MAX_SERIAL;
    const formatType = isSerial ? getFormatType(getNumberFormat(cell)) : null;
    if (formatType === 'time') return getSerialText(cell.v % 1);
    if (formatType === 'date') return getSerialText(cell.v);
    if (formatType === 'month') return SSF.format('mmmm yyyy', cell.v, { date1904: is1904 });
    return cell.w ?? String(cell.v);
  };
}
