import { expect, expectAccessible, test } from './support/fixtures.js';
import { createCustomDrink, createEstimate } from './support/records.js';

const TODAY = '2027-01-06';
const FILL_COLORS = { green: '#3FA56C', amber: '#E9A21B', red: '#E0564A' };
const DRINK_WITH_70_MG = createCustomDrink('Volt Mini', 250, 70);

async function openStats(app, sample) {
  await app.launch({ sample });
  await app.openTab('Stats');
}

function getChart(app) {
  return app.getControl(/^Caffeine, /, 'img');
}

test('acceptance 8: of a 400 mg limit, the day bar is amber at 350 mg and red at 420 mg', async ({
  app,
  page,
}) => {
  const dayBar = page.getByTestId(`caffeine-bar-${TODAY}`);
  await openStats(app, { drinks: [DRINK_WITH_70_MG], dailyUsage: [5] });
  await expect(getChart(app)).toHaveAccessibleName(/350 mg of 400 mg, near limit/);
  await expect(dayBar).toHaveAttribute('fill', FILL_COLORS.amber);

  await app.openTab('Today');
  await app.tapButton('Log one Volt Mini');
  await app.openTab('Stats');

  await expect(getChart(app)).toHaveAccessibleName(/420 mg of 400 mg, over limit/);
  await expect(dayBar).toHaveAttribute('fill', FILL_COLORS.red);
});

test('seven days of 0 mg draw green bars, the axis and the limit line', async ({ app, page }) => {
  await openStats(app, { dayCount: 6, dailyUsage: [] });
  await expect(getChart(app).locator(`rect[fill="${FILL_COLORS.green}"]`)).toHaveCount(7);

  const limitY = Number(await page.getByTestId('caffeine-limit').getAttribute('y1'));
  const axisY = Number(await page.getByTestId('caffeine-axis').getAttribute('y1'));
  expect(limitY).toBeGreaterThan(0);
  expect(limitY).toBeLessThan(axisY);
  expect(await getChart(app).innerHTML()).not.toContain('NaN');
});

test('on day two, "Not enough data yet" replaces trends, the projection and tips', async ({
  app,
  page,
}) => {
  await openStats(app, { dayCount: 1 });
  await expect(app.getText('Not enough data yet')).toBeVisible();
  await expect(getChart(app)).toBeVisible();
  await expect(app.getControl('0 resisted', 'group')).toBeVisible();
  await expect(app.getText(/ a year$/)).toBeHidden();
  await expect(app.getControl('Tip', 'group')).toBeHidden();
  await expectAccessible(page);

  await app.selectOption('Week');
  await expect(getChart(app)).toBeHidden();
});

test('on day three, the projection and a tip appear', async ({ app }) => {
  await openStats(app, { dayCount: 1, dailyUsage: [1, 1] });
  await app.advanceDays(1);

  await expect(app.getText('£913 a year')).toBeVisible();
  await expect(app.getControl('Tip', 'group')).toBeVisible();
  await expect(app.getText('Not enough data yet')).toBeHidden();
});

test('twenty days on plan show every figure', async ({ app, page }) => {
  await openStats(app, { dayCount: 20, hasTriggers: true });

  for (const tileName of ['20 day streak', '20 longest', '10 resisted']) {
    await expect(app.getControl(tileName, 'group')).toBeVisible();
  }
  for (const text of ['7 cans avoided', '£456 a year', '2 weeks on budget']) {
    await expect(app.getText(text)).toBeVisible();
  }
  await expect(app.getControl('Tiredness: 8 times', 'img')).toBeVisible();
  await expectAccessible(page);
});

test('earlier months go back as far as the start of the plan', async ({ app }) => {
  await openStats(app, { dayCount: 7 });
  await app.selectOption('Month');
  await expect(app.getControl('Next month')).toBeDisabled();
  await app.tapButton('Previous month');

  await expect(getChart(app)).toHaveAccessibleName(/December 2026: 640 mg of 12,400 mg/);
  await expect(app.getControl('Previous month')).toBeDisabled();
});

test('estimated days are shown as estimates', async ({ app }) => {
  const estimate = createEstimate('2027-01-03', '2027-01-05', 2);
  await openStats(app, { dayCount: 4, dailyUsage: [1], estimates: [estimate] });

  await expect(app.getText('About 1,120 mg')).toBeVisible();
  await expect(getChart(app).locator('rect[stroke-dasharray]')).toHaveCount(3);
});

test('tips start with the top trigger and go on to the next', async ({ app }) => {
  await openStats(app, { dayCount: 20, hasTriggers: true });
  await expect(app.getText('Tiredness finds you around 15:00.')).toBeVisible();
  await app.tapButton('Next tip');
  await app.tapButton('Next tip');

  await expect(app.getText(/^Stress finds you/)).toBeVisible();
});
