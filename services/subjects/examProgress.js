import { groupBy } from '../../utils/collections';
import { sumMinutes } from '../../utils/records';
import { toMinuteOfDay, toWallClock } from '../../utils/times';
import { isExamUpcoming, sortExams } from '../exams/examSchedule';
import { hasSessionEnded } from '../sessions/sessionStatus';
import { getRemainingMinutes } from '../progress/sessionCompletion';
import { listStudyEntries } from '../progress/studiedMinutes';

/** Returns entries like those of `listStudyEntries` for the planned time that is still ahead. */
function listPlannedEntries({ sessions, logs }, now) {
  const wallClock = toWallClock(now);
  const logsBySessionId = groupBy(logs, (log) => log.sessionId);

  return sessions
    .filter((session) => session.status === 'planned' && !hasSessionEnded(session, wallClock))
    .map((session) => ({
      subjectId: session.subjectId,
      date: session.date,
      minutes: getRemainingMinutes(session, logsBySessionId.get(session.id) ?? []),
      session,
    }));
}

function isBeforeExam({ date, log, session }, exam) {
  if (date !== exam.date) return date < exam.date;
  const start = log
    ? toWallClock(new Date(log.startedAt))
    : { date, minuteOfDay: toMinuteOfDay(session.startTime) };
  return isExamUpcoming(exam, start);
}

/**
 * Returns `{ studiedMinutes, plannedMinutes }` for one subject: the time studied this season, and
 * the time still planned. No minute is in both.
 */
export function getSubjectTotals({ sessions, logs, planSettings }, subjectId, now) {
  const belongsToSubject = (record) => record.subjectId === subjectId;
  const records = {
    sessions: sessions.filter(belongsToSubject),
    logs: logs.filter(belongsToSubject),
    seasonStart: planSettings.seasonStart,
  };
  return {
    studiedMinutes: sumMinutes(listStudyEntries(records)),
    plannedMinutes: sumMinutes(listPlannedEntries(records, now)),
  };
}

/** Returns those totals as a Map by exam id. Time counts toward its subject's following exam. */
export function getProgressByExamId({ exams, sessions, logs, planSettings }, now) {
  const records = { sessions, logs, seasonStart: planSettings.seasonStart };
  const examsBySubjectId = groupBy(sortExams(exams), (exam) => exam.subjectId);
  const progressByExamId = new Map(
    exams.map((exam) => [exam.id, { studiedMinutes: 0, plannedMinutes: 0 }]),
  );

  function addEntries(entries, fieldName) {
    for (const entry of entries) {
      const nextExam = examsBySubjectId
        .get(entry.subjectId)
        ?.find((exam) => isBeforeExam(entry, exam));
      if (nextExam) progressByExamId.get(nextExam.id)[fieldName] += entry.minutes;
    }
  }

  addEntries(listStudyEntries(records), 'studiedMinutes');
  addEntries(listPlannedEntries(records, now), 'plannedMinutes');
  return progressByExamId;
}
