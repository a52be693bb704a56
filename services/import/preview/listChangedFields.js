import { normalizeText } from './textMatching';

const UPDATABLE_FIELDS = ['date', 'startTime', 'durationMin', 'location'];

function getComparableValue(exam, field) {
  return field === 'location' ? normalizeText(exam.location ?? '') : exam[field];
}

/** Returns the fields in which `row` has a new value. A value that `row` lacks is no change. */
export function listChangedFields(row, savedExam) {
  return UPDATABLE_FIELDS.filter(
    (field) =>
      row[field] !== null &&
      getComparableValue(row, field) !== getComparableValue(savedExam, field),
  );
}
