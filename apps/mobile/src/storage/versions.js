import { StorageError } from './errors';
import { MIGRATIONS } from './migrations';

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function assertSupportedVersion(version) {
  if (!Number.isInteger(version) || version < 1) {
    throw new StorageError(
      'corrupt',
      `version ${JSON.stringify(version)} is not a positive integer`
    );
  }
  if (version > FORMAT_VERSION) {
    throw new StorageError('newer', `version ${version} is above FORMAT_VERSION ${FORMAT_VERSION}`);
  }
}

/** Converts stored or exported `records` from format `version` to FORMAT_VERSION. */
export function migrateRecords(records, version) {
  return MIGRATIONS.slice(version - 1).reduce((current, migrate) => migrate(current), records);
}
