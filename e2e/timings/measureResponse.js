const CPU_SLOWDOWN = Number(process.env.CPU_SLOWDOWN ?? 4);
const IDLE_DELAY_MS = 700;

export async function throttleCpu(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
}

/**
 * Runs in the page. `window.response` resolves to the milliseconds from `startTime`, a touch or a
 * file read to the first frame that changes the page, and to the first that matches `xpath`.
 */
function observeResponse({ xpath, startTime = null }) {
  const TIMEOUT_MS = 20_000;
  window.inputTime = startTime;
  let hasChanged = false;

  function measureUntilDrawn(isReady) {
    return new Promise((resolve, reject) => {
      setTimeout(() => reject(new Error(`Timed out waiting for xpath ${xpath}`)), TIMEOUT_MS);
      // A task posted from a frame's callback runs once that frame has been painted.
      const stopClock = () => resolve(performance.now() - window.inputTime);
      requestAnimationFrame(function checkFrame() {
        if (isReady()) scheduler.postTask(stopClock, { priority: 'user-blocking' });
        else requestAnimationFrame(checkFrame);
      });
    });
  }

  // A pressed state changes only styles, so it does not count as a response.
  const changeObserver = new MutationObserver(() => {
    hasChanged = window.inputTime !== null;
    if (hasChanged) changeObserver.disconnect();
  });
  changeObserver.observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['aria-checked', 'aria-selected'],
  });
  addEventListener('touchend', (event) => (window.inputTime = event.timeStamp), {
    capture: true,
    once: true,
  });

  const isComplete = () => document.evaluate(`boolean(${xpath})`, document).booleanValue;
  window.response = Promise.all([() => hasChanged, isComplete].map(measureUntilDrawn));
}

async function readResponseMs(page) {
  const [answerMs, completeMs] = (await page.evaluate(() => window.response)).map(Math.round);
  return { answerMs, completeMs };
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

  await page.evaluate(observeResponse, { xpath });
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
    File.prototype.text = function readText() {
      window.inputTime = performance.now();
      return Blob.prototype.text.call(this);
    };
  });
  await page.evaluate(observeResponse, { xpath });
  await chooseFile();
  return readResponseMs(page);
}
