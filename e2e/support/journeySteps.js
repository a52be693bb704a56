import { expect } from '@playwright/test';

import { openApp } from './openApp';
import { getControl, openTab, pickDate, tapButton, waitForSheetsToClose } from './userActions';

/** Opens a fresh install and skips its onboarding, which ends on the empty Subjects tab. */
export async function startFreshInstall(page) {
  await openApp(page, { storageEntries: [] });
  await tapButton(page, 'Skip');
  await expect(page.getByText('No subjects yet')).toBeVisible();
}

/** From the Subjects tab, adds a subject with one exam on `dayName` of next month. */
export async function addSubjectWithExam(page, name, dayName) {
  await tapButton(page, 'Add subject');
  await getControl(page, 'textbox', 'Name').fill(name);
  await tapButton(page, /^Add exam/);
  await pickDate(page, 'Date', dayName, { monthCount: 1 });
  await tapButton(page, 'Save exam');
  await tapButton(page, 'Save subject');
}

export async function openAvailabilityFromSetup(page) {
  await openTab(page, 'Plan');
  await tapButton(page, /^Choose study times/);
}

export async function generateAndOpenPlan(page) {
  await tapButton(page, 'Generate plan');
  await tapButton(page, 'See my plan');
  await waitForSheetsToClose(page);
}
