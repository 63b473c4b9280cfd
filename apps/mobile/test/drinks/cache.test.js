import { cacheDrinks, listCachedDrinks } from '../../src/catalog/cache';
import { findLocalDrink } from '../../src/catalog/localCatalog';
import { createFaultyStorage } from '../support/faultyStorage';
import { createMemoryStorage } from '../support/memoryStorage';
import { createPlannedStore, MONSTER } from './helpers';

let storage;
let store;

beforeEach(async () => {
  storage = createFaultyStorage(createMemoryStorage());
  store = await createPlannedStore(storage);
});

function createServerDrink(id) {
  return { ...MONSTER, id, barcode: null };
}

function listCachedIds() {
  return listCachedDrinks(store.getState()).map(({ id }) => id);
}

test('the cache keeps the latest 200 drinks', async () => {
  const ids = Array.from({ length: 200 }, (_value, index) => `drink-${index}`);
  await cacheDrinks(store, ids.map(createServerDrink));

  await cacheDrinks(store, [createServerDrink('latest')]);

  expect(listCachedIds()).toEqual(['latest', ...ids.slice(0, 199)]);
});

test('a drink that is returned again moves to the front', async () => {
  await cacheDrinks(store, ['first', 'second'].map(createServerDrink));

  await cacheDrinks(store, [createServerDrink('second')]);

  expect(listCachedIds()).toEqual(['second', 'first']);
});

test('a bundled drink is not cached', async () => {
  await cacheDrinks(store, [MONSTER]);

  expect(listCachedIds()).toEqual([]);
});

test('a newer figure from the server overrides the bundled one', async () => {
  await cacheDrinks(store, [{ ...MONSTER, caffeineMg: 155 }]);

  expect(findLocalDrink(store.getState(), MONSTER.barcode).drink.caffeineMg).toBe(155);
});

test('a failed write keeps the drinks in memory', async () => {
  storage.injectFault('rejectRemaining');

  await cacheDrinks(store, [createServerDrink('first')]);

  expect(listCachedIds()).toEqual(['first']);
});

test.each([['text'], [[null, { id: 'incomplete' }]]])(
  'the malformed cache %j is empty',
  async value => {
    await store.setDeviceValue('catalogCache', value);

    expect(listCachedIds()).toEqual([]);
  }
);
