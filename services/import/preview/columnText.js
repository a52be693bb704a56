import { getWeekday } from '../../../utils/dates';
import { getVisibleExamCode } from '../../exams/examText';
import { describePosition, truncateQuotedText } from './importText';

const MISSING_COLUMN_CAUSE_CODES = ['noDateColumn', 'noTitleColumn'];

/** Returns the header of `column`, or "Column 3" when it has none. */
export function getColumnName({ header, index }, t) {
  return header ? truncateQuotedText(header) : t('import.columns.unnamed', { position: index + 1 });
}

/** Returns the `label` ("Page 2 · 40 rows") and `description` that tell `table` from others. */
export function describeTable(table, { t, formatter }) {
  const rowCountText = t('import.columns.rowCount', { count: table.rowCount });
  const firstCells = table.columns.map(({ header, samples }) => header ?? samples[0]);
  return {
    label: formatter.formatDetails([describePosition(table, t), rowCountText]),
    description: truncateQuotedText(firstCells.join(', ')),
  };
}

/** Returns "MA101 · Friday · 09:30", to stand beside the date of `exam`. */
export function describeSampleExam(exam, formatter) {
  return formatter.formatDetails([
    getVisibleExamCode(exam),
    formatter.formatWeekday(getWeekday(exam.date)),
    exam.startTime && formatter.formatTime(exam.startTime),
    exam.durationMin && formatter.formatDuration(exam.durationMin),
    exam.location,
  ]);
}

/** Returns what to change in the columns that gave `error`, or null when a question can settle it. */
export function describeColumnsError({ code, causeCode }, t) {
  if (code === 'ambiguousDateOrder') return null;
  const isColumnMissing = MISSING_COLUMN_CAUSE_CODES.includes(causeCode);
  return t(`import.columns.errors.${isColumnMissing ? causeCode : 'noExams'}`);
}
