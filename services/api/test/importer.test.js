import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { seedDrinks } from '@dwindle/catalog';
import { createBarcodeLoader, replaceSeedDrinks } from '../src/db/drinks.js';
import { prepareDatabase } from '../src/db/prepare.js';
import { importExportFile } from '../src/import/importer.js';
import { createTestDatabase } from './support/database.js';
import { createBarcode, IMPORTED_DRINK, PRODUCT } from './support/fixtures.js';

let testDatabase;
let directory;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'dwindle-import-'));
  testDatabase = await createTestDatabase();
});

afterEach(() => testDatabase?.run(database => database('drinks').where('source', 'import').del()));

afterAll(async () => {
  await rm(directory, { recursive: true });
  await testDatabase?.drop();
});

function formatExport(products) {
  const rows = [Object.keys(products[0]), ...products.map(Object.values)];
  return rows.map(row => `${row.join('\t')}\n`).join('');
}

async function importContent(content, fileName = 'products.csv') {
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return testDatabase.run(database => importExportFile(database, filePath));
}

function findDrink(barcode) {
  return testDatabase.run(database => createBarcodeLoader(database).load(barcode));
}

function listIds(source) {
  return testDatabase.run(database => database('drinks').where({ source }).pluck('id'));
}

describe('the importer', () => {
  const content = formatExport([PRODUCT]);

  test.each([
    ['a plain file', content, 'products.csv'],
    ['a gzipped file', gzipSync(content), 'products.csv.gz'],
    ['a BOM, CRLF and empty rows', `\uFEFF${content.replaceAll('\n', '\r\n\r\n')}`, 'products.tsv'],
    ['quoted fields', content.replace(/[^\t\n]+/g, '"$&"'), 'products.txt'],
  ])('reads %s', async (_description, fileContent, fileName) => {
    await importContent(fileContent, fileName);
    expect(await findDrink(PRODUCT.code)).toEqual(IMPORTED_DRINK);
  });

  test('counts rejected rows by reason', async () => {
    const products = [
      { ...PRODUCT, product_name: '"Unbalanced', caffeine_100g: '' },
      { ...PRODUCT, caffeine_100g: '' },
      { ...PRODUCT, product_name: 'Extra\tfield' },
      PRODUCT,
    ];
    expect(await importContent(formatExport(products))).toEqual({
      rowCount: 4,
      importedCount: 1,
      rejectionCounts: { 'no caffeine': 2, 'wrong field count': 1 },
    });
  });

  test('rejects a name that a spreadsheet saved in another encoding', async () => {
    const text = formatExport([{ ...PRODUCT, product_name: 'Grüner Apfel' }]);
    const totals = await importContent(Buffer.from(text, 'latin1'));
    expect(totals.rejectionCounts).toEqual({ 'name not UTF-8': 1 });
  });

  test('never overwrites a seed row', async () => {
    const seedDrink = seedDrinks.find(drink => drink.barcode);
    const totals = await importContent(formatExport([{ ...PRODUCT, code: seedDrink.barcode }]));
    expect(totals.rejectionCounts).toEqual({ 'already in the seed': 1 });
    expect(await findDrink(seedDrink.barcode)).toEqual(seedDrink);
  });

  test('keeps the last row of a repeated barcode', async () => {
    await importContent(formatExport([PRODUCT, { ...PRODUCT, quantity: '500 ml' }]));
    expect(await findDrink(PRODUCT.code)).toMatchObject({ sizeMl: 500 });
  });

  test('completes an interrupted import when it is repeated', async () => {
    const codes = Array.from({ length: 2000 }, (_value, index) => createBarcode(index));
    const archive = gzipSync(formatExport(codes.map(code => ({ ...PRODUCT, code }))));
    await expect(importContent(archive.subarray(0, -100), 'truncated.gz')).rejects.toThrow(
      'end of file'
    );

    await importContent(archive, 'complete.gz');

    expect(await listIds('import')).toHaveLength(2000);
  });

  test('names a missing column', async () => {
    await expect(importContent(content.replace('caffeine_100g', 'taurine_100g'))).rejects.toThrow(
      'Missing column caffeine_100g.'
    );
  });

  test('rejects an empty file', async () => {
    await expect(importContent('')).rejects.toThrow('Missing column code');
  });
});

describe('seeding again', () => {
  test('keeps imported rows', async () => {
    await importContent(formatExport([PRODUCT]));
    await prepareDatabase(testDatabase.url);
    expect(await listIds('import')).toEqual([IMPORTED_DRINK.id]);
  });

  test('removes a row that has left the seed', async () => {
    await testDatabase.run(database => replaceSeedDrinks(database, [IMPORTED_DRINK]));
    await prepareDatabase(testDatabase.url);
    expect(await listIds('seed')).toHaveLength(seedDrinks.length);
  });
});
