import { expect, test } from '@playwright/test';

import { createDemoData } from '../../dev/sampleData/createDemoData';
import { NOW, buildSession, buildSubject, buildWeekdaySlots } from '../../test/builders/records';
import { openApp } from '../support/openApp';
import { getControl, tapButton, waitForSheetsToClose } from '../support/userActions';

test('a tap in the middle of free time adds a session at that half-hour', async ({ page }) => {
  await openApp(page, {
    data: {
      subjects: [buildSubject()],
      sessions: [buildSession()],
      availabilitySlots: buildWeekdaySlots({ startTime: '10:00', endTime: '18:30' }),
      appSettings: { planView: 'week' },
    },
  });

  await tapButton(page, /^Add a session on Thu 15 Apr/);

  await expect(getControl(page, 'button', 'Start time, 14:00')).toBeVisible();
});

test('the list keeps its scroll position when a session is deleted', async ({ page }) => {
  await openApp(page, { data: createDemoData(NOW) });
  await tapButton(page, /Tue 13 Apr, 16:55/);

  await tapButton(page, 'Delete session');
  await waitForSheetsToClose(page);
  await tapButton(page, 'Dismiss');

  await expect(getControl(page, 'button', 'Start studying')).toBeInViewport();
});

for (const viewport of [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
]) {
  test(`a warning moves no control of the editor at ${viewport.width} pt`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page, {
      data: {
        subjects: [buildSubject()],
        sessions: [buildSession(), buildSession({ startTime: '17:50' })],
      },
    });
    await tapButton(page, /Tue 13 Apr, 17:00/);
    await tapButton(page, 'Increase Length');
    const button = getControl(page, 'button', 'Increase Length');
    const expectedBox = await button.boundingBox();

    await tapButton(page, 'Increase Length');

    await expect(page.getByRole('dialog').getByText(/^Overlaps/)).toBeInViewport();
    expect(await button.boundingBox()).toEqual(expectedBox);
  });
}
