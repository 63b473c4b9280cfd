import Papa from 'papaparse';

import { serializeLogsCsv } from '../../src/storage';
import { createLog, FIXTURE_RECORDS } from './helpers';

function exportRows(overrides, slipLogIds = []) {
  const text = serializeLogsCsv({ ...FIXTURE_RECORDS, ...overrides }, new Set(slipLogIds));
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test('a row describes its log in full', () => {
  expect(exportRows({}, ['log-2'])[1]).toEqual({
    day: '2026-12-31',
    time: '23:30',
    drink: 'Açaí 元気',
    can_size_ml: '1000',
    cans: '2',
    caffeine_mg: '1000',
    cost: '5.58',
    currency: 'EUR',
    slip: 'yes',
    trigger: 'other',
    note: 'New Year\'s Eve, "just one" 🎉\nIt was two.',
    logged_on: 'phone',
    time_utc: '2026-12-31T23:30:00.000Z',
  });
});

test('rows are sorted oldest first', () => {
  const rows = exportRows({ drinkLogs: [...FIXTURE_RECORDS.drinkLogs].reverse() });

  expect(rows.map(row => row.day)).toEqual(['2026-12-10', '2026-12-31', '2027-01-04']);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\tx', ' =1+1', '=1+1\nsecond line'])(
  'the note %j stays text in a spreadsheet',
  note => {
    const [row] = exportRows({ drinkLogs: [createLog('a', { note })] });

    expect(row.note).toBe(`'${note}`);
  }
);

test('a drink name that looks like a formula stays text', () => {
  const drinks = FIXTURE_RECORDS.drinks.map(drink => ({ ...drink, brand: '', name: '=1+1' }));

  expect(exportRows({ drinks })[0].drink).toBe("'=1+1");
});

test('a cost has no floating-point error', () => {
  const [row] = exportRows({ drinkLogs: [createLog('a', { cost: 0.75 * 1.1 })] });

  expect(row.cost).toBe('0.825');
});

test('an export without logs has a byte order mark and the header', () => {
  const text = serializeLogsCsv({ ...FIXTURE_RECORDS, drinkLogs: [] }, new Set());

  expect(text).toMatch(/^\uFEFFday,time,drink,.*,time_utc\s*$/);
});
