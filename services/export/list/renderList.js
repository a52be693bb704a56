import { memoize } from '../../../utils/memoize';
import { sortByStart } from '../../../utils/records';
import { describeExamTime } from '../../exams/examText';
import { getSessionTitle } from '../../sessions/sessionText';
import { describeExam, describeSelection, describeStudyTime } from '../descriptions';
import { html } from '../html';
import { FLAG_ICON, getSubjectStyle, renderCheckbox, renderPageHeader } from '../pageElements';
import { LIST_STYLES } from './listStyles';

// A Letter page holds this many two-line rows. A longer day is set in smaller type.
const MAX_REGULAR_ROW_COUNT = 16;
const ROWS_PER_EXAM = 3;

function renderExam(exam, { t, formatter }) {
  return html`<li class="exam" style="${getSubjectStyle(exam.subject)}">
    ${FLAG_ICON}
    <span class="time">${describeExamTime(exam, formatter)}</span>
    <div class="description">
      <p class="name">${describeExam(exam)}</p>
      ${exam.location && html`<p class="location">${exam.location}</p>`}
    </div>
    <span class="exam-label">${t('export.page.exam')}</span>
  </li>`;
}

function renderSession(session, { formatter, formatLength, skippedLabel }) {
  const { subject, status, startTime, minutes } = session;

  return html`<li class="session ${status}" style="${getSubjectStyle(subject)}">
    ${renderCheckbox(session)}
    <span class="time">${formatter.formatTimeRange(startTime, minutes)}</span>
    <span class="description name">${getSessionTitle(session)}</span>
    <span class="length">${status === 'skipped' ? skippedLabel : formatLength(minutes)}</span>
  </li>`;
}

function renderDay({ date, exams, sessions }, context) {
  const { formatter } = context;
  const isCompact = sessions.length + exams.length * ROWS_PER_EXAM > MAX_REGULAR_ROW_COUNT;
  const rows = sortByStart([...exams, ...sessions]).map((record) =>
    exams.includes(record) ? renderExam(record, context) : renderSession(record, context),
  );

  return html`<section class="day ${isCompact && 'compact'}">
    <div class="day-heading">
      <h2>${formatter.formatDate(date)}</h2>
      <p class="caption">${describeStudyTime(sessions, formatter)}</p>
    </div>
    <ul>
      ${rows}
    </ul>
  </section>`;
}

/** Returns the `styles` and `body` of a checklist of `selection`, grouped by date. */
export function renderList(selection, { t, formatter }) {
  const context = {
    t,
    formatter,
    formatLength: memoize(formatter.formatDuration),
    skippedLabel: t('export.page.skipped'),
  };
  const header = renderPageHeader({
    title: t('export.page.title'),
    summary: describeSelection(selection, context),
    caption: t('common.appName'),
  });

  return {
    styles: LIST_STYLES,
    body: html`${header}
      <main class="${!formatter.locale.uses24HourClock && 'twelve-hour'}">
        ${selection.days.map((day) => renderDay(day, context))}
      </main>`,
  };
}
