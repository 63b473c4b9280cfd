import { Directory, File, Paths } from 'expo-file-system';

import { createId } from '../utils/ids';

const DIRECTORY_NAME = 'photos';

function getPhotoDirectory() {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

function getPhotoFile(photoUri) {
  return new File(Paths.document, photoUri);
}

/**
 * The photos service, which stores goal photos. A `photoUri` is relative to the document directory,
 * because that directory's absolute path changes on an iOS update.
 * - `getImageUri(photoUri)` → the absolute URI for an Image, synchronously.
 * - `readBase64(photoUri)` → the file's contents, or null if it is missing.
 * - `saveBase64(base64)` → the `photoUri` of a new file.
 * - `remove(photoUri)` deletes one photo; `removeUnused(usedPhotoUris)` deletes all others.
 */
export function createPhotos() {
  return {
    getImageUri: photoUri => getPhotoFile(photoUri).uri,

    async readBase64(photoUri) {
      const file = getPhotoFile(photoUri);
      return file.exists ? file.base64() : null;
    },

    async saveBase64(base64) {
      const photoUri = `${DIRECTORY_NAME}/${createId()}.jpg`;
      const file = getPhotoFile(photoUri);
      file.create({ intermediates: true });
      file.write(base64, { encoding: 'base64' });
      return photoUri;
    },

    async remove(photoUri) {
      const file = getPhotoFile(photoUri);
      if (file.exists) file.delete();
    },

    async removeUnused(usedPhotoUris) {
      const directory = getPhotoDirectory();
      if (!directory.exists) return;
      for (const file of directory.list()) {
        if (!usedPhotoUris.includes(`${DIRECTORY_NAME}/${file.name}`)) file.delete();
      }
    },
  };
}
