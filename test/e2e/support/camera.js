import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createBarcodeVideo, getCameraLaunchOptions } from './barcodeVideo.js';
import { test as baseTest } from './fixtures.js';

/** Journeys whose Chromium has a permitted camera, whose video the `camera` fixture sets. */
export const test = baseTest.extend({
  permissions: ['camera'],

  videoPath: [
    async ({ browserName }, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), `dwindle-${browserName}-camera-`));
      await provide(path.join(directory, 'camera.y4m'));
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ videoPath }, provide) => provide(getCameraLaunchOptions(videoPath)),
    { scope: 'worker' },
  ],

  camera: [
    async ({ videoPath }, provide) => {
      await writeFile(videoPath, createBarcodeVideo());
      await provide({
        // Chromium rereads the open file for each frame, so it is overwritten in place.
        showCode: (text, symbology) =>
          writeFile(videoPath, createBarcodeVideo(text, symbology), { flag: 'r+' }),
      });
    },
    { auto: true },
  ],
});
