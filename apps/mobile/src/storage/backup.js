import { MAX_BACKUP_BYTES, parseBackup, serializeBackup } from './backupFile';
import { StorageError } from './errors';

function listPhotoUris(goals) {
  return goals.map(goal => goal.photoUri).filter(Boolean);
}

/**
 * Returns the text of a backup file for `contents`, which are `serializeBackup`'s parameters
 * without `photos`. A goal photo whose file is missing is omitted.
 */
export async function createBackup(contents, photoService) {
  const photos = {};
  for (const photoUri of listPhotoUris(contents.records.goals)) {
    const data = await photoService.readBase64(photoUri);
    if (data !== null) photos[photoUri] = data;
  }
  return serializeBackup({ ...contents, photos });
}

/** Opens the file picker and returns the parsed backup, or null if the picker is cancelled. */
export async function pickBackup(fileService) {
  const file = await fileService.pickTextFile(MAX_BACKUP_BYTES);
  if (file === null) return null;
  if (file.text === null) {
    throw new StorageError('oversized', `${file.name} exceeds ${MAX_BACKUP_BYTES} bytes`);
  }
  return parseBackup(file.text);
}

/**
 * Replaces all records and goal photos with those of a parsed backup. The photos are written first
 * and under new names, so the existing data is complete until `replaceRecords` switches over.
 */
export async function restoreBackup({ records, photos }, store, photoService) {
  const savedUris = new Map();
  try {
    for (const [photoUri, data] of Object.entries(photos)) {
      savedUris.set(photoUri, await photoService.saveBase64(data));
    }
    const goals = records.goals.map(goal => ({
      ...goal,
      photoUri: savedUris.get(goal.photoUri) ?? null,
    }));
    await store.replaceRecords({ ...records, goals });
  } catch (error) {
    await Promise.allSettled([...savedUris.values()].map(uri => photoService.remove(uri)));
    throw error;
  }
  // The restore has succeeded. Photos left behind are unreferenced, and the next launch removes them.
  await photoService.removeUnused([...savedUris.values()]).catch(() => {});
}
