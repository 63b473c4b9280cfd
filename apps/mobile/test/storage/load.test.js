import { createEmptyRecords } from '../../src/storage';
import storageFixture from '../fixtures/storageVersion1.json';
import { createMemoryStorage } from '../support/memoryStorage';
import { loadStore } from '../support/store';
import {
  createFixtureStorage,
  createLog,
  DECEMBER_KEY,
  FIXTURE_RECORDS,
  PROFILE_KEY,
  putLog,
  readStoredRecords,
} from './helpers';

const POINTER_KEY = 'dwindle:pointer';

test('a new install loads empty records', async () => {
  expect(await readStoredRecords(createMemoryStorage())).toEqual(createEmptyRecords());
});

test('loading a new install writes nothing', async () => {
  const storage = createMemoryStorage();
  await loadStore(storage);

  expect(storage.entries.size).toBe(0);
});

test('the frozen storage of format 1 loads', async () => {
  expect(await readStoredRecords(createFixtureStorage())).toEqual(FIXTURE_RECORDS);
});

describe.each([
  ['a truncated month', DECEMBER_KEY, storageFixture[DECEMBER_KEY].slice(0, 99), 'corrupt'],
  ['a month of the wrong shape', DECEMBER_KEY, '{"drinkLogs":[{"id":1}]}', 'corrupt'],
  ['an empty profile', PROFILE_KEY, '', 'corrupt'],
  ['a null profile', PROFILE_KEY, 'null', 'corrupt'],
  ['a missing profile', PROFILE_KEY, null, 'corrupt'],
  ['a missing pointer', POINTER_KEY, null, 'corrupt'],
  ['a pointer without a version', POINTER_KEY, '{"generation":3}', 'corrupt'],
  ['a pointer to a missing generation', POINTER_KEY, '{"version":1,"generation":9}', 'corrupt'],
  ['a newer format', POINTER_KEY, '{"version":99,"generation":3}', 'newer'],
])('%s', (title, key, value, expectedCode) => {
  function createDamagedStorage() {
    const storage = createFixtureStorage({ [key]: value });
    if (value === null) storage.entries.delete(key);
    return storage;
  }

  test(`fails the load as '${expectedCode}'`, async () => {
    const store = await loadStore(createDamagedStorage());

    expect(store.getState()).toMatchObject({ status: 'failed', failure: { code: expectedCode } });
  });

  test('is not overwritten by a commit', async () => {
    const storage = createDamagedStorage();
    const store = await loadStore(storage);

    await expect(store.commit(putLog(createLog('log-new')))).rejects.toThrow("'failed'");

    expect(storage.entries).toEqual(createDamagedStorage().entries);
  });
});

test.each(['getAllKeys', 'getItem', 'multiGet'])('a rejected %s fails the load', async method => {
  const storage = createFixtureStorage();
  jest.spyOn(storage, method).mockRejectedValue(new Error('I/O error'));

  const store = await loadStore(storage);

  expect(store.getState()).toMatchObject({ status: 'failed', failure: { code: 'unavailable' } });
});

test('a failed load can be retried', async () => {
  const storage = createFixtureStorage();
  jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
  const store = await loadStore(storage);

  await store.load();

  expect(store.getState()).toMatchObject({
    status: 'ready',
    records: FIXTURE_RECORDS,
    failure: null,
  });
});

test("a load removes obsolete generations and leaves other libraries' keys", async () => {
  const storage = createFixtureStorage({ 'dwindle:g2:profile': '{}', 'other:g2:profile': 'kept' });

  await loadStore(storage);

  expect(await storage.getAllKeys()).toEqual([...Object.keys(storageFixture), 'other:g2:profile']);
});

describe('a device value', () => {
  test('survives a relaunch', async () => {
    const storage = createMemoryStorage();
    await (await loadStore(storage)).setDeviceValue('subscription', { state: 'trial' });

    const store = await loadStore(storage);

    expect(store.getState().deviceValues).toEqual({ subscription: { state: 'trial' } });
  });

  test('is removed by null', async () => {
    const storage = createMemoryStorage({ 'dwindle:device:cache': '[1]' });
    const store = await loadStore(storage);

    await store.setDeviceValue('cache', null);

    expect(store.getState().deviceValues).toStrictEqual({});
    expect(storage.entries.size).toBe(0);
  });

  test('is dropped without failing the load when it is corrupt', async () => {
    const store = await loadStore(createFixtureStorage({ 'dwindle:device:cache': '[{"id' }));

    expect(store.getState().status).toBe('ready');
    expect(store.getState().deviceValues).toStrictEqual({});
  });
});
