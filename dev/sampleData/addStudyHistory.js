import { generatePlan } from '../../services/planner/generatePlan';
import { hashPlanInput } from '../../services/planner/hashPlanInput';
import { hasSessionEnded } from '../../services/sessions/sessionStatus';
import { storeSessionTopics } from '../../services/topics/storeSessionTopics';
import { parseDateString } from '../../utils/dates';
import { upsertRecords } from '../../utils/records';
import { toInstant, toWallClock } from '../../utils/times';

// Of the sessions that have ended, every ninth was skipped and every seventh has no log.
const SKIPPED_INTERVAL = 9;
const UNTIMED_INTERVAL = 7;
const MISSED_SESSION_COUNT = 2;

function toLog({ id, subjectId, date, startTime, minutes }) {
  const startedAt = toInstant(date, startTime).toISOString();
  return { id: `log-${id}`, subjectId, sessionId: id, startedAt, minutes };
}

function markEndedSessions(sessions, wallClock) {
  const missedSessions = sessions
    .filter(({ date }) => date < wallClock.date)
    .slice(-MISSED_SESSION_COUNT);

  return sessions.map((session, index) => {
    if (!hasSessionEnded(session, wallClock) || missedSessions.includes(session)) return session;
    if ((index + 1) % SKIPPED_INTERVAL === 0) return { ...session, status: 'skipped' };
    const completionSource = (index + 1) % UNTIMED_INTERVAL === 0 ? 'manual' : 'logs';
    return { ...session, status: 'done', completionSource };
  });
}

/** Returns `data.sessions` in which each done session has stored its topics. */
function storeStudiedTopics(data, now) {
  const doneSessions = data.sessions.filter(({ status }) => status === 'done');
  const doneIds = doneSessions.map(({ id }) => id);
  const plannedSessions = doneSessions.map((session) => ({ ...session, status: 'planned' }));
  const input = { ...data, sessions: upsertRecords(data.sessions, plannedSessions) };

  return storeSessionTopics(input, doneIds, now).sessions.map((session) =>
    doneIds.includes(session.id) ? { ...session, status: 'done' } : session,
  );
}

/** Returns `data` with a plan generated on its `planStart` and followed, mostly, until `now`. */
export function addStudyHistory(data, now) {
  const generatedAt = parseDateString(data.planSettings.planStart);
  const { newSessions } = generatePlan({ ...data, strategy: 'balanced', now: generatedAt });
  const plannedSessions = newSessions.map((session, index) => ({
    id: `session-${index}`,
    ...session,
  }));
  const markedSessions = markEndedSessions(plannedSessions, toWallClock(now));
  const sessions = storeStudiedTopics({ ...data, sessions: markedSessions }, now);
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
