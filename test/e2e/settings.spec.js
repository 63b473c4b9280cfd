import { expect, expectAccessible, test } from './support/fixtures.js';

async function openSettings(app, options = {}) {
  await app.launch({ sample: { dayCount: 2 }, ...options });
  await app.tapButton('Settings');
}

async function pickCurrency(app, query, name) {
  await app.tapButton(/^Currency/);
  await app.fillField('Search currencies', query);
  await app.selectOption(name);
}

test('USD 10.00 relabelled as JPY reads 10, and 10.00 again afterwards', async ({ app }) => {
  await openSettings(app, { sample: { plan: { currency: 'USD', pricePerCan: 10 } } });

  await pickCurrency(app, 'japan', /^Japanese Yen/);
  await expect(app.getText(/US\$10\.00 will read JP¥10\./)).toBeVisible();
  await app.tapButton('Relabel as JPY');
  await expect(app.getControl('Price per can JP¥10')).toBeVisible();

  await pickCurrency(app, 'usd', 'US Dollar USD');
  await app.tapButton('Relabel as USD');
  await expect(app.getControl('Price per can US$10.00')).toBeVisible();
});

test('declining the relabel warning keeps the currency', async ({ app }) => {
  await openSettings(app);

  await pickCurrency(app, '€', 'Euro EUR');
  await app.tapButton('Cancel');

  await expect(app.getControl('Currency GBP')).toBeVisible();
});

test('a price with a decimal comma is stored', async ({ app }) => {
  await openSettings(app);

  await app.tapButton(/^Price per can/);
  await app.fillField('Price per can', '1,49');
  await app.tapButton('Save');
  await expect(app.getControl('Price per can £1.49')).toBeVisible();

  await app.relaunch();
  await app.tapButton('Settings');
  await expect(app.getControl('Price per can £1.49')).toBeVisible();
});

test('a failed write is shown, keeps the typed text and leaves the old value', async ({ app }) => {
  await openSettings(app);
  await app.setDevValue('storageFault', 'writes');

  await app.tapButton(/^Price per can/);
  await app.fillField('Price per can', '3');
  await app.tapButton('Save');

  await expect(app.getText(/^That was not saved/)).toBeVisible();
  await expect(app.getControl('Price per can', 'textbox')).toHaveValue('3');
  await app.tapButton('Dismiss');
  await app.tapButton('Discard');
  await expect(app.getControl('Price per can £2.50')).toBeVisible();
});

test('the pregnancy preset sets the limit that Today uses', async ({ app }) => {
  await openSettings(app);

  await app.tapButton(/^Daily caffeine limit/);
  await app.selectOption(/^Pregnant or breastfeeding/);
  await app.tapButton('Save');
  await app.tapButton('Back');

  await expect(app.getText(/of 200 mg today/)).toBeVisible();
});

test('with the day starting at 04:00, 02:00 still belongs to the day before', async ({ app }) => {
  await openSettings(app, { now: '2027-01-06T02:00:00Z' });

  await app.tapButton(/^Day starts at/);
  await app.selectOption('04:00');
  await app.tapButton('Back');

  await expect(app.getText('Week 0 · day 2 of 7')).toBeVisible();
});

test('the bedtime is used by the estimate on Today', async ({ app, page }) => {
  await openSettings(app, { sample: { dailyUsage: [1] } });

  await page.getByLabel('Bedtime', { exact: true }).fill('21:30');
  await app.tapButton('Back');

  await expect(app.getText(/21:30 bedtime/)).toBeVisible();
});

test('the dark appearance survives a relaunch', async ({ app, page }) => {
  await openSettings(app);

  await app.selectOption('Dark');
  await app.relaunch();

  await expect(app.getControl('Today', 'heading')).toHaveCSS('color', 'rgb(255, 244, 234)');
  await expectAccessible(page);
});

test('Settings, its sheets and About are accessible', async ({ app, page }) => {
  await openSettings(app);
  await expectAccessible(page);

  for (const name of [/^Price per can/, /^Currency/, /^Daily caffeine limit/, /^Day starts at/]) {
    await app.tapButton(name);
    await expectAccessible(page);
    await app.tapButton('Dismiss');
  }

  await app.tapButton('About Dwindle');
  await expect(app.getText('Open Food Facts contributors')).toBeVisible();
  await expectAccessible(page);
});
