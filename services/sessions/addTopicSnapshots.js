import { isJsonEqual } from '../../utils/isJsonEqual';
import { indexById, upsertRecords } from '../../utils/records';
import { toWallClock } from '../../utils/times';
import { createShownTopicsLookup } from '../topics/createShownTopicsLookup';
import { hasSessionEnded } from './sessionStatus';

const ASSIGNMENT_COLLECTIONS = ['topics', 'exams', 'sessions', 'logs', 'planSettings'];

/** Returns a function from a session to its snapshot. Only subjects with `topics` have any. */
function createSnapshotLookup(data, topics, wallClock) {
  const today = wallClock.date;
  const getShownTopicIds = createShownTopicsLookup(data, today);
  const subjectIds = new Set(topics.map((topic) => topic.subjectId));
  const previousSessionsById = indexById(
    data.sessions.filter(({ date, subjectId }) => date <= today && subjectIds.has(subjectId)),
  );

  return (session) => {
    const previous = previousSessionsById.get(session.id);
    if (previous?.date !== session.date || previous.subjectId !== session.subjectId) {
      return undefined;
    }
    const { status, topicIds, topicSnapshot } = previous;
    if (status !== 'planned' || topicIds) return topicSnapshot;
    return {
      topicIds: topicSnapshot?.isFinal ? topicSnapshot.topicIds : getShownTopicIds(previous),
      isFinal: hasSessionEnded(session, wallClock),
    };
  };
}

/**
 * Returns `changes` to `data`, extended so that each automatically assigned session of today or
 * earlier has a `topicSnapshot` of the topics that it showed before them. The snapshot `isFinal`
 * once the session has ended. A session that changes its date or subject loses it.
 */
export function addTopicSnapshots(data, changes, now) {
  const { topics, sessions } = { ...data, ...changes };
  const affectsAssignment = ASSIGNMENT_COLLECTIONS.some((name) => name in changes);
  if (topics.length === 0 || !affectsAssignment) return changes;

  const getSnapshot = createSnapshotLookup(data, topics, toWallClock(now));
  const changedSessions = [];
  for (const session of sessions) {
    const topicSnapshot = getSnapshot(session);
    const isUnchanged = isJsonEqual(topicSnapshot, session.topicSnapshot);
    if (!isUnchanged) changedSessions.push({ ...session, topicSnapshot });
  }
  if (changedSessions.length === 0) return changes;
  return { ...changes, sessions: upsertRecords(sessions, changedSessions) };
}
