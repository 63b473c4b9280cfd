import { upsertImportedDrinks } from '../db/drinks.js';
import { streamExportFile } from './exportFile.js';
import { convertProduct } from './product.js';

const BATCH_SIZE = 500;
const PROGRESS_ROW_COUNT = 100_000;

/**
 * Imports an Open Food Facts export, one transaction a batch, so it is safe to interrupt or repeat.
 * Resolves to `{ rowCount, importedCount, rejectionCounts }`, which `onProgress` also receives.
 */
export async function importExportFile(database, filePath, onProgress) {
  const totals = { rowCount: 0, importedCount: 0, rejectionCounts: {} };
  const batch = new Map();

  function countRejections(reason, count) {
    if (count > 0) {
      totals.rejectionCounts[reason] = (totals.rejectionCounts[reason] ?? 0) + count;
    }
  }

  async function flushBatch() {
    if (batch.size === 0) {
      return;
    }
    const writtenCount = await upsertImportedDrinks(database, [...batch.values()]);
    totals.importedCount += writtenCount;
    countRejections('already in the seed', batch.size - writtenCount);
    batch.clear();
  }

  async function addDrink(drink) {
    // One statement cannot write a row twice, so a repeated barcode starts the next batch.
    if (batch.size === BATCH_SIZE || batch.has(drink.id)) {
      await flushBatch();
    }
    batch.set(drink.id, drink);
  }

  await streamExportFile(filePath, async products => {
    for await (const product of products) {
      const { drink, rejectionReason } = convertProduct(product);
      if (drink) {
        await addDrink(drink);
      } else {
        countRejections(rejectionReason, 1);
      }
      totals.rowCount += 1;
      if (totals.rowCount % PROGRESS_ROW_COUNT === 0) {
        onProgress?.(totals);
      }
    }
  });
  await flushBatch();
  await database.raw('analyze drinks, search_words');
  return totals;
}
