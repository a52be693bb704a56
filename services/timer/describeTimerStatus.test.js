import { buildSession } from '../../test/builders/records';
import { formatter, t } from '../../test/textContext';
import { describeTimerStatus } from './describeTimerStatus';

const input = {
  isRunning: true,
  session: buildSession({ minutes: 45 }),
  studiedMinutes: 0,
  t,
  formatter,
};

it.each([
  ['below 80%', { studiedMinutes: 27 }, 'Counts as done in 9 min'],
  ['at 80%', { studiedMinutes: 36 }, 'Counts as done'],
  ['at the planned length', { studiedMinutes: 45 }, 'Planned time reached'],
  [
    'whose session was ticked done',
    { session: buildSession({ status: 'done' }) },
    'Counts as done',
  ],
  ['with no session', { session: null }, 'Extra study'],
  ['that is paused', { isRunning: false }, 'Paused'],
])('describes a timer %s', (_, overrides, expectedLabel) => {
  expect(describeTimerStatus({ ...input, ...overrides }).label).toBe(expectedLabel);
});
