import { expect } from '@playwright/test';

import {
  addSubjectWithExam,
  closeSummary,
  generateAndOpenPlan,
  openAvailabilityFromSetup,
  openSubjectPage,
  pasteTopics,
  relaunchApp,
} from '../support/journeySteps';
import { test } from '../support/offlineTest';
import { openApp, readCollection } from '../support/openApp';
import { getControl, openTab, tapButton, tapControl } from '../support/userActions';

const CHAPTERS = Array.from({ length: 30 }, (_, index) => `Chapter ${index + 1}`);
const EXAM_MORNING = new Date(2027, 4, 27, 7, 30);
const NEXT_AUTUMN = new Date(2027, 9, 4, 12, 0);

// Every step uses a labelled control, with no drag or long press.
test('an adult ticks through 30 chapters and then starts a second season', async ({ page }) => {
  await openApp(page, { storageEntries: [] });

  await test.step('reads the onboarding', async () => {
    await tapButton(page, 'Next');
    await tapButton(page, 'Next');
    await expect(page.getByText(/^Runup is a study aid/)).toBeVisible();
    await tapButton(page, 'Get started');
  });

  await test.step('adds a subject and pastes its chapters', async () => {
    await addSubjectWithExam(page, 'Taxation', 'Thursday 27 May');
    await openSubjectPage(page, 'Taxation');
    await pasteTopics(page, CHAPTERS);
    await expect(page.getByText('0 of 30 studied')).toBeVisible();
    await tapButton(page, 'Back');
  });

  await test.step('enters study times in the list and copies them', async () => {
    await openAvailabilityFromSetup(page);
    await tapControl(page, 'radio', 'List');
    await tapButton(page, 'Add a time on Tuesday');
    await tapButton(page, 'Add time');
    await tapButton(page, 'Copy to other days, from Tuesday');
    await tapControl(page, 'checkbox', /^Thursday/);
    await tapButton(page, 'Copy to 1 day');
    await tapButton(page, 'Save availability');
    await expect(page.getByText('4 h free each week')).toBeVisible();
  });

  await test.step('generates a plan and ticks a session', async () => {
    await generateAndOpenPlan(page);
    await tapControl(page, 'checkbox', /Tue 13 Apr, 17:00/);
    await expect(page.getByText('1 of 2 · 45 min left')).toBeVisible();
  });

  await test.step('accepts the offer of reminders', async () => {
    await tapButton(page, 'Remind me');
    await tapButton(page, 'Allow');
    await openTab(page, 'Settings');
    await expect(getControl(page, 'switch', 'Study reminders')).toBeChecked();
  });

  await test.step('ticks the other sessions, which cover every chapter', async () => {
    await relaunchApp(page, EXAM_MORNING);
    await tapButton(page, /missed sessions, Catch up$/);
    await tapButton(page, 'Mark all done');
    await tapButton(page, 'Back to my plan');
    await expect(page.getByText(/covered all 30 topics/)).toBeVisible();
    await openSubjectPage(page, 'Taxation');
    await expect(page.getByText('30 of 30 studied')).toBeVisible();
  });

  await test.step('returns with two new subjects and reorders them with a button', async () => {
    await relaunchApp(page, NEXT_AUTUMN);
    await tapButton(page, 'Add your next exams');
    await addSubjectWithExam(page, 'Audit', 'Tuesday 23 November');
    await addSubjectWithExam(page, 'Law', 'Thursday 25 November');
    await tapButton(page, /^Reorder Law/);
    await tapButton(page, 'Move up');
    await expect(page.getByRole('dialog').getByText(/1 of 2/)).toBeVisible();
    await tapButton(page, 'Close');
  });

  await test.step('regenerates, with a new season already ticked', async () => {
    await openTab(page, 'Plan');
    await tapButton(page, 'Regenerate');
    await expect(getControl(page, 'checkbox', /^Start a new season/)).toBeChecked();
    await tapButton(page, 'Regenerate plan');
    await expect(page.getByText('Your new plan is ready')).toBeVisible();
    await closeSummary(page);
    expect(await readCollection(page, 'planSettings')).toMatchObject({ seasonStart: '2027-05-28' });
  });

  await test.step('starts from no progress, with the first season still in History', async () => {
    await openTab(page, 'Timer');
    await expect(page.getByText(/^0\smin of/).first()).toBeVisible();
    await expect(getControl(page, 'button', /^Law, Extra study/)).toBeVisible();
    await tapButton(page, 'History');
    await expect(
      getControl(page, 'button', /^Taxation, Chapter .*Tue 25 May.*17:00/),
    ).toBeVisible();
  });
});
