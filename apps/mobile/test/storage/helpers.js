import { addDays } from '@dwindle/taper';

import { mapCollections } from '../../src/storage/records';
import backupFixture from '../fixtures/backupVersion1.json';
import storageFixture from '../fixtures/storageVersion1.json';
import { createFaultyStorage } from '../support/faultyStorage';
import { createMemoryStorage } from '../support/memoryStorage';
import { loadStore } from '../support/store';

export const FIXTURE_RECORDS = backupFixture.records;
export const PROFILE_KEY = 'dwindle:g3:profile';
export const DECEMBER_KEY = 'dwindle:g3:events:2026-12';
export const JANUARY_KEY = 'dwindle:g3:events:2027-01';

export function createFixtureStorage(overrides) {
  return createFaultyStorage(createMemoryStorage({ ...storageFixture, ...overrides }));
}

export async function readStoredRecords(storage) {
  const { status, records, failure } = (await loadStore(storage)).getState();
  if (status === 'failed') throw failure;
  return records;
}

/** Sorts the event collections, whose order the store does not guarantee. */
export function sortEvents(records) {
  const compareIds = (first, second) => (first.id < second.id ? -1 : 1);
  return { ...records, ...mapCollections(name => [...records[name]].sort(compareIds)) };
}

export function createLog(id, { day = '2027-01-06', ...overrides } = {}) {
  const [template] = FIXTURE_RECORDS.drinkLogs;
  return { ...template, id, at: `${day}T10:00:00.000Z`, day, time: '10:00', ...overrides };
}

export function createHistory(logCount, logsPerDay, overrides) {
  const drinkLogs = Array.from({ length: logCount }, (_, index) => {
    const day = addDays('2027-01-01', Math.floor(index / logsPerDay));
    return createLog(String(index).padStart(21, '0'), { day, ...overrides });
  });
  return { ...FIXTURE_RECORDS, drinkLogs };
}

export function putLog(log) {
  return () => ({ put: { drinkLogs: [log] } });
}

export function listLogIds(records) {
  return records.drinkLogs.map(log => log.id).sort();
}

/** The part of the photos service that backups use. `files` maps each photoUri to its data. */
export function createMemoryPhotos(initialFiles = {}) {
  const files = new Map(Object.entries(initialFiles));
  let savedCount = 0;

  return {
    files,
    readBase64: async photoUri => files.get(photoUri) ?? null,
    async saveBase64(data) {
      const photoUri = `photos/saved-${savedCount++}.jpg`;
      files.set(photoUri, data);
      return photoUri;
    },
    remove: async photoUri => files.delete(photoUri),
    async removeUnused(keptUris) {
      [...files.keys()].filter(uri => !keptUris.includes(uri)).forEach(uri => files.delete(uri));
    },
  };
}
