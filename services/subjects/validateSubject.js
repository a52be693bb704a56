import { countCharacters } from '../../utils/text';
import { getLastExamDate } from '../exams/examSchedule';
import { MAX_SUBJECT_NAME_LENGTH } from '../limits';
import { listLateWindowFields } from './studyWindow';

// Upper case, because it also equates "ß" with "SS" and the two Greek sigmas.
function toComparableName(name) {
  return name.replace(/\s+/g, ' ').toUpperCase().normalize('NFC');
}

function validateName(subject, { subjects, t }) {
  const name = subject.name.trim();
  if (name === '') return { name: t('subjects.errors.nameRequired') };
  if (countCharacters(name) > MAX_SUBJECT_NAME_LENGTH) {
    return { name: t('subjects.errors.nameTooLong', { max: MAX_SUBJECT_NAME_LENGTH }) };
  }

  const duplicate = subjects.find(
    (other) => other.id !== subject.id && toComparableName(other.name) === toComparableName(name),
  );
  return duplicate ? { name: t('subjects.errors.nameTaken', { name: duplicate.name }) } : {};
}

function validateWindow(subject, { subjectExams, t, formatter }) {
  const { windowStart, windowEnd } = subject;
  const errors = {};
  for (const field of listLateWindowFields(subject, subjectExams)) {
    const date = formatter.formatDayAndMonth(getLastExamDate(subjectExams));
    errors[field] = t('subjects.errors.afterLastExam', { date });
  }
  if (windowStart !== null && windowEnd !== null && windowStart > windowEnd) {
    const date = formatter.formatDayAndMonth(windowEnd);
    errors.windowStart = t('subjects.errors.startAfterEnd', { date });
  }
  return errors;
}

/**
 * Returns a message for each invalid field of `subject`, by field name. `context` is
 * `{ subjects, subjectExams, t, formatter }`.
 */
export function validateSubject(subject, context) {
  return { ...validateName(subject, context), ...validateWindow(subject, context) };
}
