import { buildSubject } from '../test/builders/records';
import { buildPausedTimer, buildRunningTimer } from '../test/builders/timer';
import { createLoadedStore } from '../test/createLoadedStore';

const subjects = [buildSubject(), buildSubject({ name: 'Biology', sortIndex: 1 })];

it.each([
  ['running', buildRunningTimer(10)],
  ['paused', buildPausedTimer(10)],
])('startTimer does not replace a %s timer', async (_, timer) => {
  const { store } = await createLoadedStore({ data: { subjects, timer } });

  store.getState().startTimer({ subjectId: 'biology' });

  expect(store.getState().timer).toEqual(timer);
});

it.each(['pauseTimer', 'resumeTimer', 'stopTimer'])(
  '%s changes nothing when there is no timer',
  async (actionName) => {
    const { store } = await createLoadedStore({ data: { subjects } });
    const initialState = store.getState();

    initialState[actionName]();

    expect(store.getState()).toBe(initialState);
  },
);
