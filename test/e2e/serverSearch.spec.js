import { getDrinkRows } from './support/drinks.js';
import { expect, test } from './support/fixtures.js';
import { readStorageEntries } from './support/storage.js';

const SERVER_DRINK = {
  id: 'gtin:2000000000022',
  barcode: '2000000000022',
  brand: 'Mother',
  name: 'Quince',
  sizeMl: 500,
  caffeineMg: 160,
  market: 'UK',
  caffeineBasis: 'product',
};

const LOGIN_PAGE = { contentType: 'text/html', body: '<h1>Sign in to Wi-Fi</h1>' };

/** Opens Log Drink with the real API client, whose searches `handleRoute` answers. */
async function openSearch({ app, page }, handleRoute) {
  await page.route('**/catalog/search?*', handleRoute);
  await app.launch({ sample: {}, devValues: { catalogUrl: process.env.APP_URL } });
  await app.tapButton('Log drink');
}

function getQuery(request) {
  return new URL(request.url()).searchParams.get('q');
}

for (const [failure, handleRoute] of [
  ['hangs', () => {}],
  ['answers 503 with HTML', route => route.fulfill({ status: 503, ...LOGIN_PAGE })],
  ['answers 200 with a login page', route => route.fulfill(LOGIN_PAGE)],
]) {
  test(`a server that ${failure} leaves local results, a notice and no cache`, async ({
    app,
    expectedErrors,
    page,
  }) => {
    expectedErrors.push(/status of 503/);
    await openSearch({ app, page }, handleRoute);

    await app.fillField('Search drinks', 'mother');

    expect(await getDrinkRows(page, 'Catalog').count()).toBe(1);
    await expect(page.getByText('The online catalog didn’t answer')).toBeVisible();
    const storageKeys = Object.keys(await readStorageEntries(page));
    expect(storageKeys.join()).not.toContain('catalogCache');
  });
}

test('a better result from the server joins without moving a local row', async ({ app, page }) => {
  const routes = [];
  await openSearch({ app, page }, route => routes.push(route));
  await app.fillField('Search drinks', 'moth');
  const localRow = app.getControl(/^Mother Original/);
  const initialBox = await localRow.boundingBox();

  await expect.poll(() => routes.length).toBe(1);
  await routes[0].fulfill({ json: [SERVER_DRINK] });

  await expect(getDrinkRows(page, 'Found online')).toHaveText([/Mother Quince/]);
  expect(await localRow.boundingBox()).toEqual(initialBox);
});

test('a slow answer to an earlier query is aborted and dropped', async ({ app, page }) => {
  const routes = new Map();
  await openSearch({ app, page }, route => routes.set(getQuery(route.request()), route));
  await app.fillField('Search drinks', 'mo');
  await expect.poll(() => routes.has('mo')).toBe(true);
  await app.fillField('Search drinks', 'monster');
  await expect.poll(() => routes.has('monster')).toBe(true);

  await routes.get('monster').fulfill({ json: [{ ...SERVER_DRINK, brand: 'Monster' }] });
  await routes.get('mo').fulfill({ json: [SERVER_DRINK] });

  await expect(getDrinkRows(page, 'Found online')).toHaveText([/Monster Quince/]);
  expect(routes.get('mo').request().failure()).toEqual({ errorText: 'net::ERR_ABORTED' });
});

test('a result from the server is found offline after a relaunch', async ({ app, page }) => {
  await openSearch({ app, page }, route => route.fulfill({ json: [SERVER_DRINK] }));
  await app.fillField('Search drinks', 'quince');
  await expect(getDrinkRows(page, 'Found online')).toHaveCount(1);

  await app.setDevValue('isOffline', true);
  await app.relaunch();
  await app.tapButton('Log drink');
  await app.fillField('Search drinks', 'mother quin');

  await expect(getDrinkRows(page, 'Catalog')).toHaveText([/Mother Quince/]);
  await expect(page.getByText('You’re offline')).toBeVisible();
});
