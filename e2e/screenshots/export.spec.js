import { expect, test } from '@playwright/test';

import { createDemoData } from '../../dev/sampleData/createDemoData';
import { THIS_MONTH, buildDensePlan } from '../../test/builders/export';
import { NOW, buildSession, buildSubject } from '../../test/builders/records';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { tapButton, tapControl } from '../support/userActions';

async function openExportSheet(page, { buttonName = 'Print', data = createDemoData(NOW) } = {}) {
  await openApp(page, { data });
  await tapButton(page, buttonName);
  return page.getByRole('dialog', { name: 'Share or print' });
}

test('printing a calendar', async ({ page }) => {
  const sheet = await openExportSheet(page);
  await captureScreen(page, 'export-print');

  await tapButton(sheet, 'Print');
  await expect(page.frameLocator('iframe').getByText('April 2027')).toBeVisible();
  await captureScreen(page, 'export-calendar-preview');
});

test('sharing a list for custom dates', async ({ page }) => {
  const sheet = await openExportSheet(page, { buttonName: 'Share' });
  await tapControl(sheet, 'radio', 'List');
  await tapControl(sheet, 'radio', 'Custom');
  await captureScreen(page, 'export-custom');

  await tapButton(sheet, /^From, /);
  await captureScreen(page, 'export-start-date');

  await tapButton(page.getByRole('dialog', { name: 'From' }), 'Monday 12 April');
  await tapButton(sheet, 'Share PDF');
  await expect(page.frameLocator('iframe').getByText('Mon 12 Apr')).toBeVisible();
  await captureScreen(page, 'export-list-preview');
});

test('printing the exams', async ({ page }) => {
  const sheet = await openExportSheet(page);
  await tapControl(sheet, 'radio', 'Exams');
  await captureScreen(page, 'export-exams');
});

test('an empty range', async ({ page }) => {
  const data = { subjects: [buildSubject()], sessions: [buildSession({ date: '2027-05-04' })] };
  const sheet = await openExportSheet(page, { data });
  await expect(sheet.getByText(/^Nothing is planned/)).toBeVisible();
  await captureScreen(page, 'export-empty');
});

test('a month too crowded for the calendar', async ({ page }) => {
  const data = buildDensePlan({ range: THIS_MONTH, sessionsPerDay: 24 });
  const sheet = await openExportSheet(page, { data });
  await expect(sheet.getByText(/^Your busiest days/)).toBeVisible();
  await captureScreen(page, 'export-crowded');
});

test('printing is unavailable', async ({ page }) => {
  const sheet = await openExportSheet(page);
  // The browser's printer opens its preview with `showModal`.
  await page.evaluate(() => delete HTMLDialogElement.prototype.showModal);
  await tapButton(sheet, 'Print');
  await expect(page.getByText('Couldn’t print your plan')).toBeVisible();
  await captureScreen(page, 'export-print-failed');
});
