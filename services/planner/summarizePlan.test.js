import { buildPlanInput, buildSubjectsWithExams } from '../../test/builders/planner';
import { buildSession } from '../../test/builders/records';
import { summarizePlan } from './summarizePlan';

const season = buildSubjectsWithExams({ name: 'Maths' }, { name: 'Art' }, { name: 'French' });
const [maths, art] = season.subjects;

function summarizeSessions(sessions, previousSessions = []) {
  return summarizePlan(buildPlanInput({ ...season, sessions }), previousSessions);
}

it('totals only the sessions that are still to be studied', () => {
  const summary = summarizeSessions([
    buildSession({ date: '2027-04-12' }),
    buildSession({ status: 'done' }),
    buildSession({ status: 'skipped' }),
    buildSession(),
    buildSession({ startTime: '18:00', minutes: 30 }),
  ]);

  expect(summary).toMatchObject({ sessionCount: 2, totalMinutes: 75, dayCount: 1 });
});

it('counts a session that replaces another as one change', () => {
  const keptSession = buildSession({ date: '2027-04-14' });

  const summary = summarizeSessions(
    [keptSession, buildSession({ subjectId: 'art' })],
    [keptSession, buildSession()],
  );

  expect(summary).toMatchObject({ keptCount: 1, changedCount: 1, changeMinutes: 0 });
});

it('gives the studied time, planned time and change of each subject that has any', () => {
  const doneSession = buildSession({ date: '2027-04-12', status: 'done', minutes: 60 });

  const { subjectTotals } = summarizeSessions(
    [doneSession, buildSession({ subjectId: 'art', minutes: 30 })],
    [doneSession, buildSession()],
  );

  expect(subjectTotals).toEqual([
    { subject: maths, studiedMinutes: 60, upcomingMinutes: 0, changeMinutes: -45 },
    { subject: art, studiedMinutes: 0, upcomingMinutes: 30, changeMinutes: 30 },
  ]);
});
