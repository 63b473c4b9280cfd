import { expect, test } from './support/fixtures.js';

test.use({ viewport: { width: 900, height: 900 } });

function getWatch(page) {
  return page.getByRole('group', { name: 'Stand-in watch' });
}

function tapOnWatch(page, name) {
  return getWatch(page).getByRole('button', { name }).click();
}

function launchWithCansToday(app, canCount) {
  return app.launch({ sample: { dailyUsage: [canCount] }, devValues: { isPanelHidden: false } });
}

function expectCaffeineToday(page, caffeineMg) {
  return expect(page.getByText(`${caffeineMg} mg of 400 mg today`, { exact: true })).toBeVisible();
}

function getQueueNotice(page) {
  return getWatch(page).getByText('1 waiting for your iPhone');
}

test('a can logged out of range is shown on the watch, then stored once', async ({ app, page }) => {
  await launchWithCansToday(app, 0);
  await expect(getWatch(page).getByRole('img', { name: /^0 of 14 cans/ })).toBeVisible();
  await tapOnWatch(page, 'Phone away');

  await tapOnWatch(page, 'Log one');
  await expect(getWatch(page).getByRole('img', { name: /^1 of 14 cans/ })).toBeVisible();
  await expectCaffeineToday(page, 0);

  await tapOnWatch(page, 'Phone nearby');
  await expect(getQueueNotice(page)).toBeHidden();
  await expect(getWatch(page).getByRole('img', { name: /^1 of 14 cans/ })).toBeVisible();
  await app.relaunch();
  await expectCaffeineToday(page, 160);
});

test('an over-quota can from the watch asks for its trigger until it is answered', async ({
  app,
  page,
}) => {
  await launchWithCansToday(app, 14);
  await app.openLink('dwindle://log');
  await tapOnWatch(page, 'Log one');
  await expect(getQueueNotice(page)).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.relaunch();
  await page.getByRole('dialog').getByText('Stress').click();
  await app.tapButton('Save and carry on');
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.relaunch();
  await expectCaffeineToday(page, '2,400');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a reset on the watch that ends with a can logs that can', async ({ app, page }) => {
  await launchWithCansToday(app, 0);
  await tapOnWatch(page, 'Craving');
  await app.advanceClock(90_000);
  await expect(getWatch(page).getByText('Passed?')).toBeVisible();

  await tapOnWatch(page, /^No$/);
  await tapOnWatch(page, /^Log /);

  await expectCaffeineToday(page, 160);
});
