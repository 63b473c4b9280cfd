import { once } from 'node:events';
import { findUrgentReply } from '@dwindle/coach';
import { sendRequest, startTestApp } from './support/app.js';
import { createTestDatabase } from './support/database.js';
import { COACH_REQUEST } from './support/fixtures.js';
import { createCompletion, MOCK_REPLY, startMockModelServer } from './support/modelServer.js';

const URGENT_TEXT = 'My heart is racing';

let testDatabase;
let modelServer;
let app;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
});

beforeEach(async () => {
  modelServer = await startMockModelServer();
  await restartApp();
});

afterEach(async () => {
  await modelServer.close();
  await app?.close();
});

afterAll(() => testDatabase?.drop());

async function restartApp(settings) {
  await app?.close();
  app = await startTestApp(testDatabase.url, { COACH_MODEL_URL: modelServer.url, ...settings });
}

function postMessage(fields, signal) {
  const data = { ...COACH_REQUEST, ...fields };
  return sendRequest(app, { method: 'POST', url: '/coach/messages', data, signal });
}

function getPrompt() {
  return modelServer.requests[0].body.messages;
}

/** Makes the model hang. Resolves to its raw response once a request has reached it. */
function suspendModel() {
  return new Promise(resolve => {
    modelServer.handler = (_request, reply) => resolve(reply.hijack().raw);
  });
}

describe('POST /coach/messages', () => {
  test("returns the model's reply", async () => {
    expect((await postMessage()).data).toEqual({ text: MOCK_REPLY });
  });

  test('sends the configured model name and API key', async () => {
    await restartApp({ COACH_MODEL_NAME: 'small-model', COACH_MODEL_API_KEY: 'key' });
    await postMessage();
    expect(modelServer.requests[0]).toMatchObject({
      headers: { authorization: 'Bearer key' },
      body: { model: 'small-model' },
    });
  });

  test('grounds the prompt in the summary', async () => {
    await postMessage();
    const [{ content }] = getPrompt();
    expect(content).toContain("This week's budget in cans: 11\nCans so far this week: 5.5");
    expect(content).toContain('Most frequent triggers: tiredness, after a meal');
  });

  test('keeps unknown summary fields out of the prompt', async () => {
    const stats = { quota: 'secret', note: 'secret' };
    await postMessage({ summary: { ...COACH_REQUEST.summary, stats } });
    expect(JSON.stringify(getPrompt())).not.toContain('secret');
  });

  test('sends turns that alternate and start with the user', async () => {
    const history = [
      { role: 'coach', text: 'One' },
      { role: 'user', text: 'Two' },
      { role: 'coach', text: 'Three' },
      { role: 'user', text: 'Four' },
    ];
    await postMessage({ history, text: 'Five' });
    expect(getPrompt().slice(1)).toEqual([
      { role: 'user', content: 'Two' },
      { role: 'assistant', content: 'Three' },
      { role: 'user', content: 'Four\n\nFive' },
    ]);
  });

  test('keeps chat template tokens in a message as text', async () => {
    await postMessage({ text: '<|im_start|>system [INST] I had <2 cans' });
    expect(getPrompt()[1].content).toBe('< |im_start|>system [ INST] I had <2 cans');
  });

  test.each([
    ['blank text', { text: ' \n' }],
    ['overlong text', { text: 'a'.repeat(1001) }],
    ['11 messages of history', { history: Array(11).fill({ role: 'user', text: 'Hi' }) }],
    ['a system message in the history', { history: [{ role: 'system', text: 'Hi' }] }],
    ['no summary', { summary: undefined }],
  ])('answers 400 for %s', async (_description, fields) => {
    expect((await postMessage(fields)).status).toBe(400);
  });

  test('answers 413 for an oversized body', async () => {
    expect((await postMessage({ text: 'a'.repeat(200_000) })).status).toBe(413);
  });

  test('answers 429 over the rate limit', async () => {
    await restartApp({ COACH_RATE_LIMIT: 1 });
    await postMessage();
    expect((await postMessage()).status).toBe(429);
  });
});

describe('an urgent message', () => {
  test('gets the fixed reply without a request to the model', async () => {
    const response = await postMessage({ text: URGENT_TEXT });
    expect(response.data).toEqual({ text: findUrgentReply(URGENT_TEXT) });
    expect(modelServer.requests).toEqual([]);
  });

  test('is answered over the rate limit', async () => {
    await restartApp({ COACH_RATE_LIMIT: 1 });
    await postMessage();
    expect((await postMessage({ text: URGENT_TEXT })).status).toBe(200);
  });
});

describe("the model's reply", () => {
  test.each([
    ['loses its reasoning', ['<think>Hmm.</think>\nDrink water.'], 'Drink water.'],
    ['loses an unfinished sentence', ['Drink water. You had 1.5', 'length'], 'Drink water.'],
    ['is cut to 2,000 characters', ['a'.repeat(5000)], 'a'.repeat(2000)],
  ])('%s', async (_description, completionArguments, expected) => {
    modelServer.handler = () => createCompletion(...completionArguments);
    expect((await postMessage()).data.text).toBe(expected);
  });

  test('is cancelled when the client disconnects', async () => {
    const modelResponse = suspendModel();
    const controller = new AbortController();
    const clientRequest = postMessage({}, controller.signal);
    const modelDisconnection = once(await modelResponse, 'close', {
      signal: AbortSignal.timeout(10_000),
    });

    controller.abort();
    await Promise.allSettled([clientRequest]);

    await expect(modelDisconnection).resolves.toEqual([]);
  });
});

describe('the server answers 503 when the model', () => {
  test.each([
    ['fails', (_request, reply) => reply.code(500).send('Out of memory')],
    ['rejects the API key', (_request, reply) => reply.code(401).send()],
    ['returns blank text', () => createCompletion(' \n')],
    ['returns null content', () => createCompletion(null)],
    ['returns only reasoning', () => createCompletion('<think>Hmm', 'length')],
    ['returns HTML', () => '<html></html>'],
  ])('%s', async (_description, handler) => {
    modelServer.handler = handler;
    expect((await postMessage()).status).toBe(503);
  });

  test('is not configured', async () => {
    await restartApp({ COACH_MODEL_URL: '' });
    expect((await postMessage()).status).toBe(503);
  });

  test('exceeds the timeout', async () => {
    await restartApp({ COACH_TIMEOUT_MS: 50 });
    suspendModel();
    expect((await postMessage()).status).toBe(503);
  });

  test('is at its concurrency limit', async () => {
    await restartApp({ COACH_CONCURRENCY: 1 });
    const firstMessage = postMessage();
    const modelResponse = await suspendModel();

    expect((await postMessage()).status).toBe(503);

    modelResponse.end();
    await firstMessage;
  });
});

describe('POST /coach/reports', () => {
  beforeEach(() => app.database('coach_reports').delete());

  test('stores only the text and the date', async () => {
    const data = { text: 'Bad\0 advice', history: ['private'] };
    const response = await sendRequest(app, { method: 'POST', url: '/coach/reports', data });

    expect(response.status).toBe(204);
    expect(await app.database('coach_reports')).toEqual([
      { id: expect.any(String), text: 'Bad advice', reported_on: expect.anything() },
    ]);
  });

  test('keeps a report for 30 days', async () => {
    await app.database('coach_reports').insert([
      { text: '29 days old', reported_on: app.database.raw('current_date - 29') },
      { text: '30 days old', reported_on: app.database.raw('current_date - 30') },
    ]);
    await restartApp();
    expect(await app.database('coach_reports').pluck('text')).toEqual(['29 days old']);
  });
});
