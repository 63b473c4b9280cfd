import { expect, expectAccessible, test } from './support/fixtures.js';
import { createCustomDrink } from './support/records.js';

const FIRST_DAY = '2026-12-23';
const SECOND_WEEK_DAY = '2026-12-30';
const DRINK = createCustomDrink('Energy', 500, 160);

function createLogs(day, canCount, caffeineMg) {
  return Array.from({ length: canCount }, (_, index) => ({
    id: `${day}-${index}`,
    drinkId: DRINK.id,
    at: `${day}T12:00:00.000Z`,
    day,
    time: '12:00',
    portion: 1,
    caffeineMg,
    cost: 2.5,
    trigger: null,
    note: null,
    origin: 'phone',
  }));
}

test('withdrawal guidance appears when the quota first drops', async ({ app, page }) => {
  await app.launch({ sample: { dayCount: 6, seenNotices: ['reminderOffer', 'badge:7'] } });
  await expect(app.getText('Your first step down')).toBeHidden();
  await app.advanceDays(1);

  await expect(app.getControl('Your first step down', 'region')).toContainText('2 to 9 days');
  await expectAccessible(page);
});

test('a closed card stays closed', async ({ app }) => {
  await app.launch({ sample: { dayCount: 7, seenNotices: ['reminderOffer', 'badge:7'] } });
  await app.tapButton('Close this card');
  await expect(app.getText('Your first step down')).toBeHidden();
  await app.relaunch();

  await expect(app.getText('Your first step down')).toBeHidden();
});

test('Today shows one card at a time, the most important first', async ({ app, page }) => {
  const plan = { goalType: 'reduce', targetPerWeek: 11 };
  await app.launch({ sample: { dayCount: 7, plan, seenNotices: ['badge:7'] } });

  await expect(page.getByRole('region')).toHaveAccessibleName('You reached your goal');
  await app.tapButton('Close this card');
  await expect(page.getByRole('region')).toHaveAccessibleName('Your first step down');
});

test('reaching zero is celebrated, and Today then leads with days free', async ({ app, page }) => {
  const seenNotices = ['reminderOffer', ...[7, 14, 30, 60, 90].map(days => `badge:${days}`)];
  await app.launch({ sample: { dayCount: 105, seenNotices } });
  await expectAccessible(page);
  await app.tapButton('See how far you came');

  await expect(app.getText('From 14 cans a week to none in 15 weeks.')).toBeVisible();
  await expect(page.getByLabel('£357.50 kept on the way')).toBeVisible();
  await expectAccessible(page);
  await app.tapButton('Done');

  await expect(app.getText('You reached your goal')).toBeHidden();
  await expect(app.getControl(/^6 days free/)).toBeVisible();
});

test('a tip says when fewer cans brought more caffeine', async ({ app, page }) => {
  const drinkLogs = [...createLogs(FIRST_DAY, 14, 80), ...createLogs(SECOND_WEEK_DAY, 11, 160)];
  await app.launch({ sample: { dayCount: 14, drinks: [DRINK], drinkLogs } });

  await expect(app.getControl('Fewer cans, more caffeine', 'region')).toContainText(
    'from 14 cans to 11, but your caffeine rose from 1,120 mg to 1,760 mg'
  );
  await expectAccessible(page);
});
