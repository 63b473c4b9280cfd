import { spawnSync } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';
import axios from 'axios';
import { createTestDatabase } from './support/database.js';
import { COACH_REQUEST } from './support/fixtures.js';
import { createCompletion, MOCK_REPLY, startMockModelServer } from './support/modelServer.js';
import { SERVER_ENTRY_PATH, startServerProcess } from './support/serverProcess.js';

let testDatabase;
let modelServer;

beforeAll(async () => {
  modelServer = await startMockModelServer();
  testDatabase = await createTestDatabase();
});

afterAll(async () => {
  await modelServer.close();
  await testDatabase?.drop();
});

test.each([
  [
    { NODE_ENV: 'production', DATABASE_URL: '' },
    'DATABASE_URL must be set when NODE_ENV is "production".',
  ],
  [{ TRUST_PROXY: '1' }, 'TRUST_PROXY must list proxy addresses or CIDR ranges, or be "loopback".'],
  [{ PORT: 'eighty' }, 'env/PORT must be integer'],
  [
    { COACH_MODEL_URL: 'model:8080' },
    'COACH_MODEL_URL must be a URL that starts with http:// or https://.',
  ],
])('the server exits with one line for the settings %j', (settings, expected) => {
  const env = { ...process.env, ...settings };
  const result = spawnSync(process.execPath, [SERVER_ENTRY_PATH], { env, encoding: 'utf8' });
  expect(result).toMatchObject({ status: 1, stderr: `${expected}\n` });
});

test('the server finishes a request in flight before it exits on SIGTERM', async () => {
  const server = await startServerProcess(SERVER_ENTRY_PATH, {
    DATABASE_URL: testDatabase.url,
    COACH_MODEL_URL: modelServer.url,
  });
  let exitCode;
  modelServer.handler = () => {
    exitCode = server.stop();
    return delay(200, createCompletion(MOCK_REPLY));
  };

  const response = await axios.post(`${server.url}/coach/messages`, COACH_REQUEST);

  expect(response.data).toEqual({ text: MOCK_REPLY });
  expect(await exitCode).toBe(0);
});
