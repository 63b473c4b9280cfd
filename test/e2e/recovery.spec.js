import { captureSharedFile, pickFile } from './support/files.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { readStorageEntries } from './support/storage.js';

async function relaunchWithValue({ app, page }, keySuffix, value) {
  const key = Object.keys(await readStorageEntries(page)).find(name => name.endsWith(keySuffix));
  await page.evaluate(entry => localStorage.setItem(...entry), [key, value]);
  await app.relaunch();
}

test.beforeEach(async ({ app }) => {
  await app.launch({ sample: { dayCount: 6, dailyUsage: [2, 1, 1, 1] } });
});

test('a log that cannot be stored is reported and not counted', async ({ app, page }) => {
  await app.setDevValue('storageFault', 'writes');

  await app.tapButton('Log one Monster Original');

  await expect(app.getText(/^That was not saved/)).toBeVisible();
  await expect(app.getControl(/^5 of 14 cans/)).toBeVisible();
  await expectAccessible(page);
});

test('a failed read opens recovery, and a retry loads the data', async ({ app, page }) => {
  await app.setDevValue('storageFault', 'reads');
  await app.relaunch();
  await expect(app.getText('Your data could not be opened')).toBeVisible();
  await expectAccessible(page);
  await app.tapButton('Try again');
  await expect(app.getText('It still could not be opened.')).toBeVisible();

  await app.setDevValue('storageFault', null);
  await app.tapButton('Try again');

  await expect(app.getControl(/^5 of 14 cans/)).toBeVisible();
});

test('with one month corrupt, the rest can be saved and restored', async ({ app, page }) => {
  await relaunchWithValue({ app, page }, ':events:2026-12', '{"drinkLogs":[{"id');
  await expect(app.getText('Part of your data is damaged')).toBeVisible();

  const file = await captureSharedFile(page, app.getControl(/^Save what is readable/));
  await pickFile(page, app.getControl(/^Restore a backup/), file);
  await app.tapButton('Replace and restore');

  await expect(app.getControl(/^3 of 14 cans/)).toBeVisible();
});

test('data from a newer release asks for an update and is not overwritten', async ({
  app,
  page,
}) => {
  const entries = await readStorageEntries(page);
  const pointer = entries['dwindle:pointer'].replace('"version":1', '"version":99');

  await relaunchWithValue({ app, page }, ':pointer', pointer);

  await expect(app.getText('Your data is from a newer Dwindle')).toBeVisible();
  expect(await readStorageEntries(page)).toMatchObject({ ...entries, 'dwindle:pointer': pointer });
});

test('starting over deletes the data only after confirmation', async ({ app, page }) => {
  await relaunchWithValue({ app, page }, ':profile', '');

  await app.tapButton('Start over');
  await app.tapButton('Cancel');
  await app.relaunch();
  await app.tapButton('Start over');
  await app.tapButton('Delete and start over');

  await expect(app.getText('How many cans on a usual day?')).toBeVisible();
});

test('a rendering error shows an accessible screen', async ({ app, page, expectedErrors }) => {
  expectedErrors.push(/Simulated rendering error/);
  await page.evaluate(() => {
    globalThis.dwindleDev.services.TimeInput = () => {
      throw new Error('Simulated rendering error');
    };
  });

  await app.tapButton('Settings');

  await expect(app.getText('Something went wrong')).toBeVisible();
  await expectAccessible(page);
});
