import { countDaysBetween } from '../../utils/dates';
import { findById, sortByStart } from '../../utils/records';
import { MINUTES_PER_DAY } from '../../utils/times';
import { getExamRange } from './examSchedule';
import { getExamName } from './examText';

// An exam lasts at most a day, so it can reach only the following date.
function isRunningAtStartOf(exam, laterExam) {
  const { endMinute } = getExamRange(exam);
  const { startMinute } = getExamRange(laterExam);
  if (exam.date === laterExam.date) return endMinute > startMinute;
  return (
    endMinute - MINUTES_PER_DAY > startMinute && countDaysBetween(exam.date, laterExam.date) === 1
  );
}

/**
 * Returns a Map from the id of each of `exams` to the exams that it overlaps, in date order. An
 * exam with no start time overlaps none.
 */
export function findExamOverlaps(exams) {
  const overlapsById = new Map(exams.map((exam) => [exam.id, []]));
  let runningExams = [];

  for (const exam of sortByStart(exams.filter(({ startTime }) => startTime !== null))) {
    runningExams = runningExams.filter((earlierExam) => isRunningAtStartOf(earlierExam, exam));
    for (const earlierExam of runningExams) {
      overlapsById.get(earlierExam.id).push(exam);
      overlapsById.get(exam.id).push(earlierExam);
    }
    runningExams.push(exam);
  }
  return overlapsById;
}

/** Returns "Overlaps Maths Paper 1 and 2 other exams", or null when `overlappingExams` is empty. */
export function describeExamOverlap(overlappingExams, subjects, t) {
  if (overlappingExams.length === 0) return null;
  const [exam] = overlappingExams;
  return t('exams.overlap', {
    title: getExamName(exam, findById(subjects, exam.subjectId)),
    count: overlappingExams.length - 1,
  });
}
