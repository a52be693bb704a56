import { countDaysBetween } from '../../utils/dates';

const WORD_SEPARATOR_PATTERN = /[\s\p{P}]+/gu;
// A capital starts a name of its own; the "exam" of "Biology exam" and the "2" of "Physics 2" do not.
const TITLE_REMAINDER_PATTERN = /^[\s:,–—-]+(\p{Lu}.+)$/u;

/** Returns "09:00–10:45", "09:00" for an exam with no duration, or null with no start time. */
export function describeExamTime({ startTime, durationMin }, formatter) {
  if (!startTime) return null;
  return durationMin
    ? formatter.formatTimeRange(startTime, durationMin)
    : formatter.formatTime(startTime);
}

function toSpacedWords(text) {
  return ` ${text} `.toLowerCase().replace(WORD_SEPARATOR_PATTERN, ' ');
}

/** Returns true when the title holds the subject's name as whole words: "Paper 1" lacks "PE". */
export function doesTitleNameSubject(exam, subject) {
  return toSpacedWords(exam.title).includes(toSpacedWords(subject.name));
}

/** Returns the name of `exam` among those of other subjects: "PE Paper 1" for "Paper 1". */
export function getExamName(exam, subject) {
  return doesTitleNameSubject(exam, subject) ? exam.title : `${subject.name} ${exam.title}`;
}

/** Returns the title of `exam`, or "History exam" when the title could be taken for `subject`. */
export function getDistinctExamTitle({ title }, { name }, t) {
  return title === name ? t('exams.editor.defaultTitle', { name }) : title;
}

/** Returns the name of `exam` within its subject: "Paper 1" for "Biology Paper 1". */
export function getShortExamTitle({ title }, { name }) {
  if (!title.toLowerCase().startsWith(name.toLowerCase())) return title;
  return TITLE_REMAINDER_PATTERN.exec(title.slice(name.length))?.[1] ?? title;
}

/**
 * Returns "Biology Paper 1 in 9 days", "… tomorrow" or "… today". Omit `subject` only where its
 * name already stands beside the text.
 */
export function describeExamCountdown(exam, today, t, subject) {
  const title = subject ? getExamName(exam, subject) : exam.title;
  return t('common.examCountdown', { title, count: countDaysBetween(today, exam.date) });
}

/** Returns "Paper 1 in 9 days" or "Exam in 9 days", for a line beneath the name of `subject`. */
export function describeShortExamCountdown(exam, today, t, subject) {
  const title = exam.title === subject.name ? t('plan.exam') : getShortExamTitle(exam, subject);
  return describeExamCountdown({ ...exam, title }, today, t);
}

/** Returns the short title of each of `subjectExams`, with its date when another exam shares it. */
export function listExamLabels(subjectExams, subject, formatter) {
  const titles = subjectExams.map((exam) => getShortExamTitle(exam, subject));
  return titles.map((title, index) => {
    const isShared = titles.indexOf(title) !== titles.lastIndexOf(title);
    return formatter.formatDetails([
      title,
      isShared && formatter.formatDayAndMonth(subjectExams[index].date),
    ]);
  });
}

/** Returns the code of `exam`, or null when it has none or its title already holds it. */
export function getVisibleExamCode({ code, title }) {
  const joinWords = (text) => text.toLowerCase().replace(WORD_SEPARATOR_PATTERN, '');
  return code && !joinWords(title).includes(joinWords(code)) ? code : null;
}

/** Returns "11 h of 17 h studied", "11 h studied" or "6 h planned"; null when both are zero. */
export function describeExamHours({ studiedMinutes, plannedMinutes }, { t, formatter }) {
  const studied = formatter.formatRoundedDuration(studiedMinutes);
  const total = formatter.formatRoundedDuration(plannedMinutes);
  if (studiedMinutes === 0) return plannedMinutes > 0 ? t('exams.list.planned', { total }) : null;
  return t(plannedMinutes > 0 ? 'exams.list.studiedOfTotal' : 'exams.list.studied', {
    studied,
    total,
  });
}
