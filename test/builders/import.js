import { createTextFile } from '../../dev/standIns/createFakeFiles';
import { createKeyAssigner } from '../../services/import/importKeys';
import { createPreview } from '../../services/import/preview/createPreview';
import { prepareTimetable } from '../../services/import/preview/prepareTimetable';
import { selectInitialRows } from '../../services/import/preview/rowSelection';
import { runSteps } from '../../services/import/runSteps';
import { NOW, buildSubject } from './records';

/** An exam as `parseExamFile` returns it. The defaults equal those of `buildExam`. */
export function buildParsedExam(overrides) {
  const exam = {
    title: 'Maths Paper 1',
    subjectName: 'Maths',
    code: null,
    date: '2027-04-27',
    startTime: null,
    durationMin: null,
    location: null,
    externalRef: null,
    period: null,
    notice: null,
    source: { text: 'Maths Paper 1 · 27 April', page: null, sheet: null },
    isRepeating: false,
    isYearAssumed: false,
    unresolvedTimeZone: null,
    unreadValues: [],
    ...overrides,
  };
  return createKeyAssigner([exam], [])(exam);
}

/** The preview of one parsed exam for each of `examOverrides`, for a learner who has Maths. */
export function buildPreview(examOverrides, { subjects = [buildSubject()], exams = [] } = {}) {
  const parsedTimetable = {
    exams: examOverrides.map(buildParsedExam),
    cancelledExams: [],
    ignoredRows: [],
  };
  const timetable = runSteps(prepareTimetable(parsedTimetable, NOW));
  return createPreview({ timetable, subjects, exams, now: NOW });
}

/** The rows of `buildPreview`, with their initial actions. */
export function buildPreviewRows(examOverrides, savedData) {
  return selectInitialRows(buildPreview(examOverrides, savedData));
}

/** Returns `createExam(number)` for the numbers 1 to `count`. */
export function buildNumberedExams(count, createExam = (number) => ({ title: `Paper ${number}` })) {
  return Array.from({ length: count }, (_, index) => createExam(index + 1));
}

/** A JSON timetable as the file adapter returns it. */
export function buildTimetableFile(exams, name = 'exams.json') {
  return createTextFile(name, JSON.stringify({ exams }));
}
