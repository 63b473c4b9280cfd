import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 1200;
const JPEG_QUALITY = 0.7;

/**
 * Encodes the image at `sourceUri` as a JPEG whose longer edge is at most `MAX_EDGE_PIXELS`.
 * Resolves with `{ base64, uri }`, where `uri` is a new file in the cache directory.
 */
export async function encodePhoto(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker can report a size of 0, so the size is read from the decoded image.
  const original = await context.renderAsync();
  const longerEdge = original.width >= original.height ? 'width' : 'height';
  context.resize({ [longerEdge]: Math.min(original[longerEdge], MAX_EDGE_PIXELS) });
  const resized = await context.renderAsync();

  try {
    return await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
  } finally {
    // A decoded camera photo holds tens of megabytes of native memory.
    [context, original, resized].forEach(sharedObject => sharedObject.release());
  }
}
