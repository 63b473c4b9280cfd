// Runs 3,000 random actions in concurrent batches. Each batch is replayed with each kind of fault
// at each of its writes, and the relaunched store is compared with an independent model.
import { deepStrictEqual } from 'node:assert';

import { createBackup, parseBackup } from '../../src/storage';
import { createFaultyStorage, FAULT_KINDS } from '../support/faultyStorage';
import { createMemoryStorage } from '../support/memoryStorage';
import { loadStore } from '../support/store';
import {
  createFixtureStorage,
  createMemoryPhotos,
  FIXTURE_RECORDS,
  readStoredRecords,
  sortEvents,
} from './helpers';
import { createActionGenerator } from './randomActions';

const SEEDS = [...Array(25).keys()];
const BATCH_COUNT = 60;
const MAX_BATCH_SIZE = 3;

function applyToModel(records, action) {
  const { set, put = {}, remove = {} } = action(records) ?? {};
  const next = { ...records, ...set };
  for (const [name, events] of Object.entries(put)) {
    const ids = events.map(event => event.id);
    next[name] = [...next[name].filter(event => !ids.includes(event.id)), ...events];
  }
  for (const [name, ids] of Object.entries(remove)) {
    next[name] = next[name].filter(event => !ids.includes(event.id));
  }
  return next;
}

/** Commits `actions` concurrently to a copy of `source`. A null `faultKind` breaks nothing. */
async function replayBatch(source, actions, faultKind = null, writeIndex = 0) {
  const storage = createFaultyStorage(createMemoryStorage(Object.fromEntries(source.entries)));
  const store = await loadStore(storage);
  if (faultKind) storage.injectFault(faultKind, writeIndex);
  const results = await Promise.allSettled(actions.map(store.commit));
  storage.clearFault();

  const confirmedActions = actions.filter((_, index) => results[index].status === 'fulfilled');
  const errors = results.flatMap(result => result.reason ?? []);
  return { storage, confirmedActions, errors, visibleRecords: store.getState().records };
}

// An interruption between the profile and the month leaves the drink of the lost log, which is harmless.
function toComparable(records, faultKind) {
  return sortEvents(faultKind === 'rejectRemaining' ? { ...records, drinks: null } : records);
}

function listMissingDrinkIds(stored, expected) {
  const storedIds = new Set(stored.drinks.map(drink => drink.id));
  const requiredIds = [
    ...expected.drinks.map(drink => drink.id),
    ...stored.drinkLogs.map(log => log.drinkId),
  ];
  return requiredIds.filter(id => !storedIds.has(id));
}

async function expectOnlyConfirmedActions(replay, initialRecords, faultKind) {
  const expected = replay.confirmedActions.reduce(applyToModel, initialRecords);
  const stored = await readStoredRecords(replay.storage);

  // Jest's toEqual would dominate the run time.
  deepStrictEqual(sortEvents(replay.visibleRecords), sortEvents(expected));
  deepStrictEqual(toComparable(stored, faultKind), toComparable(expected, faultKind));
  deepStrictEqual(listMissingDrinkIds(stored, expected), []);
}

test.each(SEEDS)('nothing confirmed is lost or doubled, with seed %i', async seed => {
  const createRandomAction = createActionGenerator(seed);
  let storage = createFixtureStorage();
  let records = FIXTURE_RECORDS;

  for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex++) {
    const batchSize = 1 + (batchIndex % MAX_BATCH_SIZE);
    const actions = Array.from({ length: batchSize }, () => createRandomAction(records));
    const cleanReplay = await replayBatch(storage, actions);
    expect(cleanReplay.errors).toEqual([]);

    for (let writeIndex = 0; writeIndex < cleanReplay.storage.getWriteCount(); writeIndex++) {
      for (const faultKind of FAULT_KINDS) {
        const replay = await replayBatch(storage, actions, faultKind, writeIndex);
        expect(replay.errors).not.toHaveLength(0);
        await expectOnlyConfirmedActions(replay, records, faultKind);
      }
    }

    storage = cleanReplay.storage;
    records = actions.reduce(applyToModel, records);
  }
});

test('records made by random actions export to a backup that restores', async () => {
  const createRandomAction = createActionGenerator(SEEDS[0]);
  const store = await loadStore(createFixtureStorage());
  for (let index = 0; index < 200; index++) {
    await store.commit(createRandomAction(store.getState().records));
  }
  const { records } = store.getState();
  const exportedAt = '2028-01-01T00:00:00.000Z';

  const text = await createBackup({ records, exportedAt }, createMemoryPhotos());

  expect(parseBackup(text).records).toEqual(records);
});
