// Draws the icons and splash images in assets/ from the mark. Run it with `npm run assets`.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/support/chromium';
import { MARK } from '../src/lib/mark';

const DARK = { ink: '#eeeeee', gain: '#a0ca92' };
const LIGHT = { ink: '#171514', gain: '#2f6b1f' };
const WHITE = { ink: '#ffffff', gain: '#ffffff' };

/** `share` is how much of the picture's width the mark takes. */
const ASSETS = [
  { name: 'icon', pixels: 1024, share: 0.66, ...DARK, ground: '#101010' },
  { name: 'favicon', pixels: 96, share: 0.8, ...DARK, ground: '#101010' },
  // Android may cut these to a circle 61% as wide as the picture.
  { name: 'adaptive-icon', pixels: 1024, share: 0.46, ...DARK },
  { name: 'splash-dark', pixels: 1024, share: 0.66, ...DARK },
  { name: 'splash-light', pixels: 1024, share: 0.66, ...LIGHT },
  { name: 'notification-icon', pixels: 96, share: 1, ...WHITE },
];

const browser = await chromium.launch(launchOptions);
for (const { name, pixels, share, ink, gain, ground = 'transparent' } of ASSETS) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground}">
      <svg width="${pixels * share}" viewBox="0 0 ${MARK.size} ${MARK.size}">
        <path d="${MARK.balance}" fill="${ink}" /><path d="${MARK.counterweight}" fill="${gain}" />
      </svg>
    </body>`);
  const path = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
