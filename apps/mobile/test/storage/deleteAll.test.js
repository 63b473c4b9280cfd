import { createEmptyRecords, deleteAllData } from '../../src/storage';
import backupFixture from '../fixtures/backupVersion1.json';
import { loadStore } from '../support/store';
import { createFixtureStorage, createMemoryPhotos, readStoredRecords } from './helpers';

let storage;
let store;
let services;

beforeEach(async () => {
  storage = createFixtureStorage({
    'dwindle:device:subscription': '{"state":"active"}',
    'dwindle:device:catalogCache': '[]',
    'other:key': 'kept',
  });
  store = await loadStore(storage);
  services = {
    files: { removeExports: jest.fn() },
    notifier: { cancelAll: jest.fn() },
    photos: createMemoryPhotos(backupFixture.photos),
  };
});

test('delete-all leaves only empty records, the purchase and foreign keys', async () => {
  await deleteAllData(store, services);

  expect(await storage.getAllKeys()).toEqual([
    'dwindle:pointer',
    'dwindle:device:subscription',
    'other:key',
    'dwindle:g4:profile',
  ]);
  expect(await readStoredRecords(storage)).toEqual(createEmptyRecords());
});

test('delete-all clears photos, exported files and reminders', async () => {
  expect(await deleteAllData(store, services)).toBe(true);

  expect(services.photos.files.size).toBe(0);
  expect(services.files.removeExports).toHaveBeenCalled();
  expect(services.notifier.cancelAll).toHaveBeenCalled();
});

test('one failed cleanup is reported and does not stop the others', async () => {
  services.files.removeExports.mockRejectedValue(new Error('I/O error'));

  expect(await deleteAllData(store, services)).toBe(false);

  expect(services.notifier.cancelAll).toHaveBeenCalled();
});

test('a device value that cannot be removed is reported', async () => {
  jest.spyOn(storage, 'removeItem').mockRejectedValue(new Error('I/O error'));

  expect(await deleteAllData(store, services)).toBe(false);
});

test('photos are kept when the records cannot be deleted', async () => {
  storage.injectFault('rejectRemaining');

  await expect(deleteAllData(store, services)).rejects.toThrow('Injected');

  expect(services.photos.files.size).toBe(1);
});
