import {
  TODAY,
  buildExam,
  buildLog,
  buildSession,
  buildSubject,
} from '../../test/builders/records';
import { formatter, t } from '../../test/textContext';
import { toMinuteOfDay } from '../../utils/times';
import { describeTimerTarget, listTimerTargets, selectTimerTarget } from './timerTargets';

const subjects = [buildSubject(), buildSubject({ name: 'Biology', sortIndex: 1 })];
const firstSession = buildSession({ subjectId: 'biology', startTime: '17:00', minutes: 45 });
const secondSession = buildSession({ startTime: '18:00' });

function listTargets({
  exams = [],
  sessions = [secondSession, firstSession],
  time = '12:00',
  requestedId,
}) {
  const wallClock = { date: TODAY, minuteOfDay: toMinuteOfDay(time) };
  return listTimerTargets({ subjects, exams, sessions, wallClock, requestedId });
}

function selectTarget(options) {
  return selectTimerTarget(listTargets(options), options.requestedId);
}

describe('listTimerTargets', () => {
  it('lists today’s sessions, then every subject as extra study', () => {
    const targets = listTargets({ sessions: [firstSession] });

    expect(targets.map((target) => target.id)).toEqual([firstSession.id, 'maths', 'biology']);
  });

  it('lists sessions that were missed earlier today', () => {
    const targets = listTargets({ time: '22:00' });

    expect(targets.map((target) => target.session)).toEqual([
      firstSession,
      secondSession,
      null,
      null,
    ]);
  });

  it.each([{ status: 'done' }, { status: 'skipped' }, { date: '2027-04-14' }])(
    'does not link a session with %j',
    (overrides) => {
      const targets = listTargets({ sessions: [buildSession(overrides)] });

      expect(targets.map((target) => target.session)).toEqual([null, null]);
    },
  );
});

describe('selectTimerTarget', () => {
  it('selects a session that has started but not ended', () => {
    expect(selectTarget({ time: '17:44' }).session).toBe(firstSession);
  });

  it('selects the following session once the first has ended', () => {
    expect(selectTarget({ time: '17:45' }).session).toBe(secondSession);
  });

  it('selects the first subject when today has no session', () => {
    expect(selectTarget({ sessions: [] }).id).toBe('maths');
  });

  it('prefers a subject whose exams are not over', () => {
    const exams = [buildExam({ subjectId: 'maths', date: '2027-01-15' })];

    expect(selectTarget({ exams, sessions: [] }).id).toBe('biology');
  });

  it('selects a requested session on a later day', () => {
    const session = buildSession({ date: '2027-04-14' });

    const target = selectTarget({ sessions: [firstSession, session], requestedId: session.id });

    expect(target.session).toBe(session);
  });

  it('ignores a request for yesterday’s session', () => {
    const session = buildSession({ date: '2027-04-12' });

    const target = selectTarget({ sessions: [firstSession, session], requestedId: session.id });

    expect(target.session).toBe(firstSession);
  });

  it('selects the next session when the requested one has been deleted', () => {
    expect(selectTarget({ requestedId: 'deleted' }).session).toBe(firstSession);
  });
});

it('describes a partly logged session by the time left', () => {
  const logs = [buildLog({ subjectId: 'biology', sessionId: firstSession.id, minutes: 20 })];

  expect(describeTimerTarget(selectTarget({}), { logs, t, formatter })).toBe(
    'Today · 17:00 · 25 min left',
  );
});
