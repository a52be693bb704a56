import { findById, sortByStart } from '../../utils/records';
import { getRangeMinutes } from '../../utils/timeRanges';
import { MINUTES_PER_DAY, toTimeString, toWallClock } from '../../utils/times';
import { getDayAvailability } from '../availability/dayAvailability';
import { getExamRange } from '../exams/examSchedule';
import { clipRanges, listActiveSessionsOn, listOpenRanges } from '../sessions/openRanges';
import { findTargetExam } from '../sessions/sessionQueries';

/** A session must end by midnight, and before the exam that it prepares for. */
function getLatestEndMinute(session, dayExams) {
  const targetExam = findTargetExam(session, dayExams);
  return targetExam?.startTime ? getExamRange(targetExam).startMinute : MINUTES_PER_DAY;
}

/** The moved sessions follow the timed one, which is taken to run for its length from its start. */
function getFirstMinute({ timer, sessions, planSettings }, wallClock) {
  const timedSession = findById(sessions, timer?.sessionId);
  const timerStart = timedSession && toWallClock(new Date(timer.startedAt));
  if (timerStart?.date !== wallClock.date) return wallClock.minuteOfDay;
  const endMinute = Math.max(wallClock.minuteOfDay, timerStart.minuteOfDay + timedSession.minutes);
  return endMinute + planSettings.breakMin;
}

function packSessions(movableSessions, day) {
  const fixedSessions = day.sessions.filter((session) => !movableSessions.includes(session));
  let openRanges = listOpenRanges([day.remainingRange], { ...day, sessions: fixedSessions });
  const packedSessions = [];

  for (const session of movableSessions) {
    const range = openRanges.find((candidate) => getRangeMinutes(candidate) >= session.minutes);
    const endMinute = range ? range.startMinute + session.minutes : Infinity;
    if (endMinute > getLatestEndMinute(session, day.exams)) {
      // `session` keeps its time, which the others must now avoid.
      const otherSessions = movableSessions.filter((other) => other !== session);
      return packSessions(otherSessions, day);
    }
    packedSessions.push({ ...session, startTime: toTimeString(range.startMinute), locked: true });
    openRanges = listOpenRanges(clipRanges(openRanges, endMinute), {
      ...day,
      sessions: packedSessions,
    });
  }
  return packedSessions;
}

/**
 * Schedules today's planned and missed sessions one after another from `wallClock`, in their order,
 * a break apart and clear of exams and busy time. Returns those whose start changes, locked. The
 * timed session and those that do not fit keep their times. `data` holds the store's collections.
 */
export function moveSessionsToNow(data, wallClock) {
  const sessions = sortByStart(listActiveSessionsOn(data.sessions, wallClock.date));
  const movableSessions = sessions.filter(
    ({ id, status }) => status === 'planned' && id !== data.timer?.sessionId,
  );
  const packedSessions = packSessions(movableSessions, {
    sessions,
    exams: data.exams.filter((exam) => exam.date === wallClock.date),
    busyRanges: getDayAvailability(data, wallClock.date).busyRanges,
    breakMin: data.planSettings.breakMin,
    remainingRange: { startMinute: getFirstMinute(data, wallClock), endMinute: MINUTES_PER_DAY },
  });

  return packedSessions.filter(
    ({ id, startTime }) => startTime !== findById(sessions, id).startTime,
  );
}
