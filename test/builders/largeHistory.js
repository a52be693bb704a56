import { addDaysToDate } from '../../utils/dates';
import { toTimeString } from '../../utils/times';
import { SUBJECT_COLORS } from '../../theme/colors';
import { TODAY, buildAppData, buildSession, buildSubject } from './records';
import { buildLogAt } from './timer';

const SESSIONS_PER_DAY = 8;
const FIRST_START_MINUTE = 540;
const START_INTERVAL_MINUTES = 55;

/**
 * Data with `recordCount` done sessions that end the day before `today`, each with a log. Every
 * second one is ticked and only partly logged.
 */
export function buildLargeHistory({ subjectCount, recordCount, today = TODAY }) {
  const subjects = Array.from({ length: subjectCount }, (_, sortIndex) =>
    buildSubject({
      name: `Subject ${sortIndex + 1}`,
      sortIndex,
      colour: SUBJECT_COLORS[sortIndex % SUBJECT_COLORS.length].light,
    }),
  );
  const sessions = Array.from({ length: recordCount }, (_, index) =>
    buildSession({
      subjectId: subjects[index % subjectCount].id,
      date: addDaysToDate(today, Math.floor((index - recordCount) / SESSIONS_PER_DAY)),
      startTime: toTimeString(
        FIRST_START_MINUTE + (index % SESSIONS_PER_DAY) * START_INTERVAL_MINUTES,
      ),
      status: 'done',
      completionSource: index % 2 === 0 ? 'logs' : 'manual',
    }),
  );
  const logs = sessions.map(({ id, subjectId, date, startTime, completionSource }) =>
    buildLogAt(date, startTime, {
      subjectId,
      sessionId: id,
      minutes: completionSource === 'logs' ? 40 : 10,
    }),
  );
  return buildAppData({ subjects, sessions, logs });
}
