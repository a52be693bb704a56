import { listCountedSessions } from '../services/progress/subjectProgress';
import { listStudyEntries } from '../services/progress/studiedMinutes';
import { isInSeason } from '../services/seasons/seasons';
import { memoizeLast } from '../utils/memoizeLast';

const getStudyEntries = memoizeLast((sessions, logs) => listStudyEntries({ sessions, logs }));

const getSeasonRecords = memoizeLast((subjects, sessions, logs, seasonStart) => ({
  subjects,
  countedSessions: listCountedSessions({ sessions, seasonStart }),
  entries: getStudyEntries(sessions, logs).filter(({ date }) => isInSeason(date, seasonStart)),
}));

/** Returns the `listStudyEntries` of every season. All callers share it until it changes. */
export function selectStudyEntries({ sessions, logs }) {
  return getStudyEntries(sessions, logs);
}

/** Returns the season's input for `sumProgressBySubject`. All callers share it until it changes. */
export function selectSeasonRecords({ subjects, sessions, logs, planSettings }) {
  return getSeasonRecords(subjects, sessions, logs, planSettings.seasonStart);
}
