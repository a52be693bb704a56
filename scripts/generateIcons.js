// Renders the PNG files in assets/ from assets/icon.svg. Run `npm run icons` after changing it.
const fs = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { findChromium } = require('./findChromium');

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const ICON_SVG = fs.readFileSync(path.join(ASSET_DIRECTORY, 'icon.svg'), 'utf8');
const FONT_BASE64 = fs.readFileSync(
  require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  'base64',
);

const BASE_CSS = `
  @font-face { font-family: Inter; src: url(data:font/ttf;base64,${FONT_BASE64}); }
  body { height: 100vh; margin: 0; overflow: hidden; display: flex; flex-direction: column;
    align-items: center; justify-content: center; }
  svg { flex: none; height: auto; }`;
const HIDE_TILE_CSS = 'svg > rect { display: none; }';

// Android masks the splash image with a circle, so the mark and the name stay inside one.
function createSplashCss(textColor) {
  return `svg { width: 48vw; }
    body::after { content: 'Runup'; margin-top: 5vw; font: 13vw/1.2 Inter; letter-spacing: -0.02em;
      color: ${textColor}; }`;
}

const IMAGES = [
  // iOS rounds the corners itself and rejects transparency.
  { name: 'icon', size: 1024, css: 'svg { width: 100vw; } svg > rect { rx: 0; }', isOpaque: true },
  { name: 'adaptive-icon', size: 1024, css: `svg { width: 64vw; } ${HIDE_TILE_CSS}` },
  {
    name: 'notification-icon',
    size: 96,
    css: `svg { width: 140vw; } circle { fill: #fff; } ${HIDE_TILE_CSS}`,
  },
  { name: 'splash-light', size: 800, css: createSplashCss('#17171F') },
  { name: 'splash-dark', size: 800, css: createSplashCss('#F0F0F5') },
];

async function generateIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, css, isOpaque } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>${BASE_CSS} ${css}</style>${ICON_SVG}`);
    await page.evaluate(() => document.fonts.ready);
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, `${name}.png`),
      omitBackground: !isOpaque,
    });
  }
  await browser.close();
}

generateIcons();
