import { once } from 'node:events';
import { createServer } from 'node:http';

import { createOpenFoodFactsLookup, formatUserAgent } from './productLookup';

const BARCODE = '4001234567890';
const FOUND_BODY = JSON.stringify({
  status: 1,
  product: { product_name: 'Spaghetti', nutriments: { 'energy-kcal_100g': 356 } },
});

let server;
let requests;

async function startServer(respond, options = {}) {
  requests = [];
  server = createServer((request, response) => {
    requests.push(request);
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return createOpenFoodFactsLookup({
    baseUrl,
    userAgent: formatUserAgent('1.0.0', 'contact'),
    ...options,
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  server.closeAllConnections();
  server.close();
});

test('returns a found product', async () => {
  const { lookup } = await startServer((response) => response.end(FOUND_BODY));

  expect(await lookup(BARCODE)).toEqual({ name: 'Spaghetti', kcalPer100: 356 });
});

test('requests the two fields with the User-Agent', async () => {
  const { lookup } = await startServer((response) => response.end(FOUND_BODY));

  await lookup(BARCODE);

  expect(requests[0].url).toBe(`/api/v2/product/${BARCODE}.json?fields=product_name,nutriments`);
  expect(requests[0].headers['user-agent']).toBe('Tideover/1.0.0 (contact)');
});

test('sends no cookie back', async () => {
  const { lookup } = await startServer((response) =>
    response.setHeader('Set-Cookie', 'id=1').end(FOUND_BODY),
  );
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await lookup(BARCODE);
  await lookup(BARCODE);

  expect(requests[1].headers.cookie).toBeUndefined();
  // Node has no cookie store. On a phone, this option is what keeps cookies out.
  expect(fetchSpy.mock.lastCall[1].credentials).toBe('omit');
});

test.each([
  ['404', (response) => response.writeHead(404).end('{"status":0}')],
  ['200 with status 0', (response) => response.end('{"status":0}')],
  ['200 with HTML', (response) => response.end('<html>Sign in to the network</html>')],
  ['429 with HTML', (response) => response.writeHead(429).end('<html>Too many requests</html>')],
  ['500', (response) => response.writeHead(500).end(FOUND_BODY)],
  ['a cut connection', (response) => response.destroy()],
  ['no reply', () => {}],
  ['a body that stalls', (response) => response.write(FOUND_BODY.slice(0, 20))],
])('returns null after %s, without a retry', async (_, respond) => {
  const { lookup } = await startServer(respond, { timeoutMs: 1000 });

  expect(await lookup(BARCODE)).toBeNull();
  expect(requests).toHaveLength(1);
});

test('times out after 8 s by default', async () => {
  const { lookup } = await startServer((response) => response.end(FOUND_BODY));
  const timerSpy = jest.spyOn(globalThis, 'setTimeout');

  await lookup(BARCODE);

  expect(timerSpy).toHaveBeenCalledWith(expect.any(Function), 8000);
});

test('an abort ends the request before the timeout', async () => {
  const controller = new AbortController();
  const { lookup } = await startServer(() => controller.abort(), { timeoutMs: 600_000 });

  expect(await lookup(BARCODE, controller.signal)).toBeNull();
});

test('times out even if reading the body ignores the abort', async () => {
  const { lookup } = await startServer((response) => response.write('{'), { timeoutMs: 300 });
  jest.spyOn(Response.prototype, 'json').mockReturnValue(new Promise(() => {}));

  expect(await lookup(BARCODE)).toBeNull();
});
