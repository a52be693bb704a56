import { expect, test } from '@playwright/test';

import { createDemoData } from '../../dev/sampleData/createDemoData';
import { NOW } from '../../test/builders/records';
import { openApp } from '../support/openApp';
import { getControl, tapButton, waitForSheetsToClose } from '../support/userActions';

test('the list keeps its scroll position when a session is deleted', async ({ page }) => {
  await openApp(page, { data: createDemoData(NOW) });
  await tapButton(page, /Tue 13 Apr, 16:55/);

  await tapButton(page, 'Delete session');
  await waitForSheetsToClose(page);
  await tapButton(page, 'Dismiss');

  await expect(getControl(page, 'button', 'Start studying')).toBeInViewport();
});
