import { expect, test } from '@playwright/test';

import { getCollectionKey } from '../../services/storage/storageKeys';
import { buildNumberedSubjects, listNames } from '../../test/builders/subjects';
import { openApp } from '../support/openApp';
import { getControl } from '../support/userActions';

const MOVE_STEP_COUNT = 20;
const FRAME_MS = 20;

async function getButtonCenter(page, name) {
  const { x, y, width, height } = await getControl(page, 'button', name).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function moveInSteps(page, start, endY, moveTo) {
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    await moveTo({ x: start.x, y: start.y + ((endY - start.y) * step) / MOVE_STEP_COUNT });
    await page.waitForTimeout(FRAME_MS);
  }
}

async function dragByTouch(page, start, endY) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [start]);
  await moveInSteps(page, start, endY, (point) => sendTouch('touchMove', [point]));
  await sendTouch('touchEnd', []);
}

async function dragByMouse(page, start, endY) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await moveInSteps(page, start, endY, ({ x, y }) => page.mouse.move(x, y));
  await page.mouse.up();
}

async function readStoredIndex(page, name) {
  const json = await page.evaluate(
    (key) => localStorage.getItem(key),
    getCollectionKey('subjects'),
  );
  return listNames(JSON.parse(json)).indexOf(name);
}

test.beforeEach(({ page }) =>
  openApp(page, { path: '/subjects', data: { subjects: buildNumberedSubjects(20) } }),
);

for (const [pointerType, drag] of Object.entries({ touch: dragByTouch, mouse: dragByMouse })) {
  test(`dragging a handle by ${pointerType} reorders the subjects`, async ({ page }) => {
    const target = await getButtonCenter(page, 'Reorder Subject 4');

    await drag(page, await getButtonCenter(page, 'Reorder Subject 1'), target.y);

    await expect.poll(() => readStoredIndex(page, 'Subject 1')).toBe(3);
    await expect(page.getByRole('dialog')).toBeHidden();
  });
}

test('dragging a row by touch scrolls the list', async ({ page }) => {
  const target = await getButtonCenter(page, /^Subject 1,/);

  await dragByTouch(page, await getButtonCenter(page, /^Subject 8,/), target.y);

  await expect(getControl(page, 'button', /^Subject 14,/)).toBeInViewport();
  expect(await readStoredIndex(page, 'Subject 8')).toBe(7);
});
