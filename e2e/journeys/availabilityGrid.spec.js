import { expect, test } from '@playwright/test';

import { getCollectionKey } from '../../services/storage/storageKeys';
import { buildSlot } from '../../test/builders/records';
import { dragMouse, dragTouch, getCellPoint, getGrid } from '../support/availabilityGrid';
import { openApp } from '../support/openApp';
import { getControl, tapControl } from '../support/userActions';

const HOLD_MS = 1000;
const MONDAY_AFTERNOON = buildSlot({ weekday: 1, startTime: '14:00', endTime: '18:00' });

async function openGrid(page, availabilitySlots = []) {
  await openApp(page, { path: '/availability', data: { availabilitySlots } });
  // The grid is ready once it has scrolled to the afternoon.
  await expect(page.getByText('17:00', { exact: true })).toBeInViewport();
}

/** Saves, and returns the stored slots as `[weekday, startTime, endTime]`. */
async function saveAndReadSlots(page) {
  await getControl(page, 'button', 'Save availability').click();
  await expect(getGrid(page)).toBeHidden();
  const json = await page.evaluate(
    (key) => localStorage.getItem(key),
    getCollectionKey('availabilitySlots'),
  );
  return JSON.parse(json).map((slot) => [slot.weekday, slot.startTime, slot.endTime]);
}

test.describe('by touch', () => {
  function swipeUp(page) {
    return dragTouch(page, [
      { x: 200, y: 600 },
      { x: 204, y: 300 },
    ]);
  }

  test('a tap marks a cell', async ({ page }) => {
    await openGrid(page);
    const { x, y } = await getCellPoint(page, 3, '17:30');

    await page.touchscreen.tap(x, y);

    expect(await saveAndReadSlots(page)).toEqual([[3, '17:30', '18:00']]);
  });

  test('a tap clears a marked cell', async ({ page }) => {
    await openGrid(page, [MONDAY_AFTERNOON]);
    const { x, y } = await getCellPoint(page, 1, '14:00');

    await page.touchscreen.tap(x, y);

    expect(await saveAndReadSlots(page)).toEqual([[1, '14:30', '18:00']]);
  });

  test('a hold and a drag down a column paints', async ({ page }) => {
    await openGrid(page);
    const path = [await getCellPoint(page, 2, '14:00'), await getCellPoint(page, 2, '17:30')];

    await dragTouch(page, path, { holdMs: HOLD_MS });

    expect(await saveAndReadSlots(page)).toEqual([[2, '14:00', '18:00']]);
  });

  test('a drag that starts sideways paints a rectangle', async ({ page }) => {
    await openGrid(page);

    await dragTouch(page, [
      await getCellPoint(page, 1, '15:00'),
      await getCellPoint(page, 2, '15:00'),
      await getCellPoint(page, 2, '17:00'),
    ]);

    expect(await saveAndReadSlots(page)).toEqual([
      [1, '15:00', '17:30'],
      [2, '15:00', '17:30'],
    ]);
  });

  test('a drag from a marked cell erases', async ({ page }) => {
    await openGrid(page, [MONDAY_AFTERNOON]);
    const path = [await getCellPoint(page, 1, '17:30'), await getCellPoint(page, 1, '15:00')];

    await dragTouch(page, path, { holdMs: HOLD_MS });

    expect(await saveAndReadSlots(page)).toEqual([[1, '14:00', '15:00']]);
  });

  test('a vertical swipe scrolls the hours and paints nothing', async ({ page }) => {
    await openGrid(page);

    await swipeUp(page);

    await expect(page.getByText('23:00')).toBeInViewport();
    await expect(page.getByText('No free time')).toBeVisible();
  });

  test('a swipe at the last hour scrolls the page', async ({ page }) => {
    await openGrid(page);
    await swipeUp(page);
    await expect(page.getByText('23:00')).toBeInViewport();

    await swipeUp(page);

    await expect(page.getByText('Daily maximum')).toBeInViewport();
  });

  test('a swipe still scrolls after painting', async ({ page }) => {
    await openGrid(page);
    const path = [await getCellPoint(page, 2, '14:00'), await getCellPoint(page, 2, '15:30')];
    await dragTouch(page, path, { holdMs: HOLD_MS });
    await expect(page.getByText('2 h a week')).toBeVisible();

    await swipeUp(page);

    await expect(page.getByText('23:00')).toBeInViewport();
  });

  test('showing the night hours scrolls them into view', async ({ page }) => {
    await openGrid(page);

    await tapControl(page, 'button', 'Show night hours');

    await expect(page.getByText('24:00')).toBeInViewport();
  });

  test('a time that is scrolled out of view leaves a marker', async ({ page }) => {
    await openGrid(page, [
      buildSlot({ weekday: 6, startTime: '10:00', endTime: '11:00' }),
      MONDAY_AFTERNOON,
    ]);

    await swipeUp(page);

    await expect(getControl(page, 'img', 'Earlier times on Monday and Saturday')).toBeVisible();
  });

  test('a preset scrolls its hours into view', async ({ page }) => {
    await openGrid(page);
    await expect(page.getByText('21:00')).not.toBeInViewport();

    await tapControl(page, 'checkbox', 'Evenings');

    await expect(page.getByText('21:00')).toBeInViewport();
  });
});

test.describe('with a mouse', () => {
  test.use({ isMobile: false, hasTouch: false });

  test('a click marks a cell', async ({ page }) => {
    await openGrid(page);
    const { x, y } = await getCellPoint(page, 6, '12:00');

    await page.mouse.click(x, y);

    expect(await saveAndReadSlots(page)).toEqual([[6, '12:00', '12:30']]);
  });

  test('a hold and a drag down a column paints', async ({ page }) => {
    await openGrid(page);

    await dragMouse(
      page,
      await getCellPoint(page, 4, '16:00'),
      await getCellPoint(page, 4, '18:30'),
      { holdMs: HOLD_MS },
    );

    expect(await saveAndReadSlots(page)).toEqual([[4, '16:00', '19:00']]);
  });

  test('a drag from a marked cell erases', async ({ page }) => {
    await openGrid(page, [MONDAY_AFTERNOON]);

    await dragMouse(
      page,
      await getCellPoint(page, 1, '14:00'),
      await getCellPoint(page, 3, '15:30'),
      { holdMs: HOLD_MS },
    );

    expect(await saveAndReadSlots(page)).toEqual([[1, '16:00', '18:00']]);
  });

  test('the wheel scrolls the hours', async ({ page }) => {
    await openGrid(page);
    const { x, y } = await getCellPoint(page, 4, '16:00');

    await page.mouse.move(x, y);
    await page.mouse.wheel(0, -400);

    await expect(page.getByText('06:00')).toBeInViewport();
  });
});
