import { addDaysToDate, getLaterDate } from '../../utils/dates';
import { findById } from '../../utils/records';
import { countCharacters } from '../../utils/text';
import { MINUTES_PER_HOUR } from '../../utils/times';
import { toComparableText } from '../../utils/toComparableText';
import { getLastExamDate } from '../exams/examSchedule';
import { MAX_SUBJECT_NAME_LENGTH, TARGET_MINUTES_RANGE } from '../limits';
import { WINDOW_FIELDS, listLateWindowFields } from './studyWindow';

function validateName(subject, { subjects, t }) {
  const name = subject.name.trim();
  if (name === '') return { name: t('subjects.errors.nameRequired') };
  if (countCharacters(name) > MAX_SUBJECT_NAME_LENGTH) {
    return { name: t('subjects.errors.nameTooLong', { max: MAX_SUBJECT_NAME_LENGTH }) };
  }

  const duplicate = subjects.find(
    (other) => other.id !== subject.id && toComparableText(other.name) === toComparableText(name),
  );
  return duplicate ? { name: t('subjects.errors.nameTaken', { name: duplicate.name }) } : {};
}

function validateTarget({ targetMinutes }, { t }) {
  const { min, max } = TARGET_MINUTES_RANGE;
  if (targetMinutes === null || (targetMinutes >= min && targetMinutes <= max)) return {};
  return { targetHours: t('subjects.errors.targetInvalid', { max: max / MINUTES_PER_HOUR }) };
}

/** Returns true when an exam takes every day from `startDate` to `endDate`. */
function hasOnlyExamDays(startDate, endDate, subjectExams) {
  const examDates = new Set(subjectExams.map((exam) => exam.date));
  let date = startDate;
  while (examDates.has(date)) date = addDaysToDate(date, 1);
  return date > endDate;
}

function validateWindow(subject, { subjectExams, today, t, formatter }) {
  const { windowStart, windowEnd } = subject;
  const describeError = (key, date) =>
    t(`subjects.errors.${key}`, { date: formatter.formatDayAndMonth(date) });

  const lateErrors = listLateWindowFields(subject, subjectExams).map((field) => [
    field,
    describeError(`tooLate.${field}`, getLastExamDate(subjectExams)),
  ]);
  if (lateErrors.length > 0 || windowEnd === null) return Object.fromEntries(lateErrors);

  if (windowEnd < today) return { windowEnd: t('subjects.errors.windowPast') };
  const startDate = getLaterDate(windowStart ?? today, today);
  if (startDate > windowEnd) return { windowStart: describeError('startAfterEnd', windowEnd) };
  if (!hasOnlyExamDays(startDate, windowEnd, subjectExams)) return {};
  return { windowEnd: t('subjects.errors.onlyExamDays') };
}

/**
 * Returns a message for each invalid field of `subject`, by form field name. `context` is
 * `{ subjects, subjectExams, today, t, formatter }`. An unchanged window is accepted, so that a
 * subject can still be edited once its window has passed.
 */
export function validateSubject(subject, context) {
  const storedSubject = findById(context.subjects, subject.id);
  const isWindowChanged = WINDOW_FIELDS.some((field) => subject[field] !== storedSubject?.[field]);
  return {
    ...validateName(subject, context),
    ...validateTarget(subject, context),
    ...(isWindowChanged && validateWindow(subject, context)),
  };
}
