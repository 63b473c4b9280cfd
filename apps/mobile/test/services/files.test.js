// expo-file-system runs on the in-memory native module that Expo ships for Jest.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createFiles } from '../../src/services/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const files = createFiles();

function mockPickedFile(text) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  copy.create({ intermediates: true, overwrite: true });
  copy.write(text);
  const assets = [{ name: 'backup.json', uri: copy.uri }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  return copy;
}

test('a picked file is returned with its original name', async () => {
  mockPickedFile('Açaí');

  expect(await files.pickTextFile(100)).toEqual({ name: 'backup.json', text: 'Açaí' });
});

test('a file over the limit is returned without text', async () => {
  mockPickedFile('12345');

  expect(await files.pickTextFile(4)).toEqual({ name: 'backup.json', text: null });
});

test("the picker's copy is deleted after it is read", async () => {
  const copy = mockPickedFile('private');

  await files.pickTextFile(100);

  expect(copy.exists).toBe(false);
});

test('a cancelled picker returns null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickTextFile(100)).toBeNull();
});

test('a second export with the same name replaces the first', async () => {
  await files.writeExport('logs.csv', 'a longer first export');

  const uri = await files.writeExport('logs.csv', 'second');

  expect(await new File(uri).text()).toBe('second');
});

test('removeExports deletes exported files and leftover picker copies', async () => {
  const exported = new File(await files.writeExport('logs.csv', 'private'));
  const copy = mockPickedFile('private');

  await files.removeExports();

  expect([exported.exists, copy.exists]).toEqual([false, false]);
});

test('removeExports resolves when there is nothing to delete', async () => {
  await files.removeExports();

  await expect(files.removeExports()).resolves.toBeUndefined();
});
