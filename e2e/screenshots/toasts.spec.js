import { test } from '@playwright/test';

import { buildExam, buildSession, buildSubject, buildTopic } from '../../test/builders/records';
import { captureScreen, captureWhenVisible } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { showImportToast, showMissedSessionsToast, showRecoveryToast } from '../support/toasts';
import { tapControl } from '../support/userActions';

test('a toast with two actions', async ({ page }) => {
  const data = {
    subjects: [buildSubject()],
    exams: [buildExam()],
    topics: [buildTopic()],
    sessions: [buildSession()],
  };
  await openApp(page, { data });
  await tapControl(page, 'checkbox', /^Done: /);
  await captureWhenVisible(page, 'How did it go?', 'toast-two-actions');
});

test('a toast after an import', async ({ page }) => {
  await showImportToast(page);
  await captureScreen(page, 'toast-import');
});

test('a toast beneath missed sessions', async ({ page }) => {
  await showMissedSessionsToast(page);
  await captureScreen(page, 'toast-missed');
});

test('a toast on the recovery screen', async ({ page }) => {
  await showRecoveryToast(page);
  await captureScreen(page, 'toast-recovery');
});
