import { indexById, sumMinutes } from '../../utils/records';
import { describeExamCountdown, getExamName } from '../exams/examText';
import { createFormatter } from '../formatting/createFormatter';
import { findTargetExam } from '../sessions/sessionQueries';
import { describeTopics } from '../topics/topicText';

function getSubjectName(session, subjectsById) {
  return subjectsById.get(session.subjectId).name;
}

/**
 * Returns the `context` that a reminder's `createContent` takes. `getTopicLookup(data, today)` is
 * called only for content that names a session's topics.
 */
export function createContentContext(data, { today, locale, t, getTopicLookup }) {
  const getTopics = (session) => getTopicLookup(data, today).getSessionTopics(session).topics;
  return {
    subjectsById: indexById(data.subjects),
    exams: data.exams,
    getTopicText: (session) => describeTopics(getTopics(session), t),
    t,
    formatter: createFormatter({ t, locale, today }),
  };
}

// Each function below returns a notification's `{ title, body, url }`, where a press opens `url`.

/** Lists the sessions of `date`: "Today: Biology 16:55 (Enzymes), Maths 17:50". */
export function createDailyContent(
  date,
  daySessions,
  { subjectsById, getTopicText, t, formatter },
) {
  const sessionTexts = daySessions.map((session) => {
    const text = `${getSubjectName(session, subjectsById)} ${formatter.formatTime(session.startTime)}`;
    const topicText = getTopicText(session);
    return topicText ? `${text} (${topicText})` : text;
  });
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
export function createSessionContent(session, { subjectsById, exams, getTopicText, t, formatter }) {
  const nextExam = findTargetExam(session, exams);
  return {
    title: t('reminders.sessionTitle', {
      subject: getSubjectName(session, subjectsById),
      time: formatter.formatTime(session.startTime),
    }),
    body: formatter.formatDetails([
      getTopicText(session),
      formatter.formatDuration(session.minutes),
      nextExam && describeExamCountdown(nextExam, session.date, t),
    ]),
    url: `/timer?sessionId=${encodeURIComponent(session.id)}`,
  };
}

/** Gives each of the `exams` on `date` a line with its time and location. */
export function createExamEveContent(date, exams, { subjectsById, t, formatter }) {
  const examTexts = exams.map((exam) =>
    formatter.formatDetails([
      getExamName(exam, subjectsById.get(exam.subjectId)),
      exam.startTime && formatter.formatTime(exam.startTime),
      exam.location,
    ]),
  );
  return {
    title: t('reminders.examEveTitle', { count: exams.length }),
    body: examTexts.join('\n'),
    url: `/?date=${date}`,
  };
}
