import { ImportError } from '../ImportError';
import { MAX_COLUMN_COUNT } from '../importLimits';
import { loadWorkbookLibrary } from '../lazyLibraries';
import { callLibrary } from './callLibrary';
import { createCellFormatter } from './createCellFormatter';

// `sheetRows` bounds a row that an .ods file repeats.
const READ_OPTIONS = {
  dense: true,
  cellNF: true,
  cellFormula: false,
  cellHTML: false,
  sheetRows: 65_536,
};

function listRows(worksheet, formatCell) {
  // The array is sparse, and `flatMap` skips its holes.
  return (worksheet['!data'] ?? []).flatMap((sourceCells, index) => {
    const cells = Array.from(sourceCells.slice(0, MAX_COLUMN_COUNT), formatCell);
    return cells.some(Boolean) ? { index, cells } : [];
  });
}

/**
 * Resolves to `{ name, rows, merges }` for each visible sheet of the workbook in `bytes`, and to
 * whether it `hasHiddenSheets`. A row is `{ index, cells }`, and `merges` are SheetJS ranges.
 */
export async function readWorksheets(bytes) {
  const { read, SSF } = await loadWorkbookLibrary();
  const { SheetNames, Sheets, Workbook } = callLibrary(() => read(bytes, { ...READ_OPTIONS }));
  const formatCell = createCellFormatter(SSF, Boolean(Workbook?.WBProps?.date1904));

  // A hidden sheet is not part of what the school shows, and may be an earlier draft.
  const names = SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden);
  const worksheets = names.map((name) => {
    // SheetJS omits a sheet that it cannot parse.
    if (!Sheets[name]) throw new ImportError('unreadable', 'damagedFile');
    return {
      name,
      rows: listRows(Sheets[name], formatCell),
      merges: Sheets[name]['!merges'] ?? [],
    };
  });
  return { worksheets, hasHiddenSheets: names.length < SheetNames.length };
}
