import { toDateString } from '../../../utils/dates';
import { memoize } from '../../../utils/memoize';
import { mapInSteps } from '../mapInSteps';
import { applyExamLimits } from './applyExamLimits';
import { getCodeKey, getSearchText, getSubjectKey, normalizeText } from './textMatching';

/**
 * A generator that returns `timetable` with each exam as an unticked preview row. It does the work
 * for each row that needs no saved data, so that `createPreview` does not block on a long file.
 */
export function* prepareTimetable(timetable, now) {
  const today = toDateString(now);
  const getCachedSubjectKey = memoize(getSubjectKey);

  function createRow(parsedExam, index) {
    // Assigning to the copy from `applyExamLimits` saves a second copy of each row.
    const row = applyExamLimits(parsedExam);
    row.id = index;
    row.status = 'new';
    row.action = null;
    row.savedExam = null;
    row.isPast = row.date < today;
    row.titleKey = normalizeText(row.title);
    row.codeKey = getCodeKey(row.code);
    row.subjectKey = row.subjectName && getCachedSubjectKey(row.subjectName);
    row.searchText = getSearchText(row);
    return row;
  }

  return {
    ...timetable,
    exams: yield* mapInSteps(timetable.exams, createRow),
    // A calendar may cancel an event by its UID alone.
    cancelledExams: yield* mapInSteps(timetable.cancelledExams, (exam, index) =>
      createRow({ ...exam, title: exam.title ?? '' }, index),
    ),
  };
}
