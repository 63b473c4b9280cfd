import { DAY_MS } from './support/appDriver.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { createEstimate } from './support/records.js';

const SIX_A_DAY = { cansPerDay: 6, plan: { pricePerCan: 3 } };
const WITH_ESTIMATE = {
  dayCount: 6,
  dailyUsage: [],
  estimates: [createEstimate('2027-01-01', '2027-01-04', 3)],
};

async function returnAfterAbsence(app, absentDayCount) {
  await app.launch({ sample: { ...SIX_A_DAY, dailyUsage: [6] } });
  await app.advanceClock((absentDayCount + 1) * DAY_MS);
}

async function openEstimate(app) {
  await app.launch({ sample: WITH_ESTIMATE });
  await app.tapButton(/See plan$/);
  await app.tapButton(/^About 3 cans a day/);
}

test('an estimate of 6 a day subtracts the 252.00 of 14 unlogged days', async ({ app, page }) => {
  await returnAfterAbsence(app, 14);
  await expect(app.getControl('Welcome back', 'region')).toContainText('14 days, 7 to 20 Jan');
  await expectAccessible(page);
  await app.openTab('Savings');
  await expect(app.getText('£252.00').first()).toBeVisible();

  await app.openTab('Today');
  await app.tapButton('6');
  await expect(app.getText('Welcome back')).toBeHidden();
  await app.relaunch();
  await app.openTab('Savings');
  await expect(app.getText('£0.00').first()).toBeVisible();
  await expect(app.getText('£252.00')).toBeHidden();
});

test('the question stays until it is answered', async ({ app }) => {
  await returnAfterAbsence(app, 3);
  await expect(app.getText('About how many a day?')).toBeVisible();
  await app.advanceDays(1);
  await app.relaunch();

  await expect(app.getControl('Welcome back', 'region')).toContainText('3 days, 7 to 9 Jan');
});

test('days in the background count as unopened', async ({ app }) => {
  await app.launch({ sample: SIX_A_DAY });
  await app.setVisibilityState('hidden');
  await app.advanceDays(4);
  await app.setVisibilityState('visible');

  await expect(app.getControl('Welcome back', 'region')).toContainText('3 days, 7 to 9 Jan');
});

test('days in the foreground count as opened', async ({ app }) => {
  await app.launch({ sample: SIX_A_DAY });
  await app.advanceDays(4);

  await expect(app.getText('Week 0 · day 5 of 7')).toBeVisible();
  await expect(app.getText('Welcome back')).toBeHidden();
});

test('undoing an answer asks again', async ({ app }) => {
  await returnAfterAbsence(app, 3);
  await app.tapButton('2');
  await app.tapButton('Undo');

  await expect(app.getText('About how many a day?')).toBeVisible();
  await expect(app.getControl(/^6 of 42 cans/)).toBeVisible();
});

test('an answer that is no preset is entered in a sheet', async ({ app }) => {
  await returnAfterAbsence(app, 4);
  await app.tapButton('Other');
  await app.tapButton('More');
  await app.tapButton('Save estimate');

  await expect(app.getControl(/^28 of 42 cans/)).toBeVisible();
});

test('an estimate is marked on Plan and can be changed', async ({ app, page }) => {
  await openEstimate(app);
  await expectAccessible(page);
  await app.selectOption('1');
  await app.tapButton('Save estimate');

  await expect(page.getByLabel('Week 0: about 4 of 14 cans')).toBeVisible();
});

test('a deleted estimate no longer counts', async ({ app, page }) => {
  await openEstimate(app);
  await app.tapButton('Delete estimate');

  await expect(page.getByLabel('Week 0: 0 of 14 cans')).toBeVisible();
});
