import { execFileSync } from 'node:child_process';

const PACKAGE_URL = new URL('../../src/index.js', import.meta.url);

/**
 * Calls `callback` with the package's exports in a child process, because Jest cannot change the
 * time zone of a running test. `callback` must not use outer variables and must return JSON.
 */
export function runInTimeZone(timeZone, callback) {
  const source = `import * as taper from '${PACKAGE_URL}';
    console.log(JSON.stringify((${callback})(taper)));`;
  const output = execFileSync(process.execPath, ['--input-type=module', '--eval', source], {
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(output);
}
