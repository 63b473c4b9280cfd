import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import split from 'split2';

const REQUIRED_COLUMNS = [
  'code',
  'product_name',
  'brands',
  'quantity',
  'categories_tags',
  'caffeine_100g',
];
const OPTIONAL_COLUMNS = ['countries_tags', 'countries'];

const LINE_BREAK_PATTERN = /[\r\n]/;
const MAX_LINE_LENGTH = 10_000_000;

// A spreadsheet that saves the file again puts quotation marks around some fields.
function cleanField(field = '') {
  return field.replace(/^\s*"(.*)"$/, (_match, text) => text.replaceAll('""', '"')).trim();
}

function getColumnIndexes(header) {
  const names = header.map(name => cleanField(name).toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter(column => !names.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `Missing column ${missingColumns.join(', ')}. ` +
        'The first line must be the tab-separated UTF-8 header of an Open Food Facts export, ' +
        'and the name of a gzipped file must end in .gz.'
    );
  }
  return [...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS].map(column => [column, names.indexOf(column)]);
}

// A CSV parser would misread the export: it has no quoting, and has unbalanced quotation marks.
async function* readRecords(lines) {
  for await (const line of lines) {
    if (line.trim() !== '') {
      yield line.split('\t');
    }
  }
}

async function* readProducts(records) {
  const { value: header = [] } = await records.next();
  const columnIndexes = getColumnIndexes(header);

  for await (const record of records) {
    const entries = columnIndexes.map(([column, index]) => [column, cleanField(record[index])]);
    yield { ...Object.fromEntries(entries), isMalformed: record.length !== header.length };
  }
}

/**
 * Streams an Open Food Facts export into `consumeProducts`, which takes an async iterable.
 * A product has the columns above as strings, and `isMalformed` if its field count is wrong.
 */
export async function streamExportFile(filePath, consumeProducts) {
  const decompressors = filePath.toLowerCase().endsWith('.gz') ? [createGunzip()] : [];
  return pipeline(
    createReadStream(filePath),
    ...decompressors,
    split(LINE_BREAK_PATTERN, { maxLength: MAX_LINE_LENGTH }),
    readRecords,
    readProducts,
    consumeProducts
  );
}
