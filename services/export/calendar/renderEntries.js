import { describeExamTime } from '../../exams/examText';
import { describeAllTopics, describeExamSubjectFirst } from '../descriptions';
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

/** Returns a flag with "Exam", or with "2 exams" for a `count` above 1. */
export function renderExamLabel(t, count = 1) {
  const label = count > 1 ? t('common.examCount', { count }) : t('export.page.exam');
  return html`${FLAG_ICON} <span class="exam-label">${label}</span>`;
}

// The limit is the estimated line count, so a wrong estimate cuts text instead of overflowing.
function renderClampedText(content, lineLimit) {
  return html`<p class="clamped" style="-webkit-line-clamp: ${lineLimit}">${content}</p>`;
}

function renderExamCard({ entry: exam }, { t, formatter }) {
  return html`<p class="line">${renderExamLabel(t)}</p>
    <p class="time">${describeExamTime(exam, formatter)}</p>
    <p class="name">${describeExamSubjectFirst(exam)}</p>
    <p class="detail">${exam.location}</p>`;
}

function renderExamRow({ entry: exam, lineLimit }, { formatter, subjectNumbers }) {
  const content = html`${FLAG_ICON} ${renderStartTime(exam, formatter)}
    ${renderSubjectNumber(exam.subject, subjectNumbers)}
    <span class="name">${describeExamSubjectFirst(exam)}</span>`;
  return renderClampedText(content, lineLimit);
}

function renderSessionCard({ entry: session, lineLimit }, { formatter }) {
  return html`<p class="line">
      <span class="time">${formatter.formatTimeRange(session.startTime, session.minutes)}</span>
      ${renderCheckbox(session)}
    </p>
    <p class="name">${session.subject.name}</p>
    <div class="detail">
      ${lineLimit > 0 && renderClampedText(describeAllTopics(session.topics), lineLimit)}
    </div>`;
}

function renderSessionRow({ entry: session }, { formatter, subjectNumbers }) {
  return html`<p class="line">
    ${renderStartTime(session, formatter)} ${renderSubjectNumber(session.subject, subjectNumbers)}
    <span class="name">${session.subject.name}</span>
    ${session.status === 'done' && TICK_ICON}
  </p>`;
}

const RENDERERS_BY_VARIANT = {
  cards: { exam: renderExamCard, session: renderSessionCard },
  rows: { exam: renderExamRow, session: renderSessionRow },
};

function renderItem(item, context) {
  const { type, status, subject } = item.entry;
  const renderContent = RENDERERS_BY_VARIANT[context.density.variant][type];

  return html`<li class="entry ${type} ${status}" style="${getSubjectStyle(subject)}">
    ${renderContent(item, context)}
  </li>`;
}

/** Returns the exams and sessions of `cell`, followed by the count of any that it omits. */
export function renderEntries({ items, omittedCount: count }, context) {
  return html`<ul>
    ${items.map((item) => renderItem(item, context))}
    ${count > 0 && html`<li class="entry name">${context.t('export.page.more', { count })}</li>`}
  </ul>`;
}
