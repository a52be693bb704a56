import { countCharacters } from '../../utils/text';
import { EXAM_MINUTES_RANGE, MAX_EXAM_TITLE_LENGTH, MAX_LOCATION_LENGTH } from '../limits';

const DIGITS_PATTERN = /^\d+$/;

function validateTitle(title, t) {
  if (title === '') return { title: t('exams.errors.titleRequired') };
  if (countCharacters(title) <= MAX_EXAM_TITLE_LENGTH) return {};
  return { title: t('exams.errors.titleTooLong', { max: MAX_EXAM_TITLE_LENGTH }) };
}

function validateDate(date, { savedDate, today, t }) {
  if (date === null) return { date: t('exams.errors.dateRequired') };
  if (date >= today || date === savedDate) return {};
  return { date: t('exams.errors.dateInPast') };
}

function validateDuration(durationText, t) {
  const { min, max } = EXAM_MINUTES_RANGE;
  const minutes = Number(durationText);
  const isInRange = DIGITS_PATTERN.test(durationText) && minutes >= min && minutes <= max;
  if (durationText === '' || isInRange) return {};
  return { durationMin: t('exams.errors.durationInvalid', { min, max }) };
}

function validateLocation(location, t) {
  if (countCharacters(location) <= MAX_LOCATION_LENGTH) return {};
  return { location: t('exams.errors.locationTooLong', { max: MAX_LOCATION_LENGTH }) };
}

/**
 * Returns a message for each invalid field of the form `values`, by field name. `savedDate` is the
 * exam's date before the edit, or null; it is accepted even when it is before `today`.
 */
export function validateExamForm(values, { savedDate, today, t }) {
  return {
    ...validateTitle(values.title.trim(), t),
    ...validateDate(values.date, { savedDate, today, t }),
    ...validateDuration(values.durationMin.trim(), t),
    ...validateLocation(values.location.trim(), t),
  };
}
