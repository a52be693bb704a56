import { sumBy } from '../../../utils/collections';
import { getSessionTitle } from '../../sessions/sessionText';
import { describeExam } from '../descriptions';
import * as dimensions from './dimensions';
import { estimateLineCount } from './textMetrics';

/** Returns the `records` that are shown in `capacity` positions. One position counts the rest. */
function limitRecords(records, capacity) {
  return records.length <= capacity ? records : records.slice(0, capacity - 1);
}

function countWrappedLines(text, { density, entryWidth }) {
  const padding = density.variant === 'cards' ? dimensions.CARD_PADDING : dimensions.ROW_PADDING;
  const width = entryWidth - 2 * (padding + dimensions.EXAM_BORDER_WIDTH);
  return estimateLineCount(text, { fontSize: density.fontSize, width });
}

function countExamLines(exam, context) {
  const { variant } = context.density;
  if (variant === 'compact') return 1;

  const titleLineCount = countWrappedLines(describeExam(exam), context);
  if (variant === 'rows') return 1 + Math.min(titleLineCount, dimensions.MAX_ROW_TITLE_LINE_COUNT);

  const timeLineCount = exam.startTime ? 1 : 0;
  const locationLineCount = exam.location ? countWrappedLines(exam.location, context) : 0;
  return 1 + timeLineCount + titleLineCount + locationLineCount;
}

function getEntryHeight(lineCount, { fontSize, padding, gap }) {
  return lineCount * fontSize * dimensions.LINE_HEIGHT + 2 * padding + gap;
}

function getCellHeight({ exams, sessions, sessionRowCount }, context) {
  const { density } = context;
  const examsHeight = sumBy(
    exams,
    (exam) =>
      getEntryHeight(countExamLines(exam, context), density) + 2 * dimensions.EXAM_BORDER_WIDTH,
  );
  if (density.variant !== 'cards') {
    return dimensions.DATE_ROW_HEIGHT + examsHeight + sessionRowCount * getEntryHeight(1, density);
  }

  const sessionsHeight = sumBy(sessions, (session) =>
    getEntryHeight(1 + countWrappedLines(getSessionTitle(session), context), density),
  );
  return dimensions.CARD_DATE_ROW_HEIGHT + examsHeight + sessionsHeight;
}

/**
 * Returns the cell of `day` for `context`, which is `{ density, entryWidth }`: the `exams` and
 * `sessions` that it shows, the counts of those that it omits, and the `height` that it needs.
 */
export function layOutCell(day, context) {
  const { maxRowCount = Infinity, maxExamRowCount = Infinity } = context.density;
  const exams = limitRecords(day.exams, maxExamRowCount);
  const examRows = day.exams.slice(0, maxExamRowCount);

  const sessionRowCount = Math.min(day.sessions.length, Math.max(1, maxRowCount - examRows.length));
  const columnCount = day.sessions.length > sessionRowCount ? 2 : 1;
  const sessions = limitRecords(day.sessions, sessionRowCount * columnCount);

  return {
    day,
    exams,
    sessions,
    omittedExamCount: day.exams.length - exams.length,
    omittedSessionCount: day.sessions.length - sessions.length,
    sessionRowCount,
    columnCount,
    height: getCellHeight({ exams: examRows, sessions, sessionRowCount }, context),
  };
}
