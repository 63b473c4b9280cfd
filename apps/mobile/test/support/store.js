import { createStore } from '../../src/storage';
import { applyChange, createDataset } from '../../src/storage/partitions';

export async function loadStore(storage) {
  const store = createStore(storage);
  await store.load();
  return store;
}

export function commitAction(store, action, input) {
  return store.commit(records => action(records, input));
}

/** Returns `records` after `action`, validated as the store validates it. */
export function applyAction(records, action, input) {
  return applyChange(createDataset(records), action(records, input)).records;
}
