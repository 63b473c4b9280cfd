import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

const DEV_ENTRY_DIRECTORY = path.join(import.meta.dirname, '../../../apps/mobile/dev');

function exportWebBuild(outputDirectory) {
  const args = ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return promisify(execFile)('npx', args, { cwd: DEV_ENTRY_DIRECTORY, env });
}

/**
 * Builds the dev entry for the browser, serves it on a free port and sets APP_URL. If APP_URL is
 * already set, that address is used as it is. Resolves with a function that stops the server.
 */
export async function serveWebBuild() {
  if (process.env.APP_URL) return () => {};

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'dwindle-web-'));
  await exportWebBuild(outputDirectory);
  const server = createServer(sirv(outputDirectory, { maxAge: 3600 })).listen(0, 'localhost');
  await once(server, 'listening');
  process.env.APP_URL = `http://localhost:${server.address().port}`;

  return async function stopServer() {
    server.closeAllConnections();
    server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
