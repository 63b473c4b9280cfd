import { createEmptyRecords } from './records';

// The purchase belongs to the person's store account, not to their data.
const RETAINED_DEVICE_VALUES = ['subscription'];

/**
 * Deletes the records, then the photos, caches, exported files and reminders. Rejects with nothing
 * deleted if the records cannot be replaced; otherwise resolves with whether all the rest succeeded.
 */
export async function deleteAllData(store, { files, notifier, photos }) {
  await store.replaceRecords(createEmptyRecords());

  const deviceValueNames = Object.keys(store.getState().deviceValues).filter(
    name => !RETAINED_DEVICE_VALUES.includes(name)
  );
  const results = await Promise.allSettled([
    ...deviceValueNames.map(name => store.setDeviceValue(name, null)),
    photos.removeUnused([]),
    files.removeExports(),
    notifier.cancelAll(),
  ]);
  return results.every(result => result.status === 'fulfilled');
}
