import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { getExportDirectory, prepareExportFile } from './exportDirectory';

// Android file providers report a .json file as any of these.
const TEXT_FILE_MIME_TYPES = ['application/json', 'application/octet-stream', 'text/*'];

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

/**
 * The files service:
 * - `pickTextFile(maxBytes)` → `{ name, text }`, or null if cancelled. `text` is null for a file
 *   larger than `maxBytes`, which is not read.
 * - `writeExport(fileName, text)` → a URI for the sharing service.
 * - `removeExports()` deletes the app's copies of exported and picked files.
 */
export function createFiles() {
  return {
    async pickTextFile(maxBytes) {
      const result = await getDocumentAsync({ type: TEXT_FILE_MIME_TYPES });
      if (result.canceled) return null;

      // The picker returns its own copy in the cache directory, never the original.
      const [{ name, uri }] = result.assets;
      const copy = new File(uri);
      try {
        return { name, text: copy.size > maxBytes ? null : await copy.text() };
      } finally {
        deleteIfExists(copy);
      }
    },

    async writeExport(fileName, text) {
      const file = prepareExportFile(fileName);
      file.create({ overwrite: true });
      file.write(text);
      return file.uri;
    },

    async removeExports() {
      deleteIfExists(getExportDirectory());
      deleteIfExists(new Directory(Paths.cache, 'DocumentPicker'));
    },
  };
}
