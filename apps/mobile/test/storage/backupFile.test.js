import { MAX_BACKUP_BYTES, parseBackup, serializeLogsCsv } from '../../src/storage';
import { serializeBackup } from '../../src/storage/backupFile';
import backupFixture from '../fixtures/backupVersion1.json';
import { createLog, FIXTURE_RECORDS } from './helpers';

const { records, photos, exportedAt } = backupFixture;
const BACKUP_TEXT = serializeBackup(backupFixture);
const CSV_TEXT = serializeLogsCsv(FIXTURE_RECORDS, new Set());

function editBackup(overrides) {
  return JSON.stringify({ ...backupFixture, ...overrides });
}

function editRecords(overrides) {
  return editBackup({ records: { ...records, ...overrides } });
}

function getErrorCode(text) {
  try {
    parseBackup(text);
    return null;
  } catch (error) {
    return error.code;
  }
}

test.each([
  ['as exported', BACKUP_TEXT],
  ['with a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['indented, with CRLF', `${JSON.stringify(backupFixture, null, 2).replaceAll('\n', '\r\n')}\r\n`],
])('the frozen backup of format 1 parses %s', (title, text) => {
  expect(parseBackup(text)).toEqual({ records, photos, exportedAt });
});

test.each([
  ['an empty file', 'empty', ' \n'],
  ['plain text', 'foreign', 'Shopping list'],
  ["another app's JSON", 'foreign', '{"version":1,"habits":[]}'],
  ['a JSON array', 'foreign', '[]'],
  ['a JSON null', 'foreign', 'null'],
  ['the CSV export', 'csv', CSV_TEXT],
  ['the CSV export saved with semicolons', 'csv', CSV_TEXT.replaceAll(',', ';')],
  ['a newer format', 'newer', editBackup({ version: 2, records: { reshaped: true } })],
  ['a syntax error in a complete file', 'corrupt', BACKUP_TEXT.replace('"plan":', '"plan"')],
  ['a version that is not a number', 'corrupt', editBackup({ version: 'one' })],
  ['missing records', 'corrupt', editBackup({ records: null })],
  ['an invalid export date', 'corrupt', editBackup({ exportedAt: 'yesterday' })],
  ['a missing collection', 'corrupt', editRecords({ skips: undefined })],
  [
    'a portion out of range',
    'corrupt',
    editRecords({ drinkLogs: [createLog('a', { portion: 9 })] }),
  ],
  ['a repeated id', 'corrupt', editRecords({ drinkLogs: [createLog('a'), createLog('a')] })],
  [
    '29 February 2027',
    'corrupt',
    editRecords({ drinkLogs: [createLog('a', { day: '2027-02-29' })] }),
  ],
  [
    'a plan from the year 1',
    'corrupt',
    editRecords({ plan: { ...records.plan, startDate: '0001-01-01' } }),
  ],
  [
    'a photo that is not base64',
    'corrupt',
    editBackup({ photos: { 'photos/headphones.jpg': '<>' } }),
  ],
  ['a photo outside the app', 'corrupt', BACKUP_TEXT.replaceAll('photos/head', '../head')],
  ['a subscription in the records', 'corrupt', editRecords({ subscription: 'active' })],
])("%s is refused as '%s'", (title, expectedCode, text) => {
  expect(getErrorCode(text)).toBe(expectedCode);
});

test('a backup that ends anywhere after its format field is reported as truncated', () => {
  const codes = new Set();
  for (let length = BACKUP_TEXT.indexOf(','); length < BACKUP_TEXT.length; length++) {
    codes.add(getErrorCode(BACKUP_TEXT.slice(0, length)));
  }

  expect([...codes]).toEqual(['truncated']);
});

test('a log whose drink is missing gets a placeholder with the caffeine of a full can', () => {
  const log = createLog('a', { drinkId: 'lost', portion: 0.5, caffeineMg: 80 });

  const { drinks } = parseBackup(editRecords({ drinkLogs: [log] })).records;

  expect(drinks.at(-1)).toMatchObject({ id: 'lost', name: 'Unknown drink', caffeineMg: 160 });
});

test('a backup too large to restore is not exported', () => {
  const largePhotos = { 'photos/headphones.jpg': 'A'.repeat(MAX_BACKUP_BYTES) };

  expect(() => serializeBackup({ records, photos: largePhotos, exportedAt })).toThrow('exceeds');
});
