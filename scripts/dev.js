// Starts the API server and Expo. Command-line arguments are passed on to `expo start`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { DEFAULT_DATABASE_URL, loadConfig } from '../services/api/src/config.js';
import { DatabaseConnectionError } from '../services/api/src/db/prepare.js';
import { startServer } from '../services/api/src/server.js';

const DEV_APP_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/dev');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Resolves to the listening app, or to null if the default database does not answer. */
async function startOptionalServer(config) {
  try {
    return await startServer(config);
  } catch (error) {
    if (error.code === 'EADDRINUSE') {
      return startServer({ ...config, PORT: 0 });
    }
    if (error instanceof DatabaseConnectionError && config.DATABASE_URL === DEFAULT_DATABASE_URL) {
      console.log(`${error.message} The app runs with stand-ins for the catalog and the Coach.`);
      return null;
    }
    throw error;
  }
}

function createExpoEnvironment(apiPort, hasModel) {
  const hasDesktop =
    process.platform !== 'linux' || Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY);
  return {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: hasDesktop ? undefined : '1',
    ...process.env,
    EXPO_PUBLIC_DEV_API_PORT: apiPort,
    EXPO_PUBLIC_DEV_COACH: apiPort && hasModel ? 'server' : undefined,
  };
}

/** Resolves to Expo's exit code. */
async function runExpo(env) {
  const expoArguments = [EXPO_CLI_PATH, 'start', '--web', ...process.argv.slice(2)];
  const expo = spawn(process.execPath, expoArguments, {
    cwd: DEV_APP_DIRECTORY,
    env,
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => expo.kill(signal));
  }
  const [exitCode] = await once(expo, 'exit');
  return exitCode;
}

try {
  // A phone reaches the server over the LAN, and the browser preview from Metro's origin.
  const config = loadConfig({ HOST: '0.0.0.0', CORS_ORIGINS: '*', LOG_LEVEL: 'warn' });
  const app = await startOptionalServer(config);
  const apiPort = app?.server.address().port;
  if (app) {
    console.log(`The API server is listening on http://localhost:${apiPort}.`);
  }
  process.exitCode = await runExpo(createExpoEnvironment(apiPort, config.COACH_MODEL_URL !== ''));
  await app?.close();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
