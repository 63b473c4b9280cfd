import { StorageError } from './errors';
import { getDeviceKey } from './keys';
import { applyChange, createDataset } from './partitions';
import { readDeviceValues } from './reader';
import { createEmptyRecords } from './records';
import { createRepository } from './repository';
import { serializeEntry } from './serialization';
import { assertValidRecords } from './validation';

/** Creates the app's store over `storage`, an object with AsyncStorage's interface. */
export function createStore(storage) {
  const repository = createRepository(storage);
  const listeners = new Set();
  // Commits that are visible but not stored yet, oldest first: `{ action, dataset, error }`.
  const pendingCommits = [];
  let storedDataset = createDataset(createEmptyRecords());
  let queueTail = Promise.resolve();
  let state = {
    status: 'loading',
    records: storedDataset.records,
    deviceValues: {},
    failure: null,
  };

  function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  }

  function getVisibleDataset() {
    return pendingCommits.at(-1)?.dataset ?? storedDataset;
  }

  function publishState(fields) {
    const nextState = { ...state, records: getVisibleDataset().records, ...fields };
    if (Object.keys(nextState).every(field => nextState[field] === state[field])) return;
    state = nextState;
    listeners.forEach(listener => listener());
  }

  function evaluateAction(action, dataset) {
    try {
      return { action, dataset: applyChange(dataset, action(dataset.records)), error: null };
    } catch (error) {
      return { action, dataset, error };
    }
  }

  function rebasePendingCommits(dataset) {
    storedDataset = dataset;
    for (const { action } of pendingCommits.splice(0)) {
      pendingCommits.push(evaluateAction(action, getVisibleDataset()));
    }
  }

  function assertReady() {
    if (state.status !== 'ready') {
      throw new StorageError('unavailable', `Cannot commit while status is '${state.status}'`);
    }
  }

  async function storeOldestCommit() {
    const { dataset, error } = pendingCommits[0];
    try {
      if (error) throw error;
      assertReady();
      await repository.updateDataset(storedDataset, dataset);
    } catch (failure) {
      pendingCommits.shift();
      rebasePendingCommits(storedDataset);
      publishState();
      throw failure;
    }
    pendingCommits.shift();
    storedDataset = dataset;
  }

  /** Reads the storage. Never rejects: on failure `state.failure` is a StorageError. */
  function load() {
    return enqueueTask(async () => {
      try {
        publishState({ deviceValues: await readDeviceValues(storage) });
        rebasePendingCommits(await repository.loadDataset());
        publishState({ status: 'ready', failure: null });
      } catch (error) {
        const failure =
          error instanceof StorageError
            ? error
            : new StorageError('unavailable', error.message, { cause: error });
        publishState({ status: 'failed', failure });
      }
    });
  }

  /**
   * Publishes the change that `action(records)` returns synchronously, and resolves once it is
   * stored. On failure it is rolled back, and the actions queued after it are evaluated again.
   */
  async function commit(action) {
    assertReady();
    pendingCommits.push(evaluateAction(action, getVisibleDataset()));
    const result = enqueueTask(storeOldestCommit);
    publishState();
    return result;
  }

  /** Replaces all records atomically, also when `status` is 'failed'. Device values are kept. */
  function replaceRecords(records) {
    return enqueueTask(async () => {
      assertValidRecords(records);
      const dataset = createDataset(records);
      await repository.replaceDataset(dataset);
      rebasePendingCommits(dataset);
      publishState({ status: 'ready', failure: null });
    });
  }

  /**
   * Stores a JSON `value` outside the records; null removes it. Never rejects: a device value is a
   * cache, so after a failed write it still applies in memory, and the promise resolves with false.
   */
  async function setDeviceValue(name, value) {
    const deviceValues = { ...state.deviceValues, [name]: value };
    if (value === null) delete deviceValues[name];
    publishState({ deviceValues });

    const key = getDeviceKey(name);
    try {
      await enqueueTask(() =>
        value === null ? storage.removeItem(key) : storage.setItem(...serializeEntry(key, value))
      );
      return true;
    } catch {
      return false;
    }
  }

  /** Resolves with the records once the pending commits have been stored or rolled back. */
  function readStoredRecords() {
    return enqueueTask(() => {
      assertReady();
      return storedDataset.records;
    });
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return {
    load,
    getState: () => state,
    subscribe,
    commit,
    readStoredRecords,
    replaceRecords,
    setDeviceValue,
  };
}
