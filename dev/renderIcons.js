// Draws the app's icons and splash from the mark. Run it after changing the mark.
import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { MARK } from '../frontend/src/constants/mark.js';
import { launchOptions } from '../test/support/chromium.js';

const BLUE = `<linearGradient id="blue" x2="0" y2="1"><stop stop-color="#1487E6"/><stop offset="1" stop-color="#0063B8"/></linearGradient>`;

const PICTURES = {
  icon: { size: 1024, scale: 0.92, cornerRadius: 0 },
  // Android crops an adaptive icon to its middle two thirds.
  'adaptive-icon': { size: 1024, scale: 0.62 },
  splash: { size: 512, scale: 1, cornerRadius: MARK.cornerRadius },
  'status-icon': { size: 96, scale: 1.3 },
};

const drawing = ({ scale, cornerRadius }) => `
  <body style="margin:0"><svg viewBox="${MARK.viewBox}" style="display:block">
    ${BLUE}
    ${cornerRadius === undefined ? '' : `<rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#blue)"/>`}
    <g transform="scale(${scale})" transform-origin="center" fill="none" stroke="#fff" stroke-width="3" stroke-linecap="round" stroke-linejoin="round">
      <path d="${MARK.rail}" stroke-opacity="0.55"/>
      <path d="${MARK.pickets}" fill="#fff" stroke-width="1"/>
      <path d="${MARK.signal}"/>
    </g>
  </svg></body>`;

const browser = await chromium.launch(launchOptions);
for (const [name, picture] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: picture.size, height: picture.size } });
  await page.setContent(drawing(picture));
  await page.screenshot({
    path: fileURLToPath(new URL(`../frontend/assets/${name}.png`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
