import { seedDrinks } from '@dwindle/catalog';

import { createOwnDrink, saveDrink } from '../../src/actions/drinks';
import { createPlan } from '../../src/actions/onboarding';
import { createId } from '../../src/utils/ids';
import { createMemoryStorage } from '../support/memoryStorage';
import { commitAction, loadStore } from '../support/store';

export const TODAY = '2027-01-06';

/** One can under two of its barcodes. */
export const [MONSTER, MONSTER_WITH_OTHER_BARCODE] = seedDrinks.filter(
  ({ brand, name, sizeMl }) => brand === 'Monster' && name === 'Original' && sizeMl === 500
);

export const UNKNOWN_BARCODE = '2000000000992';

const ANSWERS = {
  cansPerDay: 2,
  drink: MONSTER,
  pricePerCan: 2,
  currency: 'GBP',
  goalType: 'stop',
  paceFactor: 0.2,
};

/** Returns a loaded store with a plan and no drinks. */
export async function createPlannedStore(storage = createMemoryStorage()) {
  const store = await loadStore(storage);
  const plan = createPlan({ id: 'plan', startDate: TODAY, answers: ANSWERS });
  await store.commit(() => ({ set: { plan } }));
  return store;
}

/** Saves a drink as the Custom form does, and resolves with it. */
export async function saveOwnDrink(store, fields) {
  const input = {
    id: createId(),
    name: 'Quokka Fizz',
    barcode: null,
    sizeMl: 500,
    caffeineMg: 150,
    ...fields,
  };
  const drink = createOwnDrink(store.getState().records, input);
  await commitAction(store, saveDrink, drink);
  return drink;
}
