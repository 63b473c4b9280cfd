import { readFileSync } from 'node:fs';

import { captureSharedFile, pickFile } from './support/files.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { readStorageEntries } from './support/storage.js';

const FIXTURE_URL = new URL('../../apps/mobile/test/fixtures/backupVersion1.json', import.meta.url);
const FIXTURE_FILE = { name: 'backup.json', buffer: readFileSync(FIXTURE_URL) };
const ONBOARDING_TITLE = 'How many cans on a usual day?';

async function restoreFromOnboarding({ app, page }, file) {
  await pickFile(page, app.getControl('Restore a backup'), file);
  await app.tapButton('Restore');
  await expect(app.getControl('Today', 'heading')).toBeVisible();
}

async function deleteAllData(app) {
  await app.tapButton('Delete all data');
  await app.tapButton('Delete everything');
  await expect(app.getText('All your data is deleted.')).toBeVisible();
}

function saveBackup({ app, page }) {
  return captureSharedFile(page, app.getControl(/^Save a backup/));
}

/** Returns a backup's records with each photoUri replaced by its data, since restores rename them. */
function parseContents(file) {
  const { records, photos } = JSON.parse(file.buffer);
  const goals = records.goals.map(goal => ({ ...goal, photoUri: photos[goal.photoUri] }));
  return { ...records, goals };
}

test('acceptance 11: delete all data returns to Onboarding with no records', async ({
  app,
  page,
}) => {
  await app.launch();
  await restoreFromOnboarding({ app, page }, FIXTURE_FILE);
  expect(await app.listPhotoUris()).toHaveLength(1);
  await app.tapButton('Settings');

  await deleteAllData(app);

  await expect(app.getText(ONBOARDING_TITLE)).toBeVisible();
  expect(JSON.stringify(await readStorageEntries(page))).not.toMatch(/:events:|\bid\b/);
  expect(await app.listPhotoUris()).toEqual([]);
  await app.relaunch();
  await expect(app.getText(ONBOARDING_TITLE)).toBeVisible();
});

test('delete-all cancels the pending reminders', async ({ app }) => {
  await app.launch({
    sample: { settings: { notifyCheckIn: true } },
    devValues: { notificationPermission: 'granted' },
  });
  await expect.poll(() => app.getDevValue('pendingNotifications')).toHaveLength(1);
  await app.tapButton('Settings');

  await deleteAllData(app);

  await expect.poll(() => app.getDevValue('pendingNotifications')).toEqual([]);
});

test('cancelling delete-all keeps everything', async ({ app, page }) => {
  await app.launch({ sample: { dayCount: 20 } });
  await app.tapButton('Settings');
  const expectedEntries = await readStorageEntries(page);

  await app.tapButton('Delete all data');
  await expectAccessible(page);
  await app.tapButton('Cancel');

  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  expect(await readStorageEntries(page)).toEqual(expectedEntries);
});

test('delete-all is disabled while its backup is being saved', async ({ app, page }) => {
  await app.launch({ sample: {} });
  await page.evaluate(() => {
    globalThis.dwindleDev.services.files.writeExport = () => new Promise(() => {});
  });
  await app.tapButton('Settings');
  await app.tapButton('Delete all data');

  await app.tapButton('Save a backup first');

  await expect(app.getControl('Save a backup first')).toHaveAttribute('aria-busy', 'true');
  await expect(app.getControl('Delete everything')).toBeDisabled();
});

test('export, delete all and restore give equal records and photos', async ({ app, page }) => {
  await app.launch();
  await restoreFromOnboarding({ app, page }, FIXTURE_FILE);
  await app.tapButton('Settings');
  const backup = await saveBackup({ app, page });

  await deleteAllData(app);
  await restoreFromOnboarding({ app, page }, backup);
  await app.relaunch();

  await app.tapButton('Settings');
  expect(parseContents(await saveBackup({ app, page }))).toEqual(parseContents(backup));
  expect(parseContents(backup).goals).toEqual(parseContents(FIXTURE_FILE).goals);
});

test('a restore from Settings previews what it replaces, then opens Today', async ({
  app,
  page,
}) => {
  await app.launch({ sample: { dayCount: 2 } });
  await app.tapButton('Settings');

  await pickFile(page, app.getControl(/^Restore a backup/), FIXTURE_FILE);
  await expect(page.getByLabel('Drink logs: 4 now, 3 in the backup')).toBeVisible();
  await expect(app.getText(/including 4 drink logs/)).toBeVisible();
  await expectAccessible(page);
  await app.tapButton('Replace and restore');

  await expect(app.getControl('Log one Red Bull Original')).toBeVisible();
  await expect(app.getControl('Log one Monster Original')).toBeHidden();
});

test('a refused file gets a message that names the cause, and changes nothing', async ({
  app,
  page,
}) => {
  await app.launch({ sample: { dayCount: 20 } });
  await app.tapButton('Settings');
  const { buffer } = await saveBackup({ app, page });
  const csv = await captureSharedFile(page, app.getControl(/^Export logs/));
  const expectedEntries = await readStorageEntries(page);
  const buffersByTitle = {
    'That backup is cut short': buffer.subarray(0, 2000),
    'That is not a Dwindle backup': Buffer.from('{"habits":[]}'),
    'That is the spreadsheet export': csv.buffer,
    'That backup is from a newer Dwindle': Buffer.from(
      `${buffer}`.replace('"version":1', '"version":99')
    ),
    'That backup is damaged': Buffer.from(`${buffer}`.replace('"GBP"', '"pounds"')),
    'That file is too large': Buffer.alloc(50_000_001),
    'That file is empty': Buffer.alloc(0),
  };

  for (const [title, contents] of Object.entries(buffersByTitle)) {
    const button = app.getControl(/^(Restore a backup|Choose another file)/);
    await pickFile(page, button, { name: 'file.json', buffer: contents });
    await expect(app.getControl(title, 'heading')).toBeVisible();
  }

  expect(await readStorageEntries(page)).toEqual(expectedEntries);
});

test('a restore that cannot be stored says so and can be retried', async ({ app, page }) => {
  await app.launch({ devValues: { storageFault: 'writes' } });
  await pickFile(page, app.getControl('Restore a backup'), FIXTURE_FILE);

  await app.tapButton('Restore');
  await expect(app.getText(/could not be stored, so nothing has changed/)).toBeVisible();
  expect(await app.listPhotoUris()).toEqual([]);

  await app.setDevValue('storageFault', null);
  await app.tapButton('Restore');
  await expect(app.getControl('Today', 'heading')).toBeVisible();
});

test("a subscriber's backup does not unlock Plus", async ({ app, page }) => {
  await app.launch({
    sample: { settings: { theme: 'lagoon' } },
    devValues: { subscriptionState: 'active' },
  });
  await app.tapButton('Settings');
  await expect(app.getControl('Lagoon', 'radio')).toBeChecked();
  const backup = await saveBackup({ app, page });
  await deleteAllData(app);
  await app.setDevValue('subscriptionState', 'none');

  await restoreFromOnboarding({ app, page }, backup);

  await app.tapButton('Settings');
  await expect(app.getControl('Lagoon, with Plus', 'radio')).not.toBeChecked();
});

test('the logs export as a dated CSV file', async ({ app, page }) => {
  await app.launch({ sample: { dayCount: 1, dailyUsage: [0.5] } });
  await app.tapButton('Settings');

  const { name, buffer } = await captureSharedFile(page, app.getControl(/^Export logs/));

  expect(name).toBe('dwindle-logs-2027-01-06.csv');
  expect(`${buffer}`).toContain('2027-01-05,08:40,Monster Original,500,0.5,80,1.25,GBP,no,');
});
