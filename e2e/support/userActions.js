import { expect } from '@playwright/test';

import { DOUBLE_TAP_TIMEOUT_MS } from '../../theme/tokens';

/** Returns the visible control with `role` and the accessible `name`, a whole string or a RegExp. */
export function getControl(scope, role, name) {
  return scope.getByRole(role, { name, exact: true });
}

/** Waits, on the page's own clock, until a tap no longer doubles the previous one. */
export function waitForDoubleTapTimeout(page) {
  return page.evaluate(
    (timeoutMs) =>
      new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, timeoutMs))),
    DOUBLE_TAP_TIMEOUT_MS,
  );
}

export async function tapLocator(locator) {
  await waitForDoubleTapTimeout(locator.page());
  await locator.tap();
}

export function tapControl(scope, role, name) {
  return tapLocator(getControl(scope, role, name));
}

export function tapButton(scope, name) {
  return tapControl(scope, 'button', name);
}

export function openTab(page, name) {
  return tapControl(page, 'tab', name);
}

/** Answers the open file picker with a file named `name` that holds `text`. */
export async function chooseFile(page, name, text) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from disk');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

export function waitForSheetsToClose(page) {
  return expect(page.locator('[aria-modal]')).toHaveCount(0);
}

/** Opens the date field named `label`, pages on `monthCount` months and taps `dayName`. */
export async function pickDate(page, label, dayName, { monthCount = 0 } = {}) {
  await tapButton(page, new RegExp(`^${label}, `));
  for (let index = 0; index < monthCount; index += 1) await tapButton(page, 'Next month');
  await tapButton(page, dayName);
  await waitForSheetsToClose(page);
}
