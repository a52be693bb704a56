import { NOW, buildAppData, buildExam, buildLog, buildSession } from '../../test/builders/records';
import { getProgressByExamId, getSubjectTotals } from './examProgress';

const EXAMS = [
  buildExam({ id: 'first', date: '2027-04-20', startTime: '09:00' }),
  buildExam({ id: 'second', date: '2027-04-27' }),
];

const getMathsTotals = (data) => getSubjectTotals(buildAppData(data), 'maths', NOW);

it('splits a partly timed session into studied and planned time', () => {
  const totals = getMathsTotals({
    sessions: [buildSession({ id: 'session', minutes: 45 })],
    logs: [buildLog({ sessionId: 'session', minutes: 10 })],
  });

  expect(totals).toEqual({ studiedMinutes: 10, plannedMinutes: 35 });
});

it('does not count a missed session as still planned', () => {
  const totals = getMathsTotals({ sessions: [buildSession({ startTime: '09:00' })] });

  expect(totals.plannedMinutes).toBe(0);
});

it('counts studied time from the start of the season', () => {
  const data = buildAppData({
    exams: EXAMS,
    sessions: ['2027-03-01', '2027-04-02'].map((date) => buildSession({ date, status: 'done' })),
    planSettings: { seasonStart: '2027-04-01' },
  });

  expect(getSubjectTotals(data, 'maths', NOW).studiedMinutes).toBe(45);
  expect(getProgressByExamId(data, NOW).get('first').studiedMinutes).toBe(45);
});

it('counts each session toward the exam that follows it', () => {
  const sessions = [
    buildSession({ date: '2027-04-20', startTime: '08:00', minutes: 30 }),
    buildSession({ date: '2027-04-20', startTime: '17:00', minutes: 45 }),
  ];

  const progress = getProgressByExamId(buildAppData({ exams: EXAMS, sessions }), NOW);

  expect([...progress.values()]).toMatchObject([{ plannedMinutes: 30 }, { plannedMinutes: 45 }]);
});
