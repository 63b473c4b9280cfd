import { getDrinkTitle, seedDrinks } from '@dwindle/catalog';
import fc from 'fast-check';
import { MARKET_QUERIES } from '../../../packages/catalog/test/fixtures/marketQueries.js';
import {
  hasExpectedCanInTopThree,
  QUERIES,
} from '../../../packages/catalog/test/fixtures/queries.js';
import { upsertImportedDrinks } from '../src/db/drinks.js';
import { sendRequest, startTestApp } from './support/app.js';
import { createTestDatabase } from './support/database.js';
import { IMPORTED_DRINK } from './support/fixtures.js';

let testDatabase;
let app;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  app = await startTestApp(testDatabase.url);
  await upsertImportedDrinks(app.database, [IMPORTED_DRINK]);
});

afterAll(async () => {
  await app?.close();
  await testDatabase?.drop();
});

function requestSearch(query, market = 'UK') {
  return sendRequest(app, { url: '/catalog/search', params: { q: query, market } });
}

async function searchDrinks(query, market) {
  return (await requestSearch(query, market)).data;
}

describe('GET /catalog/search', () => {
  test.each([
    ['labelled', QUERIES],
    ['market', MARKET_QUERIES],
  ])(
    'puts the expected can in the first three for 97%% of the %s queries',
    async (_name, entries) => {
      const missedQueries = [];
      for (const entry of entries) {
        if (!hasExpectedCanInTopThree(await searchDrinks(entry.query, entry.market), entry)) {
          missedQueries.push(entry.query);
        }
      }
      expect(missedQueries.length / entries.length).toBeLessThanOrEqual(0.03);
    }
  );

  test.each([
    ['a prefix', 'zeph'],
    ['a typo', 'zefyrix'],
    ['swapped letters', 'zephyrix pulm'],
    ['another word order', 'plum zephyrix'],
    ['joined words', 'glacierplum'],
    ['a split word', 'zephy rix'],
    ['accents and capitals', 'ZÉPHYRIX'],
    ['the words "energy drink"', 'zephyrix energy drink'],
    ['a size in ounces', 'zephyrix 11.2 oz'],
    ['a size that it is not sold in', 'zephyrix 9000 ml'],
    ['a flavour that it is not sold in', 'zephyrix zero'],
    ['its barcode', IMPORTED_DRINK.barcode],
  ])('finds an imported drink by a query with %s', async (_description, query) => {
    expect((await searchDrinks(query)).slice(0, 3)).toContainEqual(IMPORTED_DRINK);
  });

  test('returns at most 20 drinks', async () => {
    expect(await searchDrinks('monster')).toHaveLength(20);
  });

  test.each([
    ['US', 473],
    ['de', 500],
  ])(
    'puts the plain, commonest can of market %s first for a bare brand',
    async (market, sizeMl) => {
      const [drink] = await searchDrinks('monster', market);
      expect([getDrinkTitle(drink), drink.sizeMl]).toEqual(['Monster Original', sizeMl]);
    }
  );

  test.each(['', '  ', '%', '_', '\0', "'", '\\', ':* & !', '?', '9000 ml', 'qqqqqq'])(
    'returns no drinks for the query %j',
    async query => {
      expect(await searchDrinks(query)).toEqual([]);
    }
  );

  test('answers 200 for any query within the length limit', async () => {
    const queries = fc.oneof(fc.string({ unit: 'binary', maxLength: 100 }), fc.string());
    await fc.assert(
      fc.asyncProperty(queries, async query => {
        expect((await requestSearch(query)).status).toBe(200);
      }),
      { examples: [['㌖'.repeat(100)], ['9'.repeat(100)]] }
    );
  });

  test.each([
    ['no q', ''],
    ['a repeated q', 'q=a&q=b'],
    ['an overlong q', `q=${'a'.repeat(101)}`],
    ['a NUL in market', 'q=a&market=U%00'],
  ])('answers 400 for %s', async (_description, queryString) => {
    expect((await sendRequest(app, `/catalog/search?${queryString}`)).status).toBe(400);
  });

  test('lets caches keep a result for an hour', async () => {
    expect((await requestSearch('monster')).headers['cache-control']).toBe('public, max-age=3600');
  });
});

describe('GET /catalog/barcode/:code', () => {
  test.each(['070847811169', '0070847811169'])('returns the drink for %s', async code => {
    const expected = seedDrinks.find(drink => drink.barcode === '0070847811169');
    expect((await sendRequest(app, `/catalog/barcode/${code}`)).data).toEqual(expected);
  });

  test('gives each of several concurrent lookups its own result', async () => {
    const barcodes = [IMPORTED_DRINK.barcode, '5060517886006', '0070847811169'];
    const drinks = await app.barcodeLoader.loadMany(barcodes);
    expect(drinks).toMatchObject([{ brand: 'Zephyrix' }, null, { brand: 'Monster' }]);
  });

  test('answers 404 for an unknown barcode', async () => {
    expect((await sendRequest(app, '/catalog/barcode/5060517886006')).status).toBe(404);
  });

  test('does not let caches keep a 404, which the next import may change', async () => {
    const response = await sendRequest(app, '/catalog/barcode/5060517886006');
    expect(response.headers['cache-control']).toBe('no-store');
  });

  test.each(['abc', '123', '%00', '%25', '%'])('answers 400 for the code %s', async code => {
    expect((await sendRequest(app, `/catalog/barcode/${code}`)).status).toBe(400);
  });
});
