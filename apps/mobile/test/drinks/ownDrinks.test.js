import { createBackdatedMoment } from '@dwindle/taper';

import { removeDrink, setFavorite } from '../../src/actions/drinks';
import { logDrink } from '../../src/actions/logs';
import { findLocalDrink } from '../../src/catalog/localCatalog';
import { listOwnDrinks } from '../../src/catalog/ownDrinks';
import { commitAction } from '../support/store';
import {
  createPlannedStore,
  MONSTER,
  MONSTER_WITH_OTHER_BARCODE,
  saveOwnDrink,
  TODAY,
  UNKNOWN_BARCODE,
} from './helpers';

let store;

beforeEach(async () => {
  store = await createPlannedStore();
});

function getRecords() {
  return store.getState().records;
}

function addLog(drink, time) {
  return commitAction(store, logDrink, {
    id: time,
    drink,
    moment: createBackdatedMoment(TODAY, time),
  });
}

describe('saving a drink', () => {
  test('a duplicate barcode updates the existing drink', async () => {
    const { id } = await saveOwnDrink(store, { barcode: UNKNOWN_BARCODE });

    await saveOwnDrink(store, { barcode: UNKNOWN_BARCODE, name: 'Renamed' });

    expect(getRecords().drinks).toMatchObject([{ id, name: 'Renamed' }]);
  });

  test('two drinks without a barcode stay separate', async () => {
    await saveOwnDrink(store, { name: 'First' });
    await saveOwnDrink(store, { name: 'Second' });

    expect(getRecords().drinks).toHaveLength(2);
  });

  test('a corrected favourite stays a favourite', async () => {
    await commitAction(store, setFavorite, { drink: MONSTER, favorite: true });

    await saveOwnDrink(store, { editedDrink: MONSTER });

    expect(getRecords().drinks).toMatchObject([
      { id: MONSTER.id, caffeineMg: 150, favorite: true },
    ]);
  });
});

describe('listing drinks', () => {
  test('the most recently logged comes first', async () => {
    const ownDrink = await saveOwnDrink(store);
    await addLog(MONSTER, '11:00');
    await addLog(ownDrink, '09:00');

    expect(listOwnDrinks(getRecords())).toMatchObject([{ id: MONSTER.id }, { id: ownDrink.id }]);
  });

  test('a drink that was only starred and unstarred is not listed', async () => {
    await commitAction(store, setFavorite, { drink: MONSTER, favorite: true });
    await commitAction(store, setFavorite, { drink: MONSTER, favorite: false });

    expect(listOwnDrinks(getRecords())).toEqual([]);
  });

  test('a removed drink is not listed', async () => {
    await addLog(MONSTER, '09:00');

    await commitAction(store, removeDrink, MONSTER.id);

    expect(listOwnDrinks(getRecords())).toEqual([]);
  });

  test('a removed drink stays stored for its logs', async () => {
    await addLog(MONSTER, '09:00');
    await commitAction(store, removeDrink, MONSTER.id);

    expect(getRecords().drinks).toMatchObject([{ id: MONSTER.id, name: 'Original' }]);
  });

  test('a removed drink is listed again after a new log', async () => {
    await addLog(MONSTER, '09:00');
    await commitAction(store, removeDrink, MONSTER.id);

    await addLog(MONSTER, '10:00');

    expect(listOwnDrinks(getRecords())).toMatchObject([{ id: MONSTER.id }]);
  });
});

describe('finding a barcode', () => {
  function findDrink(barcode) {
    return findLocalDrink(store.getState(), barcode);
  }

  test('an own entry overrides the catalog, whose barcode is not a custom one', async () => {
    await saveOwnDrink(store, { barcode: MONSTER.barcode });

    expect(findDrink(MONSTER.barcode)).toMatchObject({
      drink: { caffeineMg: 150 },
      isCustomBarcode: false,
    });
  });

  test('a correction applies to the other barcodes of its can', async () => {
    await saveOwnDrink(store, { editedDrink: MONSTER });

    expect(findDrink(MONSTER_WITH_OTHER_BARCODE.barcode).drink.caffeineMg).toBe(150);
  });

  test('another barcode of a logged can gives the stored drink', async () => {
    await addLog(MONSTER, '09:00');

    expect(findDrink(MONSTER_WITH_OTHER_BARCODE.barcode).drink.id).toBe(MONSTER.id);
  });

  test('removing a correction restores the catalog figure', async () => {
    await saveOwnDrink(store, { editedDrink: MONSTER });

    await commitAction(store, removeDrink, MONSTER.id);

    expect(findDrink(MONSTER.barcode).drink.caffeineMg).toBe(160);
  });

  test('the barcode of a removed custom drink is unknown', async () => {
    const { id } = await saveOwnDrink(store, { barcode: UNKNOWN_BARCODE });

    await commitAction(store, removeDrink, id);

    expect(findDrink(UNKNOWN_BARCODE)).toBeNull();
  });
});
