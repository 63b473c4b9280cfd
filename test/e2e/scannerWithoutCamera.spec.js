import { getLaunchOptions } from './support/browser.js';
import { getPortionPicker, saveDrinkForm } from './support/drinks.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test.use({
  launchOptions: getLaunchOptions(['--use-fake-device-for-media-stream=device-count=0']),
});

test.beforeEach(({ app }) => app.launch({ sample: {} }));

test('acceptance 5: a denied camera gives an explanation with Settings and Search', async ({
  app,
  context,
  page,
}) => {
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await app.tapButton('Scan a barcode');

  await expect(page.getByText('Dwindle needs the camera to read a barcode.')).toBeVisible();
  await expectAccessible(page);

  await app.tapButton('Open Settings');
  expect(await app.listOpenedUrls()).toEqual(['app-settings:']);

  await app.tapButton('Search');
  await expect(app.getControl('Search drinks', 'textbox')).toBeVisible();
});

test('the camera is explained before its permission is requested', async ({ app, page }) => {
  await app.tapButton('Scan a barcode');

  await expect(app.getControl('Turn on the camera')).toBeVisible();
  await expectAccessible(page);
});

test('a device without a camera says so', async ({ app, context, page }) => {
  await context.grantPermissions(['camera']);
  await app.tapButton('Scan a barcode');

  await expect(app.getText('No camera available')).toBeVisible();
  await expectAccessible(page);
});

test('typed digits with a wrong check digit get a hint, and can be saved', async ({
  app,
  page,
}) => {
  await app.tapButton('Scan a barcode');
  await app.tapButton('Type the digits');
  await app.fillField('Barcode', '5060517886006');
  await expect(page.getByText('Check the digits')).toBeVisible();
  await expectAccessible(page);

  await app.tapButton('Look it up');
  await saveDrinkForm(app, { Name: 'Example Original', Size: '500', Caffeine: '160' });

  await expect(getPortionPicker(page)).toContainText('Example Original');
});

test('too few typed digits give a message, and the text stays', async ({ app, page }) => {
  await app.tapButton('Scan a barcode');
  await app.tapButton('Type the digits');
  await app.fillField('Barcode', '70847 81116');

  await app.tapButton('Look it up');

  await expect(page.getByRole('alert')).toHaveText('Enter all 8, 12 or 13 digits under the bars.');
  await expect(app.getControl('Barcode', 'textbox')).toHaveValue('70847 81116');
});

test('a can scanned from Log Drink returns to Today once logged', async ({ app }) => {
  await app.tapButton('Log drink');
  await app.tapButton('Scan a barcode');
  await app.tapButton('Type the digits');
  await app.fillField('Barcode', '0 70847 81116 9');
  await app.tapButton('Look it up');

  await app.tapButton('Log 1 can · 160 mg');

  await expect(app.getControl(/^1 of 14 cans/)).toBeVisible();
});
