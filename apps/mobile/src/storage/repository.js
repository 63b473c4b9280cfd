import { getMonthKey, getProfileKey, parseRecordKeys, POINTER_KEY } from './keys';
import { createDataset, joinPartitions } from './partitions';
import { readCurrentGeneration } from './reader';
import { createEmptyEvents, createEmptyRecords, pickProfile } from './records';
import { serializeEntry } from './serialization';
import { assertValidEvents, assertValidProfile, assertValidRecords } from './validation';
import { FORMAT_VERSION, migrateRecords } from './versions';

const FIRST_GENERATION = 1;

function createPointer(generation) {
  return { version: FORMAT_VERSION, generation };
}

// The profile comes first: an interrupted change may leave an unused drink, never a log without one.
function listChangedPartitions(generation, previous, next) {
  return [
    { key: getProfileKey(generation), value: next.profile, previousValue: previous.profile },
    ...Object.entries(next.months).map(([month, value]) => ({
      key: getMonthKey(generation, month),
      value,
      previousValue: previous.months[month] ?? createEmptyEvents(),
    })),
  ].filter(({ value, previousValue }) => value !== previousValue);
}

/** Persists datasets in `storage`. The caller must not overlap calls. */
export function createRepository(storage) {
  let generation = null;
  let isStorageEmpty = false;
  // The previous values of the keys that a failed write may have changed, oldest first.
  let undoLog = [];

  function writeValue(key, value) {
    return storage.setItem(...serializeEntry(key, value));
  }

  async function applyUndoLog() {
    while (undoLog.length > 0) {
      const { key, previousValue } = undoLog.at(-1);
      await writeValue(key, previousValue);
      undoLog.pop();
    }
  }

  async function writeWithRollback(writes) {
    try {
      for (const write of writes) {
        undoLog.push(write);
        await writeValue(write.key, write.value);
      }
      undoLog = [];
    } catch (error) {
      // Entries that cannot be applied now are applied before the next write.
      await applyUndoLog().catch(() => {});
      throw error;
    }
  }

  // The pointer precedes every record key, so that records without a pointer always mean damage.
  async function prepareStorage() {
    await applyUndoLog();
    if (!isStorageEmpty) return;
    await writeValue(POINTER_KEY, createPointer(FIRST_GENERATION));
    await writeValue(getProfileKey(FIRST_GENERATION), pickProfile(createEmptyRecords()));
    generation = FIRST_GENERATION;
    isStorageEmpty = false;
  }

  async function removeGenerations(isObsolete) {
    try {
      const obsoleteKeys = parseRecordKeys(await storage.getAllKeys())
        .filter(entry => isObsolete(entry.generation))
        .map(entry => entry.key);
      if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys);
    } catch {
      // Obsolete keys are never read, and the next load removes them.
    }
  }

  async function writeNextGeneration({ profile, months }) {
    const recordKeys = parseRecordKeys(await storage.getAllKeys());
    const nextGeneration = Math.max(0, ...recordKeys.map(entry => entry.generation)) + 1;
    try {
      await storage.multiSet([
        ...Object.entries(months).map(([month, events]) =>
          serializeEntry(getMonthKey(nextGeneration, month), events)
        ),
        serializeEntry(getProfileKey(nextGeneration), profile),
      ]);
    } catch (error) {
      await removeGenerations(candidate => candidate === nextGeneration);
      throw error;
    }
    return nextGeneration;
  }

  async function switchGeneration(nextGeneration) {
    const value = createPointer(nextGeneration);
    if (generation === null) {
      await writeValue(POINTER_KEY, value);
    } else {
      const previousValue = createPointer(generation);
      await writeWithRollback([{ key: POINTER_KEY, value, previousValue }]);
    }
    generation = nextGeneration;
  }

  /** Stores `dataset` in place of all stored records, atomically. */
  async function replaceDataset(dataset) {
    await prepareStorage();
    await switchGeneration(await writeNextGeneration(dataset));
    await removeGenerations(candidate => candidate !== generation);
  }

  /** Stores the partitions of `next` that differ from those of `previous`. */
  async function updateDataset(previous, next) {
    if (next === previous) return;
    await prepareStorage();
    await writeWithRollback(listChangedPartitions(generation, previous, next));
  }

  async function migrateDataset({ version, profile, months }) {
    const records = migrateRecords(joinPartitions(profile, months), version);
    assertValidRecords(records);
    const dataset = createDataset(records);
    await replaceDataset(dataset);
    return dataset;
  }

  /** Returns the stored dataset in the current format. Changes no record if it rejects. */
  async function loadDataset() {
    await applyUndoLog();
    generation = null;
    isStorageEmpty = false;

    const stored = await readCurrentGeneration(storage);
    if (stored === null) {
      isStorageEmpty = true;
      return createDataset(createEmptyRecords());
    }
    if (stored.version < FORMAT_VERSION) return migrateDataset(stored);

    const { profile, months } = stored;
    assertValidProfile(profile);
    Object.values(months).forEach(assertValidEvents);
    generation = stored.generation;
    await removeGenerations(candidate => candidate !== generation);
    return { records: joinPartitions(profile, months), profile, months };
  }

  return { loadDataset, updateDataset, replaceDataset };
}
