import { utils, write } from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

/**
 * Returns the bytes of a workbook. `rowsBySheetName` holds arrays of cells, each a value or a
 * SheetJS cell object. `mergedRanges`, such as "A2:A3", apply to every sheet.
 */
export function buildWorkbook(
  rowsBySheetName,
  { bookType = 'xlsx', mergedRanges = [], hiddenSheetNames = [], is1904 = false } = {},
) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    const worksheet = utils.aoa_to_sheet(rows);
    worksheet['!merges'] = mergedRanges.map(utils.decode_range);
    utils.book_append_sheet(workbook, worksheet, name);
  }
  workbook.Workbook = {
    WBProps: { date1904: is1904 },
    Sheets: workbook.SheetNames.map((name) => ({
      Hidden: Number(hiddenSheetNames.includes(name)),
    })),
  };
  return new Uint8Array(write(workbook, { type: 'array', bookType, compression: true }));
}

/** A number that a spreadsheet shows with `format`, as it does a date or a time. */
export function buildFormattedCell(value, format) {
  return { t: 'n', v: value, z: format };
}

/** Returns the archive in `bytes`, with `editText` applied to its file at `path`. */
export function editArchiveFile(bytes, path, editText) {
  const files = unzipSync(bytes);
  return zipSync({ ...files, [path]: strToU8(editText(strFromU8(files[path]))) });
}

export function buildWordDocument() {
  return zipSync({ 'word/document.xml': strToU8('<document/>') });
}
