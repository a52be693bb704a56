import { sumMinutes } from '../../utils/records';
import { describeExamCountdown } from '../exams/examText';
import { findTargetExam } from '../sessions/sessionQueries';
import { getSessionTitle } from '../sessions/sessionText';

function getTitle(session, subjectsById) {
  return getSessionTitle({ ...session, subject: subjectsById.get(session.subjectId) });
}

// Each export returns a notification's `{ title, body, url }`, where a press opens `url`.

/** Lists the sessions of `date`: "Today: Biology 16:55, Maths 17:50". */
export function createDailyContent(date, daySessions, { subjectsById, t, formatter }) {
  const sessionTexts = daySessions.map(
    (session) => `${getTitle(session, subjectsById)} ${formatter.formatTime(session.startTime)}`,
  );
  return {
    title: t('reminders.daily.title', {
      count: daySessions.length,
      duration: formatter.formatDuration(sumMinutes(daySessions)),
    }),
    body: t('reminders.daily.body', { sessions: sessionTexts.join(', ') }),
    url: `/?date=${date}`,
  };
}

/** Gives the start as a time of day, which stays true when Android delivers the reminder late. */
export function createSessionContent(session, { subjectsById, exams, t, formatter }) {
  const nextExam = findTargetExam(session, exams);
  return {
    title: t('reminders.sessionTitle', {
      subject: getTitle(session, subjectsById),
      time: formatter.formatTime(session.startTime),
    }),
    body: formatter.formatDetails([
      formatter.formatDuration(session.minutes),
      nextExam && describeExamCountdown(nextExam, session.date, t),
    ]),
    url: `/timer?sessionId=${encodeURIComponent(session.id)}`,
  };
}

/** Says that the timer has reached the planned length of `session`. */
export function createTimerContent(session, { subjectsById, t, formatter }) {
  return {
    title: t('reminders.timer.title', { subject: getTitle(session, subjectsById) }),
    body: t('reminders.timer.body', { duration: formatter.formatDuration(session.minutes) }),
    url: '/timer',
  };
}
