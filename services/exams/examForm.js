import { getLaterDate } from '../../utils/dates';
import { createId } from '../../utils/records';

// One digit only, so that a module code or a year is not taken for a paper number.
const PAPER_NUMBER_PATTERN = /^(.+ )(\d)$/;

function incrementPaperNumber(title) {
  const match = PAPER_NUMBER_PATTERN.exec(title);
  if (!match) return null;
  const [, prefix, paperNumber] = match;
  return `${prefix}${Number(paperNumber) + 1}`;
}

/** Returns an unsaved exam of `subject` that lacks only its date. */
export function createExamDraft(subject, t) {
  return {
    id: createId(),
    subjectId: subject.id,
    title: t('exams.editor.defaultTitle', { name: subject.name }),
    date: null,
    startTime: null,
    durationMin: null,
    location: null,
    source: 'manual',
    externalRef: null,
    code: null,
    importKey: null,
  };
}

/**
 * Returns a draft with the time, duration and location of `previousExam`. "Paper 2" follows
 * "Paper 1"; any other title is followed by the default.
 */
export function createNextExamDraft(subject, previousExam, t) {
  const { title, startTime, durationMin, location } = previousExam;
  const draft = createExamDraft(subject, t);
  return {
    ...draft,
    title: incrementPaperNumber(title) ?? draft.title,
    startTime,
    durationMin,
    location,
  };
}

/** Converts `exam` to form values, in which every text input holds a string. */
export function toExamFormValues(exam) {
  return { ...exam, durationMin: String(exam.durationMin ?? ''), location: exam.location ?? '' };
}

/** Converts form `values` that passed `validateExamForm` to an exam. */
export function parseExamFormValues(values) {
  const durationText = values.durationMin.trim();
  return {
    ...values,
    title: values.title.trim(),
    durationMin: durationText === '' ? null : Number(durationText),
    location: values.location.trim() || null,
  };
}

/** Returns the date of the exam entered last, or `today` when there is none or it has passed. */
export function getInitialCalendarDate(examsInEntryOrder, today) {
  const lastEnteredDate = examsInEntryOrder.at(-1)?.date ?? today;
  return getLaterDate(lastEnteredDate, today);
}
