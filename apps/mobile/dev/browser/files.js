import { getDocumentAsync } from 'expo-document-picker';

/** The files service for a browser, where an export is an object URL. */
export function createBrowserFiles() {
  const exportUrls = [];

  return {
    async pickTextFile(maxBytes) {
      const result = await getDocumentAsync({ base64: false });
      if (result.canceled) return null;

      const [{ file }] = result.assets;
      return { name: file.name, text: file.size > maxBytes ? null : await file.text() };
    },

    async writeExport(fileName, text) {
      const url = URL.createObjectURL(new File([text], fileName));
      exportUrls.push(url);
      return url;
    },

    async removeExports() {
      exportUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
    },
  };
}
