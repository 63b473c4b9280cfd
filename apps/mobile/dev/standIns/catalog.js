import { createDrinkIndex, getCatalogDrinkId, seedDrinks } from '@dwindle/catalog';

import { createRequestSimulator } from './requestSimulator';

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

const DELAY_MS_BY_MODE = { working: 150, slow: 3000, timingOut: 8000, failing: 150 };

/** Answers from the bundled catalog. The dev value `catalogMode` is one of REQUEST_MODES. */
export function createCatalogStandIn(devState) {
  const index = createDrinkIndex([...seedDrinks, SERVER_ONLY_DRINK]);
  const simulateRequest = createRequestSimulator(devState, 'catalogMode', DELAY_MS_BY_MODE);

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
