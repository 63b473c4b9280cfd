import { createStore } from '../../src/storage';
import { createMemoryStorage } from '../support/memoryStorage';
import { loadStore } from '../support/store';
import {
  createFixtureStorage,
  createHistory,
  createLog,
  DECEMBER_KEY,
  FIXTURE_RECORDS,
  JANUARY_KEY,
  listLogIds,
  PROFILE_KEY,
  putLog,
  readStoredRecords,
} from './helpers';

const NEW_DRINK = { ...FIXTURE_RECORDS.drinks[0], id: 'drink-new', barcode: null };

let storage;
let store;

beforeEach(async () => {
  storage = createFixtureStorage();
  store = await loadStore(storage);
  jest.spyOn(storage, 'setItem');
});

function listWrittenKeys() {
  return storage.setItem.mock.calls.map(([key]) => key);
}

function logNewDrink(records) {
  return {
    set: { drinks: [...records.drinks, NEW_DRINK] },
    put: { drinkLogs: [createLog('log-new', { drinkId: NEW_DRINK.id })] },
  };
}

function addNotice(notice) {
  return records =>
    records.seenNotices.includes(notice)
      ? null
      : { set: { seenNotices: [...records.seenNotices, notice] } };
}

describe('a commit', () => {
  test('is visible before it is stored', () => {
    store.commit(putLog(createLog('log-new')));

    expect(listLogIds(store.getState().records)).toContain('log-new');
    expect(listWrittenKeys()).toEqual([]);
  });

  test('notifies subscribers once', async () => {
    const listener = jest.fn();
    store.subscribe(listener);

    await store.commit(logNewDrink);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('survives a relaunch', async () => {
    await store.commit(logNewDrink);

    expect(await readStoredRecords(storage)).toEqual(store.getState().records);
  });

  test('survives a relaunch when it is the first on a new install', async () => {
    const emptyStorage = createMemoryStorage();
    const newStore = await loadStore(emptyStorage);

    await newStore.commit(putLog(createLog('log-new')));

    expect(listLogIds(await readStoredRecords(emptyStorage))).toEqual(['log-new']);
  });

  test('keeps the identity of the collections that it does not touch', async () => {
    const { drinks, skips } = store.getState().records;

    await store.commit(putLog(createLog('log-new')));

    expect(store.getState().records.drinks).toBe(drinks);
    expect(store.getState().records.skips).toBe(skips);
  });

  test('of one log rewrites only its month', async () => {
    await store.commit(putLog(createLog('log-new')));

    expect(listWrittenKeys()).toEqual([JANUARY_KEY]);
  });

  test('that moves a log to another month keeps it under its original key', async () => {
    await store.commit(putLog(createLog('log-2', { day: '2027-01-01' })));

    expect(listWrittenKeys()).toEqual([DECEMBER_KEY]);
    expect(listLogIds(await readStoredRecords(storage))).toEqual(['log-1', 'log-2', 'log-3']);
  });

  test('of new events from two months writes them under one key', async () => {
    const drinkLogs = [createLog('log-new', { day: '2026-12-31' })];
    const watchReceipts = [{ id: 'log-new', at: '2027-01-01T08:00:00.000Z', needsTrigger: false }];

    await store.commit(() => ({ put: { drinkLogs, watchReceipts } }));

    expect(listWrittenKeys()).toEqual([JANUARY_KEY]);
  });

  test('writes the profile before the month', async () => {
    await store.commit(logNewDrink);

    expect(listWrittenKeys()).toEqual([PROFILE_KEY, JANUARY_KEY]);
  });

  test('removes an event by id', async () => {
    await store.commit(() => ({ remove: { drinkLogs: ['log-2'] } }));

    expect(listLogIds(await readStoredRecords(storage))).toEqual(['log-1', 'log-3']);
  });

  test('without a change writes nothing', async () => {
    await store.commit(() => null);

    expect(listWrittenKeys()).toEqual([]);
  });
});

describe('a failed write', () => {
  test('rejects and is rolled back in memory', async () => {
    storage.injectFault('rejectRemaining');

    await expect(store.commit(logNewDrink)).rejects.toThrow('Injected');

    expect(store.getState().records).toEqual(FIXTURE_RECORDS);
  });

  test.each(['reject', 'rejectAfterStoring'])(
    'of the second key (%s) is rolled back in storage',
    async faultKind => {
      storage.injectFault(faultKind, 1);

      await expect(store.commit(logNewDrink)).rejects.toThrow('Injected');

      expect(await readStoredRecords(storage)).toEqual(FIXTURE_RECORDS);
    }
  );

  test('whose rollback also fails is rolled back before the next write', async () => {
    storage.injectFault('rejectRemaining', 1);
    await expect(store.commit(logNewDrink)).rejects.toThrow('Injected');
    storage.clearFault();

    await store.commit(putLog(createLog('log-later')));

    expect((await readStoredRecords(storage)).drinks).toEqual(FIXTURE_RECORDS.drinks);
  });

  test('does not leak into a commit queued behind it', async () => {
    storage.injectFault('reject');

    await Promise.allSettled([store.commit(addNotice('first')), store.commit(addNotice('second'))]);

    const { seenNotices } = await readStoredRecords(storage);
    expect(seenNotices).toEqual([...FIXTURE_RECORDS.seenNotices, 'second']);
  });

  test('lets a queued duplicate, which had nothing to change, take effect', async () => {
    storage.injectFault('reject');

    await Promise.allSettled([store.commit(addNotice('same')), store.commit(addNotice('same'))]);

    expect((await readStoredRecords(storage)).seenNotices).toContain('same');
  });
});

describe('a change that would not load again', () => {
  test.each([
    ['NaN', { put: { drinkLogs: [createLog('bad', { cost: NaN })] } }, '/drinkLogs/0/cost'],
    ['undefined', { put: { drinkLogs: [createLog('bad', { note: undefined })] } }, "'note'"],
    ['an unknown collection', { put: { logs: [] } }, '"logs"'],
    ['an unknown profile field', { set: { subscription: 'active' } }, '"subscription"'],
    [
      'an absolute photo path, which breaks when the app moves',
      { set: { goals: [{ ...FIXTURE_RECORDS.goals[0], photoUri: 'file:///var/app/a.jpg' }] } },
      '/goals/0/photoUri',
    ],
  ])('is refused for %s', async (title, change, expectedPath) => {
    const result = store.commit(() => change);

    expect(store.getState().records).toEqual(FIXTURE_RECORDS);
    await expect(result).rejects.toThrow(expectedPath);
    expect(listWrittenKeys()).toEqual([]);
  });

  test('is refused when its key would be too large for Android to read', async () => {
    const log = createLog('huge', { note: '元'.repeat(700_000) });

    await expect(store.commit(putLog(log))).rejects.toMatchObject({ code: 'oversized' });

    expect(await readStoredRecords(storage)).toEqual(FIXTURE_RECORDS);
  });
});

test('a commit before the load is refused', async () => {
  await expect(createStore(storage).commit(logNewDrink)).rejects.toThrow("status is 'loading'");
});

describe('20,000 logs', () => {
  function listValueSizes() {
    return [...storage.entries.values()].map(value => Buffer.byteLength(value));
  }

  test('at 20 a day with full-length notes keep every key under 1 MB', async () => {
    await store.replaceRecords(createHistory(20_000, 20, { note: '元'.repeat(280) }));

    expect(Math.max(...listValueSizes())).toBeLessThan(1_000_000);
  });

  test('take less than 5 MB in total', async () => {
    await store.replaceRecords(createHistory(20_000, 6));

    expect(listValueSizes().reduce((total, size) => total + size)).toBeLessThan(5_000_000);
  });
});
