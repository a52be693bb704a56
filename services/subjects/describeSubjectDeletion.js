import { sumMinutes } from '../../utils/records';

/** Returns the learner's text for what is removed together with the subject `subjectId`. */
export function describeSubjectDeletion({
  subjectId,
  exams,
  topics,
  sessions,
  logs,
  timer,
  t,
  formatter,
}) {
  const belongsToSubject = (record) => record.subjectId === subjectId;
  const examCount = exams.filter(belongsToSubject).length;
  const topicCount = topics.filter(belongsToSubject).length;
  const sessionCount = sessions.filter(belongsToSubject).length;
  const loggedMinutes = sumMinutes(logs.filter(belongsToSubject));

  const recordTexts = [
    examCount > 0 && t('common.examCount', { count: examCount }),
    topicCount > 0 && t('topics.count', { count: topicCount }),
    sessionCount > 0 && t('common.sessionCount', { count: sessionCount }),
    loggedMinutes > 0 &&
      t('subjects.deletion.loggedTime', { duration: formatter.formatDuration(loggedMinutes) }),
  ].filter(Boolean);

  const sentences = [
    recordTexts.length > 0
      ? t('subjects.deletion.records', { records: formatter.formatList(recordTexts) })
      : t('subjects.deletion.noRecords'),
  ];
  if (timer && belongsToSubject(timer)) sentences.push(t('subjects.deletion.timer'));
  return sentences.join(' ');
}
