import { getPeriod } from './periodStartTimes';
import { normalizeText } from './textMatching';

const UPDATABLE_FIELDS = ['date', 'startTime', 'durationMin', 'location'];

function isSameValue(row, savedExam, field) {
  if (row[field] === savedExam[field]) return true;
  if (savedExam[field] === null) return false;
  if (field === 'location')
    return normalizeText(row.location) === normalizeText(savedExam.location);
  // "AM" agrees with a morning time of the exam's own, but not with a replaced earlier answer.
  return (
    field === 'startTime' &&
    row.period === getPeriod(savedExam.startTime) &&
    !savedExam.hasPeriodStartTime
  );
}

/** Returns the fields in which `row` has a new value. A value that `row` lacks is no change. */
export function listChangedFields(row, savedExam) {
  return UPDATABLE_FIELDS.filter(
    (field) => row[field] !== null && !isSameValue(row, savedExam, field),
  );
}
