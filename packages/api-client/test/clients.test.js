import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { createCatalogClient, createCoachClient } from '../src/index.js';

const DRINK = {
  id: 'volt-original',
  barcode: '4006381333931',
  brand: 'Volt',
  name: 'Original',
  sizeMl: 500,
  caffeineMg: 160,
  market: 'UK',
  caffeineBasis: 'product',
};
const LOGIN_PAGE = '<html><body>Sign in to the Wi-Fi</body></html>';
const MESSAGE = { summary: { plan: {}, stats: {}, topTriggers: [] }, history: [], text: 'Hello' };

let server;
let baseUrl;
let requests;
let nextResponse;

beforeEach(async () => {
  requests = [];
  nextResponse = null;
  server = createServer(async (request, response) => {
    requests.push({ url: request.url, body: await readText(request) });
    if (nextResponse) {
      response.writeHead(nextResponse.status).end(nextResponse.body);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  baseUrl = `http://127.0.0.1:${server.address().port}`;
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

function setResponse(status, body) {
  nextResponse = { status, body: typeof body === 'string' ? body : JSON.stringify(body) };
}

describe('the catalog client', () => {
  test('returns the drinks of a search', async () => {
    setResponse(200, [DRINK]);
    await expect(createCatalogClient(baseUrl).search('volt', 'UK')).resolves.toEqual([DRINK]);
  });

  test('encodes the query', async () => {
    setResponse(200, []);
    await createCatalogClient(baseUrl).search('100% a&b', 'UK');
    expect(requests[0].url).toBe('/catalog/search?q=100%25+a%26b&market=UK');
  });

  test('returns the drink of a known barcode', async () => {
    setResponse(200, DRINK);
    await expect(createCatalogClient(baseUrl).findByBarcode(DRINK.barcode)).resolves.toEqual(DRINK);
  });

  test('returns null for an unknown barcode', async () => {
    setResponse(404, { message: 'Unknown barcode.' });
    await expect(createCatalogClient(baseUrl).findByBarcode(DRINK.barcode)).resolves.toBeNull();
  });

  test.each([
    ['a Wi-Fi login page', 200, LOGIN_PAGE, 'must be array'],
    ['an HTML 503', 503, '<html>Unavailable</html>', '503'],
    ['an out-of-range drink', 200, [{ ...DRINK, caffeineMg: 32_000 }], 'caffeineMg'],
  ])('rejects %s', async (_description, status, body, expectedMessage) => {
    setResponse(status, body);
    await expect(createCatalogClient(baseUrl).search('volt')).rejects.toThrow(expectedMessage);
  });

  test('rejects after the timeout', async () => {
    const client = createCatalogClient(baseUrl, { timeoutMs: 50 });
    await expect(client.search('volt')).rejects.toThrow('timeout');
  });

  test('rejects when its signal aborts', async () => {
    const search = createCatalogClient(baseUrl).search('volt', 'UK', {
      signal: AbortSignal.timeout(20),
    });
    await expect(search).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  });

  test('rejects without a baseUrl', async () => {
    await expect(createCatalogClient(undefined).search('volt')).rejects.toThrow('no baseUrl');
  });
});

describe('the Coach client', () => {
  test('sends only the role and text of the last 10 messages', async () => {
    const texts = Array.from({ length: 12 }, (_value, index) => `Message ${index}`);
    const history = texts.map(text => ({ id: 'private', day: '2027-01-06', role: 'user', text }));
    setResponse(200, { text: 'Hi' });

    await createCoachClient(baseUrl).sendMessage({ ...MESSAGE, history });

    const expected = texts.slice(2).map(text => ({ role: 'user', text }));
    expect(JSON.parse(requests[0].body).history).toEqual(expected);
  });

  test('rejects a Wi-Fi login page as a reply', async () => {
    setResponse(200, LOGIN_PAGE);
    await expect(createCoachClient(baseUrl).sendMessage(MESSAGE)).rejects.toThrow('must be object');
  });

  test('rejects a Wi-Fi login page as the acknowledgement of a report', async () => {
    setResponse(200, LOGIN_PAGE);
    await expect(createCoachClient(baseUrl).reportReply('Bad advice')).rejects.toThrow('200');
  });
});
