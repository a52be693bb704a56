import { groupBy } from '../../utils/collections';
import { sumMinutes } from '../../utils/records';
import { toWallClock } from '../../utils/times';
import { isExamUpcoming, sortExams } from '../exams/examSchedule';
import { getSessionStart } from '../sessions/sessionStatus';
import { listStudyEntries } from './studiedMinutes';
import { listCountedSessions } from './subjectProgress';

function doesEntryPrecedeExamEnd({ date, log, session }, exam) {
  if (date !== exam.date) return date < exam.date;
  const start = log ? toWallClock(new Date(log.startedAt)) : getSessionStart(session);
  return isExamUpcoming(exam, start);
}

/** Returns the season's `{ studiedMinutes, plannedMinutes }` for one subject. */
export function getSubjectTotals({ sessions, logs, planSettings }, subjectId) {
  const belongsToSubject = (record) => record.subjectId === subjectId;
  const records = {
    sessions: sessions.filter(belongsToSubject),
    logs: logs.filter(belongsToSubject),
    seasonStart: planSettings.seasonStart,
  };
  return {
    studiedMinutes: sumMinutes(listStudyEntries(records)),
    plannedMinutes: sumMinutes(listCountedSessions(records)),
  };
}

/** Returns those totals as a Map by exam id. Time counts toward its subject's following exam. */
export function getProgressByExamId({ exams, sessions, logs, planSettings }) {
  const records = { sessions, logs, seasonStart: planSettings.seasonStart };
  const examsBySubjectId = groupBy(sortExams(exams), (exam) => exam.subjectId);
  const progressByExamId = new Map(
    exams.map((exam) => [exam.id, { studiedMinutes: 0, plannedMinutes: 0 }]),
  );

  function addEntry(entry, fieldName) {
    const nextExam = examsBySubjectId
      .get(entry.subjectId)
      ?.find((exam) => doesEntryPrecedeExamEnd(entry, exam));
    if (nextExam) progressByExamId.get(nextExam.id)[fieldName] += entry.minutes;
  }

  for (const entry of listStudyEntries(records)) addEntry(entry, 'studiedMinutes');
  for (const session of listCountedSessions(records)) {
    const { subjectId, date, minutes } = session;
    addEntry({ subjectId, date, minutes, session }, 'plannedMinutes');
  }
  return progressByExamId;
}
