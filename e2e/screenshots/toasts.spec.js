import { expect, test } from '@playwright/test';

import { FORMAT_VERSION_KEY } from '../../services/storage/storageKeys';
import { buildExam, buildSession, buildSubject, buildTopic } from '../../test/builders/records';
import { captureScreen, captureWhenVisible } from '../support/captureScreen';
import { importFile } from '../support/importFile';
import { openApp } from '../support/openApp';
import { getControl, openTab, tapButton, tapControl } from '../support/userActions';

const DATA = { subjects: [buildSubject()], exams: [buildExam()], topics: [buildTopic()] };

/** Expects that the button `name` scrolls wholly clear of the toast. */
async function expectAboveToast(page, name) {
  const button = getControl(page, 'button', name);
  await button.evaluate((element) => element.scrollIntoView());
  const buttonBox = await button.boundingBox();
  const dismissBox = await getControl(page, 'button', 'Dismiss').boundingBox();

  expect(buttonBox.y + buttonBox.height).toBeLessThan(dismissBox.y);
}

test.use({ viewport: { width: 375, height: 667 } });

test('a toast with two actions', async ({ page }) => {
  await openApp(page, { data: { ...DATA, sessions: [buildSession()] } });

  await tapControl(page, 'checkbox', /^Done: /);

  await captureWhenVisible(page, 'How did it go?', 'toast-two-actions');
});

test('a toast after an import', async ({ page }) => {
  await openApp(page, { path: '/subjects' });
  await importFile(
    page,
    'exams.csv',
    'Title,Date\nArt,2027-05-04\nLaw,2027-05-05\nMaths,2027-05-06',
  );

  await tapButton(page, 'Import selected');
  await openTab(page, 'Plan');

  await expectAboveToast(page, /Choose study times/);
  await captureScreen(page, 'toast-import');
});

test('a toast beneath missed sessions', async ({ page }) => {
  const sessions = [10, 11, 12, 13, 14, 15, 16].map((hour) =>
    buildSession({ date: '2027-04-12', startTime: `${hour}:00` }),
  );
  await openApp(page, { path: '/missed', data: { ...DATA, sessions } });

  await tapButton(page, /^Skip: .*10:00/);

  await expectAboveToast(page, /^Skip: .*16:00/);
  await captureScreen(page, 'toast-missed');
});

test('a toast on the recovery screen', async ({ page }) => {
  await openApp(page, { storageEntries: [[FORMAT_VERSION_KEY, '99']] });

  await tapButton(page, 'Try again');

  await expectAboveToast(page, /^Start afresh/);
  await captureScreen(page, 'toast-recovery');
});
