import { findById, indexById, sortByStart } from '../../utils/records';
import { findNextSession } from '../sessions/sessionQueries';
import { getRemainingMinutes } from '../progress/sessionCompletion';
import { partitionSubjects } from '../subjects/partitionSubjects';

/**
 * Lists what the timer can start on, each `{ id, subject, session, isNextSession }`: today's
 * unfinished sessions in time order, then every subject as extra study, with a null `session` and
 * the finished subjects last. A planned session on a later day is included when its id is
 * `requestedId`.
 */
export function listTimerTargets({ subjects, exams, sessions, wallClock, requestedId }) {
  const unfinishedSessions = sortByStart(
    sessions.filter(
      ({ id, date, status }) =>
        status === 'planned' &&
        (date === wallClock.date || (date > wallClock.date && id === requestedId)),
    ),
  );
  const nextSession = findNextSession(unfinishedSessions, wallClock);
  const subjectsById = indexById(subjects);

  const sessionTargets = unfinishedSessions.map((session) => ({
    id: session.id,
    subject: subjectsById.get(session.subjectId),
    session,
    isNextSession: session === nextSession && session.date === wallClock.date,
  }));
  const { activeSubjects, finishedSubjects } = partitionSubjects({ subjects, exams }, wallClock);
  const subjectTargets = [...activeSubjects, ...finishedSubjects].map((subject) => ({
    id: subject.id,
    subject,
    session: null,
    isNextSession: false,
  }));

  return [...sessionTargets, ...subjectTargets];
}

/** Returns the target with `requestedId`, else today's next session, else the first of `targets`. */
export function selectTimerTarget(targets, requestedId) {
  return (
    findById(targets, requestedId) ?? targets.find((target) => target.isNextSession) ?? targets[0]
  );
}

/** Returns "Today’s next session · 16:55 · 45 min", or "Today · 16:55 · 20 min left". */
export function describeTimerTarget({ session, isNextSession }, { logs, t, formatter }) {
  if (!session) return t('timer.extraStudy');

  const { formatDetails, formatDuration, formatRelativeDate, formatTime } = formatter;
  const dateText = formatRelativeDate(session.date);
  const timeText = formatTime(session.startTime);
  const remainingMinutes = getRemainingMinutes(session, logs);

  if (remainingMinutes > 0 && remainingMinutes < session.minutes) {
    const duration = formatDuration(remainingMinutes);
    return formatDetails([dateText, timeText, t('timer.timeLeft', { duration })]);
  }
  const leadingText = isNextSession ? t('timer.nextSession') : dateText;
  return formatDetails([leadingText, timeText, formatDuration(session.minutes)]);
}
