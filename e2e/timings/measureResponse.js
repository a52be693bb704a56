const CPU_SLOWDOWN = 4;
const IDLE_DELAY_MS = 700;

export async function throttleCpu(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
}

/**
 * Runs in the page. Sets `window.paintTime` to a promise for the time at which the first frame that
 * matches `xpath` has been drawn, and `window.inputTime` to that of the latest touch or file read.
 */
function observePaint(xpath) {
  const isMatched = () => document.evaluate(`boolean(${xpath})`, document).booleanValue;

  addEventListener('touchend', (event) => (window.inputTime = event.timeStamp), { capture: true });
  window.paintTime = new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error(`Timed out waiting for xpath ${xpath}`)), 20_000);
    function checkFrame() {
      if (isMatched()) setTimeout(() => resolve(performance.now()));
      else requestAnimationFrame(checkFrame);
    }
    requestAnimationFrame(checkFrame);
  });
}

function readResponseMs(page) {
  return page.evaluate(async () => (await window.paintTime) - window.inputTime);
}

export const matchText = (text) => `//*[starts-with(text(), "${text}")]`;
export const matchLabel = (label) => `//*[starts-with(@aria-label, "${label}")]`;

/** Returns the milliseconds from lifting the finger off `locator` until `xpath` is drawn. */
export async function measureTap(page, locator, xpath) {
  await page.waitForTimeout(IDLE_DELAY_MS);
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  if ((await page.locator(xpath).count()) > 0)
    throw new Error(`xpath matches before the tap: ${xpath}`);

  await page.evaluate(observePaint, xpath);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  return readResponseMs(page);
}

/** Returns the milliseconds from the start of a reload until `xpath` is drawn. */
export async function measureLaunch(page, xpath) {
  await page.addInitScript(observePaint, xpath);
  await page.reload();
  return page.evaluate(() => window.paintTime);
}

/** Returns the milliseconds from reading the file that `chooseFile` picks until `xpath` is drawn. */
export async function measureFileRead(page, chooseFile, xpath) {
  await page.evaluate(() => {
    File.prototype.text = function readText() {
      window.inputTime = performance.now();
      return Blob.prototype.text.call(this);
    };
  });
  await page.evaluate(observePaint, xpath);
  await chooseFile();
  return readResponseMs(page);
}
