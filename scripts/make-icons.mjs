// Draws the app's icons into src/assets/icons: a map pin holding a tick.
import { chromium } from '@playwright/test';
import { launchOptions } from './browser.mjs';

const PIN = 'M50 88C38 74 22 59 22 41a28 28 0 0 1 56 0c0 18-16 33-28 47z';
const TICK =
  '<path d="M37 42l9 9 17-19" fill="none" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"';

const GROUND = `<linearGradient id="g" x2=".4" y2="1"><stop stop-color="#43cea2"/><stop offset=".35" stop-color="#22c1c3"/>
  <stop offset="1" stop-color="#185a9d"/></linearGradient><rect width="100" height="100" fill="url(#g)"/>`;

const mark = (scale) => `<mask id="m"><path d="${PIN}" fill="#fff"/>${TICK} stroke="#000"/></mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)"><path d="${PIN}" fill="#fff" mask="url(#m)"/></g>`;

const ICONS = {
  app: { size: 1024, body: GROUND + mark(0.9) },
  // Android crops an adaptive icon to its middle.
  mark: { size: 1024, body: mark(0.6) },
  notification: { size: 96, body: mark(1.2) },
};

const browser = await chromium.launch(launchOptions());
for (const [name, { size, body }] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${body}</svg>`,
  );
  await page.screenshot({ path: `src/assets/icons/${name}.png`, omitBackground: name !== 'app' });
}
await browser.close();
