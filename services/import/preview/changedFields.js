import { normalizeText } from './textMatching';

const UPDATABLE_FIELDS = ['date', 'startTime', 'durationMin', 'location'];
const NOON = '12:00';

function getPeriod(time) {
  return time < NOON ? 'am' : 'pm';
}

function isSameValue(row, savedExam, field) {
  if (row[field] === savedExam[field]) return true;
  if (savedExam[field] === null) return false;
  if (field === 'location')
    return normalizeText(row.location) === normalizeText(savedExam.location);
  // A file that says only "AM" agrees with any time of the morning.
  return field === 'startTime' && row.period === getPeriod(savedExam.startTime);
}

/** Returns the fields in which `row` has a new value. A value that `row` lacks is no change. */
export function listChangedFields(row, savedExam) {
  return UPDATABLE_FIELDS.filter(
    (field) => row[field] !== null && !isSameValue(row, savedExam, field),
  );
}
