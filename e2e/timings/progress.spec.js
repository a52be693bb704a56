// A benchmark, not a test: it prints how long the progress screens take and sets no threshold.
import { test } from '@playwright/test';

import { buildLargeHistory } from '../../test/builders/largeHistory';
import { toDateString } from '../../utils/dates';
import { openApp } from '../support/openApp';
import { getControl } from '../support/userActions';
import { matchLabel, matchText, measureTap } from './measureResponse';

const HISTORY_SIZES = [
  { subjectCount: 10, recordCount: 300 },
  { subjectCount: 50, recordCount: 7999 },
];

// Step name, the role and name of the control to tap, and what is then drawn.
const STEPS = [
  ['Open the Timer tab', 'tab', 'Timer', matchText('Progress')],
  ['Open the season', 'button', /^Last 7 days/, matchLabel('Previous week')],
  [null, 'button', 'Back', `//body[not(.${matchLabel('Previous week')})]`],
  ['Open History', 'button', 'History', matchText('Ticked')],
  [null, 'button', 'Back', `//body[not(.${matchText('Ticked')})]`],
  ['Start', 'button', 'Start', matchLabel('Pause')],
];

for (const size of HISTORY_SIZES) {
  test(`response times with ${size.recordCount} sessions and logs`, async ({ page }) => {
    test.setTimeout(0);
    const data = buildLargeHistory({ ...size, today: toDateString(new Date()) });
    await openApp(page, { path: '/settings', data, now: null });

    const durations = {};
    for (const [stepName, role, name, xpath] of STEPS) {
      const durationMs = await measureTap(page, getControl(page, role, name), xpath);
      if (stepName) durations[stepName] = durationMs;
    }
    console.table(durations);
  });
}
