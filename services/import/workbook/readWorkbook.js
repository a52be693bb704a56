import { sumBy } from '../../../utils/collections';
import { ImportError } from '../ImportError';
import { assertLineCount, MAX_COLUMN_COUNT, MAX_UNPACKED_BYTES } from '../importLimits';
import { loadWorkbookLibrary, loadZipLibrary } from '../lazyLibraries';
import { createSheet } from '../sheets';
import { formatCell } from './formatCell';

// `sheetRows` bounds a row that an .ods file repeats.
const READ_OPTIONS = {
  dense: true,
  cellNF: true,
  cellFormula: false,
  cellHTML: false,
  sheetRows: 65_536,
};
// SheetJS cannot pause, so a large .xlsx file is read in batches of sheets of about this size.
const BATCH_BYTES = 1024 * 1024;
const TEXT_DOCUMENT_MEDIA_TYPE = 'application/vnd.oasis.opendocument.text';

/** SheetJS and fflate reject a file with a plain Error, so only its message gives the cause. */
function callLibrary(read) {
  try {
    return read();
  } catch (error) {
    const isEncrypted = /password|encrypt/i.test(error.message);
    throw new ImportError('unreadable', isEncrypted ? 'passwordProtected' : 'damagedFile');
  }
}

function fillMergedCells(cellRows, merges) {
  for (const { s: start, e: end } of merges) {
    const text = cellRows[start.r]?.[start.c];
    if (!text) continue;
    const endIndex = Math.min(end.c + 1, MAX_COLUMN_COUNT);
    for (const cells of cellRows.slice(start.r, end.r + 1)) {
      while (cells.length < endIndex) cells.push('');
      cells.fill(text, start.c, endIndex);
    }
  }
}

function readSheet(workbook, name, SSF) {
  const worksheet = workbook.Sheets[name];
  // SheetJS omits a sheet that it cannot parse.
  if (!worksheet) throw new ImportError('unreadable', 'damagedFile');
  const formatOptions = { SSF, is1904: Boolean(workbook.Workbook?.WBProps?.date1904) };
  const cellRows = Array.from(worksheet['!data'] ?? [], (cells = []) =>
    Array.from(cells.slice(0, MAX_COLUMN_COUNT), (cell) => formatCell(cell, formatOptions)),
  );
  fillMergedCells(cellRows, worksheet['!merges'] ?? []);
  const rows = cellRows.map((cells) => ({ cells }));
  return createSheet(rows, name);
}

async function readSheets(bytes, batchCount, reportProgress) {
  const { read, SSF } = await loadWorkbookLibrary();
  const readBatch = (sheets) => callLibrary(() => read(bytes, { ...READ_OPTIONS, sheets }));

  let workbook = readBatch(batchCount > 1 ? 0 : undefined);
  // A hidden sheet is not part of what the school shows, and may be an earlier draft.
  const names = workbook.SheetNames.filter(
    (_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
  );
  const batchSize = Math.ceil(names.length / batchCount);
  const sheets = [];
  for (const [index, name] of names.entries()) {
    await reportProgress({ unit: 'sheet', completedCount: index, totalCount: names.length });
    if (!workbook.Sheets[name]) workbook = readBatch(names.slice(index, index + batchSize));
    sheets.push(readSheet(workbook, name, SSF));
    assertLineCount(sumBy(sheets, (sheet) => sheet.rows.length));
  }
  return sheets;
}

/** Resolves to the sheets of a ZIP archive: an .xlsx or .ods file. */
export async function readZippedWorkbook(bytes, reportProgress) {
  const { strFromU8, unzipSync, zipSync } = await loadZipLibrary();
  const entries = [];
  function recordEntry(entry) {
    entries.push(entry);
    return entry.name === 'mimetype' && entry.originalSize === TEXT_DOCUMENT_MEDIA_TYPE.length;
  }
  const { mimetype } = callLibrary(() => unzipSync(bytes, { filter: recordEntry }));
  const hasEntry = (prefix) => entries.some(({ name }) => name.startsWith(prefix));

  if (hasEntry('word/') || (mimetype && strFromU8(mimetype) === TEXT_DOCUMENT_MEDIA_TYPE)) {
    throw new ImportError('unreadable', 'wordDocument');
  }
  if (!hasEntry('xl') && !hasEntry('content.xml')) {
    throw new ImportError('unreadable', 'binaryFile');
  }
  const unpackedBytes = sumBy(entries, (entry) => entry.originalSize);
  if (unpackedBytes > MAX_UNPACKED_BYTES) throw new ImportError('tooLarge', 'tooManyUnpackedBytes');

  const batchCount = hasEntry('xl') ? Math.ceil(unpackedBytes / BATCH_BYTES) : 1;
  if (batchCount <= 1) return readSheets(bytes, 1, reportProgress);
  // SheetJS inflates the whole archive for each batch, so it gets one that is not compressed.
  const storedBytes = callLibrary(() => zipSync(unzipSync(bytes), { level: 0 }));
  return readSheets(storedBytes, batchCount, reportProgress);
}

/** Resolves to the sheets of a compound file: an .xls file. An encrypted .xlsx file is one too. */
export async function readCompoundWorkbook(bytes, reportProgress) {
  const { CFB } = await loadWorkbookLibrary();
  const container = callLibrary(() => CFB.read(bytes, { type: 'array' }));
  if (CFB.find(container, '/WordDocument')) throw new ImportError('unreadable', 'wordDocument');
  if (CFB.find(container, '/EncryptedPackage')) {
    throw new ImportError('unreadable', 'passwordProtected');
  }
  return readSheets(bytes, 1, reportProgress);
}
