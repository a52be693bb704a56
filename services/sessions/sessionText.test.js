import { buildSession } from '../../test/builders/records';
import { formatter, t } from '../../test/textContext';
import { summarizeSessions } from './agenda';
import { describeDayTotals } from './sessionText';

function describeDay(statuses, { isPast = false } = {}) {
  const summary = summarizeSessions(statuses.map((status) => buildSession({ status })));
  return describeDayTotals(summary, { isPast, t, formatter });
}

it.each([
  [['planned', 'planned'], '1 h 30 min'],
  [['done', 'planned', 'planned'], '1 of 3 · 1 h 30 min left'],
  [['done', 'done'], 'All done · 1 h 30 min'],
  [['done', 'skipped', 'planned'], '1 of 3 · 45 min left'],
  [['done', 'skipped'], '1 of 2 done'],
  [['skipped'], null],
])('describes a day with the sessions %j as %j', (statuses, expectedText) => {
  expect(describeDay(statuses)).toBe(expectedText);
});

it('gives no time left for a past day', () => {
  expect(describeDay(['done', 'planned'], { isPast: true })).toBe('1 of 2 done');
});
