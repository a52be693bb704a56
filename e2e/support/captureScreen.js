import { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LAYOUT_DELAY_MS = 400;

// The default variant is last, so the page is left as the test had it.
const VARIANTS = [
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
];

/** Saves the page as `<name>-<width>-<theme>.png`, in both themes and at both widths. */
export async function captureScreen(page, name) {
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${width}-${colorScheme}.png` });
  }
}

export async function captureWhenVisible(page, text, name) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, name);
}
