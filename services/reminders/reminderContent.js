import { toDateString } from '../../utils/dates';
import { indexById, sumMinutes } from '../../utils/records';
import { describeExamCountdown, doesTitleNameSubject } from '../exams/examText';
import { createFormatter } from '../formatting/createFormatter';
import { findTargetExam } from '../sessions/sessionQueries';
import { getSessionTitle } from '../sessions/sessionText';

function getTitle(session, subjectsById) {
  return getSessionTitle({ ...session, subject: subjectsById.get(session.subjectId) });
}

/** Returns the `context` that a reminder's `createContent` takes. */
export function createContentContext({ subjects, exams }, { now, locale, t }) {
  const formatter = createFormatter({ t, locale, today: toDateString(now) });
  return { subjectsById: indexById(subjects), exams, t, formatter };
}

// Each function below returns a notification's `{ title, body, url }`, where a press opens `url`.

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

/** Gives each of the `exams` on `date` a line with its time and room. */
export function createExamEveContent(date, exams, { subjectsById, t, formatter }) {
  const examTexts = exams.map((exam) => {
    const subject = subjectsById.get(exam.subjectId);
    return formatter.formatDetails([
      !doesTitleNameSubject(exam, subject) && subject.name,
      exam.title,
      exam.startTime && formatter.formatTime(exam.startTime),
      exam.location,
    ]);
  });
  return {
    title: t('reminders.examEveTitle', { count: exams.length }),
    body: examTexts.join('\n'),
    url: `/?date=${date}`,
  };
}
