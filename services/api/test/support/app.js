import axios from 'axios';
import { buildApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';

// Every setting that a developer's .env could otherwise change.
export const TEST_SETTINGS = {
  LOG_LEVEL: 'silent',
  TRUST_PROXY: '',
  CORS_ORIGINS: '',
  CATALOG_RATE_LIMIT: 1_000_000_000,
  COACH_RATE_LIMIT: 1_000_000_000,
  COACH_CONCURRENCY: 100,
  COACH_TIMEOUT_MS: 20_000,
  COACH_MODEL_URL: '',
  COACH_MODEL_NAME: '',
  COACH_MODEL_API_KEY: '',
};

/** Starts the app on a free port. */
export async function startTestApp(databaseUrl, settings, options) {
  const config = loadConfig({ ...TEST_SETTINGS, DATABASE_URL: databaseUrl, ...settings });
  const app = await buildApp(config, options);
  await app.listen({ host: '127.0.0.1', port: 0 });
  return app;
}

/** Sends `request`, a path or an axios config, to `app`. Resolves for every status. */
export function sendRequest(app, request) {
  return axios.create({ baseURL: app.listeningOrigin, proxy: false, validateStatus: null })(
    request
  );
}
