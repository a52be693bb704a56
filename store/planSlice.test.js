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

  it('does not remember its strategy as a pick', async () => {
    const store = await createPlannableStore();

    store.getState().replacePlan({ strategy: 'balanced' });

    expect(store.getState().planSettings.strategy).toBeNull();
  });

  it('remembers a picked strategy', async () => {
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

  it('reports a new season in place of an update', async () => {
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

  it('retains the session that is being timed', async () => {
    const session = buildSession();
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

  it('reports the time lost and the locked sessions left on a new day off', async () => {
    const lockedSession = buildSession({ date: '2027-04-14', locked: true });
    const store = await createPlannableStore({ sessions: [lockedSession] });
    store.getState().replacePlan({});

    const report = store.getState().replan({ availabilityExceptions });

    expect(report).toMatchObject({
      summary: { changeMinutes: -45 },
      unavailableSessions: [lockedSession],
    });
  });

  it('is undone together with its changes', async () => {
    const store = await createPlannableStore({ sessions: [missedSession] });
    store.getState().replan({ availabilityExceptions });

    store.getState().undoLastChange();

    expect(store.getState()).toMatchObject({
      sessions: [missedSession],
      availabilityExceptions: [],
    });
  });

  it('reports that it has also updated an out-of-date plan', async () => {
    const store = await createPlannableStore({ planSettings: { inputHash: 'outdated' } });

    const report = store.getState().replan({ availabilityExceptions });

    expect(report.wasOutOfDate).toBe(true);
    expect(isPlanOutOfDate(store.getState())).toBe(false);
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

    expect(hasArtSession(store)).toBe(false);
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
