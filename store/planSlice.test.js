import { hasPlan } from '../services/planner/planStatus';
import { buildPlannableData, buildSubjectsWithExams } from '../test/builders/planner';
import { buildSession, buildTimer } from '../test/builders/records';
import { createLoadedStore } from '../test/createLoadedStore';
import { formatter } from '../test/textContext';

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

describe('skipAndReplan', () => {
  async function skipMissedSession(overrides) {
    const store = await createPlannableStore({ sessions: [missedSession], ...overrides });
    store.getState().skipAndReplan([missedSession.id], formatter);
    return store;
  }

  it('skips the sessions', async () => {
    const store = await skipMissedSession();

    expect(store.getState().sessions).toContainEqual({ ...missedSession, status: 'skipped' });
  });

  it('replans with balanced without changing the pick', async () => {
    const store = await skipMissedSession({ planSettings: { strategy: 'examFocus' } });

    expect(hasArtSession(store)).toBe(true);
    expect(store.getState().planSettings.strategy).toBe('examFocus');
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
