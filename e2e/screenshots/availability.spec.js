import { expect, test } from '@playwright/test';

import { createDemoData } from '../../dev/sampleData/createDemoData';
import { addExceptions } from '../../services/availability/exceptions';
import { MAX_EXCEPTION_COUNT, MAX_OVERRIDE_COUNT } from '../../services/limits';
import { NOW, TODAY, buildException, buildOverride, buildSlot } from '../../test/builders/records';
import { WEEKDAYS, addDaysToDate, listDates } from '../../utils/dates';
import { addMinutesToTime } from '../../utils/times';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { tapButton, tapControl } from '../support/userActions';

const TYPICAL_DATA = {
  availabilitySlots: [
    ...createDemoData(NOW).availabilitySlots.filter(({ weekday }) => weekday !== 7),
    buildSlot({ weekday: 6, startTime: '14:00', endTime: '16:00' }),
  ],
  availabilityExceptions: addExceptions(
    ['2027-04-02', '2027-04-17', ...listDates('2027-05-01', '2027-05-03')].map(buildException),
    { dates: ['2027-04-15', '2027-04-22'], times: { startTime: '22:00', endTime: '06:00' } },
  ),
  availabilityOverrides: [buildOverride({ name: 'Study leave' })],
};

function listAlternateDates(count) {
  return Array.from({ length: count }, (_, index) => addDaysToDate(TODAY, 2 * index));
}

const DENSE_DATA = {
  availabilitySlots: WEEKDAYS.flatMap((weekday) =>
    ['06:00', '09:15', '13:00', '17:30', '21:30'].map((startTime) =>
      buildSlot({ weekday, startTime, endTime: addMinutesToTime(startTime, 90) }),
    ),
  ),
  availabilityExceptions: listAlternateDates(MAX_EXCEPTION_COUNT).map(buildException),
  availabilityOverrides: listAlternateDates(MAX_OVERRIDE_COUNT).map((date) =>
    buildOverride({ startDate: date, endDate: date }),
  ),
};

function openAvailability(page, data) {
  return openApp(page, { path: '/availability', data });
}

test('empty week', async ({ page }) => {
  await openAvailability(page);
  await captureScreen(page, 'availability-empty');

  await tapControl(page, 'checkbox', 'Evenings');
  await captureScreen(page, 'availability-preset');

  await tapButton(page, 'Show night hours');
  await captureScreen(page, 'availability-night');

  await tapButton(page, 'Back');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await captureScreen(page, 'availability-discard');
});

test('usual week and days off', async ({ page }) => {
  await openAvailability(page, TYPICAL_DATA);
  await captureScreen(page, 'availability-grid');

  await page.getByText('Plan starts').scrollIntoViewIfNeeded();
  await captureScreen(page, 'availability-settings');

  await tapButton(page, 'Days off, holidays');
  await captureScreen(page, 'availability-dates');

  await tapButton(page, /^Not available on…/);
  await tapButton(page, 'Wednesday 21 April');
  await tapButton(page, 'Tuesday 27 April');
  await captureScreen(page, 'availability-days-off');
});

test('a busy time', async ({ page }) => {
  await openAvailability(page, TYPICAL_DATA);
  await tapButton(page, /^Thu 15 Apr, Busy/);
  await tapButton(page, 'Tuesday 20 April');
  await captureScreen(page, 'availability-busy-time');
});

test('list view', async ({ page }) => {
  await openAvailability(page, TYPICAL_DATA);
  await tapControl(page, 'radio', 'List');
  await captureScreen(page, 'availability-list');

  await tapButton(page, 'Copy to other days, from Saturday');
  await tapControl(page, 'checkbox', 'Sunday');
  await captureScreen(page, 'availability-copy');
  await tapButton(page, 'Copy to 1 day');

  await tapButton(page, 'Monday, 16:00–19:00');
  await tapButton(page, 'To, 19:00');
  await tapControl(page, 'radio', 'Hour 01');
  await tapButton(page.getByRole('dialog', { name: 'To', exact: true }), 'Done');
  await expect(page.getByRole('radio', { name: 'Hour 01' })).toBeHidden();
  await captureScreen(page, 'availability-range-overnight');
});

test('different hours', async ({ page }) => {
  await openAvailability(page, TYPICAL_DATA);
  await tapButton(page, /^Remove different hours/);
  await captureScreen(page, 'availability-override-remove');
  await tapButton(page, 'Cancel');

  await tapButton(page, /^Study leave/);
  await captureScreen(page, 'availability-override');
  await tapButton(page, 'Done');

  await tapButton(page, /^Add different hours/);
  await tapButton(page, 'Done');
  await expect(page.getByText('Choose the first day')).toBeVisible();
  await captureScreen(page, 'availability-override-required');

  await tapButton(page, /^First day/);
  await tapButton(page, 'Friday 23 April');
  await tapButton(page, /^Last day/);
  await tapButton(page, 'Friday 30 April');
  await expect(page.getByText(/^These days partly overlap/)).toBeVisible();
  await captureScreen(page, 'availability-override-overlap');

  await tapButton(page, /^Last day/);
  await tapButton(page, 'Saturday 24 April');
  await captureScreen(page, 'availability-override-nested');
});

test.describe('with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('crowded week and full lists', async ({ page }) => {
    await openAvailability(page, DENSE_DATA);
    await captureScreen(page, 'availability-crowded-grid');

    await tapControl(page, 'radio', 'List');
    await captureScreen(page, 'availability-crowded-list');

    await tapButton(page, /^Add different hours/);
    await captureScreen(page, 'availability-override-limit');

    await tapButton(page, /^Not available on…/);
    await tapButton(page, 'Wednesday, April 14');
    await captureScreen(page, 'availability-days-off-limit');
  });
});
