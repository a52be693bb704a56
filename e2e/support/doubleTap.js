import { waitForDoubleTapTimeout } from './userActions';

const TAP_INTERVAL_MS = 220;
// `pauseAt` rejects a time that the running clock has already passed.
const PAUSE_OFFSET_MS = 3000;

/** Taps the centre of `locator` twice. The clock is paused, so the interval holds under any load. */
export async function doubleTap(locator) {
  const page = locator.page();
  await locator.scrollIntoViewIfNeeded();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_OFFSET_MS);
  const { x, y, width, height } = await locator.boundingBox();
  const tapCentre = () => page.touchscreen.tap(x + width / 2, y + height / 2);

  await tapCentre();
  await page.clock.runFor(TAP_INTERVAL_MS);
  await tapCentre();
  await page.clock.resume();
  await waitForDoubleTapTimeout(page);
}
