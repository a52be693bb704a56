import { buildExam, buildLog, buildSession, buildSubject } from '../../test/builders/records';
import { listStudyEntries } from './studiedMinutes';
import { listCountedSessions, omitEarlierSubjects, sumProgressBySubject } from './subjectProgress';

function getMathsProgress({ sessions = [], logs = [], seasonStart }) {
  return sumProgressBySubject({
    subjects: [buildSubject()],
    countedSessions: listCountedSessions({ sessions, seasonStart }),
    entries: listStudyEntries({ sessions, logs, seasonStart }),
  })[0];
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

it('counts a ticked session as studied, and only its log as logged', () => {
  const session = buildSession({ status: 'done', minutes: 45 });
  const logs = [buildLog({ sessionId: session.id, minutes: 10 })];

  expect(getMathsProgress({ sessions: [session], logs })).toMatchObject({
    studiedMinutes: 45,
    loggedMinutes: 10,
  });
});

it('counts nothing from before the season', () => {
  const sessions = [buildSession({ date: '2027-04-12', status: 'done' }), buildSession()];

  const progress = getMathsProgress({ sessions, logs: [buildLog()], seasonStart: '2027-04-13' });

  expect(progress).toMatchObject({ plannedMinutes: 45, studiedMinutes: 0, loggedMinutes: 0 });
});

describe('omitEarlierSubjects', () => {
  const emptyRow = { subject: buildSubject(), plannedMinutes: 0, studiedMinutes: 0 };
  const earlierExam = buildExam({ date: '2027-01-15' });
  const seasonStart = '2027-01-16';

  it('omits a subject that finished before the season', () => {
    expect(omitEarlierSubjects([emptyRow], { exams: [earlierExam], seasonStart })).toEqual([]);
  });

  it.each([
    ['no exam', emptyRow, []],
    ['a resit', emptyRow, [buildExam(), earlierExam]],
    ['time studied this season', { ...emptyRow, studiedMinutes: 30 }, [earlierExam]],
  ])('keeps a subject with %s', (_, row, exams) => {
    expect(omitEarlierSubjects([row], { exams, seasonStart })).toEqual([row]);
  });
});
