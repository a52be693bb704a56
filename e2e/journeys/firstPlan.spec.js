import { expect, test } from '@playwright/test';

import { generateAndOpenPlan, startFreshInstall } from '../support/journeySteps';
import { readCollection } from '../support/openApp';
import { getControl, tapButton, tapControl } from '../support/userActions';

async function expectSessionsByDate(page) {
  await expect(getControl(page, 'heading', 'Today')).toBeVisible();
  await expect(getControl(page, 'button', /Tue 13 Apr, .*Planned/)).toHaveCount(3);
  await expect(getControl(page, 'heading', 'Tomorrow')).toBeVisible();
}

test('ten taps turn a timetable into a plan that survives a reload', async ({ page }) => {
  await startFreshInstall(page);
  await tapButton(page, 'Import exams');
  await tapButton(page, /^Choose a file/);
  await tapButton(page, 'Use a sample timetable');
  await tapButton(page, 'Import selected');
  await tapButton(page, /Choose times$/);
  await tapControl(page, 'checkbox', /^After school/);
  await tapButton(page, 'Save availability');
  await generateAndOpenPlan(page);
  await expectSessionsByDate(page);
  const generatedSessions = await readCollection(page, 'sessions');

  await page.reload();

  await expectSessionsByDate(page);
  expect(await readCollection(page, 'sessions')).toEqual(generatedSessions);
});
