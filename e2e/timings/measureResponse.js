import { waitForDoubleTapTimeout } from '../support/userActions';
import { observeResponse } from './observeResponse';

async function readResponseMs(page) {
  return Math.round(await page.evaluate(() => window.response));
}

/** Returns the milliseconds from lifting the finger off `locator` until `xpath` is drawn. */
export async function measureTap(page, locator, xpath) {
  await waitForDoubleTapTimeout(page);
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  if ((await page.locator(xpath).count()) > 0)
    throw new Error(`xpath matches before the tap: ${xpath}`);

  await page.evaluate(observeResponse, { xpath });
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(() => resolve())));
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  return readResponseMs(page);
}

/** Returns the milliseconds from the start of a reload until `xpath` is drawn. */
export async function measureLaunch(page, xpath) {
  await page.addInitScript(observeResponse, { xpath, startTime: 0 });
  await page.reload();
  return readResponseMs(page);
}

/** Returns the milliseconds from reading the file that `chooseFile` picks until `xpath` is drawn. */
export async function measureFileRead(page, chooseFile, xpath) {
  await page.evaluate(() => {
    File.prototype.arrayBuffer = function readBytes() {
      window.inputTime = performance.now();
      return Blob.prototype.arrayBuffer.call(this);
    };
  });
  await page.evaluate(observeResponse, { xpath });
  await chooseFile();
  return readResponseMs(page);
}
