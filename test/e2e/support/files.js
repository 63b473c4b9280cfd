import { readFile, writeFile } from 'node:fs/promises';

import { test } from '@playwright/test';

/** Taps `button` and returns the file that the app shares, as `{ name, buffer }`. */
export async function captureSharedFile(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Taps `button` and answers the file picker with `{ name, buffer }`. */
export async function pickFile(page, button, { name, buffer }) {
  // Playwright transfers a large buffer slowly, whereas Chromium opens a path directly.
  const filePath = test.info().outputPath(name);
  await writeFile(filePath, buffer);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(filePath);
}
