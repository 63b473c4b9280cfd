import { prepareDatabase } from '../src/db/prepare.js';
import { sendRequest, startTestApp } from './support/app.js';
import { createTestDatabase } from './support/database.js';
import { startDatabaseProxy } from './support/tcpProxy.js';

const REQUESTS = [
  '/health',
  '/catalog/search?q=monster',
  '/catalog/barcode/0070847811169',
  { method: 'POST', url: '/coach/reports', data: { text: 'Bad advice' } },
];

let testDatabase;
let proxy;
let app;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
});

beforeEach(async () => {
  proxy = await startDatabaseProxy(testDatabase.url);
  app = await startTestApp(proxy.url);
});

afterEach(async () => {
  await proxy?.stop();
  await app?.close();
});

afterAll(() => testDatabase?.drop());

async function getStatusCodes() {
  const responses = await Promise.all(REQUESTS.map(request => sendRequest(app, request)));
  return responses.map(response => response.status);
}

test('every route that needs the database answers 503 during an outage', async () => {
  await proxy.stop();
  expect(await getStatusCodes()).toEqual([503, 503, 503, 503]);
});

test('the server recovers by itself after an outage', async () => {
  await proxy.stop();
  await getStatusCodes();
  await proxy.restart();
  expect(await getStatusCodes()).toEqual([200, 200, 200, 204]);
});

test('a connection that stops responding gives one 503 and is replaced', async () => {
  proxy.stallConnections();
  expect((await sendRequest(app, '/health')).status).toBe(503);
  expect((await sendRequest(app, '/health')).status).toBe(200);
});

test('a slow statement times out', async () => {
  await expect(app.database.raw('select pg_sleep(30)')).rejects.toThrow(/timeout/i);
});

test('starting during an outage fails with one line that omits the password', async () => {
  await proxy.stop();
  await expect(prepareDatabase(proxy.url)).rejects.toThrow(
    /^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+\/\w+ \(.*\)\. Check DATABASE_URL\.$/
  );
});
