import { addDaysToDate, getWeekday, toDateString } from '../../utils/dates';

const FRIDAY = 5;

// Subject name, paper number, days from today, start time, duration in minutes, location.
const SAMPLE_EXAM_ROWS = [
  ['Biology', 1, 9, '09:00', 105, 'Main hall'],
  ['Maths', 1, 14, '09:00', 90, 'Main hall'],
  ['Chemistry', 1, 16, '13:30', 105, 'Sports hall'],
  ['English', 1, 22, '09:00', 120, 'Main hall'],
  ['Biology', 2, 28, '13:30', 105, 'Main hall'],
  ['Maths', 2, 31, '09:00', 90, 'Main hall'],
  ['History', 1, 34, '09:00', 120, 'Room 12'],
  ['Chemistry', 2, 37, '13:30', 105, 'Sports hall'],
];

function skipWeekend(date) {
  return getWeekday(date) > FRIDAY ? skipWeekend(addDaysToDate(date, 1)) : date;
}

export function getSampleExamId(subjectName, paperNumber) {
  return `sample-${subjectName}-${paperNumber}`.toLowerCase();
}

/** Returns a school exam season on the weekdays that follow `now`. */
export function listSampleExams(now) {
  return SAMPLE_EXAM_ROWS.map(
    ([subjectName, paperNumber, dayOffset, startTime, durationMin, location]) => ({
      subjectName,
      title: `${subjectName} Paper ${paperNumber}`,
      date: skipWeekend(addDaysToDate(toDateString(now), dayOffset)),
      startTime,
      durationMin,
      location,
      externalRef: getSampleExamId(subjectName, paperNumber),
    }),
  );
}
