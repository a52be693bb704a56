import { addDaysToDate } from '../../../utils/dates';
import { findById, sumMinutes } from '../../../utils/records';
import { isExamUpcoming } from '../../exams/examSchedule';
import { getLocalStart } from '../../progress/logTimes';
import { generatePlan } from '../generatePlan';
import { listPlanSubjects } from '../planSubjects';
import { isAfterExam } from '../retainedSessions';
import { createTimeline } from '../timeline';
import { findLowShareWarning } from './findLowShareWarning';

/** Most severe first. */
export const WARNING_CODES = ['noSession', 'shortTarget', 'lowShare'];

// A done session this close to an exam was its final review. It reaches from Friday to Monday.
const FINAL_REVIEW_DAYS = 3;

/** Returns a predicate for the sessions that started at or after the instant `generatedAt`. */
function createPlanMembershipPredicate(generatedAt) {
  const { date, startTime } = getLocalStart(generatedAt);
  return (session) =>
    session.date > date || (session.date === date && session.startTime >= startTime);
}

/** Study done before the plan was generated counts only as a final review. */
function hasSessionBefore(exam, creditedSessions, isInPlan) {
  const sessions = creditedSessions.filter((session) => !isAfterExam(session, exam));
  if (sessions.some((session) => session.status === 'planned' || isInPlan(session))) return true;
  const reviewDate = addDaysToDate(exam.date, -FINAL_REVIEW_DAYS);
  return sessions.some((session) => session.date >= reviewDate);
}

/** No fix helps an exam on its own day, so it is reported only if `subject` was never planned. */
function findExamWarning(subject, wallClock, isInPlan) {
  const wasPlanned = subject.studiedMinutes > 0 || subject.hasMissedSession;
  const exams = subject.exams
    .filter((exam) => (wasPlanned ? exam.date > wallClock.date : isExamUpcoming(exam, wallClock)))
    .filter((exam) => !hasSessionBefore(exam, subject.creditedSessions, isInPlan));
  return exams.length > 0 ? { code: 'noSession', subjectId: subject.id, exams } : null;
}

/** A target is reported until the day before the last exam of `subject`. */
function findTargetWarning(subject, wallClock) {
  const { id, exams, targetMinutes, creditedMinutes, sessionMinutes } = subject;
  if (targetMinutes === null || exams.at(-1).date === wallClock.date) return null;
  const minutes = targetMinutes - creditedMinutes;
  return minutes >= sessionMinutes ? { code: 'shortTarget', subjectId: id, minutes } : null;
}

/**
 * Returns the faults of the plan in `input.sessions`, without running the planner:
 *
 * - `{ code: 'noSession', subjectId, exams }`: the plan has no session before these exams.
 * - `{ code: 'shortTarget', subjectId, minutes }`: a target falls short by a session or more.
 * - `{ code: 'lowShare', subjectId }`: targets leave little time to a subject without one.
 */
export function listPlanWarnings(input) {
  const timeline = createTimeline(input.now);
  const subjects = listPlanSubjects(input, input.sessions, timeline);
  const isInPlan = createPlanMembershipPredicate(input.planSettings.generatedAt ?? input.now);

  return [
    ...subjects.map((subject) => findExamWarning(subject, timeline.wallClock, isInPlan)),
    ...subjects.map((subject) => findTargetWarning(subject, timeline.wallClock)),
    ...subjects.map((subject) => findLowShareWarning(subject, subjects, timeline)),
  ].filter(Boolean);
}

/** Returns whether a warning is a target shortfall that ticking `missedSessions` would resolve. */
export function isMissedShortfall({ code, subjectId, minutes }, { subjects, missedSessions }) {
  if (code !== 'shortTarget') return false;
  const subjectSessions = missedSessions.filter((session) => session.subjectId === subjectId);
  return minutes - sumMinutes(subjectSessions) < findById(subjects, subjectId).sessionMinutes;
}

/** Returns the result of `generatePlan` with the `warnings` that the plan would have. */
export function previewPlan(input) {
  const plan = generatePlan(input);
  const sessions = [...plan.retainedSessions, ...plan.newSessions];
  const planSettings = { ...input.planSettings, generatedAt: input.now.toISOString() };
  return { ...plan, warnings: listPlanWarnings({ ...input, sessions, planSettings }) };
}
