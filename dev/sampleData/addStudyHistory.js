import { generatePlan } from '../../services/planner/generatePlan';
import { hashPlanInput } from '../../services/planner/hashPlanInput';
import { hasSessionEnded } from '../../services/sessions/sessionStatus';
import { storeSessionTopics } from '../../services/topics/storeSessionTopics';
import { parseDateString } from '../../utils/dates';
import { findById } from '../../utils/records';
import { toInstant, toWallClock } from '../../utils/times';

// Of the sessions that have ended, every seventh has no log, and every ninth was skipped unless its
// subject has a target, which would then fall short.
const SKIPPED_INTERVAL = 9;
const UNTIMED_INTERVAL = 7;
const MISSED_SESSION_COUNT = 2;

function toLog({ id, subjectId, date, startTime, minutes }) {
  const startedAt = toInstant(date, startTime).toISOString();
  return { id: `log-${id}`, subjectId, sessionId: id, startedAt, minutes };
}

/** Returns `data.sessions` as they stand at `wallClock`, in a plan made at `generatedAt`. */
function markEndedSessions(data, generatedAt, wallClock) {
  const { subjects, sessions } = data;
  const sessionIds = sessions.map(({ id }) => id);
  const sessionsWithTopics = storeSessionTopics(data, sessionIds, generatedAt).sessions;
  const missedSessions = sessions
    .filter(({ date }) => date < wallClock.date)
    .slice(-MISSED_SESSION_COUNT);

  return sessions.map((session, index) => {
    if (!hasSessionEnded(session, wallClock) || missedSessions.includes(session)) return session;
    const hasTarget = findById(subjects, session.subjectId).targetMinutes !== null;
    if (!hasTarget && (index + 1) % SKIPPED_INTERVAL === 0) {
      return { ...session, status: 'skipped' };
    }
    const completionSource = (index + 1) % UNTIMED_INTERVAL === 0 ? 'manual' : 'logs';
    return { ...sessionsWithTopics[index], status: 'done', completionSource };
  });
}

/** Returns `data` with a plan generated on its `planStart` and followed, mostly, until `now`. */
export function addStudyHistory(data, now) {
  const generatedAt = parseDateString(data.planSettings.planStart);
  const { newSessions } = generatePlan({ ...data, strategy: 'balanced', now: generatedAt });
  const plannedSessions = newSessions.map((session, index) => ({
    id: `session-${index}`,
    ...session,
  }));
  const plannedData = { ...data, sessions: plannedSessions };
  const sessions = markEndedSessions(plannedData, generatedAt, toWallClock(now));
  const timedSessions = sessions.filter(({ completionSource }) => completionSource === 'logs');

  return {
    ...data,
    sessions,
    logs: timedSessions.map(toLog),
    planSettings: {
      ...data.planSettings,
      generatedAt: generatedAt.toISOString(),
      inputHash: hashPlanInput(data),
    },
  };
}
