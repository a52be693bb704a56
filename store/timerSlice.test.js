import { addMinutes } from 'date-fns/addMinutes';

import { NOW, buildExam, buildSession, buildSubject, buildTopic } from '../test/builders/records';
import { buildPausedTimer, buildRunningTimer } from '../test/builders/timer';
import { VERSION_1_DATA, createVersion1Storage } from '../test/builders/version1';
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

it('asks for the real time after the clock is set back by less than the run', async () => {
  const { store } = await createLoadedStore({ data: { subjects, timer: buildRunningTimer(0) } });
  jest.setSystemTime(addMinutes(NOW, 30));
  store.getState().checkTimerClock();

  jest.setSystemTime(addMinutes(NOW, 10));
  store.getState().checkTimerClock();

  expect(store.getState().stopTimer()).toMatchObject({ outcome: 'clockRegressed', minutes: 30 });
});

it.each([
  ['paused', null, 12],
  ['running', addMinutes(NOW, -5).toISOString(), 17],
])('carries on a %s timer of format version 1', async (_, resumedAt, expectedMinutes) => {
  const timer = { ...VERSION_1_DATA.timer, resumedAt };
  const { store } = await createLoadedStore({
    storage: createVersion1Storage({ ...VERSION_1_DATA, timer }),
  });

  expect(store.getState().stopTimer()).toMatchObject({
    outcome: 'saved',
    minutes: expectedMinutes,
  });
});

describe('"How did it go?" after a run through two sessions', () => {
  const topics = [buildTopic(), buildTopic({ title: 'Vectors', sortIndex: 1 })];

  async function stopAfterBothSessions({ firstNote = null } = {}) {
    const sessions = [
      buildSession({ id: 'first', startTime: '12:00', note: firstNote }),
      buildSession({ id: 'second', startTime: '12:55' }),
    ];
    const data = { subjects, exams: [buildExam()], topics, sessions };
    const { getState } = (await createLoadedStore({ data })).store;
    getState().startTimer({ subjectId: 'maths', sessionId: 'first' });
    jest.setSystemTime(addMinutes(NOW, 101));
    getState().stopTimer();
    return getState;
  }

  it('asks about the topics of both', async () => {
    const getState = await stopAfterBothSessions();

    expect(getState().sessionReviewRequest.topics).toEqual(topics);
  });

  it.each([
    [null, 'Got to question 5'],
    ['Bring a ruler', 'Bring a ruler'],
  ])('leaves a first session with the note %j as %j', async (firstNote, expectedNote) => {
    const getState = await stopAfterBothSessions({ firstNote });

    getState().saveSessionReview(['first', 'second'], { topics, note: 'Got to question 5' });

    expect(getState().sessions).toMatchObject([
      { note: expectedNote },
      { note: 'Got to question 5' },
    ]);
  });
});
