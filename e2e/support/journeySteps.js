import { expect } from '@playwright/test';

import { openApp } from './openApp';
import {
  getControl,
  openTab,
  pickDate,
  tapButton,
  tapControl,
  waitForSheetsToClose,
} from './userActions';

/** Opens a fresh install and skips its onboarding, which ends on the empty Subjects tab. */
export async function startFreshInstall(page) {
  await openApp(page, { storageEntries: [] });
  await tapButton(page, 'Skip');
  await expect(page.getByText('No subjects yet')).toBeVisible();
}

/** Launches the app again, on the Plan tab, with the clock running on from `now`. */
export async function relaunchApp(page, now) {
  await page.clock.setSystemTime(now);
  await page.goto('/');
  await getControl(page, 'heading', 'Plan').waitFor();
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

export async function openSubjectPage(page, name) {
  await openTab(page, 'Subjects');
  await tapButton(page, new RegExp(`^${name}, `));
}

/** From a subject's page, pastes `lines` as its topics, for `examLabel` or for all exams. */
export async function pasteTopics(page, lines, { examLabel } = {}) {
  await tapButton(page, 'Add topics');
  await getControl(page, 'textbox', 'Topics').fill(lines.join('\n'));
  if (examLabel) await tapControl(page, 'radio', examLabel);
  await tapButton(page, `Add ${lines.length} topics`);
}

export async function openAvailabilityFromSetup(page) {
  await openTab(page, 'Plan');
  await tapButton(page, /^Choose study times/);
}

export async function closeSummary(page, buttonName = 'See my plan') {
  await tapButton(page, buttonName);
  await waitForSheetsToClose(page);
}

export async function generateAndOpenPlan(page) {
  await tapButton(page, 'Generate plan');
  await closeSummary(page);
}

async function pickHour(page, label, hour) {
  await tapButton(page, new RegExp(`^${label}, `));
  await tapControl(page, 'radio', `Hour ${hour}`);
  await tapButton(page, 'Done');
}

/** From the menu of `firstDate`, adds a busy time to it and to `otherDayNames`. */
export async function addShifts(page, { firstDate, otherDayNames, startHour, endHour }) {
  await tapButton(page, `Change ${firstDate}`);
  await tapButton(page, /^I’m busy for part of it/);
  await pickHour(page, 'From', startHour);
  await pickHour(page, 'To', endHour);
  for (const dayName of otherDayNames) await tapButton(page, dayName);
  await tapButton(page, /^Busy on \d days?$/);
}
