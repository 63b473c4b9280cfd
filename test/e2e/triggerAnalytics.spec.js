import { expect, expectAccessible, test } from './support/fixtures.js';

const SAMPLE = { dayCount: 40, hasTriggers: true };

async function openAnalytics(app, sample, subscriptionState = 'active') {
  await app.launch({ sample, devValues: { subscriptionState } });
  await app.openTab('Stats');
  await app.tapButton(/^Trigger Analytics/);
}

test('a free user sees what it is, and gets the report once the trial starts', async ({
  app,
  page,
}) => {
  await openAnalytics(app, SAMPLE, 'none');
  await expect(app.getText('See your cravings coming')).toBeVisible();
  await expectAccessible(page);
  await app.tapButton('See Dwindle Plus');
  await app.tapButton('Start 3-day free trial');

  await expect(app.getText('Your peak is 14:00 to 16:00.')).toBeVisible();
});

test('each trigger has its resist rate with the counts behind it', async ({ app, page }) => {
  await openAnalytics(app, SAMPLE);

  await expect(app.getControl('Boredom: 75%, 3 of 4 resisted', 'img')).toBeVisible();
  await expectAccessible(page);
});

test('the heat map can be limited to one trigger', async ({ app }) => {
  await openAnalytics(app, SAMPLE);
  await expect(app.getControl('Monday: 4 cravings, busiest at 15:00', 'img')).toBeVisible();
  await app.selectOption('Boredom');

  await expect(app.getControl('Monday: none', 'img')).toBeVisible();
});

test('"Last 4 weeks" leaves out older events', async ({ app }) => {
  await openAnalytics(app, SAMPLE);
  await app.selectOption('Last 4 weeks');

  await expect(app.getText('2 of 2 resisted · too few to tell')).toBeVisible();
});

test('a subscriber without triggers is told how to get them', async ({ app, page }) => {
  await openAnalytics(app, { dayCount: 5 });

  await expect(app.getText('No triggers yet')).toBeVisible();
  await expectAccessible(page);
});
