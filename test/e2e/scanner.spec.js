import { test } from './support/camera.js';
import { getPortionPicker, saveDrinkForm } from './support/drinks.js';
import { expect, expectAccessible } from './support/fixtures.js';

const RED_BULL_EAN_13 = '9002490100070';
const MONSTER_UPC_A = '070847811169';
const UNKNOWN_EAN_13 = '2000000000992';
const SERVER_ONLY_EAN_13 = '2000000000015';
// Long enough for the decoder to read several frames.
const DECODE_DURATION_MS = 1500;

async function openScanner(app, devValues) {
  await app.launch({ sample: {}, devValues });
  await app.tapButton('Scan a barcode');
}

function getBarcodeField(app) {
  return app.getControl('Barcode (optional)', 'textbox');
}

test('acceptance 6: an unknown barcode opens the prefilled form, and then logs directly', async ({
  app,
  camera,
  page,
}) => {
  await camera.showCode(UNKNOWN_EAN_13);
  await openScanner(app);

  await expect(getBarcodeField(app)).toHaveValue(UNKNOWN_EAN_13);
  await saveDrinkForm(app, { Name: 'Corner Shop Cola', Size: '330', Caffeine: '105' });
  await expect(getPortionPicker(page)).toBeVisible();
  await app.relaunch();
  await app.tapButton('Scan a barcode');

  await expect(app.getText('Logged Corner Shop Cola.')).toBeVisible();
  await expect(app.getControl('Undo')).toBeVisible();
  await expect(app.getControl('Portion')).toBeVisible();
  await expect(app.getControl(/^1 of 14 cans/)).toBeVisible();
});

test('a known can is logged in 2 taps from Today while offline', async ({ app, camera }) => {
  await camera.showCode(RED_BULL_EAN_13);
  await app.launch({ sample: {}, devValues: { isOffline: true } });

  await app.tapButton('Scan a barcode');
  await app.tapButton('Log 1 can · 80 mg');

  await expect(app.getControl(/^1 of 14 cans/)).toBeVisible();
});

for (const [symbology, code, title] of [
  ['upca', MONSTER_UPC_A, 'Monster Original'],
  ['ean8', '90162602', 'Red Bull Original'],
]) {
  test(`the ${symbology} code ${code} finds ${title}`, async ({ app, camera, page }) => {
    await camera.showCode(code, symbology);
    await openScanner(app);

    await expect(getPortionPicker(page)).toContainText(title);
  });
}

test('a UPC-E code is expanded to 13 digits', async ({ app, camera }) => {
  await camera.showCode('04252614', 'upce');
  await openScanner(app);

  await expect(getBarcodeField(app)).toHaveValue('0042100005264');
});

test('a QR code is ignored', async ({ app, camera, page }) => {
  await camera.showCode(RED_BULL_EAN_13, 'qrcode');
  await openScanner(app);
  await page.waitForTimeout(DECODE_DURATION_MS);
  await camera.showCode(MONSTER_UPC_A, 'upca');

  await expect(getPortionPicker(page)).toContainText('Monster Original');
});

test('the camera is off behind the form, and reads another can after going back', async ({
  app,
  camera,
  page,
}) => {
  await camera.showCode(UNKNOWN_EAN_13);
  await openScanner(app);
  await expect(getBarcodeField(app)).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);

  await camera.showCode(RED_BULL_EAN_13);
  await app.tapButton('Back');

  await expect(getPortionPicker(page)).toContainText('Red Bull Original');
});

test('a dismissed can that is still in view reopens on request', async ({ app, camera, page }) => {
  await camera.showCode(RED_BULL_EAN_13);
  await openScanner(app);
  await app.tapButton('Dismiss');

  await app.tapButton('Same can: open it again');

  await expect(getPortionPicker(page)).toContainText('Red Bull Original');
});

test('a can without a caffeine figure prefills its name and size', async ({ app, camera }) => {
  await camera.showCode('810030517443', 'upca');
  await openScanner(app);

  await expect(app.getControl('Name', 'textbox')).toHaveValue('Alani Nu Juicy Peach');
  await expect(app.getControl('Size', 'textbox')).toHaveValue('248');
  await expect(app.getControl('Caffeine', 'textbox')).toBeFocused();
});

test('a corrected figure is used at the next scan, which still opens the picker', async ({
  app,
  camera,
}) => {
  await camera.showCode(MONSTER_UPC_A, 'upca');
  await openScanner(app);
  await app.tapButton('Can says otherwise?');
  await saveDrinkForm(app, { Caffeine: '150' });
  await expect(app.getControl('Log 1 can · 150 mg')).toBeVisible();

  await app.relaunch();
  await app.tapButton('Scan a barcode');

  await expect(app.getControl('Log 1 can · 150 mg')).toBeVisible();
});

test('a can from the server is found offline at the next scan', async ({ app, camera, page }) => {
  await camera.showCode(SERVER_ONLY_EAN_13);
  await openScanner(app);
  await expect(getPortionPicker(page)).toContainText('Sample Yuzu');

  await app.setDevValue('isOffline', true);
  await app.relaunch();
  await app.tapButton('Scan a barcode');

  await expect(getPortionPicker(page)).toContainText('Sample Yuzu');
});

test('a slow server lookup can be skipped', async ({ app, camera }) => {
  await camera.showCode(SERVER_ONLY_EAN_13);
  await openScanner(app, { catalogMode: 'timingOut' });

  await app.tapButton('Skip and type it in');

  await expect(getBarcodeField(app)).toHaveValue(SERVER_ONLY_EAN_13);
});

test('a pending server lookup is accessible', async ({ app, camera, page }) => {
  await camera.showCode(SERVER_ONLY_EAN_13);
  await openScanner(app, { catalogMode: 'timingOut' });

  await expect(app.getText('Looking it up online…')).toBeVisible();
  await expectAccessible(page);
});

test('Onboarding takes the usual drink from a scan', async ({ app, camera }) => {
  await camera.showCode(SERVER_ONLY_EAN_13);
  await app.launch();
  await app.tapButton('Continue');

  await app.tapButton('Scan');

  await expect(app.getControl(/^Sample Yuzu/, 'radio')).toBeChecked();
});

test('the viewfinder is accessible', async ({ app, page }) => {
  await openScanner(app);

  await expect(app.getControl('Torch', 'switch')).toBeVisible();
  await expectAccessible(page);
});
