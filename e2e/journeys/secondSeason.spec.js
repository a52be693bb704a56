import { expect, test } from '@playwright/test';

import { buildExam, buildSubject, buildWeekdaySlots } from '../../test/builders/records';
import { generateAndOpenPlan } from '../support/journeySteps';
import { openApp, readCollection } from '../support/openApp';
import {
  getControl,
  openTab,
  pickDate,
  tapButton,
  tapControl,
  waitForSheetsToClose,
} from '../support/userActions';

const NEXT_AUTUMN = new Date(2027, 9, 4, 12, 0);

test('a learner returns for a resit and starts a second season', async ({ page }) => {
  await openApp(page, {
    data: {
      subjects: [buildSubject()],
      exams: [buildExam()],
      availabilitySlots: buildWeekdaySlots(),
    },
  });

  await test.step('ticks one session of the first season and misses the rest', async () => {
    await generateAndOpenPlan(page);
    await tapControl(page, 'checkbox', /Tue 13 Apr, 17:00/);
    await page.clock.setSystemTime(NEXT_AUTUMN);
    await page.reload();
    await expect(page.getByText('All exams are over')).toBeVisible();
    await expect(page.getByText(/missed session/)).toBeHidden();
  });

  await test.step('adds the resit', async () => {
    await page.goto('/subject/maths/exam');
    await pickDate(page, 'Date', 'Tuesday 9 November', { monthCount: 1 });
    await tapButton(page, 'Save exam');
    await expect.poll(() => readCollection(page, 'exams')).toHaveLength(2);
    await page.goto('/');
  });

  await test.step('regenerates, with a new season already ticked', async () => {
    await tapButton(page, 'Regenerate');
    await expect(getControl(page, 'checkbox', /^Start a new season/)).toBeChecked();
    await tapButton(page, 'Regenerate plan');
    await tapButton(page, 'See my plan');
    await waitForSheetsToClose(page);
    expect(await readCollection(page, 'planSettings')).toMatchObject({ seasonStart: '2027-04-28' });
    await expect(page.getByText(/missed session/)).toBeHidden();
  });

  await test.step('shares only the new months as the whole plan', async () => {
    await tapButton(page, 'Share');
    await tapControl(page, 'radio', 'Whole plan');
    await expect(page.getByRole('dialog').getByText(/4 Oct – 9 Nov/)).toBeVisible();
    await tapButton(page, 'Close');
  });

  await test.step('starts from no progress, with the first season still in History', async () => {
    await openTab(page, 'Timer');
    await expect(page.getByText(/^0\smin of/).first()).toBeVisible();
    await tapButton(page, 'History');
    await expect(getControl(page, 'heading', 'Tue 13 Apr')).toBeVisible();
  });
});
