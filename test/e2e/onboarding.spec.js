import { expect, expectAccessible, test } from './support/fixtures.js';

async function continueToPrice(app) {
  await app.tapButton('Continue');
  await app.selectOption(/^Monster Original/);
  await app.tapButton('Continue');
}

async function continueToGoal(app, priceText = '2.50') {
  await continueToPrice(app);
  await app.fillField('Price per can', priceText);
  await app.tapButton('Continue');
}

async function continueToPreview(app, priceText) {
  await continueToGoal(app, priceText);
  await app.tapButton('Continue');
  await app.tapButton('See my plan');
}

test('acceptance 1: 2 cans a day, stop, steady plans 14 then 11, and opens Today', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.selectOption('2');
  await continueToGoal(app);
  await app.selectOption(/^Stop completely/);
  await app.tapButton('Continue');
  await app.selectOption(/^Steady/);
  await app.tapButton('See my plan');

  await expect(page.getByLabel('Week 0: 14 cans')).toBeVisible();
  await expect(page.getByLabel('Week 1: 11 cans')).toBeVisible();

  await app.tapButton('Start my plan');
  await expect(app.getControl(/^0 of 14 cans/)).toBeVisible();
  await app.relaunch();
  await expect(app.getControl(/^0 of 14 cans/)).toBeVisible();
});

test('a plan with a popular drink takes 7 taps', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    document.addEventListener('pointerdown', () => globalThis.tapCount++, true);
  });

  await continueToPreview(app);
  await app.tapButton('Start my plan');

  await expect(app.getControl('Log one Monster Original')).toBeVisible();
  expect(await page.evaluate(() => globalThis.tapCount)).toBe(7);
});

test('the preview shows the finish date and the money kept', async ({ app, page }) => {
  await app.launch();
  await continueToPreview(app);

  await expect(app.getText('Down to zero by 21 April')).toBeVisible();
  await expect(page.getByLabel('£357.50 kept on the way')).toBeVisible();
  await expect(page.getByLabel('£1,825 every year after')).toBeVisible();
});

test('a plan to cut back ends at the chosen target', async ({ app, page }) => {
  await app.launch();
  await continueToGoal(app);
  await app.selectOption(/^Cut back/);
  await app.selectOption('7');
  await app.tapButton('Continue');
  await app.tapButton('See my plan');

  await expect(page.getByLabel('Cans a week: 14, 11, 9, 7', { exact: true })).toBeVisible();
});

test('going back keeps the answers', async ({ app }) => {
  await app.launch();
  await continueToGoal(app, '1,49');

  await app.tapButton('Back');
  await expect(app.getControl('Price per can', 'textbox')).toHaveValue('1,49');
  await app.tapButton('Back');
  await expect(app.getControl(/^Monster Original/, 'radio')).toBeChecked();
});

test('an invalid price gets a message beside the field and keeps its text', async ({
  app,
  page,
}) => {
  const expectedMessages = {
    '1,5,2': 'That does not read as a number. Try 1.49.',
    '-3': 'Enter it without the minus sign.',
    abc: 'That does not read as a number. Try 1.49.',
    '': 'Enter a number, like 1.49.',
    '1e9': 'That does not read as a number. Try 1.49.',
    '2,000,000': 'Enter at most 1,000,000.',
  };
  await app.launch();
  await continueToPrice(app);

  for (const [text, message] of Object.entries(expectedMessages)) {
    await app.fillField('Price per can', text);
    await app.tapButton('Continue');
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(app.getControl('Price per can', 'textbox')).toHaveValue(text);
  }
});

test('every step is accessible', async ({ app, page }) => {
  await app.launch();
  await expectAccessible(page);
  await app.tapButton('Continue');
  await app.selectOption(/^Monster Original/);
  await expectAccessible(page);
  await app.tapButton('Continue');
  await app.fillField('Price per can', '2');
  await expectAccessible(page);
  await app.tapButton('Continue');
  await app.selectOption(/^Cut back/);
  await expectAccessible(page);
  await app.tapButton('Continue');
  await expectAccessible(page);
  await app.tapButton('See my plan');
  await expectAccessible(page);
});

test.describe('in a German locale', () => {
  test.use({ locale: 'de-DE' });

  test('the price is in euros and takes a decimal comma', async ({ app }) => {
    await app.launch();
    await continueToPrice(app);
    await app.fillField('Price per can', '1,49');

    await expect(app.getText('1,49 € a can')).toBeVisible();
  });
});
