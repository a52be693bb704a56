import {
  buildPlanInput,
  buildSessionsOn,
  buildSubjectsWithExams,
} from '../../../test/builders/planner';
import {
  TODAY,
  buildExam,
  buildLog,
  buildSession,
  buildSubject,
} from '../../../test/builders/records';
import { listDates } from '../../../utils/dates';
import { listPlanWarnings, isMissedShortfall } from './planWarnings';

const exam = buildExam({ date: '2027-04-20' });
const listWarnings = (overrides) =>
  listPlanWarnings(buildPlanInput({ exams: [exam], ...overrides }));

describe('an exam', () => {
  it.each([
    ['an earlier done session', { date: '2027-04-12', status: 'done' }],
    ['a locked session after it', { date: '2027-04-21', locked: true }],
    ['a skipped session', { status: 'skipped' }],
    ['a missed session', { startTime: '08:00' }],
  ])('is reported when it has only %s', (_, fields) => {
    expect(listWarnings({ sessions: [buildSession(fields)] })).toEqual([
      { code: 'noSession', subjectId: 'maths', exams: [exam] },
    ]);
  });

  it('is reported although a later paper of its subject has a session', () => {
    const sessions = [buildSession({ date: '2027-04-22' })];

    expect(listWarnings({ exams: [exam, buildExam()], sessions })).toMatchObject([
      { exams: [exam] },
    ]);
  });

  const doneSessions = [buildSession({ date: '2027-04-12', status: 'done' })];

  it.each([
    ['it has an upcoming session', { sessions: [buildSession()] }],
    ['it has passed', { exams: [buildExam({ date: '2027-04-01' })] }],
    [
      'its final review is done',
      { exams: [buildExam({ date: '2027-04-14' })], sessions: doneSessions },
    ],
    [
      'the sessions that the plan gave it are done',
      { sessions: doneSessions, planSettings: { generatedAt: '2027-04-01T09:00:00.000Z' } },
    ],
  ])('is not reported when %s', (_, overrides) => {
    expect(listWarnings(overrides)).toEqual([]);
  });
});

describe('a target', () => {
  const listTargetWarnings = (targetMinutes) =>
    listWarnings({
      subjects: [buildSubject({ targetMinutes })],
      sessions: [buildSession({ minutes: 60 })],
      logs: [buildLog({ minutes: 60 })],
    });

  it('is reported with the minutes that study and plan leave short', () => {
    expect(listTargetWarnings(300)).toEqual([
      { code: 'shortTarget', subjectId: 'maths', minutes: 180 },
    ]);
  });

  it('is met when less than one session is missing', () => {
    expect(listTargetWarnings(150)).toEqual([]);
  });
});

describe('a subject with one session beside a subject with twenty', () => {
  const maths = { name: 'Maths', targetMinutes: 20 * 45, examDates: ['2027-05-10'] };
  const art = { name: 'Art', examDates: ['2027-05-10'] };
  const sessions = [
    ...buildSessionsOn(listDates('2027-04-20', '2027-05-09')),
    buildSession({ subjectId: 'art' }),
  ];
  const listShareWarnings = (subjectDefinitions, overrides) =>
    listWarnings({ ...buildSubjectsWithExams(...subjectDefinitions), sessions, ...overrides });

  it('is reported when only the other has a target', () => {
    expect(listShareWarnings([maths, art])).toEqual([{ code: 'lowShare', subjectId: 'art' }]);
  });

  it.each([
    ['neither has a target', [{ ...maths, targetMinutes: null }, art]],
    ['it has a target of its own', [maths, { ...art, targetMinutes: 60 }]],
    ['its exam precedes those sessions', [maths, { ...art, examDates: ['2027-04-20'] }]],
  ])('is not reported when %s', (_, subjectDefinitions) => {
    expect(listShareWarnings(subjectDefinitions)).toEqual([]);
  });

  it('is not reported when it was studied earlier', () => {
    const logs = [buildLog({ subjectId: 'art', minutes: 120 })];

    expect(listShareWarnings([maths, art], { logs })).toEqual([]);
  });
});

describe('the day of the last exam', () => {
  const exams = [buildExam({ date: TODAY, startTime: '14:00' })];

  it.each(['done', 'skipped', 'planned'])('has no warning after an early %s session', (status) => {
    const sessions = [buildSession({ date: '2027-04-05', status })];

    expect(listWarnings({ exams, sessions })).toEqual([]);
  });

  it('has no warning for a target that fell short', () => {
    const subjects = [buildSubject({ targetMinutes: 300 })];
    const sessions = [buildSession({ date: '2027-04-12', status: 'done' })];

    expect(listWarnings({ subjects, exams, sessions })).toEqual([]);
  });

  it('has a warning for a subject that was never planned', () => {
    expect(listWarnings({ exams })).toEqual([{ code: 'noSession', subjectId: 'maths', exams }]);
  });
});

describe('isMissedShortfall', () => {
  const data = { subjects: [buildSubject()], missedSessions: [buildSession({ minutes: 45 })] };
  const shortfall = { code: 'shortTarget', subjectId: 'maths', minutes: 60 };

  it('is true for a shortfall that the missed sessions account for', () => {
    expect(isMissedShortfall(shortfall, data)).toBe(true);
  });

  it.each([
    ['a larger shortfall', { ...shortfall, minutes: 90 }],
    ['an exam with no session', { code: 'noSession', subjectId: 'maths', exams: [exam] }],
  ])('is false for %s', (_, warning) => {
    expect(isMissedShortfall(warning, data)).toBe(false);
  });
});
