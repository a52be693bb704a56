import { mapInSteps } from '../mapInSteps';
import { joinLines, listTexts } from '../sheets';
import { isExamRow, isHeaderRow, isTextLine } from './classifyRow';
import { createHeader, fitsHeader } from './headers';
import { EMPTY_HEADING, updateHeading } from './headings';

// A "table" is `{ id, headers, labels, rows }`. `headers` and `labels` are empty when absent. Each
// row gains its `sheetName`, its `heading`, `isHeadingInTable` when that is below the headers, and
// `textLineCount`, the number of titles and notes above it.

// A line beside a ruled table, such as a signature, has up to this many texts.
const MAX_NOTE_TEXT_COUNT = 3;
const MAX_TITLE_ROW_COUNT = 15;
const YEAR_PATTERN = /^20\d\d$/;

/** An unquoted "May 12, 2027" takes two cells, which shifts the rest of its row. */
function rejoinSplitDate(cells, header) {
  const [dateIndex] = header.dateIndices;
  if (cells.length <= header.cells.length || !YEAR_PATTERN.test(cells[dateIndex + 1])) return cells;
  const [dateText, yearText, ...laterCells] = cells.slice(dateIndex);
  return [...cells.slice(0, dateIndex), `${dateText}, ${yearText}`, ...laterCells];
}

function findOrCreateTable(tablesById, { id, cells = [], labels = [] }) {
  if (!tablesById.has(id)) tablesById.set(id, { id, headers: cells, labels, rows: [] });
  return tablesById.get(id);
}

function startTable(state, rowIndex) {
  const { tablesById, sheet, header: previousHeader, bodyRows } = state;
  const header = createHeader(sheet.rows, rowIndex, previousHeader);
  const lastRow = bodyRows.at(-1);
  if (lastRow?.cells === header.labels) tablesById.get(previousHeader.id).rows.pop();
  // A date heading does not reach past its table to one with other headers.
  if (
    lastRow?.heading.date === state.heading.date &&
    lastRow?.heading.time === state.heading.time &&
    header.id !== previousHeader.id
  ) {
    state.heading = { ...state.heading, date: '' };
  }
  Object.assign(state, { header, bodyRows: [], dateAboveHeader: state.heading.date });
  findOrCreateTable(tablesById, header);
}

function addRow(
  { tablesById, sheet, heading, dateAboveHeader, textLineCount, bodyRows },
  row,
  header,
) {
  const tableRow = {
    ...row,
    cells: header ? rejoinSplitDate(row.cells, header) : row.cells,
    sheetName: sheet.name,
    heading,
    isHeadingInTable: heading.date !== dateAboveHeader,
    textLineCount,
  };
  const headerlessId = `${sheet.name ?? ''}#${row.page ? row.cells.length : ''}`;
  findOrCreateTable(tablesById, header ?? { id: headerlessId }).rows.push(tableRow);
  if (header) bodyRows.push(tableRow);
}

function addTextLine(state, heading) {
  // The heading of a session does not end its day.
  if (heading.time === state.heading.time) state.textLineCount += 1;
  state.heading = heading;
}

function findHeaderlessRow(row) {
  return row && listTexts(row.cells).length > 1 ? row : null;
}

function readRow(state, row, rowIndex) {
  const header = state.header && fitsHeader(row, state.header) ? state.header : null;
  if (header && isExamRow(row, header)) return addRow(state, row, header);

  const neighbours = {
    previousRow: header ? state.bodyRows.at(-1) : findHeaderlessRow(state.sheet.rows[rowIndex - 1]),
    nextRow: state.sheet.rows[rowIndex + 1],
  };
  if (isHeaderRow(row, header, neighbours)) return startTable(state, rowIndex);

  const texts = listTexts(row.cells);
  const isBesideTable =
    row.isUnruled && state.header && !state.header.isUnruled && texts.length <= MAX_NOTE_TEXT_COUNT;
  const getNextHeading = () => updateHeading(state.heading, joinLines(texts.join(' ')));
  const changesHeading = texts.length === 1 && getNextHeading() !== state.heading;
  if (isBesideTable || isTextLine(row, header, changesHeading))
    return addTextLine(state, getNextHeading());

  // A title block in several cells may still give the year.
  if (!header && rowIndex < MAX_TITLE_ROW_COUNT) {
    state.heading = { ...state.heading, seasonStart: getNextHeading().seasonStart };
  }
  return addRow(state, row, header);
}

function* addSheet(tablesById, sheet) {
  const heading = updateHeading(EMPTY_HEADING, sheet.name ?? '');
  const state = {
    tablesById,
    sheet,
    heading,
    header: null,
    bodyRows: [],
    dateAboveHeader: '',
    textLineCount: 0,
  };
  yield* mapInSteps(sheet.rows, (row, rowIndex) => readRow(state, row, rowIndex));
}

/** The objects of a JSON file are one table, in which no row shares another's date. */
function createObjectTable({ headers, rows }) {
  return {
    id: headers.join('|'),
    headers,
    labels: [],
    rows: rows.map((row) => ({ ...row, sheetName: null, heading: EMPTY_HEADING })),
    hasOwnDates: true,
  };
}

/** A generator that returns the tables of `sheets`. All rows below the same headers are one table. */
export function* findTables(sheets) {
  if (sheets[0]?.headers) return sheets.map(createObjectTable);
  const tablesById = new Map();
  for (const sheet of sheets) yield* addSheet(tablesById, sheet);
  return [...tablesById.values()];
}
