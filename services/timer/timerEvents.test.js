import { addMinutes } from 'date-fns/addMinutes';

import { NOW, buildLog, buildSession, buildTimer } from '../../test/builders/records';
import { buildPausedTimer, buildRunningTimer } from '../../test/builders/timer';
import { MS_PER_MINUTE } from '../../utils/times';
import { listTimerEvents } from './timerEvents';

const session = buildSession({ minutes: 45 });
const link = { sessionId: session.id };
const rhythm = { studyMinutes: 25, breakMinutes: 5 };

/** Returns each event's type and its minutes after NOW. */
function listEvents({ now = NOW, ...overrides }) {
  const data = { timer: buildTimer(link), sessions: [session], logs: [], ...overrides };
  return listTimerEvents(data, { since: NOW, now }).map(
    ({ type, fireAt }) => `${type} ${(fireAt - NOW) / MS_PER_MINUTE}`,
  );
}

describe('the planned end', () => {
  it('is the planned length after the start', () => {
    expect(listEvents({})).toEqual(['plannedEnd 45']);
  });

  it('subtracts the time counted before a pause', () => {
    expect(listEvents({ timer: buildRunningTimer(10, link) })).toEqual(['plannedEnd 35']);
  });

  it('subtracts the earlier logs of the session', () => {
    const logs = [buildLog({ ...link, minutes: 20 }), buildLog({ minutes: 5 })];

    expect(listEvents({ logs })).toEqual(['plannedEnd 25']);
  });

  it.each([
    ['there is no timer', { timer: null }],
    ['the timer is paused', { timer: buildPausedTimer(10, { ...link, rhythm }) }],
    ['the timer has no session', { timer: buildTimer() }],
    ['the timer was resumed after the planned length', { timer: buildRunningTimer(45, link) }],
    ['the session has been deleted', { sessions: [] }],
    ['the session is done', { sessions: [{ ...session, status: 'done' }] }],
  ])('is absent when %s', (_, overrides) => {
    expect(listEvents(overrides)).toEqual([]);
  });
});

describe('with a 25/5 rhythm', () => {
  const timer = buildTimer({ ...link, rhythm });

  it('lists the next four events, with the planned end delayed by the break', () => {
    expect(listEvents({ timer })).toEqual([
      'breakStart 25',
      'breakEnd 30',
      'plannedEnd 50',
      'breakStart 55',
    ]);
  });

  it('gives only the planned end when a break starts with it', () => {
    const events = listEvents({ timer, sessions: [{ ...session, minutes: 50 }] });

    expect(events).toEqual(['breakStart 25', 'breakEnd 30', 'plannedEnd 55', 'breakEnd 60']);
  });

  it('lists past events in addition to the next four', () => {
    const events = listEvents({ timer: buildTimer({ rhythm }), now: addMinutes(NOW, 26) });

    expect(events).toEqual([
      'breakStart 25',
      'breakEnd 30',
      'breakStart 55',
      'breakEnd 60',
      'breakStart 85',
    ]);
  });
});
