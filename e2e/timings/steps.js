// A step is `{ name, run }`. `run(page)` resolves to its milliseconds; without `name` it is not timed.
import { importFile } from '../support/importFile';
import { getControl } from '../support/userActions';
import { measureFileRead, measureLaunch, measureTap } from './measureResponse';

export const matchText = (text) => `//*[starts-with(text(), "${text}")]`;
export const matchLabel = (label) => `//*[starts-with(@aria-label, "${label}")]`;
export const matchAll = (...xpaths) => `//body${xpaths.map((xpath) => `[.${xpath}]`).join('')}`;
export const matchAbsence = (xpath) => `//body[not(.${xpath})]`;

/** Taps the first control with `role` and `label`, and waits until `xpath` is drawn. */
export function createTapStep(name, role, label, xpath) {
  return { name, run: (page) => measureTap(page, getControl(page, role, label).first(), xpath) };
}

export function createButtonStep(name, label, xpath) {
  return createTapStep(name, 'button', label, xpath);
}

export function createLaunchStep(xpath) {
  return { name: 'Launch', run: (page) => measureLaunch(page, xpath) };
}

/** From the Subjects tab, reads a file and waits for its preview. */
export function createImportStep(name, fileName, content) {
  return {
    name,
    run: (page) =>
      measureFileRead(page, () => importFile(page, fileName, content), '//*[@role="checkbox"]'),
  };
}

/** Leaves the screen that `xpath` matches. */
export function createBackStep(xpath) {
  return createButtonStep(null, 'Back', matchAbsence(xpath));
}

export const CLOSE_SHEET_STEP = createButtonStep(null, 'Close', matchAbsence('//*[@aria-modal]'));
