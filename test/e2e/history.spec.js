import { expect, expectAccessible, test } from './support/fixtures.js';

const ONE_CAN_TODAY = { dayCount: 2, dailyUsage: [0, 0, 1] };

async function openLatestLog(app, sample) {
  await app.launch({ sample });
  await app.tapButton('History');
  await app
    .getControl(/^Monster Original/)
    .first()
    .click();
}

test('History explains itself before the first log', async ({ app, page }) => {
  await app.launch({ sample: {} });
  await app.tapButton('History');

  await expect(app.getText('No drinks logged yet')).toBeVisible();
  await expectAccessible(page);
});

test('editing the portion rescales the caffeine', async ({ app }) => {
  await openLatestLog(app, ONE_CAN_TODAY);
  await app.selectOption('¾ can');
  await app.tapButton('Save changes');

  await expect(app.getControl(/08:40 · ¾ can · 120 mg/)).toBeVisible();
});

test('a trigger can be added later', async ({ app, page }) => {
  await openLatestLog(app, ONE_CAN_TODAY);
  await app.selectOption('Boredom');
  await app.tapButton('Save changes');

  await expect(app.getControl(/160 mg Boredom/)).toBeVisible();
  await expectAccessible(page);
});

test('with a day that starts at 06:00, a log moved to 02:00 stays on the chosen day', async ({
  app,
  page,
}) => {
  await openLatestLog(app, { ...ONE_CAN_TODAY, settings: { dayStartHour: 6 } });
  await app.tapButton(/^When/);
  await app.selectOption('Mon 4 Jan');
  await app.fillField('Time', '02:00');
  await expectAccessible(page);
  await app.tapButton('Save changes');

  await expect(app.getControl('Mon 4 Jan', 'heading')).toBeVisible();
  await expect(app.getControl(/02:00 · 1 can/)).toBeVisible();
});

test('a log can be dated today or on the 7 days before', async ({ app }) => {
  await openLatestLog(app, { dayCount: 20 });
  await app.tapButton(/^When/);

  await expect(app.getControl('Day', 'radiogroup').getByRole('radio')).toHaveCount(8);
});

test('a time in the future is refused', async ({ app, page }) => {
  await openLatestLog(app, ONE_CAN_TODAY);
  await app.tapButton(/^When/);
  await app.fillField('Time', '18:00');

  await expect(page.getByRole('alert')).toContainText('That time has not come yet');
  await expect(app.getControl('Save changes')).toBeDisabled();
});

test('Undo restores a deleted log', async ({ app }) => {
  await openLatestLog(app, ONE_CAN_TODAY);
  await app.tapButton('Delete log');
  await expect(app.getText('No drinks logged yet')).toBeVisible();
  await app.tapButton('Undo');

  await expect(app.getControl(/08:40 · 1 can/)).toBeVisible();
});

test('deleting the log that caused a hold announces the new quota', async ({ app }) => {
  await openLatestLog(app, { dayCount: 7, dailyUsage: [2, 2, 2, 2, 2, 2, 3] });
  await app.tapButton('Delete log');

  await expect(app.getText('Log deleted. This week’s budget is now 11 cans.')).toBeVisible();
});
