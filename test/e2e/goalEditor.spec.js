import { expect, expectAccessible, test } from './support/fixtures.js';
import { createGoal, createSavingsSample, fillGoalForm, launchOnSavings } from './support/goals.js';

const TYPED_AMOUNTS = [
  { locale: 'en-US', currency: 'USD', amountText: '1,200', expectedText: '$1,200.00' },
  { locale: 'de-DE', currency: 'EUR', amountText: '1.200', expectedText: '1.200,00 €' },
  { locale: 'fr-FR', currency: 'EUR', amountText: '1 200,50', expectedText: '1 200,50 €' },
];

const ERROR_BY_AMOUNT_TEXT = {
  '1,5,2': 'That does not read as a number. Try 120.',
  '-3': 'Enter it without the minus sign.',
  abc: 'That does not read as a number. Try 120.',
  '': 'Enter a number, like 120.',
  '1e9': 'That does not read as a number. Try 120.',
};

async function openNewGoal(app, sample = {}) {
  await launchOnSavings(app, sample);
  await app.tapButton('Set a goal');
}

for (const { locale, currency, amountText, expectedText } of TYPED_AMOUNTS) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`"${amountText}" is echoed and saved as ${expectedText}`, async ({ app, page }) => {
      await openNewGoal(app, { plan: { currency } });

      await fillGoalForm(app, 'Bike', amountText);
      await expect(page.getByText(`${expectedText}, or`)).toBeVisible();
      await app.tapButton('Save goal');

      await expect(app.getText(`of ${expectedText}`)).toBeVisible();
    });
  });
}

test('an invalid amount shows an error and keeps the text', async ({ app, page }) => {
  await openNewGoal(app);

  for (const [amountText, expectedError] of Object.entries(ERROR_BY_AMOUNT_TEXT)) {
    await fillGoalForm(app, 'Bike', amountText);
    await app.tapButton('Save goal');

    await expect(page.getByRole('alert')).toHaveText(expectedError);
    await expect(app.getControl('How much is it?', 'textbox')).toHaveValue(amountText);
  }
  await expectAccessible(page);
});

test('closing the editor with typed text asks first', async ({ app }) => {
  await openNewGoal(app);
  await fillGoalForm(app, 'Bike', '300');

  await app.tapButton('Close');
  await app.tapButton('Keep editing');

  await expect(app.getControl('What are you saving for?', 'textbox')).toHaveValue('Bike');
});

test('renaming a goal keeps a target with three decimals', async ({ app }) => {
  await launchOnSavings(app, { plan: { currency: 'BHD' }, goals: [createGoal('Book', 12.345)] });

  await app.tapButton('Edit Book');
  await app.fillField('What are you saving for?', 'Atlas');
  await app.tapButton('Save goal');

  await expect(app.getControl('Atlas', 'heading')).toBeVisible();
  await expect(app.getText('of BHD 12.345')).toBeVisible();
});

test('deleting the only goal keeps its money', async ({ app }) => {
  await launchOnSavings(app, createSavingsSample(10, [createGoal('Book', 50)]));

  await app.tapButton('Edit Book');
  await app.tapButton('Delete goal');
  await app.tapButton('Delete');

  await expect(app.getText('Saved so far')).toBeVisible();
  await expect(app.getText('£10.00')).toBeVisible();
});
