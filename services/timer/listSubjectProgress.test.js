import { buildLog, buildSession, buildSubject } from '../../test/builders/records';
import { listSubjectProgress } from './listSubjectProgress';

function getMathsProgress({ sessions = [], logs = [] }) {
  return listSubjectProgress({ subjects: [buildSubject()], sessions, logs })[0];
}

it('totals only the logs of the subject', () => {
  const logs = [
    buildLog({ minutes: 20 }),
    buildLog({ minutes: 5 }),
    buildLog({ subjectId: 'art' }),
  ];

  expect(getMathsProgress({ logs }).loggedMinutes).toBe(25);
});

it('leaves skipped sessions out of the planned time', () => {
  const sessions = ['planned', 'done', 'skipped'].map((status) =>
    buildSession({ status, minutes: 30 }),
  );

  expect(getMathsProgress({ sessions }).plannedMinutes).toBe(60);
});

it('counts a session ticked done with no log apart from the logged time', () => {
  const sessions = [buildSession({ status: 'done', minutes: 30 })];

  expect(getMathsProgress({ sessions })).toMatchObject({
    loggedMinutes: 0,
    unloggedDoneMinutes: 30,
  });
});

it('counts a done session that has a log only by that log', () => {
  const session = buildSession({ status: 'done', minutes: 30 });
  const logs = [buildLog({ sessionId: session.id, minutes: 25 })];

  expect(getMathsProgress({ sessions: [session], logs })).toMatchObject({
    loggedMinutes: 25,
    unloggedDoneMinutes: 0,
  });
});
