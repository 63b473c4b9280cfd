import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { prepareExportFile } from './exportDirectory';

// react-native-view-shot returns a path without a scheme on iOS.
function toFileUri(uri) {
  return uri.startsWith('/') ? `file://${uri}` : uri;
}

/**
 * The sharing service: `shareFile({ uri, fileName, mimeType })` moves the temporary file at `uri`
 * to the export directory and opens the share sheet. It also resolves when the sheet is cancelled,
 * since neither platform reports the outcome.
 */
export function createSharing() {
  return {
    async shareFile({ uri, fileName, mimeType }) {
      const source = new File(toFileUri(uri));
      const destination = prepareExportFile(fileName);
      if (source.uri !== destination.uri) await source.move(destination, { overwrite: true });
      // The file is kept, because an Android app may read it after the sheet has closed.
      await shareAsync(destination.uri, { mimeType });
    },
  };
}
