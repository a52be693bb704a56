import { describeExamTime, getExamName } from '../../exams/examText';
import { describeSelection } from '../descriptions';
import { html } from '../html';
import { getSubjectStyle } from '../pageElements';
import { createLineCounter } from '../textMetrics';
import * as dimensions from './dimensions';
import { EXAM_TABLE_STYLES, ROW_STYLES } from './listStyles';
import { getBodySize, renderPages, splitByHeight } from './pages';

// Each is also the class of its cells.
const COLUMN_NAMES = ['date', 'time', 'description', 'location'];

// Everything beside an exam's name, except its time.
const FIXED_COLUMNS_WIDTH =
  dimensions.TABLE_DATE_COLUMN_WIDTH +
  dimensions.SUBJECT_BAR_INSET +
  dimensions.TABLE_LOCATION_COLUMN_WIDTH +
  (COLUMN_NAMES.length - 1) * dimensions.COLUMN_GAP;

function createExamBlock(exam, { formatter, countNameLines, countLocationLines }) {
  const { subject, date, code, location } = exam;
  const name = getExamName(exam, subject);
  const textHeight = Math.max(
    countNameLines(code ? `${name} ${code}` : name) * dimensions.NAME_LINE_HEIGHT,
    countLocationLines(location) * dimensions.DETAIL_LINE_HEIGHT,
  );

  return {
    height: textHeight + 2 * dimensions.ROW_PADDING + dimensions.RULE_WIDTH,
    markup: html`<li style="${getSubjectStyle(subject)}">
      <span class="date">${formatter.formatDate(date)}</span>
      <span class="time">${describeExamTime(exam, formatter)}</span>
      <p class="description">
        <span class="name">${name}</span> <span class="detail">${code}</span>
      </p>
      <span class="location detail">${location}</span>
    </li>`,
  };
}

/** Returns the `styles` and `body` of a timetable of the exams in `selection`, one to a row. */
export function renderExamTable(selection, { t, formatter }) {
  const { locale } = formatter;
  const bodySize = getBodySize(locale);
  const context = {
    t,
    formatter,
    countNameLines: createLineCounter({
      fontSize: dimensions.NAME_FONT_SIZE,
      width: bodySize.width - FIXED_COLUMNS_WIDTH - dimensions.getTimeColumnWidth(locale),
    }),
    countLocationLines: createLineCounter({
      fontSize: dimensions.DETAIL_FONT_SIZE,
      width: dimensions.TABLE_LOCATION_COLUMN_WIDTH,
    }),
  };

  const columnHeadings = COLUMN_NAMES.map(
    (name) => html`<span class="${name}">${t(`export.page.columns.${name}`)}</span>`,
  );
  const examBlocks = selection.days
    .flatMap((day) => day.exams)
    .map((exam) => createExamBlock(exam, context));
  const rowsHeight = bodySize.height - dimensions.TABLE_HEADING_HEIGHT;
  const pageBodies = splitByHeight(examBlocks, rowsHeight).map(
    (blocks) =>
      html`<ul>
        <li class="column-headings">${columnHeadings}</li>
        ${blocks.map((block) => block.markup)}
      </ul>`,
  );

  const heading = {
    title: t('export.page.examsTitle'),
    summary: describeSelection(selection, context),
  };
  return {
    styles: [ROW_STYLES, EXAM_TABLE_STYLES],
    body: renderPages(pageBodies, heading, context),
  };
}
