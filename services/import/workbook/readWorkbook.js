import { groupBy, sumBy } from '../../../utils/collections';
import { ImportError } from '../ImportError';
import { assertLineCount, MAX_COLUMN_COUNT } from '../importLimits';
import { loadWorkbookLibrary } from '../lazyLibraries';
import { createSheet } from '../sheets';
import { packArchive, unpackArchive } from './archive';
import { callLibrary } from './callLibrary';
import { readWorksheets } from './readWorksheets';
import { groupBatches } from './worksheetChunks';

function fillMergedCells(rows, merges) {
  const cellRows = [];
  for (const { index, cells } of rows) cellRows[index] = cells;

  for (const { s: start, e: end } of merges) {
    const text = cellRows[start.r]?.[start.c];
    if (!text) continue;
    const endIndex = Math.min(end.c + 1, MAX_COLUMN_COUNT);
    for (const cells of cellRows.slice(start.r, end.r + 1).filter(Boolean)) {
      while (cells.length < endIndex) cells.push('');
      cells.fill(text, start.c, endIndex);
    }
  }
}

/** Resolves to one sheet for each name among `worksheets`, which may be parts of sheets. */
async function joinWorksheets(worksheets, reportProgress) {
  assertLineCount(sumBy(worksheets, ({ rows }) => rows.length));
  const partsByName = groupBy(worksheets, (worksheet) => worksheet.name);
  const totalCount = partsByName.size;
  const sheets = [];
  for (const [name, parts] of partsByName) {
    await reportProgress({ unit: 'sheet', completedCount: sheets.length, totalCount });
    const rows = parts.flatMap((part) => part.rows);
    const merges = parts.flatMap((part) => part.merges);
    fillMergedCells(rows, merges);
    const sheetRows = rows.map(({ cells }) => ({ cells }));
    sheets.push(createSheet(sheetRows, name));
  }
  return sheets;
}

/** Resolves to the sheets of a ZIP archive: an .xlsx or .ods file. */
export async function readZippedWorkbook(bytes, reportProgress) {
  const { filesByPath, chunks } = await unpackArchive(bytes, reportProgress);
  const totalCount = sumBy(chunks, (chunk) => chunk.rowCount);
  const parts = [];
  let completedCount = 0;
  for (const batch of groupBatches(chunks)) {
    const batchBytes = await packArchive(filesByPath, batch);
    const { worksheets, hasHiddenSheets } = await readWorksheets(batchBytes);
    // `totalCount` includes the rows of hidden sheets, to which the limit does not apply.
    if (!hasHiddenSheets) assertLineCount(totalCount);
    parts.push(...worksheets);
    completedCount += sumBy(batch, (chunk) => chunk.rowCount);
    if (completedCount < totalCount) {
      await reportProgress({ unit: 'row', completedCount, totalCount });
    }
  }
  return joinWorksheets(parts, reportProgress);
}

/** Resolves to the sheets of a compound file: an .xls file. An encrypted .xlsx file is one too. */
export async function readCompoundWorkbook(bytes, reportProgress) {
  const { CFB } = await loadWorkbookLibrary();
  const container = callLibrary(() => CFB.read(bytes, { type: 'array' }));
  if (CFB.find(container, '/WordDocument')) throw new ImportError('unreadable', 'wordDocument');
  if (CFB.find(container, '/EncryptedPackage')) {
    throw new ImportError('unreadable', 'passwordProtected');
  }
  const { worksheets } = await readWorksheets(bytes);
  return joinWorksheets(worksheets, reportProgress);
}
