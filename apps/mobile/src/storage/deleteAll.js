import { createEmptyRecords } from './records';

// The purchase belongs to the user's store account, not to their data.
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
  const areValuesRemoved = await Promise.all(
    deviceValueNames.map(name => store.setDeviceValue(name, null))
  );
  const cleanups = await Promise.allSettled([
    photos.removeUnused([]),
    files.removeExports(),
    notifier.cancelAll(),
  ]);
  return areValuesRemoved.every(Boolean) && cleanups.every(({ status }) => status === 'fulfilled');
}
