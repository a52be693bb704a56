import { describeExamTime } from '../../exams/examText';
import { getSessionTitle } from '../../sessions/sessionText';
import { describeExam } from '../descriptions';
import { html } from '../html';
import { FLAG_ICON, TICK_ICON, getSubjectStyle, renderCheckbox } from '../pageElements';

/** Returns the number that identifies `subject` on a page, if `subjectNumbers` has one. */
export function renderSubjectNumber(subject, subjectNumbers) {
  const subjectNumber = subjectNumbers.get(subject.id);
  return subjectNumber && html`<span class="subject-number">${subjectNumber}</span>`;
}

function renderStartTime({ startTime }, formatter) {
  return startTime && html`<span class="time">${formatter.formatTime(startTime)}</span>`;
}

export function renderExamLabel(t) {
  return html`${FLAG_ICON} <span class="exam-label">${t('export.page.exam')}</span>`;
}

function renderExamCard(exam, { t, formatter }) {
  return html`<p class="line">${renderExamLabel(t)}</p>
    <p class="time">${describeExamTime(exam, formatter)}</p>
    <p class="name">${describeExam(exam)}</p>
    <p class="location">${exam.location}</p>`;
}

function renderExamBlock(exam, { t, formatter }) {
  return html`<p class="line">${renderExamLabel(t)} ${renderStartTime(exam, formatter)}</p>
    <p class="name">${describeExam(exam)}</p>`;
}

function renderExamRow(exam, { formatter, subjectNumbers }) {
  return html`<p class="line">
    ${FLAG_ICON} ${renderStartTime(exam, formatter)}
    ${renderSubjectNumber(exam.subject, subjectNumbers)}
    <span class="name">${describeExam(exam)}</span>
  </p>`;
}

function renderSessionCard(session, { formatter }) {
  return html`<p class="line">
      <span class="time">${formatter.formatTimeRange(session.startTime, session.minutes)}</span>
      ${renderCheckbox(session)}
    </p>
    <p class="name">${getSessionTitle(session)}</p>`;
}

function renderSessionRow(session, { formatter, subjectNumbers }) {
  return html`<p class="line">
    ${renderStartTime(session, formatter)} ${renderSubjectNumber(session.subject, subjectNumbers)}
    <span class="name">${getSessionTitle(session)}</span>
    ${session.status === 'done' && TICK_ICON}
  </p>`;
}

const RENDERERS_BY_VARIANT = {
  cards: { renderExam: renderExamCard, renderSession: renderSessionCard },
  rows: { renderExam: renderExamBlock, renderSession: renderSessionRow },
  compact: { renderExam: renderExamRow, renderSession: renderSessionRow },
};

function renderEntry(className, subject, content) {
  return html`<li class="entry ${className}" style="${getSubjectStyle(subject)}">${content}</li>`;
}

/** Returns the exams of `cell`, followed by the count of any that it omits. */
export function renderExams({ exams, omittedExamCount: count }, context) {
  const { renderExam } = RENDERERS_BY_VARIANT[context.density.variant];
  const overflowText = count > 0 && context.t('export.page.moreExams', { count });

  return html`<ul>
    ${exams.map((exam) => renderEntry('exam', exam.subject, renderExam(exam, context)))}
    ${overflowText && html`<li class="entry exam line">${FLAG_ICON} ${overflowText}</li>`}
  </ul>`;
}

/** Returns the sessions of `cell`, followed by the count of any that it omits. */
export function renderSessions({ sessions, sessionRowCount, omittedSessionCount: count }, context) {
  const { renderSession } = RENDERERS_BY_VARIANT[context.density.variant];
  const overflowText = count > 0 && context.t('export.page.moreSessions', { count });
  const entries = sessions.map((session) =>
    renderEntry(`session ${session.status}`, session.subject, renderSession(session, context)),
  );

  return html`<ul class="sessions" style="--row-count: ${sessionRowCount}">
    ${entries} ${overflowText && html`<li class="entry name">${overflowText}</li>`}
  </ul>`;
}
