import { toAvailabilityDraft } from '../services/availability/availabilityDraft';
import { addExceptions } from '../services/availability/exceptions';
import {
  TODAY,
  buildExam,
  buildSession,
  buildSubject,
  buildTimer,
  buildWeekdaySlots,
} from '../test/builders/records';
import { createLoadedStore } from '../test/createLoadedStore';
import { formatter } from '../test/textContext';
import { findById } from '../utils/records';

const THURSDAY = '2027-04-15';
const FRIDAY = '2027-04-16';

async function loadState(collections) {
  const data = {
    subjects: [buildSubject()],
    exams: [buildExam()],
    availabilitySlots: buildWeekdaySlots(),
    ...collections,
  };
  const { store } = await createLoadedStore({ data });
  return store.getState;
}

async function loadPlannedState(collections) {
  const getState = await loadState(collections);
  getState().replan({});
  return getState;
}

function listStartTimes({ sessions }, date) {
  return sessions.filter((session) => session.date === date).map(({ startTime }) => startTime);
}

function blockTime(state, busyDates) {
  return state.replanWithExceptions(addExceptions(state.availabilityExceptions, busyDates));
}

describe('replanWithExceptions', () => {
  it('removes the sessions of a day off', async () => {
    const getState = await loadPlannedState();

    blockTime(getState(), { dates: [THURSDAY], times: null });

    expect(listStartTimes(getState(), THURSDAY)).toEqual([]);
  });

  it('reports the minutes lost', async () => {
    const getState = await loadPlannedState();

    const report = blockTime(getState(), { dates: [THURSDAY], times: null });

    expect(report.summary.changeMinutes).toBe(-90);
  });

  it('plans around busy time on each of its dates', async () => {
    const getState = await loadPlannedState();
    const dates = [THURSDAY, FRIDAY];

    blockTime(getState(), { dates, times: { startTime: '09:00', endTime: '18:00' } });

    expect(dates.map((date) => listStartTimes(getState(), date))).toEqual([['18:00'], ['18:00']]);
  });

  it('reports a locked session that remains on a day off', async () => {
    const sessions = [buildSession({ date: THURSDAY, locked: true })];
    const getState = await loadPlannedState({ sessions });

    const report = blockTime(getState(), { dates: [THURSDAY], times: null });

    expect(report.unavailableSessions).toEqual(sessions);
  });

  it('is undone in one step', async () => {
    const getState = await loadPlannedState();
    const { sessions, availabilityExceptions, planSettings } = getState();
    blockTime(getState(), { dates: [THURSDAY], times: null });

    getState().undoLastChange();

    expect(getState()).toMatchObject({ sessions, availabilityExceptions, planSettings });
  });
});

describe('a session that has started', () => {
  const session = buildSession({ startTime: '11:30' });

  it.each([
    ['skipped', 'on a day off', {}, null],
    ['skipped', 'in busy time', {}, { startTime: '12:00', endTime: '14:00' }],
    ['planned', 'outside busy time', {}, { startTime: '13:00', endTime: '14:00' }],
    ['planned', 'when it is locked', { sessions: [{ ...session, locked: true }] }, null],
    ['planned', 'while it is timed', { timer: buildTimer({ sessionId: session.id }) }, null],
  ])('is %s %s', async (expectedStatus, _, collections, times) => {
    const getState = await loadState({ sessions: [session], ...collections });

    blockTime(getState(), { dates: [TODAY], times });

    expect(findById(getState().sessions, session.id).status).toBe(expectedStatus);
  });

  it.each([
    ['the menu of the day', (state) => state.replanWithExceptions([])],
    [
      'Availability',
      (state) => state.saveAvailability({ ...toAvailabilityDraft(state), exceptions: [] }),
    ],
  ])('is restored when the day off is cancelled in %s', async (_, cancelDayOff) => {
    const getState = await loadState({ sessions: [session] });
    blockTime(getState(), { dates: [TODAY], times: null });

    cancelDayOff(getState());

    expect(findById(getState().sessions, session.id)).toEqual(session);
  });

  it('is restored after a restart', async () => {
    const getPreviousState = await loadState({ sessions: [session] });
    blockTime(getPreviousState(), { dates: [TODAY], times: null });
    const { sessions, availabilityExceptions } = getPreviousState();
    const getState = await loadState({ sessions, availabilityExceptions });

    getState().replanWithExceptions([]);

    expect(findById(getState().sessions, session.id)).toEqual(session);
  });

  it('stays skipped after a cancelled day off when the learner skipped it', async () => {
    const getState = await loadState({ sessions: [{ ...session, status: 'skipped' }] });
    blockTime(getState(), { dates: [TODAY], times: null });

    getState().replanWithExceptions([]);

    expect(findById(getState().sessions, session.id).status).toBe('skipped');
  });

  it('stays done after a cancelled day off when it was ticked meanwhile', async () => {
    const getState = await loadState({ sessions: [session] });
    blockTime(getState(), { dates: [TODAY], times: null });
    getState().setSessionDone(session.id, true);

    getState().replanWithExceptions([]);

    expect(findById(getState().sessions, session.id).status).toBe('done');
  });
});

describe('startFromNow', () => {
  it('names the new times', async () => {
    const getState = await loadPlannedState();

    getState().startFromNow(formatter);

    expect(getState().toast.message).toBe('2 sessions moved to 12:00 and 12:55 and locked');
  });

  it('offers Undo', async () => {
    const getState = await loadPlannedState();

    getState().startFromNow(formatter);

    expect(getState().toast.hasUndo).toBe(true);
  });

  it('is retained by regeneration', async () => {
    const getState = await loadPlannedState();
    getState().startFromNow(formatter);

    getState().replan({});

    expect(listStartTimes(getState(), TODAY).slice(0, 2)).toEqual(['12:00', '12:55']);
  });
});
