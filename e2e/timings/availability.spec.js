// A benchmark, not a test: it prints how long each step takes to render and sets no threshold.
import { test } from '@playwright/test';

import { addExceptions } from '../../services/availability/exceptions';
import { buildWeekdaySlots } from '../../test/builders/records';
import { addDaysToDate, listDates, toDateString } from '../../utils/dates';
import { openApp } from '../support/openApp';
import { getControl, openTab } from '../support/userActions';
import { matchLabel, matchText, measureTap } from './measureResponse';

const NIGHT_SHIFT = { startTime: '22:00', endTime: '06:00' };

for (const shiftCount of [30, 300]) {
  test(`Availability with ${shiftCount} night shifts`, async ({ page }) => {
    const today = toDateString(new Date());
    const dates = listDates(today, addDaysToDate(today, shiftCount - 1));
    const data = {
      availabilitySlots: buildWeekdaySlots(),
      availabilityExceptions: addExceptions([], { dates, times: NIGHT_SHIFT }, today),
    };
    await openApp(page, { data, now: null });
    await openTab(page, 'Settings');
    const measureButton = (name, xpath) =>
      measureTap(page, getControl(page, 'button', name), xpath);

    console.table({
      'Open Availability': await measureButton(/^Availability/, matchLabel('Week grid')),
      'Show night hours': await measureButton('Show night hours', matchText('24:00')),
      'Add a busy time': await measureButton(/^Add a busy time/, matchLabel('Next month')),
    });
  });
}
