import { createId } from '../../src/utils/ids';

const KEY_PREFIX = 'dev:photo:';

function readPhoto(photoUri) {
  return localStorage.getItem(KEY_PREFIX + photoUri);
}

function removePhoto(photoUri) {
  localStorage.removeItem(KEY_PREFIX + photoUri);
}

function listPhotoUris() {
  return Object.keys(localStorage)
    .filter(key => key.startsWith(KEY_PREFIX))
    .map(key => key.slice(KEY_PREFIX.length));
}

/** The photos service on localStorage. `listPhotoUris` lets a journey inspect it. */
export function createBrowserPhotos() {
  return {
    listPhotoUris,
    getImageUri: photoUri => `data:image/jpeg;base64,${readPhoto(photoUri) ?? ''}`,
    readBase64: async photoUri => readPhoto(photoUri),
    remove: async photoUri => removePhoto(photoUri),

    async saveBase64(base64) {
      const photoUri = `photos/${createId()}.jpg`;
      localStorage.setItem(KEY_PREFIX + photoUri, base64);
      return photoUri;
    },

    async removeUnused(usedPhotoUris) {
      listPhotoUris()
        .filter(photoUri => !usedPhotoUris.includes(photoUri))
        .forEach(removePhoto);
    },
  };
}
