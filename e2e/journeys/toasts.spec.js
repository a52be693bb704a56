import { expect, test } from '@playwright/test';

import { showImportToast, showMissedSessionsToast, showRecoveryToast } from '../support/toasts';
import { getControl } from '../support/userActions';

/** Expects that the button `name` scrolls wholly clear of the toast. */
async function expectAboveToast(page, name) {
  const button = getControl(page, 'button', name);
  await button.evaluate((element) => element.scrollIntoView());
  const buttonBox = await button.boundingBox();
  const dismissBox = await getControl(page, 'button', 'Dismiss').boundingBox();

  expect(buttonBox.y + buttonBox.height).toBeLessThan(dismissBox.y);
}

test.use({ viewport: { width: 375, height: 667 } });

test('the toast after an import leaves the next step reachable', async ({ page }) => {
  await showImportToast(page);

  await expectAboveToast(page, /Choose study times/);
});

test('a toast leaves the last missed session reachable', async ({ page }) => {
  await showMissedSessionsToast(page);

  await expectAboveToast(page, /^Skip: .*16:00/);
});

test('a toast leaves the last action of the recovery screen reachable', async ({ page }) => {
  await showRecoveryToast(page);

  await expectAboveToast(page, /^Start afresh/);
});
