import { sendRequest, startTestApp } from './support/app.js';
import { createTestDatabase } from './support/database.js';
import { COACH_REQUEST } from './support/fixtures.js';

let testDatabase;
let app;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
});

afterEach(() => app?.close());

afterAll(() => testDatabase?.drop());

test('the OpenAPI document describes every route', async () => {
  app = await startTestApp(testDatabase.url);
  const { paths } = (await sendRequest(app, '/openapi.json')).data;
  expect(Object.keys(paths)).toEqual([
    '/catalog/search',
    '/catalog/barcode/{code}',
    '/coach/messages',
    '/coach/reports',
    '/health',
  ]);
});

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['https://other.example', undefined],
])('CORS_ORIGINS decides whether the origin %s is allowed', async (origin, expected) => {
  app = await startTestApp(testDatabase.url, { CORS_ORIGINS: 'http://localhost:8081' });
  const response = await sendRequest(app, { url: '/health', headers: { origin } });
  expect(response.headers['access-control-allow-origin']).toBe(expected);
});

test.each(['', '{', 'null', '[]', '"\0"', '{"__proto__":{}}'])(
  'the malformed body %j gives 400',
  async body => {
    app = await startTestApp(testDatabase.url);
    const headers = { 'content-type': 'application/json' };
    const response = await sendRequest(app, {
      method: 'POST',
      url: '/coach/messages',
      headers,
      data: Buffer.from(body),
    });
    expect(response.status).toBe(400);
  }
);

describe('the rate limit', () => {
  async function getStatusCode(forwardedAddress) {
    const headers = { 'x-forwarded-for': forwardedAddress };
    return (await sendRequest(app, { url: '/catalog/search?q=volt', headers })).status;
  }

  test('counts each client behind a trusted proxy separately', async () => {
    app = await startTestApp(testDatabase.url, { CATALOG_RATE_LIMIT: 1, TRUST_PROXY: 'loopback' });
    await getStatusCode('192.0.2.1');
    expect(await getStatusCode('192.0.2.1')).toBe(429);
    expect(await getStatusCode('192.0.2.2')).toBe(200);
  });

  test('ignores X-Forwarded-For without a trusted proxy', async () => {
    app = await startTestApp(testDatabase.url, { CATALOG_RATE_LIMIT: 1 });
    await getStatusCode('192.0.2.1');
    expect(await getStatusCode('192.0.2.2')).toBe(429);
  });
});

describe('the log', () => {
  let log;

  beforeEach(async () => {
    const logStream = { write: line => (log += line) };
    app = await startTestApp(testDatabase.url, { LOG_LEVEL: 'debug' }, { logStream });
    log = '';
  });

  test('records the route and the status of a request', async () => {
    await sendRequest(app, '/catalog/barcode/5060517886006');
    expect(JSON.parse(log)).toMatchObject({ route: '/catalog/barcode/:code', statusCode: 404 });
  });

  test.each([
    ['an address', '127.0.0.1', '/health'],
    ['a query', 'secret', '/catalog/search?q=secret'],
    ['a barcode', '5060517886006', '/catalog/barcode/5060517886006'],
    ['an unknown path', 'secret', '/secret'],
    [
      'a conversation',
      'secret',
      { method: 'POST', url: '/coach/messages', data: { ...COACH_REQUEST, text: 'secret' } },
    ],
  ])('omits %s', async (_description, privateText, request) => {
    await sendRequest(app, request);
    expect(log).toContain('statusCode');
    expect(log).not.toContain(privateText);
  });

  test('omits the message of an unexpected error', async () => {
    app.modelClient.generateReply = () => Promise.reject(new TypeError('Cannot process secret'));
    await sendRequest(app, { method: 'POST', url: '/coach/messages', data: COACH_REQUEST });
    expect(log).toContain('TypeError');
    expect(log).not.toContain('secret');
  });
});
