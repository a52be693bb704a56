import { joinLines, listTexts } from '../sheets';
import { countOtherWords, findSchedule, isPlainDate, isPlainTime } from '../values/findSchedule';
import { DATE_FIELDS, NAME_FIELDS } from './columnRoles';
import { isDateHeader, isListHeader, isTimeHeader, isUnknownHeader } from './headerRows';
import { EMPTY_HEADING, updateHeading } from './headings';
import { listHeaderFields, matchColumn } from './matchColumn';

// A "table" is `{ id, headers, labels, rows }`. `labels` are the cells of a header row above
// `headers`; both are empty when absent. Each row gains `sheetName` and its `heading`.

const MAX_HEADING_CELL_COUNT = 4;

function createHeader(row, labels) {
  const fields = row.cells.map((text) => matchColumn(text)?.field);
  const findIndices = (names) =>
    [...fields.keys()].filter((index) => names.includes(fields[index]));
  return {
    row,
    labels,
    id: [...labels, ...row.cells].join('|').replace(/\|+$/, ''),
    fields,
    nameIndices: findIndices(NAME_FIELDS),
    dateIndices: findIndices(fields.includes('date') ? ['date'] : DATE_FIELDS),
    hasDates: [...labels, ...row.cells].some(isPlainDate),
  };
}

/** The rows of a PDF belong to a header only when they have its columns. */
function fitsHeader(row, header) {
  return (
    Boolean(row.isUnruled) === Boolean(header.row.isUnruled) &&
    (!row.page || row.cells.length === header.row.cells.length)
  );
}

/** Returns true when `row` has a name and a date or time where `header` expects them. */
function isExamRow(row, header) {
  const isName = (text) => text && (/\d\d/.test(text) || !matchColumn(text));
  return (
    !header.hasDates &&
    fitsHeader(row, header) &&
    header.dateIndices.some((index) => /\d/.test(row.cells[index] ?? '')) &&
    header.nameIndices.some((index) => isName(row.cells[index]))
  );
}

function isHeaderRow(row, nextRow, header) {
  const { cells } = row;
  const nextCells = nextRow?.cells ?? [];
  if (isListHeader(cells)) {
    // An undated row such as "Art, Exam, Hall" does not end its table.
    const isInsideTable = header && nextRow && isExamRow(nextRow, header);
    return !isInsideTable || listHeaderFields(cells).some((field) => DATE_FIELDS.includes(field));
  }
  // Any date starts new columns, so that no exam below it keeps an earlier date.
  if (header?.hasDates && cells.some(isPlainDate)) return true;
  if (header?.row.cells.every((text, index) => text === cells[index])) return true;
  if (header && !header.hasDates && hasRowDates(header.lastRow, cells)) return false;
  if (isDateHeader(cells, nextCells) || isTimeHeader(cells, nextCells)) return true;
  return (
    !header?.lastRow?.cells.some(isPlainDate) &&
    isUnknownHeader(cells, nextCells) &&
    !header?.dateIndices.length
  );
}

/** Returns true when every date of `cells` is below a date of `previousRow`. */
function hasRowDates(previousRow, cells) {
  const firstIndex = cells.findIndex(isPlainDate);
  return firstIndex >= 0 && isPlainDate(previousRow?.cells[firstIndex] ?? '');
}

/** Returns true when `row` is a title, a heading or a note, and not part of a table. */
function isTextLine(row, header, heading) {
  const texts = listTexts(row.cells);
  if (texts.length > 1) {
    if (texts.length > MAX_HEADING_CELL_COUNT) return false;
    const schedule = findSchedule(texts.join(' '));
    return schedule.dateCount === 1 && countOtherWords(schedule) === 0;
  }
  const index = row.cells.indexOf(texts[0]);
  if (!header || row.isUnruled) return true;
  if (header.hasDates) return false;
  const isMerged = row.cells[index + 1] === texts[0];
  const isUntitledRow = header.fields[index] === 'date' && header.nameIndices[0] < index;
  const isGridCell = index > 0 && isPlainTime(header.row.cells[index] ?? '');
  if (isUntitledRow || isGridCell) return false;
  return (
    isMerged ||
    (row.page && !header.fields[index]?.match(/title|subject/)) ||
    (row.page && header.dateIndices[0] > index) ||
    updateHeading(heading, joinLines(texts[0])) !== heading
  );
}

/** Returns the cells of `rowAbove` when they name groups of the columns that `row` heads. */
function findLabels(row, rowAbove, header) {
  if (!rowAbove || !fitsHeader(rowAbove, { row })) return [];
  const { cells } = rowAbove;
  if (rowAbove === header?.row) return header.labels.some(isPlainDate) ? header.labels : cells;
  if (header?.hasDates && !row.cells.some(isPlainDate) && header.rowCount === 1) {
    // A row of weekdays lies between the dates and the times.
    return header.row.cells;
  }
  const texts = listTexts(row.cells);
  const hasRepeatedHeaders = new Set(texts).size < texts.length;
  return hasRepeatedHeaders && listTexts(cells).length > 1 && !cells.some(isPlainDate) ? cells : [];
}

function addRow(tablesById, header, row) {
  const id = header?.id ?? `${row.sheetName ?? ''}#${row.page ? row.cells.length : ''}`;
  if (!tablesById.has(id)) {
    const headers = header?.row.cells ?? [];
    tablesById.set(id, { id, headers, labels: header?.labels ?? [], rows: [] });
  }
  if (row) tablesById.get(id).rows.push(row);
}

function addSheetRows(tablesById, sheet) {
  let lastHeader = null;
  let heading = updateHeading(EMPTY_HEADING, sheet.name ?? '');
  let headingAtHeader = heading;
  let usedHeading = null;

  sheet.rows.forEach((row, index) => {
    const header = lastHeader && fitsHeader(row, lastHeader) ? lastHeader : null;
    if (!header || !isExamRow(row, header)) {
      if (isHeaderRow(row, sheet.rows[index + 1], header)) {
        const rowAbove = sheet.rows[index - 1];
        const labels = findLabels(row, rowAbove, header);
        if (header?.lastRow?.cells === labels) tablesById.get(header.id).rows.pop();
        const nextHeader = { ...createHeader(row, labels), rowCount: 0, lastRow: null };
        // A date heading does not reach past its table to one with other headers.
        if (heading === usedHeading && nextHeader.id !== lastHeader?.id)
          heading = { ...heading, date: '' };
        lastHeader = nextHeader;
        headingAtHeader = heading;
        addRow(tablesById, lastHeader, null);
        return;
      }
      const text = joinLines(listTexts(row.cells).join(' '));
      const isBesideTable = row.isUnruled && lastHeader && !lastHeader.row.isUnruled;
      if (isBesideTable || isTextLine(row, header, heading)) {
        heading = updateHeading(heading, text);
        return;
      }
      if (!header) heading = { ...heading, seasonStart: updateHeading(heading, text).seasonStart };
    }
    if (header) usedHeading = heading;
    const isHeadingInTable = heading.date !== headingAtHeader.date;
    addRow(tablesById, header, { ...row, sheetName: sheet.name, heading, isHeadingInTable });
    if (header) Object.assign(header, { lastRow: row, rowCount: header.rowCount + 1 });
  });
}

/** Returns the tables of `sheets`. Rows below the same headers are one table, on any page or sheet. */
export function findTables(sheets) {
  const tablesById = new Map();
  for (const sheet of sheets) {
    if (sheet.headers) {
      const rows = sheet.rows.map((row) => ({ ...row, sheetName: null, heading: EMPTY_HEADING }));
      const id = sheet.headers.join('|');
      tablesById.set(id, { id, headers: sheet.headers, labels: [], rows, hasOwnDates: true });
    } else {
      addSheetRows(tablesById, sheet);
    }
  }
  return [...tablesById.values()];
}
