import { respondWith, startLoopbackServer } from '@tests/support/loopback-server';
import { fetchJson } from './fetch-json';

test('returns the parsed body', async () => {
  const server = await startLoopbackServer(respondWith(200, { count: 3 }));

  expect(await fetchJson(server.url, 1000)).toEqual({ count: 3 });
});

test('rejects an error status even if its body is JSON', async () => {
  const server = await startLoopbackServer(respondWith(404, { count: 3 }));

  await expect(fetchJson(server.url, 1000)).rejects.toMatchObject({ status: 404 });
});

test('times out when the body is never completed', async () => {
  const server = await startLoopbackServer((response) => response.write('{'));
  const result = fetchJson(server.url, 1000);
  await server.firstRequest;

  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});
