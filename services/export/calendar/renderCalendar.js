import { containsDate } from '../../../utils/dateRanges';
import { listWeekdaysFrom, splitDateString } from '../../../utils/dates';
import { describeCounts, describeSelection, describeStudyTime } from '../descriptions';
import { html } from '../html';
import { FLAG_ICON, TICK_ICON, getSubjectStyle, renderPageHeader } from '../pageElements';
import { ENTRY_STYLES } from './entryStyles';
import { GRID_STYLES } from './gridStyles';
import { layOutCalendar } from './layOutCalendar';
import { renderEntries, renderExamLabel, renderSubjectNumber } from './renderEntries';
import { getNoteAreaHeight } from './weekHeights';

// Enough to rule an empty cell of a one-week page; the cell clips the rest.
const NOTE_LINE_COUNT = 24;
const NOTE_LINES = html`<div class="notes">${Array(NOTE_LINE_COUNT).fill(html`<hr />`)}</div>`;

function renderHeader(page, context) {
  const { t, formatter } = context;
  const { startDate, endDate } = page.range;

  return renderPageHeader({
    title: page.isMonth
      ? formatter.formatMonthAndYear(startDate)
      : formatter.formatDateRange(startDate, endDate),
    summary: formatter.formatDetails([
      t('export.page.title'),
      page.isMonth ? describeSelection(page, context) : describeCounts(page.days, context),
    ]),
    caption: html`${page.hasOverflow && html`<span>${t('export.page.overflowNote')}</span>`}
      <span class="line">${FLAG_ICON} ${t('export.page.exam')}</span>
      <span class="line">${TICK_ICON} ${t('export.page.done')}</span>
      <s>${t('export.page.skipped')}</s>`,
  });
}

function renderCell(cell, context) {
  const { t, formatter, range, density } = context;
  const { date, exams, sessions } = cell.day;
  const isInRange = containsDate(range, date);
  // An exam's row is too narrow for its label, so the date carries it.
  const hasExamLabel = density.variant === 'rows' && exams.length > 0;

  return html`<div class="cell ${!isInRange && 'outside'}">
    <div class="date-row">
      <h2>${splitDateString(date).day}</h2>
      ${hasExamLabel && html`<b class="line">${renderExamLabel(t, exams.length)}</b>`}
      <span class="study-time">${describeStudyTime(sessions, formatter)}</span>
    </div>
    ${renderEntries(cell, context)} ${isInRange && density.variant === 'cards' && NOTE_LINES}
  </div>`;
}

function renderWeek({ cells, height }, context) {
  return html`<div class="week" style="height: ${height}pt">
    ${cells.map((cell) => renderCell(cell, context))}
  </div>`;
}

function renderLegend({ legend, subjectNumbers }) {
  const items = legend.subjects.map(
    (subject) =>
      html`<li class="line" style="${getSubjectStyle(subject)}">
        ${renderSubjectNumber(subject, subjectNumbers)} <span class="name">${subject.name}</span>
      </li>`,
  );

  return html`<ul class="legend" style="--column-count: ${legend.columnCount}">
    ${items}
  </ul>`;
}

function renderPage(page, { t, formatter }) {
  const { range, density, subjectNumbers } = page;
  const context = { t, formatter, range, density, subjectNumbers };
  const weekdays = listWeekdaysFrom(page.firstWeekday);
  const pageStyle = [
    `--entry-font-size: ${density.fontSize}pt`,
    `--entry-padding: ${density.padding}pt`,
    `--entry-gap: ${density.gap}pt`,
    `--note-area-height: ${getNoteAreaHeight(page.weeks)}pt`,
  ].join(';');

  return html`<section class="page ${density.variant}" style="${pageStyle}">
    ${renderHeader(page, context)}
    <div class="weekdays">
      ${weekdays.map((weekday) => html`<span>${formatter.formatWeekday(weekday)}</span>`)}
    </div>
    ${page.weeks.map((week) => renderWeek(week, context))} ${page.legend && renderLegend(page)}
  </section>`;
}

/** Returns the `styles` and `body` of a wall calendar of `selection`. */
export function renderCalendar(selection, { t, formatter }) {
  const pages = layOutCalendar(selection, formatter.locale);

  return {
    styles: [GRID_STYLES, ENTRY_STYLES],
    body: pages.map((page) => renderPage(page, { t, formatter })),
  };
}
