import { buildAppData, buildExam, buildSession } from '../../test/builders/records';
import { getProgressByExamId, getSubjectTotals } from './examProgress';

const EXAMS = [
  buildExam({ id: 'first', date: '2027-04-20', startTime: '09:00' }),
  buildExam({ id: 'second', date: '2027-04-27' }),
];

const getMathsTotals = (data) => getSubjectTotals(buildAppData(data), 'maths');

it('counts done, missed and upcoming sessions as planned time', () => {
  const sessions = [
    buildSession({ date: '2027-04-01', status: 'done' }),
    buildSession({ date: '2027-04-02' }),
    buildSession({ date: '2027-04-20' }),
  ];

  expect(getMathsTotals({ sessions }).plannedMinutes).toBe(135);
});

it('does not count a skipped session as planned time', () => {
  const sessions = [buildSession({ status: 'skipped' })];

  expect(getMathsTotals({ sessions }).plannedMinutes).toBe(0);
});

describe('studied time before seasonStart', () => {
  const data = buildAppData({
    exams: EXAMS,
    sessions: ['2027-03-01', '2027-04-02'].map((date) => buildSession({ date, status: 'done' })),
    planSettings: { seasonStart: '2027-04-01' },
  });

  it('does not count toward its subject', () => {
    expect(getSubjectTotals(data, 'maths').studiedMinutes).toBe(45);
  });

  it('does not count toward an exam', () => {
    expect(getProgressByExamId(data).get('first').studiedMinutes).toBe(45);
  });
});

it('counts each session toward the exam that follows it', () => {
  const sessions = [
    buildSession({ date: '2027-04-20', startTime: '08:00', minutes: 30 }),
    buildSession({ date: '2027-04-20', startTime: '17:00', minutes: 45 }),
  ];

  const progress = getProgressByExamId(buildAppData({ exams: EXAMS, sessions }));

  expect([...progress.values()]).toMatchObject([{ plannedMinutes: 30 }, { plannedMinutes: 45 }]);
});
