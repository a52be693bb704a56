import { expect, test } from '@playwright/test';

import { FORMAT_VERSION_KEY, getCollectionKey } from '../../services/storage/storageKeys';
import { buildExam, buildSession, buildSubject } from '../../test/builders/records';
import { captureWhenVisible, captureScreen } from '../support/captureScreen';
import { buildStorageEntries, openApp } from '../support/openApp';
import { openTab, tapControl, tapButton } from '../support/userActions';

test('unreadable data', async ({ page }) => {
  const entries = buildStorageEntries({
    subjects: [buildSubject()],
    exams: [buildExam(), buildExam({ subjectId: 'missing' })],
    sessions: [buildSession(), buildSession({ minutes: 0 })],
  });
  await openApp(page, { storageEntries: [...entries, [getCollectionKey('timer'), '{"sub']] });
  await expect(page.getByText('Some data can’t be read')).toBeVisible();
  await captureScreen(page, 'recovery-unreadable');

  await tapButton(page, 'Open what can be read');
  await captureWhenVisible(page, 'This will be left out', 'recovery-open-readable');
  await tapButton(page, 'Close');

  await tapButton(page, /^Start afresh/);
  await expect(page.getByText('Delete everything and start afresh?')).toBeVisible();
  await captureScreen(page, 'recovery-start-afresh');
});

test('data from a newer version', async ({ page }) => {
  await openApp(page, { storageEntries: [[FORMAT_VERSION_KEY, '3']] });
  await tapButton(page, 'Try again');
  await expect(page.getByText('Your data still can’t be opened')).toBeVisible();
  await captureScreen(page, 'recovery-newer-format');
});

test('unknown link', async ({ page }) => {
  await openApp(page, { path: '/unknown' });
  await expect(page.getByText('This page isn’t here')).toBeVisible();
  await captureScreen(page, 'recovery-not-found');
});

test('failed save', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Simulated write failure');
    };
  });
  await tapControl(page, 'radio', 'System');
  await captureWhenVisible(page, "Couldn't save, try again", 'recovery-save-failed');
});

test('render error', async ({ page }) => {
  await openApp(page, { data: { subjects: [buildSubject()] } });
  // A subject's initials use this built-in, so the Subjects tab throws without it.
  await page.evaluate(() => delete Array.prototype.findLast);
  await openTab(page, 'Subjects');
  await captureWhenVisible(page, 'Something went wrong', 'recovery-render-error');
});
