import { createDrinkIndex, getCatalogDrinkId, seedDrinks } from '@dwindle/catalog';

// The prefix 20 is for in-store use, so no real can has this barcode.
const SAMPLE_BARCODE = '2000000000015';

/** A made-up drink that only the stand-in knows, for trying the results that come from a server. */
export const SERVER_ONLY_DRINK = {
  id: getCatalogDrinkId(SAMPLE_BARCODE),
  barcode: SAMPLE_BARCODE,
  brand: 'Sample',
  name: 'Yuzu',
  sizeMl: 330,
  caffeineMg: 105,
  market: 'UK',
  caffeineBasis: 'product',
};

const BEHAVIOR_BY_MODE = {
  working: { delayMs: 150, isFailure: false },
  slow: { delayMs: 3000, isFailure: false },
  timingOut: { delayMs: 8000, isFailure: true },
  failing: { delayMs: 150, isFailure: true },
};

function waitUnlessAborted(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timeoutId);
      reject(new Error('The catalog request was aborted.'));
    });
  });
}

/** Answers from the bundled catalog. The dev value `catalogMode` is a key of BEHAVIOR_BY_MODE. */
export function createCatalogStandIn(devState) {
  const index = createDrinkIndex([...seedDrinks, SERVER_ONLY_DRINK]);

  async function simulateRequest(signal) {
    const mode = devState.getValue('isOffline') ? 'failing' : devState.getValue('catalogMode');
    const { delayMs, isFailure } = BEHAVIOR_BY_MODE[mode ?? 'working'];
    await waitUnlessAborted(delayMs, signal);
    if (isFailure) throw new Error(`The catalog stand-in is in mode "${mode}".`);
  }

  return {
    async search(query, market, { signal } = {}) {
      await simulateRequest(signal);
      return index.search(query, market);
    },
    async findByBarcode(code, { signal } = {}) {
      await simulateRequest(signal);
      return index.findByBarcode(code);
    },
  };
}
