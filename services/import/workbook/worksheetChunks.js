import { sumBy } from '../../../utils/collections';

// SheetJS cannot pause, so it gets the XML of a workbook's sheets about this much at a time.
const CHUNK_LENGTH = 512 * 1024;

export const EMPTY_WORKSHEET_XML = '<sheetData></sheetData>';

// A formatted sheet is mostly these. A cell or row with no `r` takes its position from the one
// before it, which therefore stays.
const EMPTY_CELLS_PATTERN = /(?:<c r="\w+" s="\d+" ?\/>)+(?=<c r=|<\/row>)/g;
const EMPTY_ROW_PATTERN = /<row r=[^>]*(?:\/>|><\/row>)(?=<row r=|<\/sheetData>)/g;
const ROW_START_PATTERN = /<(?:\w+:)?row r=/;
const ROW_END_PATTERN = /<\/(?:\w+:)?row>/;
const VALUE_PATTERN = /<(?:\w+:)?(?:v>[^<]|is>)/;

function createChunk(xml) {
  const rowCount = xml.split(ROW_END_PATTERN).filter((row) => VALUE_PATTERN.test(row)).length;
  return { xml, rowCount };
}

/**
 * A generator that splits an .xlsx `worksheetXml` between rows. Each chunk is
 * `{ xml, rowCount }`, and SheetJS reads it as a sheet in which the other rows are empty.
 */
export function* splitWorksheet(worksheetXml) {
  const xml = worksheetXml.replace(EMPTY_CELLS_PATTERN, '').replace(EMPTY_ROW_PATTERN, '');
  let startIndex = 0;
  while (startIndex < xml.length) {
    const minEndIndex = startIndex + CHUNK_LENGTH;
    const offset = xml.slice(minEndIndex).search(ROW_START_PATTERN);
    const endIndex = offset === -1 ? xml.length : minEndIndex + offset;
    const startTag = startIndex > 0 ? '<sheetData>' : '';
    const endTag = endIndex < xml.length ? '</sheetData>' : '';
    yield createChunk(startTag + xml.slice(startIndex, endIndex) + endTag);
    startIndex = endIndex;
  }
}

/**
 * Groups `chunks` into one or more batches, because SheetJS parses the workbook's strings and styles
 * again at each read. Only a sheet's last chunk is short, so a batch never has two of one sheet.
 */
export function groupBatches(chunks) {
  const batches = [[]];
  for (const chunk of chunks) {
    if (sumBy(batches.at(-1), ({ xml }) => xml.length) >= CHUNK_LENGTH) batches.push([]);
    batches.at(-1).push(chunk);
  }
  return batches;
}
