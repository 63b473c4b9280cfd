import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { encodePhoto } from './photoEncoding';

/**
 * The photo picker service. `pickPhoto()` resolves with a downscaled JPEG as base64, or with null
 * if cancelled, and rejects if the image cannot be decoded. The system picker needs no permission.
 */
export function createPhotoPicker() {
  return {
    async pickPhoto() {
      const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
      if (result.canceled) return null;

      // An image is a copy in the cache directory. For an unknown type Android returns the URI of
      // the original, which must not be deleted.
      const [asset] = result.assets;
      if (asset.type !== 'image') {
        throw new TypeError(`asset.type must be 'image', received ${asset.type}.`);
      }

      const pickedCopy = new File(asset.uri);
      try {
        const { base64, uri } = await encodePhoto(pickedCopy.uri);
        new File(uri).delete();
        return base64;
      } finally {
        pickedCopy.delete();
      }
    },
  };
}
