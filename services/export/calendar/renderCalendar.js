import { listWeekdaysFrom, splitDateString } from '../../../utils/dates';
import { isDateInRange } from '../dateRanges';
import { describeSelection, describeStudyTime } from '../descriptions';
import { html } from '../html';
import { FLAG_ICON, TICK_ICON, getSubjectStyle, renderPageHeader } from '../pageElements';
import { ENTRY_STYLES } from './entryStyles';
import { GRID_STYLES } from './gridStyles';
import { getContentSize, layOutCalendar } from './layOutCalendar';
import { renderExams, renderSessions, renderSubjectNumber } from './renderEntries';

// Enough to rule an empty cell of a one-week page; the cell clips the rest.
const NOTE_LINE_COUNT = 24;
const NOTE_LINES = html`<div class="notes">${Array(NOTE_LINE_COUNT).fill(html`<hr />`)}</div>`;

function renderHeader(page, { t, formatter }) {
  const { startDate, endDate } = page.range;

  return renderPageHeader({
    title: page.isMonth
      ? formatter.formatMonthAndYear(startDate)
      : formatter.formatDateRange(startDate, endDate),
    summary: formatter.formatDetails([
      t('export.page.title'),
      describeSelection(page, { t, formatter }),
    ]),
    caption: html`${page.hasOverflow && html`<span>${t('export.page.overflowNote')}</span>`}
      <span class="line">${FLAG_ICON} ${t('export.page.exam')}</span>
      <span class="line">${TICK_ICON} ${t('export.page.done')}</span>
      <s>${t('export.page.skipped')}</s>`,
  });
}

function renderCell(cell, context) {
  const { date, sessions } = cell.day;
  const isInRange = isDateInRange(date, context.range);

  return html`<div class="cell ${!isInRange && 'outside'}">
    <div class="date-row">
      <h2>${splitDateString(date).day}</h2>
      <span>${describeStudyTime(sessions, context.formatter)}</span>
    </div>
    ${renderExams(cell, context)} ${renderSessions(cell, context)}
    ${isInRange && context.density.variant === 'cards' && NOTE_LINES}
  </div>`;
}

function renderWeek({ cells, height }, context) {
  return html`<div class="week" style="min-height: ${height}pt">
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
  const weekdays = listWeekdaysFrom(formatter.locale.firstWeekday);
  const pageStyle = [
    `height: ${getContentSize(formatter.locale).height}pt`,
    `--entry-font-size: ${density.fontSize}pt`,
    `--entry-padding: ${density.padding}pt`,
    `--entry-gap: ${density.gap}pt`,
  ].join(';');

  return html`<section class="page ${density.variant}" style="${pageStyle}">
    ${renderHeader(page, context)}
    <div class="weekdays">
      ${weekdays.map((weekday) => html`<span>${formatter.formatWeekday(weekday)}</span>`)}
    </div>
    ${page.weeks.map((week) => renderWeek(week, context))} ${renderLegend(page)}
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
