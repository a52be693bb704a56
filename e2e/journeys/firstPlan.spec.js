import { expect, test } from '@playwright/test';

import {
  addSubjectWithExam,
  generateAndOpenPlan,
  startFreshInstall,
} from '../support/journeySteps';
import { readCollection } from '../support/openApp';
import { getControl, tapButton, tapControl } from '../support/userActions';

// The same ways in release 1.0, from its first screen to its plan.
const MAX_TAP_COUNT_BY_IMPORT = 10;
const MAX_TAP_COUNT_BY_HAND = 14;

/** Returns a function that gives the number of touches that `page` has received since. */
async function startTapCounter(page) {
  await page.addInitScript(() => {
    window.tapCount = 0;
    window.addEventListener('touchstart', () => (window.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

async function importSampleTimetable(page) {
  await tapButton(page, 'Import exams');
  await tapButton(page, /^Choose a file/);
  await tapButton(page, 'Use a sample timetable');
  await tapButton(page, 'Import selected');
}

async function planAfterSchool(page) {
  await tapButton(page, /Choose times$/);
  await tapControl(page, 'checkbox', /^After school/);
  await tapButton(page, 'Save availability');
  await generateAndOpenPlan(page);
}

async function expectSessionsByDate(page) {
  await expect(getControl(page, 'heading', 'Today')).toBeVisible();
  await expect(getControl(page, 'button', /Tue 13 Apr, .*Planned/)).toHaveCount(3);
  await expect(getControl(page, 'heading', 'Tomorrow')).toBeVisible();
}

test('a first plan by import takes no more taps than in 1.0', async ({ page }) => {
  const readTapCount = await startTapCounter(page);

  await startFreshInstall(page);
  await importSampleTimetable(page);
  await planAfterSchool(page);

  await expectSessionsByDate(page);
  expect(await readTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT_BY_IMPORT);
});

test('a first plan by hand takes no more taps than in 1.0', async ({ page }) => {
  const readTapCount = await startTapCounter(page);

  await startFreshInstall(page);
  await addSubjectWithExam(page, 'Maths', 'Monday 10 May');
  await planAfterSchool(page);

  await expectSessionsByDate(page);
  expect(await readTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT_BY_HAND);
});

test('a first plan survives a reload', async ({ page }) => {
  await startFreshInstall(page);
  await importSampleTimetable(page);
  await planAfterSchool(page);
  const generatedSessions = await readCollection(page, 'sessions');

  await page.reload();

  await expectSessionsByDate(page);
  expect(await readCollection(page, 'sessions')).toEqual(generatedSessions);
});
