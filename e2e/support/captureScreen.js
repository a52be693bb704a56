import { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LAYOUT_DELAY_MS = 400;
const SMALL_VIEWPORT = { width: 320, height: 640 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };

const VARIANTS = {
  '320-spanish': { viewport: SMALL_VIEWPORT, colorScheme: 'light', languageTag: 'es-ES' },
  '320-light': { viewport: SMALL_VIEWPORT, colorScheme: 'light' },
  '320-dark': { viewport: SMALL_VIEWPORT, colorScheme: 'dark' },
  '390-dark': { viewport: DEFAULT_VIEWPORT, colorScheme: 'dark' },
  '390-light': { viewport: DEFAULT_VIEWPORT, colorScheme: 'light' },
};
const DEFAULT_VARIANT_NAME = '390-light';
const VARIANT_NAMES = process.env.RUNUP_VARIANTS?.split(',') ?? Object.keys(VARIANTS);

/** Runs in the page. It changes the language as a phone's settings do, while the app is alive. */
function setLanguage(languageTag = navigator.language) {
  if (languageTag === navigator.languages[0]) return;
  Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

async function applyVariant(page, variantName) {
  const { viewport, colorScheme, languageTag } = VARIANTS[variantName];
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(setLanguage, languageTag);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/**
 * Saves the page as `<name>-<variant>.png` for each variant, or for those that RUNUP_VARIANTS lists
 * with commas, and leaves it in the default variant.
 */
export async function captureScreen(page, name) {
  for (const variantName of VARIANT_NAMES) {
    await applyVariant(page, variantName);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${variantName}.png` });
  }
  if (VARIANT_NAMES.at(-1) !== DEFAULT_VARIANT_NAME) await applyVariant(page, DEFAULT_VARIANT_NAME);
}

export async function captureWhenVisible(page, text, name) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, name);
}
