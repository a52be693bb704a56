import { TODAY, buildSession } from '../../test/builders/records';
import { toMinuteOfDay } from '../../utils/times';
import { getSessionStatus } from './sessionStatus';

const SESSION = buildSession({ startTime: '17:00', minutes: 45 });
const NEXT_MORNING = { date: '2027-04-14', minuteOfDay: 0 };

it.each([
  ['17:44', 'planned'],
  ['17:45', 'missed'],
])('at %s reports a session that ends at 17:45 as %s', (time, expected) => {
  expect(getSessionStatus(SESSION, { date: TODAY, minuteOfDay: toMinuteOfDay(time) })).toBe(
    expected,
  );
});

it.each(['done', 'skipped'])('keeps the status %s after the end', (status) => {
  expect(getSessionStatus({ ...SESSION, status }, NEXT_MORNING)).toBe(status);
});

it('never reports the timed session as missed', () => {
  expect(getSessionStatus(SESSION, NEXT_MORNING, SESSION.id)).toBe('planned');
});
