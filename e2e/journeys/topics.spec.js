import { expect, test } from '@playwright/test';

import { buildExam, buildSubject } from '../../test/builders/records';
import { buildDailySessions } from '../../test/builders/topics';
import { openApp } from '../support/openApp';
import { getControl, openTab, tapButton, tapControl } from '../support/userActions';

const DATA = { subjects: [buildSubject()], exams: [buildExam()], sessions: buildDailySessions(3) };

test('a pasted list names the sessions, and a rating changes the next topic', async ({ page }) => {
  const thursdayRow = getControl(page, 'button', /Thu 15 Apr, 17:00/);
  await openApp(page, { path: '/subjects', data: DATA });
  await tapButton(page, /^Maths, /);
  await tapButton(page, 'Add topics');
  await getControl(page, 'textbox', 'Topics').fill('☐ Algebra\n\n☐ Vectors\n');
  await tapButton(page, 'Add 2 topics');
  await expect(getControl(page, 'button', 'Algebra, Not studied · next today')).toBeVisible();
  await tapButton(page, 'Back');

  await openTab(page, 'Plan');
  await tapControl(page, 'checkbox', /Tue 13 Apr/);
  await tapControl(page, 'checkbox', /Wed 14 Apr/);
  await expect(thursdayRow).toContainText('Algebra');

  await tapButton(page, 'How did it go?');
  await tapControl(page, 'radio', 'Shaky');
  await tapButton(page, 'Done');
  await expect(thursdayRow).toContainText('Vectors');

  await page.reload();
  await expect(thursdayRow).toContainText('Vectors');
});
