import { addMinutes } from 'date-fns/addMinutes';

import { NOW, buildLog, buildSession, buildTimer } from '../../test/builders/records';
import { buildPausedTimer, buildRunningTimer } from '../../test/builders/timer';
import { getPlannedEndInstant } from './getPlannedEndInstant';

const session = buildSession({ minutes: 45 });
const link = { sessionId: session.id };
const data = { timer: buildTimer(link), sessions: [session], logs: [] };

it('is the planned length after the start', () => {
  expect(getPlannedEndInstant(data)).toEqual(addMinutes(NOW, 45));
});

it('subtracts the time counted before a pause', () => {
  const timer = buildRunningTimer(10, link);

  expect(getPlannedEndInstant({ ...data, timer })).toEqual(addMinutes(NOW, 35));
});

it('subtracts the earlier logs of the session', () => {
  const logs = [buildLog({ ...link, minutes: 20 }), buildLog({ minutes: 5 })];

  expect(getPlannedEndInstant({ ...data, logs })).toEqual(addMinutes(NOW, 25));
});

it.each([
  ['there is no timer', { timer: null }],
  ['the timer is paused', { timer: buildPausedTimer(10, link) }],
  ['the timer has no session', { timer: buildTimer() }],
  ['the timer was resumed after the planned length', { timer: buildRunningTimer(45, link) }],
  ['the session has been deleted', { sessions: [] }],
  ['the session is done', { sessions: [{ ...session, status: 'done' }] }],
])('is null when %s', (_, overrides) => {
  expect(getPlannedEndInstant({ ...data, ...overrides })).toBeNull();
});
