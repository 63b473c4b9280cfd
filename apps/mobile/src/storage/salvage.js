import { validateEvents, validateProfile } from '@dwindle/schemas';

import { parseJsonOrNull } from '../utils/json';
import { StorageError } from './errors';
import { parseRecordKeys, POINTER_KEY } from './keys';
import { joinPartitions } from './partitions';
import { readTextOrNull } from './reader';
import { createEmptyEvents, createEmptyRecords, mapCollections, pickProfile } from './records';
import { FORMAT_VERSION } from './versions';

// A generation's profile is written last, so the newest generation that has one is complete.
function selectGeneration(recordKeys, pointer) {
  const generations = recordKeys.map(entry => entry.generation);
  if (generations.includes(pointer?.generation)) return pointer.generation;
  const completeGenerations = recordKeys
    .filter(entry => !entry.month)
    .map(entry => entry.generation);
  return Math.max(...(completeGenerations.length > 0 ? completeGenerations : generations));
}

async function readPartitions(storage, pointer) {
  const recordKeys = parseRecordKeys(await storage.getAllKeys().catch(() => []));
  const generation = selectGeneration(recordKeys, pointer);
  const partitions = [];
  for (const entry of recordKeys.filter(candidate => candidate.generation === generation)) {
    const text = await readTextOrNull(storage, entry.key);
    if (text !== null) partitions.push({ ...entry, text, value: parseJsonOrNull(text) ?? {} });
  }
  return partitions;
}

function filterItems(value, isValidItem) {
  return Array.isArray(value) ? value.filter(isValidItem) : [];
}

function salvageProfile(stored) {
  const defaults = pickProfile(createEmptyRecords());
  const entries = Object.entries(defaults).map(([field, defaultValue]) => {
    const isValidValue = value => validateProfile({ ...defaults, [field]: value });
    if (Array.isArray(defaultValue)) {
      return [field, filterItems(stored[field], item => isValidValue([item]))];
    }
    return [field, isValidValue(stored[field]) ? stored[field] : defaultValue];
  });
  return Object.fromEntries(entries);
}

function salvageEvents(months) {
  const defaults = createEmptyEvents();
  return mapCollections(collection => {
    const isValidEvent = event => validateEvents({ ...defaults, [collection]: [event] });
    return Object.values(months).flatMap(events => filterItems(events[collection], isValidEvent));
  });
}

function isDamaged({ month, value }) {
  return month ? !validateEvents(value) : !validateProfile(value);
}

/**
 * Reads every record that is still valid, key by key, and writes nothing.
 * Returns `{ version, records, damagedValues }` for `createBackup`.
 */
export async function salvageRecords(storage) {
  const pointer = parseJsonOrNull(await readTextOrNull(storage, POINTER_KEY));
  const partitions = await readPartitions(storage, pointer);
  if (partitions.length === 0) throw new StorageError('unavailable', 'No record key is readable');

  const profile = partitions.find(partition => !partition.month)?.value ?? {};
  const months = Object.fromEntries(
    partitions.filter(partition => partition.month).map(({ month, value }) => [month, value])
  );
  const version = pointer?.version >= 1 ? pointer.version : FORMAT_VERSION;
  // Only the current format has a schema here. Another is passed through for its own release.
  const records =
    version === FORMAT_VERSION
      ? { ...salvageProfile(profile), ...salvageEvents(months) }
      : { ...createEmptyRecords(), ...joinPartitions(profile, months) };
  const damagedValues = Object.fromEntries(
    partitions.filter(isDamaged).map(({ key, text }) => [key, text])
  );
  return { version, records, damagedValues };
}
