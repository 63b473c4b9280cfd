import { captureSharedFile } from './files.js';

/** Taps "Share card", and returns the PNG's size and the RGB values of its top left pixel. */
export async function downloadShareCard(app, page) {
  const { buffer } = await captureSharedFile(page, app.getControl('Share card'));
  const base64 = buffer.toString('base64');

  return page.evaluate(async dataUri => {
    const image = await createImageBitmap(await (await fetch(dataUri)).blob());
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(image, 0, 0);
    const [red, green, blue] = context.getImageData(0, 0, 1, 1).data;
    return { width: image.width, height: image.height, cornerColor: { red, green, blue } };
  }, `data:image/png;base64,${base64}`);
}
