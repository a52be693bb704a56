import { areArraysEqual, groupBy } from '../../../utils/collections';
import { sortByStart } from '../../../utils/records';
import { isInSeason } from '../../seasons/seasons';
import { getSubjectTopics } from '../topicQueries';

const getSubjectId = (record) => record.subjectId;

/**
 * Returns a function from a subject's id to its input for `assignSubjectTopics`. Sessions of
 * earlier seasons are omitted, so that a new season covers every topic again.
 */
export function createInputLookup({ topics, exams, sessions, logs = [], planSettings }, today) {
  const topicsBySubjectId = groupBy(topics, getSubjectId);
  const examsBySubjectId = groupBy(exams, getSubjectId);
  const sessionsBySubjectId = groupBy(sessions, getSubjectId);
  const loggedSessionIds = new Set(logs.map((log) => log.sessionId));
  const isCounted = ({ date }) => date >= today || isInSeason(date, planSettings?.seasonStart);

  return (subjectId) => ({
    topics: getSubjectTopics(topicsBySubjectId.get(subjectId) ?? [], subjectId),
    exams: examsBySubjectId.get(subjectId) ?? [],
    sessions: sortByStart(sessionsBySubjectId.get(subjectId)?.filter(isCounted) ?? []),
    loggedSessionIds,
    today,
  });
}

/** Returns true when two inputs of one subject hold the same records for the same day. */
export function areInputsEqual(first, second) {
  return (
    first.today === second.today &&
    ['topics', 'exams', 'sessions'].every((name) => areArraysEqual(first[name], second[name])) &&
    first.sessions.every(
      ({ id }) => first.loggedSessionIds.has(id) === second.loggedSessionIds.has(id),
    )
  );
}
