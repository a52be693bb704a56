import { listTexts } from '../sheets';
import { countOtherWords, findSchedule, isPlainDate, isPlainTime } from '../values/findSchedule';
import { DATE_FIELDS, NAME_FIELDS } from './columnRoles';
import { isDateHeader, isListHeader, isTimeHeader, isUnknownHeader } from './headerRows';
import { fitsHeader } from './headers';
import { listHeaderFields, matchColumn } from './matchColumn';

// In each function, `header` is the header above `row`. Only `isExamRow` requires one.

const HEADING_FIELDS = [...NAME_FIELDS, 'startTime', 'location'];
const MAX_HEADING_CELL_COUNT = 4;
// A whole label, unlike the words of `isAdministrativeText`, cannot be the name of an exam.
const SIGNATURE_PATTERN =
  /^(?:signed|signature|issued|printed|published|approved|(?:last )?updated|(?:issue )?date|dated|date (?:of issue|issued|signed)|fdo|firma(?:do)?|fecha(?: de (?:publicación|emisión))?)(?:\.?:|\.?$| (?:by|on|por|el)\b)/i;

function isDateHeadingText(text) {
  return isPlainDate(text) && countOtherWords(findSchedule(text)) === 0;
}

function isName(text, header) {
  if (!text || (!header.fields.includes('date') && isDateHeadingText(text))) return false;
  return /\d\d/.test(text) || !matchColumn(text);
}

function hasName(row, header) {
  return header.nameIndices.some((index) => isName(row.cells[index], header));
}

/** Returns true when `row` gives the date on which the timetable was issued or signed. */
function isSignatureRow({ cells }) {
  return (
    SIGNATURE_PATTERN.test(cells.find(Boolean)) && listTexts(cells).filter(isPlainDate).length === 1
  );
}

/** Returns true when `row` has a name and a date or time where `header` expects them. */
export function isExamRow(row, header) {
  return (
    !header.hasDates &&
    fitsHeader(row, header) &&
    header.dateIndices.some((index) => /\d/.test(row.cells[index] ?? '')) &&
    hasName(row, header) &&
    listTexts(row.cells).length > 1 &&
    !isSignatureRow(row)
  );
}

/** Returns true when the first date of `row` is below a date of `previousRow`. */
function continuesDateColumn(row, previousRow) {
  const index = row.cells.findIndex(isPlainDate);
  return index >= 0 && isPlainDate(previousRow.cells[index] ?? '');
}

/** Returns true when `cells` have a date where `previousRow` has a time. */
function hasDateBelowTime(cells, previousRow) {
  return previousRow.cells.some(
    (text, index) => isPlainDate(cells[index] ?? '') && isPlainTime(text),
  );
}

/** Returns true when `row` starts a table. `previousRow` is the last row of the current one. */
export function isHeaderRow(row, header, { previousRow, nextRow }) {
  const { cells } = row;
  const nextCells = nextRow?.cells ?? [];
  const isBelowListRow = !header?.hasDates && previousRow;
  if (isBelowListRow && continuesDateColumn(row, previousRow)) return false;
  const isBoundary =
    row.startsTable || (isBelowListRow && hasDateBelowTime(nextCells, previousRow));
  if (isBoundary && isUnknownHeader(cells, nextCells)) return true;
  if (isListHeader(cells)) {
    // An undated row such as "Art, Exam, Hall" does not end its table.
    const repeatsValue = cells.some((text, index) => text && text === previousRow?.cells[index]);
    const isInsideTable = header && (repeatsValue || (nextRow && isExamRow(nextRow, header)));
    return !isInsideTable || listHeaderFields(cells).some((field) => DATE_FIELDS.includes(field));
  }
  // In a grid, any date starts new columns, so that no exam below it keeps an earlier date.
  if (header?.hasDates && cells.some(isPlainDate)) return true;
  if (header?.cells.every((text, index) => text === cells[index])) return true;

  const isNamedRow = header && !header.hasDates && hasName(row, header);
  if (!isNamedRow && (isDateHeader(cells, nextCells) || isTimeHeader(cells, nextCells)))
    return true;
  const dateIndex = header?.dateIndices[0] ?? previousRow?.cells.findIndex(isPlainDate);
  const isAboveSameColumns = /\d/.test(nextCells[dateIndex] ?? '');
  if (isAboveSameColumns || header?.hasDates || listTexts(nextCells).length < 2) return false;
  return isUnknownHeader(cells, nextCells) && !isTextLine(nextRow, null, false);
}

/** Returns true when `row` is a title, a heading or a note, and not part of a table. */
export function isTextLine(row, header, changesHeading) {
  if (isSignatureRow(row)) return true;
  const texts = listTexts(row.cells);
  const index = row.cells.indexOf(texts[0]);
  const isMerged = texts.length === 1 && row.cells[index + 1] === texts[0];
  const dateIndex = header?.fields.indexOf('date');
  // Only a date that precedes the names can head the rows below it.
  const hasOwnDate = row.cells[dateIndex] && !isMerged && !(header.nameIndices[0] > dateIndex);

  if (texts.length > 1) {
    const isNamed = dateIndex === index && header.nameIndices.some((other) => row.cells[other]);
    if (hasOwnDate || isNamed || texts.length > MAX_HEADING_CELL_COUNT) return false;
    // A date in a column of names or times is a heading, even with a remark beside it.
    const isMisplaced =
      header?.nameIndices.length > 0 && HEADING_FIELDS.includes(header.fields[index]);
    if (isMisplaced && isDateHeadingText(texts[0])) return true;
    const schedule = findSchedule(texts.join(' '));
    return schedule.dateCount === 1 && countOtherWords(schedule) === 0;
  }
  if (!header || row.isUnruled) return true;
  const isGridCell =
    header.hasDates || header.nameIndices.length === 0 || isPlainTime(header.cells[index] ?? '');
  const firstHeaderIndex = header.cells.findIndex(Boolean);
  if (isGridCell && (index > firstHeaderIndex || (header.hasDates && !isMerged))) return false;
  if (hasOwnDate && !isGridCell) return false;
  // In a PDF, a name with nothing beside it is that of a department.
  const isSectionTitle = Boolean(row.page) && index === firstHeaderIndex;
  return isMerged || changesHeading || isSectionTitle;
}
