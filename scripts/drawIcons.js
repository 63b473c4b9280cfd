// Renders the app's icons and splash image into apps/mobile/assets.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../test/e2e/support/browser.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/assets');
const FOREGROUND_COLOR = '#33261F';

/** Three falling steps and a dot. The first step is a can, with its rim. */
function drawSteps(color, scale) {
  return `<g fill="${color}" transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <rect x="20.5" y="21" width="12" height="3.2" rx="1.6"/>
    <rect x="17" y="26" width="19" height="51" rx="5"/>
    <rect x="40" y="43" width="14" height="34" rx="4.5"/>
    <rect x="58" y="57" width="12" height="20" rx="4.5"/>
    <circle cx="78.5" cy="72.5" r="4.5"/>
  </g>`;
}

function drawTile(cornerRadius) {
  return `<linearGradient id="action" x2="1" y2="1">
      <stop stop-color="#F9C163"/><stop offset="1" stop-color="#F5964B"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#action)"/>
    ${drawSteps(FOREGROUND_COLOR, 0.95)}`;
}

const IMAGES = [
  { name: 'icon', size: 1024, drawing: drawTile(0) },
  { name: 'splash-icon', size: 512, drawing: drawTile(24) },
  { name: 'logo', size: 256, drawing: drawTile(26) },
  { name: 'adaptive-icon', size: 1024, drawing: drawSteps(FOREGROUND_COLOR, 0.6) },
  { name: 'monochrome-icon', size: 1024, drawing: drawSteps('#FFFFFF', 0.6) },
  { name: 'notification-icon', size: 96, drawing: drawSteps('#FFFFFF', 1.3) },
];

const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage();
for (const { name, size, drawing } of IMAGES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${drawing}</svg>`
  );
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
}
await browser.close();
