// expo-file-system runs on the in-memory native module that Expo ships for Jest.
import { Directory, File, Paths } from 'expo-file-system';

import { createPhotos } from '../../src/services/photos';

const JPEG_HEADER_BASE64 = '/9j/4A==';

const photos = createPhotos();

afterEach(() => jest.restoreAllMocks());

test('removeUnused succeeds before any photo is saved', async () => {
  await expect(photos.removeUnused([])).resolves.toBeUndefined();
});

test('a saved photo has a relative photoUri', async () => {
  expect(await photos.saveBase64(JPEG_HEADER_BASE64)).toMatch(/^photos\/[\w-]+\.jpg$/);
});

test('a photo is stored as decoded bytes', async () => {
  const photoUri = await photos.saveBase64(JPEG_HEADER_BASE64);

  const bytes = await new File(photos.getImageUri(photoUri)).bytes();

  expect([...bytes]).toEqual([0xff, 0xd8, 0xff, 0xe0]);
});

test('a saved photo reads back unchanged', async () => {
  const photoUri = await photos.saveBase64(JPEG_HEADER_BASE64);

  expect(await photos.readBase64(photoUri)).toBe(JPEG_HEADER_BASE64);
});

test('a photo still loads after the document directory moves, as on an iOS update', async () => {
  const photoUri = await photos.saveBase64(JPEG_HEADER_BASE64);
  const movedDirectory = new Directory(Paths.cache, 'new-container');
  const movedPhotoDirectory = new Directory(movedDirectory, 'photos');
  movedPhotoDirectory.create({ intermediates: true });
  await new File(Paths.document, photoUri).move(movedPhotoDirectory);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  expect(await new File(photos.getImageUri(photoUri)).base64()).toBe(JPEG_HEADER_BASE64);
});

test('a removed photo reads as null', async () => {
  const photoUri = await photos.saveBase64(JPEG_HEADER_BASE64);

  await photos.remove(photoUri);

  expect(await photos.readBase64(photoUri)).toBeNull();
});

test('removing a missing photo succeeds', async () => {
  await expect(photos.remove('photos/missing.jpg')).resolves.toBeUndefined();
});

test('removeUnused deletes every photo that is not listed', async () => {
  const usedPhotoUri = await photos.saveBase64(JPEG_HEADER_BASE64);
  await photos.saveBase64(JPEG_HEADER_BASE64);

  await photos.removeUnused([usedPhotoUri]);

  const remainingUris = new Directory(Paths.document, 'photos').list().map(file => file.uri);
  expect(remainingUris).toEqual([photos.getImageUri(usedPhotoUri)]);
});
