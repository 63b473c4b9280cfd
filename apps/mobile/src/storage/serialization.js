import { parseJsonOrNull } from '../utils/json';
import { StorageError } from './errors';

// Android writes a larger value without complaint, but cannot read it through its 2 MB cursor.
const MAX_VALUE_BYTES = 1_900_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns whether `text` exceeds `maxBytes` in UTF-8. */
export function isLargerThan(text, maxBytes) {
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxBytes) return false;
  return new TextEncoder().encode(text).length > maxBytes;
}

/** Returns the `[key, text]` pair that stores `value`. Throws if it could not be read back. */
export function serializeEntry(key, value) {
  const text = JSON.stringify(value);
  if (isLargerThan(text, MAX_VALUE_BYTES)) {
    throw new StorageError('oversized', `The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
  }
  return [key, text];
}

/** Parses the JSON object stored under `key`. `text` is null when the key is missing. */
export function parseEntry(key, text) {
  const value = parseJsonOrNull(text);
  if (value === null || typeof value !== 'object') {
    throw new StorageError('corrupt', `The value of ${key} is missing or not a JSON object`);
  }
  return value;
}
