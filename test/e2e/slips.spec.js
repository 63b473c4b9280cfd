import { expect, expectAccessible, test } from './support/fixtures.js';

const USUAL_CHIP = 'Log one Monster Original';
const WEEK_AT_BASELINE = [2, 2, 2, 2, 2, 2, 2];
const TEN_OF_ELEVEN = { dayCount: 12, dailyUsage: [...WEEK_AT_BASELINE, 2, 2, 2, 2, 2] };
const ELEVEN_OF_ELEVEN = { dayCount: 12, dailyUsage: [...TEN_OF_ELEVEN.dailyUsage, 1] };

test('acceptance 2: 2 cans at 10 of 11 hold next week and break the streak, not the badge days', async ({
  app,
  page,
}) => {
  await app.launch({ sample: TEN_OF_ELEVEN });
  await expect(app.getControl(/^Streak: 12 days/)).toBeVisible();
  await app.tapButton('Log drink');
  await app
    .getControl(/^Monster Original/)
    .first()
    .click();
  await app.selectOption('2 cans');
  await app.tapButton('Log 2 cans · 320 mg');

  await app.selectOption('Stress');
  await expect(page.getByLabel('Cans a week: 11, 11, 9, 7')).toBeVisible();
  await expect(app.getText('You keep your 12 badge days.')).toBeVisible();
  await app.tapButton('Save and carry on');
  await app.relaunch();

  await expect(app.getControl(/^12 of 11 cans.*Next week stays at 11/)).toBeVisible();
  await expect(app.getControl(/^Streak: 0 days/)).toBeVisible();
  await expect(app.getControl(/Over budget · Stress/)).toBeVisible();

  await app.advanceDays(2);
  await expect(app.getControl(/^0 of 11 cans/)).toBeVisible();
  await app.openLink('dwindle://badges');
  await expect(page.getByText('13 badge days')).toBeVisible();
});

test('after a slip at a quota of 0, Today shows the badge days that are kept', async ({ app }) => {
  await app.launch({ sample: { dayCount: 120 } });
  await app.tapButton(USUAL_CHIP);
  await app.tapButton('Save and carry on');

  await expect(app.getControl(/^0 days free.*You keep your 120 badge days/)).toBeVisible();
});

test('a chip that reaches the quota exactly opens no Slip Sheet', async ({ app, page }) => {
  await app.launch({ sample: TEN_OF_ELEVEN });
  await app.tapButton(USUAL_CHIP);

  await expect(app.getControl(/^11 of 11 cans. On budget/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test.describe('the Slip Sheet opened by a chip', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ sample: ELEVEN_OF_ELEVEN });
    await app.tapButton(USUAL_CHIP);
  });

  test('keeps the drink when it is dismissed', async ({ app }) => {
    await app.getControl('Dismiss').click({ position: { x: 5, y: 5 } });

    await expect(app.getControl(/^12 of 11 cans/)).toBeVisible();
  });

  test('closes when the log is undone', async ({ app }) => {
    await app.tapButton('Undo');

    await expect(app.getControl(/^11 of 11 cans/)).toBeVisible();
  });

  test('stores a note with the trigger "other"', async ({ app, page }) => {
    await app.selectOption('Other');
    await app.fillField('Note', 'Long drive');
    await expectAccessible(page);
    await app.tapButton('Save and carry on');

    await expect(app.getControl(/Other · Long drive/)).toBeVisible();
  });

  test('asks before it drops a typed note', async ({ app }) => {
    await app.selectOption('Other');
    await app.fillField('Note', 'Long drive');
    await app.getControl('Dismiss').click({ position: { x: 5, y: 5 } });
    await app.tapButton('Keep editing');

    await expect(app.getControl('Note', 'textbox')).toHaveValue('Long drive');
  });
});
