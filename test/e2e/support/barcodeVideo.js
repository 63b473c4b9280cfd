import bwipjs from 'bwip-js';

import { getLaunchOptions } from './browser.js';

const WIDTH = 480;
const HEIGHT = 960;
const SYMBOL_TOP = 235;
const BAR_MODULE = { width: 2, height: 110 };
const QR_MODULE = { width: 6, height: 6 };
const LUMA = { dark: 16, light: 220 };
const NEUTRAL_CHROMA = 128;

/** Returns the modules of a symbol in row-major order, true where dark, and their layout. */
function encodeSymbol(symbology, text) {
  const [{ sbs: runLengths, pixs: modules, pixx: columnCount }] = bwipjs.raw(symbology, text);
  if (runLengths) {
    const row = runLengths.flatMap((length, index) => Array(length).fill(index % 2 === 0));
    return { modules: row, columnCount: row.length, moduleSize: BAR_MODULE };
  }
  return { modules: modules.map(Boolean), columnCount, moduleSize: QR_MODULE };
}

function drawSymbol(luma, { modules, columnCount, moduleSize }) {
  const symbolLeft = Math.floor((WIDTH - columnCount * moduleSize.width) / 2);
  modules.forEach((isDark, index) => {
    if (!isDark) return;
    const left = symbolLeft + (index % columnCount) * moduleSize.width;
    const top = SYMBOL_TOP + Math.floor(index / columnCount) * moduleSize.height;
    for (let row = top; row < top + moduleSize.height; row++) {
      luma.fill(LUMA.dark, row * WIDTH + left, row * WIDTH + left + moduleSize.width);
    }
  });
}

/** Returns a one-frame YUV4MPEG2 video, blank without `text`. `symbology` is bwip-js's name. */
export function createBarcodeVideo(text, symbology = 'ean13') {
  const luma = Buffer.alloc(WIDTH * HEIGHT, LUMA.light);
  if (text) drawSymbol(luma, encodeSymbol(symbology, text));
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]);
}

/** Returns the launch options of a Chromium whose camera plays the video at `videoPath`. */
export function getCameraLaunchOptions(videoPath) {
  return getLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ]);
}
