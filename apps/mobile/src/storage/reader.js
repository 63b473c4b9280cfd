import { parseJsonOrNull } from '../utils/json';
import {
  getDeviceKey,
  getProfileKey,
  listDeviceValueNames,
  parseRecordKeys,
  POINTER_KEY,
} from './keys';
import { parseEntry } from './serialization';
import { assertSupportedVersion } from './versions';

/**
 * Reads the generation that the pointer names, as `{ version, generation, profile, months }`,
 * without validating its records. Returns null when no records have been stored.
 */
export async function readCurrentGeneration(storage) {
  const [keys, pointerText] = await Promise.all([
    storage.getAllKeys(),
    storage.getItem(POINTER_KEY),
  ]);
  const recordKeys = parseRecordKeys([...keys].sort());
  if (recordKeys.length === 0 && pointerText === null) return null;

  const { version, generation } = parseEntry(POINTER_KEY, pointerText);
  assertSupportedVersion(version);
  if (recordKeys.length === 0) return null;

  const currentKeys = recordKeys.filter(entry => entry.generation === generation);
  const texts = new Map(await storage.multiGet(currentKeys.map(entry => entry.key)));
  const profileKey = getProfileKey(generation);
  const profile = parseEntry(profileKey, texts.get(profileKey));
  const months = Object.fromEntries(
    currentKeys
      .filter(entry => entry.month)
      .map(({ key, month }) => [month, parseEntry(key, texts.get(key))])
  );
  return { version, generation, profile, months };
}

export function readTextOrNull(storage, key) {
  return storage.getItem(key).catch(() => null);
}

/** Reads every device value. One that does not parse is omitted, since each can be refetched. */
export async function readDeviceValues(storage) {
  const names = listDeviceValueNames(await storage.getAllKeys());
  const entries = await Promise.all(
    names.map(async name => {
      const text = await readTextOrNull(storage, getDeviceKey(name));
      return [name, parseJsonOrNull(text)];
    })
  );
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}
