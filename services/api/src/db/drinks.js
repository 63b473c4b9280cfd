import { getDrinkTitle, listFoldedWords } from '@dwindle/catalog';
import DataLoader from 'dataloader';
import { runQuery } from './connection.js';
import { createTsvector } from './lexemes.js';

export const DRINK_COLUMNS = `
  id, barcode, brand, name, size_ml as "sizeMl", caffeine_mg as "caffeineMg", market,
  caffeine_basis as "caffeineBasis"`;

function createRow(drink, source) {
  return {
    id: drink.id,
    barcode: drink.barcode,
    brand: drink.brand,
    name: drink.name,
    size_ml: drink.sizeMl,
    caffeine_mg: drink.caffeineMg,
    market: drink.market,
    caffeine_basis: drink.caffeineBasis,
    source,
    terms: createTsvector(drink),
  };
}

/** Adds the words that a typo can be corrected to: each title word, and each brand, joined. */
async function insertSearchWords(transaction, drinks) {
  const words = drinks.flatMap(drink => [
    ...listFoldedWords(getDrinkTitle(drink)),
    listFoldedWords(drink.brand).join(''),
  ]);
  await transaction.raw(
    'insert into search_words select unnest(?::text[]) on conflict do nothing',
    [[...new Set(words)]]
  );
}

function createUpsert(transaction, drinks, source) {
  const rows = drinks.map(drink => createRow(drink, source));
  return transaction('drinks').insert(rows).onConflict('id').merge();
}

/** Makes `drinks` the seed rows. A seed row replaces an imported row with the same barcode. */
export async function replaceSeedDrinks(database, drinks) {
  const ids = drinks.map(drink => drink.id);
  await database.transaction(async transaction => {
    await transaction('drinks').where({ source: 'seed' }).whereNotIn('id', ids).delete();
    await insertSearchWords(transaction, drinks);
    await createUpsert(transaction, drinks, 'seed');
  });
}

/** Writes `drinks`, whose ids are distinct, except over seed rows. Returns the written count. */
export async function upsertImportedDrinks(database, drinks) {
  return database.transaction(async transaction => {
    await insertSearchWords(transaction, drinks);
    const upsert = createUpsert(transaction, drinks, 'import');
    const { rowCount } = await upsert.where('drinks.source', 'import');
    return rowCount;
  });
}

async function selectDrinksByBarcode(database, barcodes) {
  // The name makes pg prepare the statement once for each connection.
  const { rows } = await runQuery(
    database
      .raw(`select ${DRINK_COLUMNS} from drinks where barcode = any(?)`, [barcodes])
      .options({ name: 'select_drinks_by_barcode' })
  );
  return barcodes.map(barcode => rows.find(row => row.barcode === barcode) ?? null);
}

/**
 * Creates a loader whose `load(barcode)` resolves to the drink or null.
 * Lookups that arrive in the same event loop iteration share one query.
 */
export function createBarcodeLoader(database) {
  return new DataLoader(barcodes => selectDrinksByBarcode(database, barcodes), {
    batchScheduleFn: setImmediate,
    cache: false,
  });
}
