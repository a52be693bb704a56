import { sumBy } from '../../utils/collections';
import { getSubjectExams } from '../exams/examSchedule';
import { isInSeason } from '../seasons/seasons';

/** Returns the sessions that count as planned time: those of the season that are not skipped. */
export function listCountedSessions({ sessions, seasonStart }) {
  return sessions.filter(
    ({ status, date }) => status !== 'skipped' && isInSeason(date, seasonStart),
  );
}

/**
 * Returns `{ subject, plannedMinutes, studiedMinutes, loggedMinutes }` for each of `subjects`, from
 * the results of `listCountedSessions` and `listStudyEntries`, or from a part of them.
 */
export function sumProgressBySubject({ subjects, countedSessions, entries }) {
  const rows = subjects.map((subject) => ({
    subject,
    plannedMinutes: 0,
    studiedMinutes: 0,
    loggedMinutes: 0,
  }));
  const rowsBySubjectId = new Map(rows.map((row) => [row.subject.id, row]));

  for (const { subjectId, minutes } of countedSessions) {
    const row = rowsBySubjectId.get(subjectId);
    if (row) row.plannedMinutes += minutes;
  }
  for (const { subjectId, minutes, log } of entries) {
    const row = rowsBySubjectId.get(subjectId);
    if (!row) continue;
    row.studiedMinutes += minutes;
    if (log) row.loggedMinutes += minutes;
  }
  return rows;
}

/** Returns `rows` without the empty ones of subjects whose exams were all in earlier seasons. */
export function omitEarlierSubjects(rows, { exams, seasonStart }) {
  return rows.filter(({ subject, plannedMinutes, studiedMinutes }) => {
    const lastExam = getSubjectExams(exams, subject.id).at(-1);
    const hasMinutes = plannedMinutes + studiedMinutes > 0;
    return hasMinutes || !lastExam || isInSeason(lastExam.date, seasonStart);
  });
}

/** Totals the `plannedMinutes` and `studiedMinutes` of `rows`. */
export function sumProgress(rows) {
  return {
    plannedMinutes: sumBy(rows, (row) => row.plannedMinutes),
    studiedMinutes: sumBy(rows, (row) => row.studiedMinutes),
  };
}
