import { Directory, File, Paths } from 'expo-file-system';

/** Holds every file that the app shares, so that one deletion removes them all. */
export function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

/** Creates the export directory if needed, and returns the File named `fileName` in it. */
export function prepareExportFile(fileName) {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}
