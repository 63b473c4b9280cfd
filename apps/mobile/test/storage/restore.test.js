import fc from 'fast-check';

import { createBackup, createEmptyRecords, parseBackup, restoreBackup } from '../../src/storage';
import backupFixture from '../fixtures/backupVersion1.json';
import { FAULT_KINDS } from '../support/faultyStorage';
import { loadStore } from '../support/store';
import {
  createFixtureStorage,
  createLog,
  createMemoryPhotos,
  FIXTURE_RECORDS,
  PROFILE_KEY,
  readStoredRecords,
  sortEvents,
} from './helpers';
import { recordsArbitrary } from './recordArbitraries';

const { exportedAt } = backupFixture;
const OTHER_BACKUP = {
  records: { ...FIXTURE_RECORDS, drinkLogs: [createLog('log-other')] },
  photos: { 'photos/headphones.jpg': btoa('other photo') },
};
// Two months, the profile, and then the pointer.
const WRITE_INDEXES_UP_TO_SWITCH = [0, 1, 2, 3];

async function createDevice(storageOverrides) {
  const storage = createFixtureStorage(storageOverrides);
  const store = await loadStore(storage);
  return { storage, store, photos: createMemoryPhotos(backupFixture.photos) };
}

/** Replaces each photoUri with its data, since a restore renames the files. */
function inlinePhotos({ records, photos }) {
  const goals = records.goals.map(goal => ({ ...goal, photoUri: photos[goal.photoUri] ?? null }));
  return sortEvents({ ...records, goals });
}

async function readDeviceContents({ storage, photos }) {
  const records = await readStoredRecords(storage);
  return inlinePhotos({ records, photos: Object.fromEntries(photos.files) });
}

test('export and then restore changes nothing, for any records', async () => {
  const property = fc.asyncProperty(recordsArbitrary, async records => {
    const photoUris = records.goals.map(goal => goal.photoUri).filter(Boolean);
    const photos = Object.fromEntries(photoUris.map(uri => [uri, btoa(uri)]));
    const text = await createBackup({ records, exportedAt }, createMemoryPhotos(photos));
    const fileContents = Buffer.from(text).toString();
    const device = await createDevice();

    await restoreBackup(parseBackup(fileContents), device.store, device.photos);

    expect(await readDeviceContents(device)).toEqual(inlinePhotos({ records, photos }));
  });

  await fc.assert(property, { seed: 2027, numRuns: 200 });
});

test('a restore leaves no old key or photo behind', async () => {
  const { storage, store, photos } = await createDevice();

  await restoreBackup({ records: createEmptyRecords(), photos: {} }, store, photos);

  expect(await storage.getAllKeys()).toEqual(['dwindle:pointer', 'dwindle:g4:profile']);
  expect(photos.files.size).toBe(0);
});

describe.each(FAULT_KINDS)('with the fault %s', faultKind => {
  test.each(WRITE_INDEXES_UP_TO_SWITCH)('at write %i a restore changes nothing', async index => {
    const device = await createDevice();
    device.storage.injectFault(faultKind, index);

    await expect(restoreBackup(OTHER_BACKUP, device.store, device.photos)).rejects.toThrow(
      'Injected'
    );

    expect(await readDeviceContents(device)).toEqual(inlinePhotos(backupFixture));
    expect(device.photos.files.size).toBe(1);
  });

  test('after the pointer switch a restore is complete', async () => {
    const device = await createDevice();
    device.storage.injectFault(faultKind, WRITE_INDEXES_UP_TO_SWITCH.length);

    await restoreBackup(OTHER_BACKUP, device.store, device.photos);

    expect(await readDeviceContents(device)).toEqual(inlinePhotos(OTHER_BACKUP));
  });
});

test('a photo that cannot be saved cancels the restore', async () => {
  const device = await createDevice();
  jest.spyOn(device.photos, 'saveBase64').mockRejectedValue(new Error('Disk full'));

  await expect(restoreBackup(OTHER_BACKUP, device.store, device.photos)).rejects.toThrow('full');

  expect(await readDeviceContents(device)).toEqual(inlinePhotos(backupFixture));
});

test('a restore replaces corrupt storage', async () => {
  const device = await createDevice({ [PROFILE_KEY]: '{"plan' });

  await restoreBackup(OTHER_BACKUP, device.store, device.photos);

  expect(device.store.getState().status).toBe('ready');
  expect(await readDeviceContents(device)).toEqual(inlinePhotos(OTHER_BACKUP));
});

test('a goal whose photo file is missing is restored without a photo', async () => {
  const text = await createBackup({ records: FIXTURE_RECORDS, exportedAt }, createMemoryPhotos());
  const { store, photos } = await createDevice();

  await restoreBackup(parseBackup(text), store, photos);

  expect(store.getState().records.goals.map(goal => goal.photoUri)).toEqual([null, null]);
});

test("a backup cannot change the device's subscription", async () => {
  const { store, photos } = await createDevice({ 'dwindle:device:subscription': '"expired"' });
  const text = JSON.stringify({ ...backupFixture, deviceValues: { subscription: 'active' } });

  await restoreBackup(parseBackup(text), store, photos);

  expect(store.getState().deviceValues).toEqual({ subscription: 'expired' });
});
