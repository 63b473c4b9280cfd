import { expect, expectAccessible, test } from './support/fixtures.js';
import { downloadShareCard } from './support/shareCard.js';

async function openShareCard(app, devValues) {
  await app.launch({ sample: { dayCount: 18 }, devValues });
  await app.tapButton(/^Streak/);
}

test('the card has the highest badge until another is chosen', async ({ app, page }) => {
  await openShareCard(app);
  await expect(app.getControl(/^Card: 18 day streak.* 14-day badge/, 'img')).toBeVisible();
  await app.selectOption('7-day badge');

  await expect(app.getControl(/^Card: 18 day streak.* 7-day badge/, 'img')).toBeVisible();
  await expectAccessible(page);
});

test('"Light" gives a light image', async ({ app, page }) => {
  await openShareCard(app);
  await app.selectOption('Light');

  const { cornerColor } = await downloadShareCard(app, page);
  expect(cornerColor.green).toBeGreaterThan(240);
});

test('"More themes" leads through the Paywall to an image in a Plus theme', async ({
  app,
  page,
}) => {
  await openShareCard(app);
  await app.tapButton('More themes');
  await app.tapButton('Start 3-day free trial');
  await app.selectOption('Lagoon');

  const { cornerColor } = await downloadShareCard(app, page);
  expect(cornerColor.blue).toBeGreaterThan(cornerColor.red);
});

test('a lapse returns the image to the default theme', async ({ app, page }) => {
  await openShareCard(app, { subscriptionState: 'active' });
  await app.selectOption('Lagoon');
  await app.setDevValue('subscriptionState', 'expired');
  await expect(app.getControl('More themes')).toBeVisible();

  const { cornerColor } = await downloadShareCard(app, page);
  expect(cornerColor.red).toBeGreaterThan(cornerColor.blue);
});

test('a share sheet that fails to open is reported', async ({ app, page }) => {
  await openShareCard(app);
  await page.evaluate(() => {
    globalThis.dwindleDev.services.sharing.shareFile = () => Promise.reject(new Error('ENOSPC'));
  });
  await app.tapButton('Share card');

  await expect(app.getText('The card could not be shared. Try again.')).toBeVisible();
});

test.describe('at a pixel ratio of 3', () => {
  test.use({ deviceScaleFactor: 3 });

  test('the image is still 1080 pixels wide', async ({ app, page }) => {
    await openShareCard(app);
    expect(await downloadShareCard(app, page)).toMatchObject({ width: 1080, height: 1350 });
  });
});
