import { parseCalendar } from './calendar/parseCalendar';
import { ImportError } from './ImportError';
import { createKeyAssigner } from './importKeys';
import { mergeRepeats } from './mergeRepeats';
import { parseRecords } from './records/parseRecords';
import { runSteps, runStepsAsync } from './runSteps';
import { readSheets } from './table/readSheets';

function* readRowResults({ calendar, sheets }, options) {
  if (calendar) {
    return { rowResults: yield* parseCalendar(calendar), tables: [], needsColumnCheck: false };
  }
  const { records, tables, needsColumnCheck } = yield* readSheets(sheets, options.columnRoles);
  return { rowResults: yield* parseRecords(records, options), tables, needsColumnCheck };
}

function* readInSteps(content, options) {
  const { rowResults, tables, needsColumnCheck } = yield* readRowResults(content, options);
  if (rowResults.length === 0) throw new ImportError('empty', 'noRows');

  const listValues = (key) => rowResults.map((result) => result[key]).filter(Boolean);
  const exams = mergeRepeats(listValues('exam'));
  const ignoredRows = listValues('ignoredRow');
  const assignKey = createKeyAssigner(exams, listValues('cancelledExam'));
  const cancelledExams = listValues('cancelledExam').map(assignKey);
  if (exams.length === 0) {
    throw new ImportError('empty', 'allRowsIgnored', { ignoredRows, cancelledExams, tables });
  }
  return {
    exams: exams.map(assignKey),
    cancelledExams,
    ignoredRows,
    ignoredRowCount: ignoredRows.length,
    tables,
    needsColumnCheck,
  };
}

/**
 * Reads the `content` from `decodeFile` or `decodeText`. Returns `{ exams, cancelledExams,
 * ignoredRows, ignoredRowCount, tables, needsColumnCheck }`, in reading order and in local time,
 * or throws an ImportError. Texts are not cut to their limits. `options` has:
 * - `now`: the Date from which a missing year is assumed
 * - `dateOrder`: 'dayFirst' or 'monthFirst', for a file that does not settle the order itself
 * - `periodStartTimes`: `{ am, pm }`, the start times of exams that have only a `period`
 * - `columnRoles`: for the `id` of any of `tables`, an object from column index to role or null
 */
export function readTimetable(content, options) {
  return runSteps(readInSteps(content, options));
}

/** As `readTimetable`, but yields to the event loop. `options` also has `onProgress` and `signal`. */
export function readTimetableAsync(content, options) {
  return runStepsAsync(readInSteps(content, options), options);
}
