import { parseBackup } from '../../src/storage';
import backupFixture from '../fixtures/backupVersion1.json';
import { loadStore } from '../support/store';
import { createFixtureStorage, FIXTURE_RECORDS, readStoredRecords } from './helpers';

// Simulates a release with format 2. Applying this migration twice would double the costs again.
jest.mock('../../src/storage/migrations', () => ({
  MIGRATIONS: [
    records => ({
      ...records,
      drinkLogs: records.drinkLogs.map(log => ({ ...log, cost: log.cost * 2 })),
    }),
  ],
}));

const MIGRATED_COSTS = FIXTURE_RECORDS.drinkLogs.map(log => log.cost * 2);

function listCosts(records) {
  return records.drinkLogs.map(log => log.cost);
}

test('storage of an older format is migrated at load', async () => {
  const storage = createFixtureStorage();

  expect(listCosts(await readStoredRecords(storage))).toEqual(MIGRATED_COSTS);
  expect(storage.entries.get('dwindle:pointer')).toBe('{"version":2,"generation":4}');
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'a migration interrupted at write %i is applied exactly once after a relaunch',
  async writeIndex => {
    const storage = createFixtureStorage();
    storage.injectFault('rejectRemaining', writeIndex);
    await loadStore(storage);
    storage.clearFault();

    expect(listCosts(await readStoredRecords(storage))).toEqual(MIGRATED_COSTS);
  }
);

test('a backup of an older format is migrated when it is parsed', () => {
  const { records } = parseBackup(JSON.stringify(backupFixture));

  expect(listCosts(records)).toEqual(MIGRATED_COSTS);
});
