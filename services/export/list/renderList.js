import { describeExamTime, getExamName } from '../../exams/examText';
import {
  TOPIC_SEPARATOR,
  describeAllTopics,
  describeSelection,
  describeStudyTime,
} from '../descriptions';
import { html } from '../html';
import { FLAG_ICON, getSubjectStyle, renderCheckbox } from '../pageElements';
import { createLineCounter } from '../textMetrics';
import * as dimensions from './dimensions';
import { LIST_STYLES, ROW_STYLES } from './listStyles';
import { getBodySize, renderPages, splitByHeight, sumHeights } from './pages';

const DAY_FRAME_HEIGHT = dimensions.RULE_WIDTH + 2 * dimensions.DAY_PADDING;
// A row's padding, border and longest subject name.
const MAX_HEIGHT_WITHOUT_TOPICS = 8 * dimensions.NAME_LINE_HEIGHT;
const EMPTY_MARK = html`<span class="empty-mark"></span>`;

// Everything beside a row's text, except its time. A gap stands on both sides of its four columns.
const FIXED_COLUMNS_WIDTH =
  dimensions.DAY_COLUMN_WIDTH +
  dimensions.MARK_COLUMN_WIDTH +
  dimensions.SUBJECT_BAR_INSET +
  dimensions.LENGTH_COLUMN_WIDTH +
  5 * dimensions.COLUMN_GAP;

function getExamColumns(exam, { t, formatter }) {
  return {
    className: 'exam',
    borderHeight: 2 * dimensions.EXAM_BORDER_WIDTH,
    mark: FLAG_ICON,
    time: describeExamTime(exam, formatter),
    name: getExamName(exam, exam.subject),
    detail: exam.location,
    length: html`<span class="exam-label">${t('export.page.exam')}</span>`,
  };
}

function getSessionColumns(session, topics, { formatter, skippedLabel }) {
  const { status, startTime, minutes } = session;
  return {
    className: `session ${status}`,
    borderHeight: dimensions.RULE_WIDTH,
    mark: renderCheckbox(session),
    time: formatter.formatTimeRange(startTime, minutes),
    name: session.subject.name,
    detail: describeAllTopics(topics),
    length: status === 'skipped' ? skippedLabel : formatter.formatDuration(minutes),
  };
}

/** A session is one row, unless its topics could exceed a page; then further rows continue them. */
function listSessionRows(session, context) {
  const { t, countDetailLines, bodyHeight } = context;
  const topicBlocks = session.topics.map(({ title }) => ({
    title,
    height: countDetailLines(title + TOPIC_SEPARATOR) * dimensions.DETAIL_LINE_HEIGHT,
  }));
  const maxTopicsHeight = bodyHeight - DAY_FRAME_HEIGHT - MAX_HEIGHT_WITHOUT_TOPICS;
  const [firstTopics = [], ...laterRuns] = splitByHeight(topicBlocks, maxTopicsHeight);
  const firstRow = getSessionColumns(session, firstTopics, context);

  return [
    firstRow,
    ...laterRuns.map((topics) => ({
      className: firstRow.className,
      borderHeight: firstRow.borderHeight,
      time: firstRow.time,
      mark: EMPTY_MARK,
      name: t('export.page.continued', { name: firstRow.name }),
      detail: describeAllTopics(topics),
    })),
  ];
}

function createRowBlock(columns, subject, context) {
  const { className, borderHeight, mark, time, name, detail, length } = columns;
  const textHeight =
    context.countNameLines(name) * dimensions.NAME_LINE_HEIGHT +
    context.countDetailLines(detail) * dimensions.DETAIL_LINE_HEIGHT;

  return {
    height: textHeight + 2 * dimensions.ROW_PADDING + borderHeight,
    markup: html`<li class="${className}" style="${getSubjectStyle(subject)}">
      ${mark}
      <span class="time">${time}</span>
      <div class="description">
        <p class="name">${name}</p>
        <p class="detail">${detail}</p>
      </div>
      <span class="length">${length}</span>
    </li>`,
  };
}

function listRowBlocks(entry, context) {
  const rows =
    entry.type === 'exam' ? [getExamColumns(entry, context)] : listSessionRows(entry, context);
  return rows.map((columns) => createRowBlock(columns, entry.subject, context));
}

/** A day is one block, unless it is longer than a page; then each part repeats its heading. */
function listDayBlocks({ date, entries, sessions }, context) {
  const { formatter, bodyHeight } = context;
  const rowBlocks = entries.flatMap((entry) => listRowBlocks(entry, context));

  return splitByHeight(rowBlocks, bodyHeight - DAY_FRAME_HEIGHT).map((rows) => ({
    height: DAY_FRAME_HEIGHT + Math.max(dimensions.DAY_HEADING_HEIGHT, sumHeights(rows)),
    markup: html`<div class="day">
      <div class="day-heading">
        <h2>${formatter.formatDate(date)}</h2>
        <p class="caption">${describeStudyTime(sessions, formatter)}</p>
      </div>
      <ul>
        ${rows.map((row) => row.markup)}
      </ul>
    </div>`,
  }));
}

/** Returns the `styles` and `body` of a checklist of `selection`, grouped by date. */
export function renderList(selection, { t, formatter }) {
  const { locale } = formatter;
  const bodySize = getBodySize(locale);
  const width = bodySize.width - FIXED_COLUMNS_WIDTH - dimensions.getTimeColumnWidth(locale);
  const context = {
    t,
    formatter,
    bodyHeight: bodySize.height,
    countNameLines: createLineCounter({ fontSize: dimensions.NAME_FONT_SIZE, width }),
    countDetailLines: createLineCounter({ fontSize: dimensions.DETAIL_FONT_SIZE, width }),
    skippedLabel: t('export.page.skipped'),
  };

  const dayBlocks = selection.days.flatMap((day) => listDayBlocks(day, context));
  const pageBodies = splitByHeight(dayBlocks, bodySize.height).map((blocks) =>
    blocks.map((block) => block.markup),
  );
  const heading = { title: t('export.page.title'), summary: describeSelection(selection, context) };
  return { styles: [ROW_STYLES, LIST_STYLES], body: renderPages(pageBodies, heading, context) };
}
