import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const SERVER_ENTRY_PATH = fileURLToPath(new URL('../../src/index.js', import.meta.url));

/** Runs the server at `entryPath` on a free port. `stop` sends SIGTERM and gives the exit code. */
export async function startServerProcess(entryPath, settings) {
  const child = spawn(process.execPath, [entryPath], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const [firstOutput] = await Promise.race([once(child.stdout, 'data'), exit]);
  const url = String(firstOutput).match(/http:\/\/[\d.:]+/)?.[0];
  if (!url) {
    child.kill();
    throw new Error(`${entryPath} did not start listening: ${firstOutput}`);
  }

  async function stop() {
    child.kill('SIGTERM');
    const [exitCode] = await exit;
    return exitCode;
  }
  return { url, stop };
}
