import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { runInThisContext } from 'node:vm';

const presetFetch = globalThis.fetch;
const servers: Server[] = [];

afterEach(() => {
  globalThis.fetch = presetFetch;
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

/**
 * Starts an HTTP server on 127.0.0.1 until the test ends. To test a timeout, pass a handler that never
 * responds, await `firstRequest`, and advance the fake timers.
 */
export async function startLoopbackServer(handleRequest: (response: ServerResponse) => void) {
  // The preset's `fetch` is expo/fetch over a native stub that sends nothing, so use Node's instead.
  globalThis.fetch = runInThisContext('fetch');
  const requestUrls: string[] = [];
  const server = createServer((request, response) => {
    requestUrls.push(request.url!);
    handleRequest(response);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, requestUrls, firstRequest: once(server, 'request') };
}

/** Returns a handler that sends `body`: a string as it is, and any other value as JSON. */
export function respondWith(status: number, body: unknown = '') {
  return (response: ServerResponse) =>
    void response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}
