import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { parseJsonOrNull } from '../utils/json';
import { CSV_HEADER_PATTERN } from './csv';
import { StorageError } from './errors';
import { addMissingDrinks, assertConsistentRecords } from './integrity';
import { isLargerThan } from './serialization';
import { assertValidRecords } from './validation';
import { assertSupportedVersion, FORMAT_VERSION, migrateRecords } from './versions';

export const MAX_BACKUP_BYTES = 50_000_000;

const BACKUP_FORMAT = 'dwindle-backup';
// `format` is serialized first and `exportedAt` last, which identifies a truncated file.
const BACKUP_START_PATTERN = new RegExp(`^\\{\\s*"format"\\s*:\\s*"${BACKUP_FORMAT}"`);
const BACKUP_END_PATTERN = /"exportedAt"[^}]*\}/;
const NON_BASE64_PATTERN = /[^A-Za-z0-9+/=]/;

/**
 * Returns the text of a backup file. `photos` maps each goal's `photoUri` to base64 data.
 * `damagedValues`, from a salvage, maps storage keys to their raw text and is never restored.
 */
export function serializeBackup({
  version = FORMAT_VERSION,
  records,
  photos,
  damagedValues,
  exportedAt,
}) {
  const backup = { format: BACKUP_FORMAT, version, records, photos, damagedValues, exportedAt };
  const text = JSON.stringify(backup);
  if (isLargerThan(text, MAX_BACKUP_BYTES)) {
    throw new StorageError('oversized', `The backup exceeds ${MAX_BACKUP_BYTES} bytes`);
  }
  return text;
}

function getSyntaxErrorCode(text) {
  if (text === '') return 'empty';
  if (CSV_HEADER_PATTERN.test(text)) return 'csv';
  if (!BACKUP_START_PATTERN.test(text)) return 'foreign';
  return BACKUP_END_PATTERN.test(text) ? 'corrupt' : 'truncated';
}

function parseEnvelope(text) {
  const envelope = parseJsonOrNull(text);
  if (envelope === null) {
    throw new StorageError(getSyntaxErrorCode(text), 'The file is not valid JSON');
  }
  if (envelope.format !== BACKUP_FORMAT) {
    throw new StorageError('foreign', `format must be '${BACKUP_FORMAT}'`);
  }
  assertSupportedVersion(envelope.version);
  if (!envelope.records || !envelope.photos || !isValid(parseISO(String(envelope.exportedAt)))) {
    throw new StorageError('corrupt', 'records, photos and an ISO exportedAt are required');
  }
  return envelope;
}

function pickGoalPhotos(goals, photos) {
  const photoUris = new Set(goals.map(goal => goal.photoUri));
  const entries = Object.entries(photos).filter(([photoUri]) => photoUris.has(photoUri));
  for (const [photoUri, data] of entries) {
    if (typeof data !== 'string' || NON_BASE64_PATTERN.test(data)) {
      throw new StorageError('corrupt', `photos['${photoUri}'] must be a base64 string`);
    }
  }
  return Object.fromEntries(entries);
}

/**
 * Returns `{ records, photos, exportedAt }` in the current format.
 * Throws a StorageError whose `code` names the cause.
 */
export function parseBackup(text) {
  // trim() also removes a byte order mark.
  const envelope = parseEnvelope(text.trim());
  const records = migrateRecords(envelope.records, envelope.version);
  assertValidRecords(records);
  assertConsistentRecords(records);
  return {
    records: addMissingDrinks(records),
    photos: pickGoalPhotos(records.goals, envelope.photos),
    exportedAt: envelope.exportedAt,
  };
}
