// The mocks follow the documented result types of expo-image-picker and expo-image-manipulator.
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createPhotoPicker } from '../../src/services/photoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const photoPicker = createPhotoPicker();
const pickedFile = new File(Paths.cache, 'ImagePicker', 'picked.heic');
const encodedFile = new File(Paths.cache, 'ImageManipulator', 'encoded.jpg');

/** The returned image's `base64` is a description of it, such as 'jpeg 1200x900'. */
function createImageRef({ width, height }) {
  async function saveAsync({ format, base64 }) {
    encodedFile.create({ intermediates: true, overwrite: true });
    const description = `${format} ${width}x${height}`;
    return { uri: encodedFile.uri, width, height, base64: base64 ? description : undefined };
  }
  return { width, height, saveAsync, release: jest.fn() };
}

function createManipulatorContext(originalSize) {
  let size = originalSize;
  return {
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
    },
    renderAsync: async () => createImageRef(size),
    release: jest.fn(),
  };
}

function mockPickedImage({ width = 4032, height = 3024, type = 'image' } = {}) {
  pickedFile.create({ intermediates: true, overwrite: true });
  // The asset's size "can be 0 if the system did not provide" it.
  const assets = [{ uri: pickedFile.uri, type, width: 0, height: 0 }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  const context = createManipulatorContext({ width, height });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  [4032, 3024, 'jpeg 1200x900'],
  [3024, 4032, 'jpeg 900x1200'],
  [640, 480, 'jpeg 640x480'],
])('a %ix%i image is returned as %s', async (width, height, expectedDescription) => {
  mockPickedImage({ width, height });

  expect(await photoPicker.pickPhoto()).toBe(expectedDescription);
});

test('a cancelled picker returns null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto()).toBeNull();
});

test('no copy of the photo remains in the cache directory', async () => {
  mockPickedImage();

  await photoPicker.pickPhoto();

  expect([pickedFile.exists, encodedFile.exists]).toEqual([false, false]);
});

test('an image that cannot be decoded rejects and leaves no copy', async () => {
  const context = mockPickedImage();
  context.renderAsync = () => Promise.reject(new Error('Could not load the image'));

  await expect(photoPicker.pickPhoto()).rejects.toThrow('Could not load the image');
  expect(pickedFile.exists).toBe(false);
});

test('an asset of unknown type, which is the original file, rejects and is not deleted', async () => {
  mockPickedImage({ type: null });

  await expect(photoPicker.pickPhoto()).rejects.toThrow("asset.type must be 'image'");
  expect(pickedFile.exists).toBe(true);
});
