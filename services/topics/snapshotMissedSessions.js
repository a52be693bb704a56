import { parseDateString } from '../../utils/dates';
import { upsertRecords } from '../../utils/records';
import { assignTopics } from './assignTopics';

/**
 * Returns `data.sessions` with a final `topicSnapshot` on each planned session from `lastOpenedDate`
 * to the day before `today`. It holds what the plan, its reminders and its printouts showed on
 * `lastOpenedDate`, because no later assignment was shown.
 */
export function snapshotMissedSessions(data, { lastOpenedDate, today }) {
  const missedSessions = data.sessions.filter(
    ({ status, date, topicIds }) =>
      status === 'planned' && !topicIds && lastOpenedDate <= date && date < today,
  );
  if (missedSessions.length === 0) return data.sessions;

  const shownTopicIds = assignTopics({ ...data, now: parseDateString(lastOpenedDate) });
  const changedSessions = missedSessions
    .filter(({ id }) => shownTopicIds.get(id)?.length)
    .map((session) => ({
      ...session,
      topicSnapshot: { topicIds: shownTopicIds.get(session.id), isFinal: true },
    }));

  return upsertRecords(data.sessions, changedSessions);
}
