import { expect, test } from '@playwright/test';

import {
  addSubjectWithExam,
  generateAndOpenPlan,
  openAvailabilityFromSetup,
} from '../support/journeySteps';
import { openApp, readCollection } from '../support/openApp';
import { getControl, openTab, tapButton, tapControl } from '../support/userActions';

test('an adult does everything through labelled controls, with no drag or long press', async ({
  page,
}) => {
  await openApp(page, { storageEntries: [] });

  await test.step('reads the onboarding', async () => {
    await tapButton(page, 'Next');
    await tapButton(page, 'Next');
    await expect(page.getByText(/^Runup is a study aid/)).toBeVisible();
    await tapButton(page, 'Get started');
  });

  await test.step('adds two subjects and reorders them with a button', async () => {
    await addSubjectWithExam(page, 'Audit', 'Tuesday 11 May');
    await addSubjectWithExam(page, 'Taxation', 'Thursday 20 May');
    await tapButton(page, /^Reorder Taxation/);
    await tapButton(page, 'Move up');
    await tapButton(page, 'Close');
    await expect
      .poll(() => readCollection(page, 'subjects'))
      .toMatchObject([{ name: 'Taxation' }, { name: 'Audit' }]);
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

  await test.step('turns reminders on', async () => {
    await openTab(page, 'Settings');
    await tapControl(page, 'switch', 'Study reminders');
    await tapButton(page, 'Allow');
    await expect(getControl(page, 'switch', 'Study reminders')).toBeChecked();
  });
});
