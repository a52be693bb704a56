import { listCountedSessions } from '../services/progress/listSubjectProgress';
import { listStudyEntries } from '../services/progress/studiedMinutes';
import { memoizeLast } from '../utils/memoizeLast';

const getSeasonRecords = memoizeLast((subjects, sessions, logs, seasonStart) => ({
  subjects,
  countedSessions: listCountedSessions({ sessions, seasonStart }),
  entries: listStudyEntries({ sessions, logs, seasonStart }),
}));

/** Returns the season's input for `sumProgressBySubject`. All callers share it until it changes. */
export function selectSeasonRecords({ subjects, sessions, logs, planSettings }) {
  return getSeasonRecords(subjects, sessions, logs, planSettings.seasonStart);
}
