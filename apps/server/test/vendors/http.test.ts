import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';

import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import { accepting, BaseUrl, createHttp, createReader } from '../../src/tip-systems/http.ts';
import { allPages } from '../../src/tip-systems/time-clock/vendor.ts';
import { TipSystemError } from '../../src/tip-systems/tip-system.ts';

async function vendorThat(answer, options = {}) {
  const vendor = { requests: 0 };
  const server = createServer((_request, response) => answer(response, ++vendor.requests)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return Object.assign(vendor, {
    http: createHttp({ name: 'Acme', baseUrl, headers: { authorization: 'Bearer hush-token' }, ...options }),
    [Symbol.dispose]: () => server.close().closeAllConnections(),
  });
}

const status = (code, headers?) => (response) => response.writeHead(code, headers).end('hush-body');

describe.concurrent('a failure names its cause and holds no secret', () => {
  test.each([
    ['refused the token (401)', status(401), 1],
    ['has nothing at this address (404)', status(404), 1],
    ['redirected the request (302), which is never followed', status(302, { location: '/elsewhere' }), 1],
    ['is limiting requests (429)', status(429, { 'retry-after': '0' }), 4],
    ['answered with an error (503)', status(503), 4],
    ['is unreachable (ECONNRESET)', (response) => response.destroy(), 4],
    ['sent an answer that is not JSON', status(200), 1],
    ['sent an answer that is too large', (response) => response.end(Buffer.alloc(65 * 1024 * 1024)), 1],
  ])('%s', async (cause, answer, requests) => {
    using vendor = await vendorThat(answer);
    const error = await vendor.http.get('/shifts', { params: { cursor: 'hush-cursor' } }).catch((thrown) => thrown);

    expect(error).toBeInstanceOf(TipSystemError);
    expect(error.message).toBe(`Acme ${cause}: GET /shifts`);
    expect(inspect(error, { depth: null })).not.toContain('hush');
    expect(vendor.requests).toBe(requests);
  });
});

test('an answer that never ends times out', async () => {
  using vendor = await vendorThat((response) => response.write('['), { timeoutMs: 200 });
  await expect(vendor.http.get('/shifts')).rejects.toThrow('Acme timed out');
});

test('stopping ends a request', async () => {
  const stopping = new AbortController();
  using vendor = await vendorThat(() => stopping.abort(), { signal: stopping.signal });
  await expect(vendor.http.get('/shifts')).rejects.toThrow('Tiptrack is stopping');
});

test('a caller can accept a refusal, also after a retry', async () => {
  using vendor = await vendorThat((response, count) => status(count === 1 ? 500 : 422)(response));
  expect((await vendor.http.post('/cash', {}, accepting(422))).status).toBe(422);
});

test('an unexpected shape is named by its field, not its value', () => {
  const answer = { data: { amount: 'hush' }, config: { url: '/shifts' } };
  expect(() => createReader('Acme')(v.object({ amount: v.number() }), answer)).toThrow(
    /^Acme sent an answer with an unexpected shape at amount: \/shifts$/,
  );
});

test('paging returns a repeated item once, and stops at a cursor that goes in circles', async () => {
  const items = [{ id: 1 }];
  expect(await allPages('Acme', async (cursor) => ({ items, next: cursor ? null : 'more' }))).toEqual(items);
  await expect(allPages('Acme', async () => ({ items, next: 'more' }))).rejects.toThrow('pages without end');
});

test('a base address is plain HTTP or HTTPS', () => {
  expect(v.parse(BaseUrl, 'https://tips.example.com/feed/')).toBe('https://tips.example.com/feed');
  const wrong = ['tips.example.com', 'ftp://example.com', 'https://a:b@example.com', 'https://example.com?token=x'];
  expect(wrong.filter((url) => v.is(BaseUrl, url))).toEqual([]);
});
