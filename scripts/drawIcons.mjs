// Draws the app's icons into assets/. Run it again after changing the mark.
import { chromium } from '@playwright/test';
import { launchOptions } from './chromium.mjs';

const TEAL = '#1f7a68';
const MINT = '#5ccbb2';
const DROP = 'M50 2C59 16 85 39 85 63A35 35 0 0 1 15 63C15 39 41 16 50 2Z';
const READINGS = [
  [30, 69],
  [44, 53],
  [56, 74],
  [70, 59],
];

/** A drop with a line of readings cut out of it, `share` of the picture high. */
function picture({ colour, share, ground = 'none' }) {
  const side = 100 / share;
  const start = 50 - side / 2;
  const dots = READINGS.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="5.5"/>`).join('');
  return `<svg viewBox="${start} ${start} ${side} ${side}" style="position:fixed;inset:0;background:${ground}">
    <mask id="trace">
      <path d="${DROP}" fill="white"/>
      <polyline points="${READINGS.join(' ')}" fill="none" stroke="black" stroke-width="4"/>${dots}
    </mask>
    <rect width="100" height="100" fill="${colour}" mask="url(#trace)"/>
  </svg>`;
}

const ICONS = {
  icon: { pixels: 1024, colour: 'white', share: 0.68, ground: TEAL },
  // Android may crop all but the middle 61% of an adaptive icon.
  'adaptive-icon': { pixels: 1024, colour: 'white', share: 0.48 },
  'notification-icon': { pixels: 96, colour: 'white', share: 0.95 },
  favicon: { pixels: 96, colour: TEAL, share: 1 },
  splash: { pixels: 512, colour: TEAL, share: 1 },
  'splash-dark': { pixels: 512, colour: MINT, share: 1 },
};

const browser = await chromium.launch(launchOptions);
for (const [name, { pixels, ...look }] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(picture(look));
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: !look.ground });
}
await browser.close();
