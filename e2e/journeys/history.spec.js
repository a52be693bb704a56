import { expect, test } from '@playwright/test';

import { TODAY, buildSubject } from '../../test/builders/records';
import { buildLogAt } from '../../test/builders/timer';
import { addDaysToDate, listDates } from '../../utils/dates';
import { openApp } from '../support/openApp';

test('History scrolls through several pages to its oldest log', async ({ page }) => {
  const logs = listDates(addDaysToDate(TODAY, -150), TODAY).map((date, index) =>
    buildLogAt(date, index === 0 ? '06:30' : '09:00'),
  );
  await openApp(page, { path: '/history', data: { subjects: [buildSubject()], logs } });
  await page.getByText('30 min from 09:00').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('30 min from 06:30')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
