import { launchImageLibraryAsync } from 'expo-image-picker';

import { encodePhoto } from '../../src/services/photoEncoding';

/** The phone's picker without its cache cleanup, since a browser has no file system. */
export function createBrowserPhotoPicker() {
  return {
    async pickPhoto() {
      const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
      if (result.canceled) return null;
      const { base64 } = await encodePhoto(result.assets[0].uri);
      return base64;
    },
  };
}
