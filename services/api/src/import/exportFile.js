import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { parse } from 'csv-parse';

const REQUIRED_COLUMNS = [
  'code',
  'product_name',
  'brands',
  'quantity',
  'categories_tags',
  'caffeine_100g',
];
const OPTIONAL_COLUMNS = ['countries_tags', 'countries'];

const PARSER_OPTIONS = {
  bom: true,
  delimiter: '\t',
  record_delimiter: ['\r\n', '\n', '\r'],
  // Open Food Facts does not quote fields, and its text contains unbalanced quotation marks.
  quote: false,
  max_record_size: 10_000_000,
  relax_column_count: true,
  skip_records_with_empty_values: true,
};

// A spreadsheet that saves the file again puts quotation marks around some fields.
function cleanField(field = '') {
  return field.replace(/^"(.*)"$/, (_match, text) => text.replaceAll('""', '"')).trim();
}

function getColumnIndexes(header) {
  const names = header.map(name => cleanField(name).toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter(column => !names.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `Missing column ${missingColumns.join(', ')}. ` +
        'The first line must be the tab-separated header of an Open Food Facts export, ' +
        'and the name of a gzipped file must end in .gz.'
    );
  }
  return [...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS].map(column => [column, names.indexOf(column)]);
}

async function* readProducts(records) {
  const iterator = records[Symbol.asyncIterator]();
  const { value: header = [] } = await iterator.next();
  const columnIndexes = getColumnIndexes(header);

  for await (const record of iterator) {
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
    parse(PARSER_OPTIONS),
    readProducts,
    consumeProducts
  );
}
