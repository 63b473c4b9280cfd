// Captures the README's pictures from a sample history into docs/images.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { createAppDriver } from '../test/e2e/support/appDriver.js';
import { getLaunchOptions, PHONE_CONTEXT } from '../test/e2e/support/browser.js';
import { createGoal } from '../test/e2e/support/goals.js';
import { serveWebBuild } from '../test/e2e/support/webBuild.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../docs/images');
const VIEWPORT = { width: 402, height: 874 };
const ANIMATION_DURATION_MS = 1000;
const NOW = '2027-01-20T15:10:00Z';

const SAMPLE = {
  dayCount: 18,
  hasTriggers: true,
  dailyUsage: [2, 1, 2.5, 2, 1, 1.5, 1, 1, 1, 1.5, 1, 0.5, 1.5, 1, 1.5, 1.5, 1, 0.5, 1],
  goals: [createGoal('Headphones', 60)],
};

async function openPlanPreview(app) {
  await app.tapButton('Continue');
  await app.selectOption(/^Monster Original/);
  await app.tapButton('Continue');
  await app.fillField('Price per can', '2.50');
  await app.tapButton('Continue');
  await app.selectOption(/^Stop completely/);
  await app.tapButton('Continue');
  await app.tapButton('See my plan');
}

async function searchDrinks(app) {
  await app.tapButton('Log drink');
  await app.fillField('Search drinks', 'monster');
}

async function openPortionPicker(app) {
  await app.tapButton('Log drink');
  await app.tapButton(/^Monster Mango Loco/);
  await app.selectOption('½ can');
}

async function openSlipSheet(app) {
  await app.tapButton('Log one Monster Original');
  await app.selectOption('Stress');
  await app.getControl('Undo').waitFor({ state: 'hidden' });
}

async function startCravingReset(app) {
  await app.tapButton('Craving');
  await app.getText('Breathe in').waitFor();
  await app.advanceClock(29_000);
}

async function openFirstWeekStats(app) {
  await app.openTab('Stats');
  await app.tapButton('Previous week');
  await app.tapButton('Previous week');
}

const FULL_QUOTA_SAMPLE = { ...SAMPLE, dayCount: 20, dailyUsage: [...SAMPLE.dailyUsage, 1.5, 2] };

const SCENES_BY_IMAGE = {
  'plan-and-log': [
    { sample: null, openScreen: openPlanPreview },
    { openScreen: app => app.openTab('Today') },
    { colorScheme: 'dark', openScreen: searchDrinks },
    { openScreen: openPortionPicker },
    { colorScheme: 'dark', openScreen: app => app.tapButton(/See plan$/) },
  ],
  'support-and-progress': [
    { openScreen: startCravingReset },
    { sample: FULL_QUOTA_SAMPLE, openScreen: openSlipSheet },
    { openScreen: app => app.openTab('Savings') },
    { colorScheme: 'dark', openScreen: openFirstWeekStats },
    { openScreen: app => app.tapButton(/^Streak/) },
  ],
};

async function captureScene(browser, { sample = SAMPLE, colorScheme = 'light', openScreen }) {
  const page = await browser.newPage({ ...PHONE_CONTEXT, colorScheme, viewport: VIEWPORT });
  const app = createAppDriver(page);
  await app.launch({ now: NOW, sample });
  await openScreen(app);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const screenshot = await page.screenshot();
  await page.close();
  return screenshot;
}

/** Writes the PNG buffers in `screenshots` side by side, with rounded corners, to `outputPath`. */
async function composeImage(browser, screenshots, outputPath) {
  const images = screenshots.map(
    png => `<img src="data:image/png;base64,${png.toString('base64')}">`
  );
  const page = await browser.newPage();
  await page.setContent(`
    <style>
      main { display: flex; gap: 24px; width: max-content; padding: 24px; background: #EEE9E3; }
      img { border-radius: 36px; }
    </style>
    <main>${images.join('')}</main>`);
  await page.getByRole('main').screenshot({ path: outputPath });
  await page.close();
}

const stopServer = await serveWebBuild();
// Phones draw text without hinting or subpixel colour fringes.
const browser = await chromium.launch(
  getLaunchOptions(['--font-render-hinting=none', '--disable-lcd-text'])
);
try {
  for (const [name, scenes] of Object.entries(SCENES_BY_IMAGE)) {
    const screenshots = [];
    for (const scene of scenes) screenshots.push(await captureScene(browser, scene));
    await composeImage(browser, screenshots, path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
} finally {
  await browser.close();
  await stopServer();
}
