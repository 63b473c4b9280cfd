import { expect, expectAccessible, test } from './support/fixtures.js';
import { createGoal, createSavingsSample, fillGoalForm, launchOnSavings } from './support/goals.js';

const HEADPHONES = createGoal('Headphones', 120);
const BOOK = createGoal('Book', 50);
const UNDO_EXPIRY_TIMEOUT_MS = 15_000;
// Longer than the debounce before a goal is completed and celebrated.
const COMPLETION_DELAY_MS = 2000;

function getHeroAmount(page) {
  return page.getByTestId('hero-amount');
}

test('acceptance 7: four cans avoided at 2.50 show 10.00, with an estimate after 14 days', async ({
  app,
  page,
}) => {
  const dailyUsage = [...Array(10).fill(2), 1, 1, 1, 1];
  await launchOnSavings(app, { dayCount: 14, dailyUsage, plan: { currency: 'EUR' } });
  await expect(getHeroAmount(page)).toHaveText('€10.00');
  await expect(app.getText('Pick something you want')).toBeVisible();
  await expectAccessible(page);

  await app.tapButton('Set a goal');
  await fillGoalForm(app, 'Book', '20');
  await app.tapButton('Save goal');

  await expect(app.getText('of €20.00')).toBeVisible();
  await expect(getHeroAmount(page)).toHaveText('€10.00');
  await expect(app.getText('20 January')).toBeVisible();
  await expectAccessible(page);
});

test('on the first day only the plan gives a date', async ({ app }) => {
  await launchOnSavings(app, { goals: [createGoal('Book', 7.5)] });

  await expect(app.getText('Keep skipping to see an estimate')).toBeVisible();
  await expect(app.getText('20 January')).toBeVisible();
});

test('skips add money up to the usual cans of the day', async ({ app, page }) => {
  await launchOnSavings(app, { goals: [HEADPHONES] });

  await app.tapButton('Skipped one · +£2.50');
  await expect(getHeroAmount(page)).toHaveText('£2.50');
  await app.tapButton('Skipped one · +£2.50');
  await app.tapButton('Skipped one');

  await expect(page.getByRole('status')).toContainText('Today’s usual cans are all counted.');
  await expect(getHeroAmount(page)).toHaveText('£5.00');
});

test('a skip on Today shows the money it adds', async ({ app, page }) => {
  await app.launch({ sample: { goals: [HEADPHONES] } });

  await app.tapButton('Skipped one');

  await expect(page.getByRole('status')).toContainText('Skipped. +£2.50 toward Headphones.');
});

test('a skip that is undone does not complete the goal', async ({ app, page }) => {
  await launchOnSavings(app, createSavingsSample(47.5, [BOOK]));

  await app.tapButton('Skipped one · +£2.50');
  await page.waitForTimeout(COMPLETION_DELAY_MS);
  await app.tapButton('Undo');

  await expect(getHeroAmount(page)).toHaveText('£47.50');
});

test('a skip completes the goal once its undo has expired', async ({ app }) => {
  await launchOnSavings(app, createSavingsSample(47.5, [BOOK]));

  await app.tapButton('Skipped one · +£2.50');

  await expect(app.getText('You got there!')).toBeVisible({ timeout: UNDO_EXPIRY_TIMEOUT_MS });
});

test('a goal does not complete while an absence is unanswered', async ({ app, page }) => {
  const activity = { lastOpenedDay: '2026-12-30', absences: [] };
  await launchOnSavings(app, { ...createSavingsSample(60, [BOOK]), activity });

  await page.waitForTimeout(COMPLETION_DELAY_MS);

  await expect(app.getText('One question before we celebrate')).toBeVisible();
});

test('60 saved toward 50 leaves 10 for the next goal', async ({ app, page }) => {
  await app.launch({ sample: createSavingsSample(60, [BOOK]) });
  await expect(app.getText('£10.00 carries over')).toBeVisible();
  await expectAccessible(page);

  await app.tapButton('Pick my next goal');
  await fillGoalForm(app, 'Bike', '300');
  await app.tapButton('Save goal');

  await expect(app.getText('of £300.00')).toBeVisible();
  await expect(getHeroAmount(page)).toHaveText('£10.00');
});

test('a goal is celebrated once', async ({ app, page }) => {
  await app.launch({ sample: createSavingsSample(60, [BOOK]) });
  await app.tapButton('Later');

  await app.relaunch();
  await page.waitForTimeout(COMPLETION_DELAY_MS);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Savings says why the total fell', async ({ app, page }) => {
  await app.launch({ sample: { dayCount: 2, dailyUsage: [0, 0, 2], goals: [HEADPHONES] } });

  await app.tapButton(/^Log one Monster Original/);
  await app.openTab('Savings');

  await expect(app.getText('Your total is down by £2.50')).toBeVisible();
  await expect(app.getText('On 6 Jan you had more than your usual 2 cans.')).toBeVisible();
  await expectAccessible(page);
});

test('"How this is counted" uses the figures of the plan', async ({ app, page }) => {
  await launchOnSavings(app, createSavingsSample(10));

  await app.tapButton('How this is counted');

  await expect(page.getByRole('dialog')).toContainText('2 cans a day. Each can fewer saves £2.50');
  await expectAccessible(page);
});
