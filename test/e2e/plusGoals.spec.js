import path from 'node:path';

import { expect, expectAccessible, test } from './support/fixtures.js';
import { createGoal, createSavingsSample, fillGoalForm, launchOnSavings } from './support/goals.js';

const IMAGE_PATH = path.join(import.meta.dirname, '../../apps/mobile/assets/icon.png');
const SUBSCRIBED = { subscriptionState: 'active' };
const BOOK = createGoal('Book', 50);
const INACTIVE_BIKE = createGoal('Bike', 300, { active: false, keptAmount: 5 });

async function pickPhoto(app, page, { buttonName = 'Add a photo', file = IMAGE_PATH } = {}) {
  const pendingChooser = page.waitForEvent('filechooser');
  await app.tapButton(buttonName);
  await (await pendingChooser).setFiles(file);
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
}

test('acceptance 10: a second goal opens the Paywall, and saves with a photo in the trial', async ({
  app,
  page,
}) => {
  await launchOnSavings(app, { goals: [BOOK] });

  await app.tapButton('Add a goal');
  await expect(app.getControl('Dwindle Plus', 'heading')).toBeVisible();
  await app.tapButton('Start 3-day free trial');
  await fillGoalForm(app, 'Bike', '300');
  await pickPhoto(app, page);
  await expectAccessible(page);
  await app.tapButton('Save goal');
  await expect(app.getControl('Bike, £0.00 of £300.00')).toBeVisible();

  await app.relaunch();
  await app.openTab('Savings');
  await app.tapButton('Bike, £0.00 of £300.00');
  await expect(page.getByRole('dialog').getByAltText('Photo of Bike')).toHaveJSProperty(
    'naturalWidth',
    1024
  );
  await expectAccessible(page);
});

test('the previous goal keeps its money when another one is made active', async ({ app }) => {
  await launchOnSavings(app, createSavingsSample(20, [BOOK, INACTIVE_BIKE]), SUBSCRIBED);

  await app.tapButton('Bike, £5.00 of £300.00');
  await app.tapButton('Save for this one now');

  await expect(app.getControl('Book, £15.00 of £50.00')).toBeVisible();
});

test.describe('after a lapse', () => {
  test.beforeEach(async ({ app }) => {
    await launchOnSavings(app, createSavingsSample(20, [BOOK, INACTIVE_BIKE]), SUBSCRIBED);
    await app.setDevValue('subscriptionState', 'expired');
  });

  test('an extra goal is read-only and keeps its money', async ({ app, page }) => {
    await app.tapButton('Bike, £5.00 of £300.00 · read-only');

    await expect(app.getControl('See Dwindle Plus')).toBeVisible();
    await expect(app.getControl(/^(Edit goal|Save for this one now)$/)).toHaveCount(0);
    await expectAccessible(page);
  });

  test('the active goal can be edited', async ({ app }) => {
    await app.tapButton('Edit Book');
    await fillGoalForm(app, 'Atlas', '80');
    await app.tapButton('Save goal');

    await expect(app.getText('of £80.00')).toBeVisible();
  });
});

test.describe('photo files', () => {
  test.beforeEach(async ({ app, page }) => {
    await launchOnSavings(app, { goals: [BOOK] }, SUBSCRIBED);
    await app.tapButton('Edit Book');
    await pickPhoto(app, page);
    await app.tapButton('Save goal');
    await app.tapButton('Edit Book');
  });

  test('a replaced photo is deleted', async ({ app, page }) => {
    const [originalUri] = await app.listPhotoUris();

    await pickPhoto(app, page, { buttonName: 'Change photo' });
    await app.tapButton('Save goal');

    await expect
      .poll(() => app.listPhotoUris())
      .toEqual([expect.not.stringContaining(originalUri)]);
  });

  test("a deleted goal's photo is deleted", async ({ app }) => {
    await app.tapButton('Delete goal');
    await app.tapButton('Delete');

    await expect.poll(() => app.listPhotoUris()).toEqual([]);
  });

  test('a failed save keeps only the original photo', async ({ app, page }) => {
    const originalUris = await app.listPhotoUris();
    await pickPhoto(app, page, { buttonName: 'Change photo' });
    await app.setDevValue('storageFault', 'writes');

    await app.tapButton('Save goal');

    await expect(page.getByRole('alert')).toContainText('That was not saved.');
    await expect.poll(() => app.listPhotoUris()).toEqual(originalUris);
  });

  test('an unreferenced photo is deleted at launch', async ({ app, page }) => {
    const originalUris = await app.listPhotoUris();
    await page.evaluate(() => globalThis.dwindleDev.services.photos.saveBase64('AAAA'));

    await app.relaunch();

    await expect.poll(() => app.listPhotoUris()).toEqual(originalUris);
  });

  test('a corrupt image shows an error and keeps the current photo', async ({ app, page }) => {
    const file = { name: 'corrupt.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a JPEG') };

    await pickPhoto(app, page, { buttonName: 'Change photo', file });

    await expect(page.getByRole('alert')).toHaveText(
      'That photo could not be opened. Try another one.'
    );
    await expect(page.getByAltText('Chosen photo')).toBeAttached();
  });
});
