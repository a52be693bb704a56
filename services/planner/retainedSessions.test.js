import { buildPlanInput } from '../../test/builders/planner';
import {
  TODAY,
  buildExam,
  buildException,
  buildLog,
  buildSession,
  buildWeekdaySlots,
} from '../../test/builders/records';
import { generateTestPlan } from '../../test/planQueries';
import { listObsoleteSessions, listUnavailableSessions } from './retainedSessions';

describe('regeneration', () => {
  it.each([
    ['locked', { locked: true }],
    ['done', { status: 'done' }],
    ['skipped', { status: 'skipped' }],
    ['missed', { date: '2027-04-12' }],
    ['started', { startTime: '11:59' }],
  ])('retains a %s session', (_, fields) => {
    const sessions = [buildSession(fields)];

    expect(generateTestPlan({ sessions }).retainedSessions).toEqual(sessions);
  });

  it('retains a future session that is being timed', () => {
    const session = buildSession();

    const plan = generateTestPlan({ sessions: [session], timedSessionId: session.id });

    expect(plan.retainedSessions).toEqual([session]);
  });

  it('retains a future session that has logged time', () => {
    const session = buildSession();
    const logs = [buildLog({ sessionId: session.id, minutes: 10 })];

    expect(generateTestPlan({ sessions: [session], logs }).retainedSessions).toEqual([session]);
  });

  it('replaces an unlocked, planned session that has not started', () => {
    expect(generateTestPlan({ sessions: [buildSession()] }).retainedSessions).toEqual([]);
  });

  it('leaves a break on each side of a retained session', () => {
    const plan = generateTestPlan({
      sessions: [buildSession({ startTime: '17:50', locked: true })],
      availabilitySlots: buildWeekdaySlots({ endTime: '19:30' }),
    });

    expect(plan.getStartTimes(TODAY)).toEqual(['18:45']);
  });

  it('counts a retained session towards the daily maximum', () => {
    const sessions = [buildSession({ startTime: '08:00', minutes: 120, status: 'done' })];

    expect(generateTestPlan({ sessions }).getStartTimes(TODAY)).toEqual(['17:00']);
  });

  it.each([
    ['missed', 'planned'],
    ['skipped', 'skipped'],
  ])('does not count a %s session that has passed towards the daily maximum', (_, status) => {
    const sessions = [buildSession({ startTime: '08:00', minutes: 180, status })];

    expect(generateTestPlan({ sessions }).getStartTimes(TODAY)).toEqual(['17:00', '17:55']);
  });
});

describe('listObsoleteSessions', () => {
  const exams = [
    buildExam({ date: '2027-04-15' }),
    buildExam({ date: '2027-04-20', startTime: '09:00' }),
  ];

  it.each([
    ['the day after the last exam', { date: '2027-04-21' }],
    ['the evening of the last exam', { date: '2027-04-20' }],
  ])('includes a locked session on %s', (_, fields) => {
    const sessions = [buildSession({ locked: true, ...fields })];

    expect(listObsoleteSessions(buildPlanInput({ exams, sessions }))).toEqual(sessions);
  });

  it.each([
    ['lies between two exams', { date: '2027-04-16' }],
    ['is just before the last exam', { date: '2027-04-20', startTime: '07:00' }],
    ['is done', { status: 'done' }],
    ['is unlocked', { locked: false }],
    ['belongs to a subject with no exam', { subjectId: 'art' }],
  ])('excludes a session that %s', (_, fields) => {
    const sessions = [buildSession({ date: '2027-04-21', locked: true, ...fields })];

    expect(listObsoleteSessions(buildPlanInput({ exams, sessions }))).toEqual([]);
  });
});

describe('listUnavailableSessions', () => {
  const sessions = [buildSession({ locked: true })];
  const listWithException = (times) =>
    listUnavailableSessions(
      buildPlanInput({
        sessions,
        availabilityExceptions: [{ ...buildException(TODAY), ...times }],
      }),
    );

  it('includes a locked session on a day off', () => {
    expect(listWithException()).toEqual(sessions);
  });

  it.each([
    ['includes', '11:30', 1],
    ['excludes', '11:15', 0],
  ])('at 12:00 %s a locked session of 45 minutes from %s', (_, startTime, expectedCount) => {
    const input = buildPlanInput({
      sessions: [buildSession({ startTime, locked: true })],
      availabilityExceptions: [buildException(TODAY)],
    });

    expect(listUnavailableSessions(input)).toHaveLength(expectedCount);
  });

  it('includes a locked session that overlaps busy time', () => {
    expect(listWithException({ startTime: '17:30', endTime: '20:00' })).toEqual(sessions);
  });

  it('excludes a locked session that ends as busy time starts', () => {
    expect(listWithException({ startTime: '17:45', endTime: '20:00' })).toEqual([]);
  });
});
