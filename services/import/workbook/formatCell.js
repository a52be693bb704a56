import { addDaysToDate } from '../../../utils/dates';
import { MINUTES_PER_DAY, splitMinutes } from '../../../utils/times';

const EPOCH_DATE = '1899-12-30';
const EPOCH_DATE_1904 = '1904-01-01';
// 31 December 9999, the last date that a spreadsheet shows.
const MAX_SERIAL = 2_958_465;
// Quoted text, an escaped character, or a locale or colour in brackets.
const FORMAT_LITERAL_PATTERN = /"[^"]*"|\\.|\[[^\]]{3,}\]|am\/pm/gi;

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

/**
 * Returns the text of a SheetJS `cell`. A typed date is written from its value, year first, since
 * its formatted text is month first in any locale. `SSF` is SheetJS's number formatter.
 */
export function formatCell(cell, { SSF, is1904 }) {
  if (cell?.v === undefined || cell.t === 'e') return '';
  const formattedText = cell.w ?? String(cell.v);
  const isSerial = cell.t === 'n' && cell.v >= 0 && cell.v <= MAX_SERIAL;
  if (!isSerial || !SSF.is_date(cell.z ?? '')) return formattedText;

  const format = cell.z.replace(FORMAT_LITERAL_PATTERN, '');
  if (!/[dy]/i.test(format) && /[hs]/i.test(format)) return formatSerial(cell.v % 1, is1904);
  // A format without the day of the month shows a weekday or a month.
  if (/(?<!d)dd?(?!d)/i.test(format)) return formatSerial(cell.v, is1904);
  return /y/i.test(format) ? SSF.format('mmmm yyyy', cell.v, { date1904: is1904 }) : formattedText;
}
