import { createGroupLookup, sumBy } from '../../utils/collections';
import { getEarlierDate, getLaterDate, toDateString } from '../../utils/dates';
import { sortByStart, sumMinutes } from '../../utils/records';
import { isExamUpcoming } from '../exams/examSchedule';
import { listStudyEntries } from '../progress/studiedMinutes';
import { isInSeason } from '../seasons/seasons';
import { getSessionStatus } from '../sessions/sessionStatus';
import { getRemainingMinutes } from '../progress/sessionCompletion';
import { isAfterExam } from './retainedSessions';

const PRIORITY_WEIGHTS = { high: 3, medium: 2, low: 1 };
const TENTHS_PER_UNIT = 10;
const CREDITED_STATUSES = ['done', 'planned'];

/** Returns priority × (1 + 0.1 × (subjectCount − sortIndex − 1)) in tenths, so it is an integer. */
export function getSubjectWeight({ priority, sortIndex }, subjectCount) {
  return PRIORITY_WEIGHTS[priority] * (TENTHS_PER_UNIT + subjectCount - sortIndex - 1);
}

/** Returns a function from a subject's id to those of `records` that belong to it. */
function createSubjectLookup(records) {
  return createGroupLookup(records, (record) => record.subjectId);
}

/** Returns the first date on which `subject` could be studied, or `today` if that is earlier. */
function getStartDate({ createdAt, windowStart }, today) {
  const createdDate = toDateString(new Date(createdAt));
  const startDate = getLaterDate(windowStart ?? createdDate, createdDate);
  return getEarlierDate(startDate, today);
}

/**
 * Returns the planner's view of each subject that has an upcoming exam, in `sortIndex` order,
 * counting `sessions` in place of `input.sessions`.
 *
 * - `exams`, `examDayIndices`: its exams from today on, in start order.
 * - `firstDayIndex`, `lastDayIndex`: the inclusive ends of its study period.
 * - `creditedSessions`: its done and upcoming sessions.
 * - `hasMissedSession`: whether it missed or skipped a session this season.
 * - `studyEntries`, `studiedMinutes`: what has been studied this season.
 * - `creditedMinutes`: `studiedMinutes` and the upcoming minutes before its last exam.
 */
export function listPlanSubjects(input, sessions, { wallClock, getDayIndex }) {
  const { subjects, logs = [] } = input;
  const { seasonStart } = input.planSettings;
  const today = wallClock.date;
  const getExams = createSubjectLookup(sortByStart(input.exams));
  const isCredited = (session) =>
    CREDITED_STATUSES.includes(getSessionStatus(session, wallClock, input.timedSessionId));
  const getCreditedSessions = createSubjectLookup(sessions.filter(isCredited));
  const getStudyEntries = createSubjectLookup(listStudyEntries({ sessions, logs, seasonStart }));
  const getMissedSessions = createSubjectLookup(
    sessions.filter((session) => isInSeason(session.date, seasonStart) && !isCredited(session)),
  );
  const getSessionLogs = createGroupLookup(logs, (log) => log.sessionId);

  function sumUpcomingMinutes(creditedSessions, lastExam) {
    const upcomingSessions = creditedSessions.filter(
      (session) => session.status === 'planned' && !isAfterExam(session, lastExam),
    );
    return sumBy(upcomingSessions, (session) =>
      getRemainingMinutes(session, getSessionLogs(session.id)),
    );
  }

  function toPlanSubject(subject) {
    // An exam that ended earlier today still rules today out for its subject.
    const exams = getExams(subject.id).filter((exam) => exam.date >= today);
    const pastExams = getExams(subject.id).filter(
      ({ date }) => date < today && isInSeason(date, seasonStart),
    );
    const examDayIndices = exams.map((exam) => getDayIndex(exam.date));
    const windowEndIndex = subject.windowEnd ? getDayIndex(subject.windowEnd) : Infinity;
    const creditedSessions = getCreditedSessions(subject.id);
    const studyEntries = getStudyEntries(subject.id);
    const studiedMinutes = sumMinutes(studyEntries);

    return {
      id: subject.id,
      weight: getSubjectWeight(subject, subjects.length),
      sessionMinutes: subject.sessionMinutes,
      targetMinutes: subject.targetMinutes ?? null,
      exams,
      examDayIndices,
      seasonExamCount: pastExams.length + exams.length,
      startDate: getStartDate(subject, today),
      firstDayIndex: subject.windowStart ? getDayIndex(subject.windowStart) : 0,
      lastDayIndex: Math.min(windowEndIndex, examDayIndices.at(-1) - 1),
      creditedSessions,
      hasMissedSession: getMissedSessions(subject.id).length > 0,
      studyEntries,
      studiedMinutes,
      creditedMinutes: studiedMinutes + sumUpcomingMinutes(creditedSessions, exams.at(-1)),
    };
  }

  return subjects
    .filter((subject) => getExams(subject.id).some((exam) => isExamUpcoming(exam, wallClock)))
    .sort((first, second) => first.sortIndex - second.sortIndex)
    .map(toPlanSubject);
}

/** Returns true when `dayIndex` is in the study period of `subject` and it has no exam that day. */
export function canStudyOnDay(subject, dayIndex) {
  return (
    dayIndex >= subject.firstDayIndex &&
    dayIndex <= subject.lastDayIndex &&
    !subject.examDayIndices.includes(dayIndex)
  );
}
