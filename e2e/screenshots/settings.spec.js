import { expect, test } from '@playwright/test';

import {
  EXACT_ALARM_PERMISSION_KEY,
  NOTIFICATION_PERMISSION_KEY,
} from '../../dev/browser/browserNotifier';
import { createDemoData } from '../../dev/sampleData/createDemoData';
import { buildBackupFile } from '../../test/builders/backup';
import { NOW, buildSession, buildSubject } from '../../test/builders/records';
import { captureScreen } from '../support/captureScreen';
import { buildStorageEntries, openApp } from '../support/openApp';
import { chooseFile, getControl, tapButton, tapControl } from '../support/userActions';

const DEMO_DATA = createDemoData(NOW);
const BACKUP_FILE = buildBackupFile(DEMO_DATA);

function openWithDeniedPermission(page, permissionKey) {
  const appSettings = { remindersOn: true, reminderMode: 'beforeSession' };
  const storageEntries = [...buildStorageEntries({ appSettings }), [permissionKey, 'denied']];
  return openApp(page, { path: '/settings', storageEntries });
}

async function captureRestoreSheet(page, name, { fileName = BACKUP_FILE.fileName, text }) {
  await tapButton(page, 'Restore a backup');
  await chooseFile(page, fileName, text);
  await expect(page.getByText(fileName)).toBeVisible();
  await captureScreen(page, name);
  await tapButton(page, /^(Close|Cancel)$/);
}

test('onboarding', async ({ page }) => {
  await openApp(page, { storageEntries: [] });
  await captureScreen(page, 'onboarding-plan');
  await tapButton(page, 'Next');
  await captureScreen(page, 'onboarding-timer');
  await tapButton(page, 'Next');
  await captureScreen(page, 'onboarding-privacy');

  await tapButton(page, 'Get started');
  await expect(getControl(page, 'heading', 'Subjects')).toBeVisible();
});

test('reminder settings', async ({ page }) => {
  await openApp(page, { path: '/settings', data: DEMO_DATA });
  await captureScreen(page, 'settings-reminders-off');

  await tapControl(page, 'switch', 'Study reminders');
  await tapButton(page, 'Don’t allow');
  await expect(page.getByText('Allow notifications in system settings')).toBeVisible();
  await captureScreen(page, 'settings-reminders-denied');

  await tapControl(page, 'switch', 'Study reminders');
  await tapButton(page, 'Allow');
  await captureScreen(page, 'settings');

  await tapButton(page, 'Reminder time, 08:00');
  await captureScreen(page, 'settings-reminder-time');
});

test('revoked permission', async ({ page }) => {
  await openWithDeniedPermission(page, NOTIFICATION_PERMISSION_KEY);
  await expect(page.getByText(/^Reminders are off/)).toBeVisible();
  await captureScreen(page, 'settings-reminders-revoked');
});

test('no exact alarms', async ({ page }) => {
  await openWithDeniedPermission(page, EXACT_ALARM_PERMISSION_KEY);
  await expect(page.getByText('Reminders may arrive late')).toBeVisible();
  await captureScreen(page, 'settings-exact-alarms');
});

test('a delivered reminder', async ({ page }) => {
  const data = {
    subjects: [buildSubject()],
    sessions: [buildSession({ startTime: '12:30' })],
    appSettings: { remindersOn: true, reminderMode: 'beforeSession' },
  };
  await openApp(page, { path: '/settings', data });
  await page.clock.fastForward('15:00');
  await expect(page.getByText('Maths starts at 12:30')).toBeVisible();
  await captureScreen(page, 'settings-reminder-delivered');
});

test('delete all data', async ({ page }) => {
  await openApp(page, { path: '/settings', data: DEMO_DATA });
  await tapButton(page, 'Delete all data');
  await captureScreen(page, 'settings-delete-all');

  await tapButton(page, 'Delete everything');
  await expect(getControl(page, 'button', 'Skip')).toBeVisible();
});

test('backup and restore', async ({ page }) => {
  await openApp(page, { path: '/backup', data: DEMO_DATA });
  await captureScreen(page, 'backup');

  await captureRestoreSheet(page, 'backup-confirm', BACKUP_FILE);
  await captureRestoreSheet(page, 'backup-damaged', { text: BACKUP_FILE.text.slice(0, 500) });
  await captureRestoreSheet(page, 'backup-newer', {
    text: BACKUP_FILE.text.replace('"formatVersion":2', '"formatVersion":3'),
  });
  await captureRestoreSheet(page, 'backup-other-file', {
    fileName: 'Notes_on_the_causes_of_the_First_World_War_final_version_2.txt',
    text: 'Notes',
  });
});

test('backup and restore on a new phone', async ({ page }) => {
  await openApp(page, { path: '/backup' });
  await captureScreen(page, 'backup-new-phone');
});

test('earlier seasons', async ({ page }) => {
  const planSettings = { ...DEMO_DATA.planSettings, seasonStart: '2027-04-05' };
  await openApp(page, { path: '/seasons', data: { ...DEMO_DATA, planSettings } });
  await captureScreen(page, 'seasons');

  await tapButton(page, 'Share a backup');
  await tapButton(page, 'Delete earlier seasons');
  await captureScreen(page, 'seasons-confirm');
});

test('no earlier seasons', async ({ page }) => {
  await openApp(page, { path: '/seasons' });
  await captureScreen(page, 'seasons-empty');
});
