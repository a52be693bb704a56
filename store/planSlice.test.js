import { isPlanOutOfDate } from '../services/planner/hashPlanInput';
import { hasPlan } from '../services/planner/planStatus';
import { buildPlannableData, buildSubjectsWithExams } from '../test/builders/planner';
import { buildException, buildSession, buildTimer } from '../test/builders/records';
import { createLoadedStore } from '../test/createLoadedStore';

const PAST_LAST_EXAM = { id: 'deleted', date: '2027-01-15' };

const missedSession = buildSession({ date: '2027-04-12' });

/** Exam focus gives every session of this season to Maths; Balanced shares them with Art. */
async function createPlannableStore(overrides) {
  const season = buildSubjectsWithExams({ name: 'Maths' }, { name: 'Art' });
  const { store } = await createLoadedStore({
    data: buildPlannableData({ ...season, ...overrides }),
  });
  return store;
}

function hasArtSession(store) {
  return store.getState().sessions.some((session) => session.subjectId === 'art');
}

describe('replacePlan', () => {
  it('uses the default strategy when given none', async () => {
    const store = await createPlannableStore();

    store.getState().replacePlan({ strategy: null });

    expect(hasArtSession(store)).toBe(true);
  });

  it('does not store a strategy that was not picked', async () => {
    const store = await createPlannableStore();

    store.getState().replacePlan({ strategy: 'balanced' });

    expect(store.getState().planSettings.strategy).toBeNull();
  });

  it('stores a picked strategy', async () => {
    const store = await createPlannableStore();

    store.getState().replacePlan({ strategy: 'examFocus', isStrategyPicked: true });

    expect(store.getState().planSettings.strategy).toBe('examFocus');
  });

  it('stores the last exam, which ends an offer of a new season', async () => {
    const store = await createPlannableStore({ planSettings: { lastExam: PAST_LAST_EXAM } });

    store.getState().replacePlan({});

    expect(store.getState().planSettings).toMatchObject({
      seasonStart: null,
      lastExam: { date: '2027-04-27' },
    });
  });

  it('reports a new season instead of an update', async () => {
    const store = await createPlannableStore({ sessions: [buildSession({ date: '2027-01-12' })] });

    const report = store.getState().replacePlan({ seasonStart: '2027-01-16' });

    expect(report.kind).toBe('season');
  });

  it('keeps every record when nothing has changed', async () => {
    const store = await createPlannableStore();
    store.getState().replacePlan({});
    const { sessions } = store.getState();

    store.getState().replacePlan({});

    expect(store.getState().sessions).toEqual(sessions);
  });

  it('retains a session outside the free time while it is being timed', async () => {
    const session = buildSession({ startTime: '14:00' });
    const timer = buildTimer({ sessionId: session.id });
    const store = await createPlannableStore({ sessions: [session], timer });

    store.getState().replacePlan({ strategy: 'balanced' });

    expect(store.getState().sessions).toContainEqual(session);
  });

  it('records no plan when no session fits', async () => {
    const store = await createPlannableStore({ planSettings: { maxDailyMin: 30 } });

    store.getState().replacePlan({ strategy: 'balanced' });

    expect(hasPlan(store.getState())).toBe(false);
  });
});

describe('replan', () => {
  const availabilityExceptions = [buildException('2027-04-14')];

  it('updates an out-of-date plan', async () => {
    const store = await createPlannableStore({ planSettings: { inputHash: 'outdated' } });

    store.getState().replan({ availabilityExceptions });

    expect(isPlanOutOfDate(store.getState())).toBe(false);
  });

  it('reports that the plan was out of date', async () => {
    const store = await createPlannableStore({ planSettings: { inputHash: 'outdated' } });

    const report = store.getState().replan({ availabilityExceptions });

    expect(report.wasOutOfDate).toBe(true);
  });

  it('leaves the plan out of date while a new season has not been offered', async () => {
    const store = await createPlannableStore({
      planSettings: { inputHash: 'outdated', lastExam: PAST_LAST_EXAM },
    });

    store.getState().replan({ availabilityExceptions });

    expect(isPlanOutOfDate(store.getState())).toBe(true);
  });

  it('leaves a new season to be offered later', async () => {
    const store = await createPlannableStore({ planSettings: { lastExam: PAST_LAST_EXAM } });

    store.getState().replan({ availabilityExceptions });

    expect(store.getState().planSettings.lastExam).toEqual(PAST_LAST_EXAM);
  });
});

describe('skipAndReplan', () => {
  async function skipMissedSession(overrides) {
    const store = await createPlannableStore({ sessions: [missedSession], ...overrides });
    store.getState().skipAndReplan([missedSession.id]);
    return store;
  }

  it('skips the sessions', async () => {
    const store = await skipMissedSession();

    expect(store.getState().sessions).toContainEqual({ ...missedSession, status: 'skipped' });
  });

  it('replans with the picked strategy', async () => {
    const store = await skipMissedSession({ planSettings: { strategy: 'examFocus' } });

    const plannedSessions = store.getState().sessions.filter(({ status }) => status === 'planned');
    expect(new Set(plannedSessions.map(({ subjectId }) => subjectId))).toEqual(new Set(['maths']));
  });

  it('is undone in one step', async () => {
    const store = await skipMissedSession();

    store.getState().undoLastChange();

    expect(store.getState().sessions).toEqual([missedSession]);
  });

  it('keeps future sessions while generation is blocked', async () => {
    const futureSession = buildSession();

    const store = await skipMissedSession({
      sessions: [missedSession, futureSession],
      availabilitySlots: [],
    });

    expect(store.getState().sessions).toContainEqual(futureSession);
  });
});
