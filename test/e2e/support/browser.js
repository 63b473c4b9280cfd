import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name))
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium was not found on PATH. Install it or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** Returns Playwright's launch options for the installed Chromium, with extra command-line `args`. */
export function getLaunchOptions(args = []) {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic', ...args] };
}
