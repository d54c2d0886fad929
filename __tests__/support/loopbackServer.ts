import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { runInThisContext } from 'node:vm';

interface LoopbackServer {
  url: string;
  /** The query of each request of the current test. */
  queries: URLSearchParams[];
  handleRequest: (response: ServerResponse) => void;
  replyWith: (status: number, body: unknown) => void;
}

/** Runs an HTTP server on 127.0.0.1 for the calling test file. */
export function setUpLoopbackServer(): LoopbackServer {
  const loopback: LoopbackServer = {
    url: '',
    queries: [],
    handleRequest: (response) => response.writeHead(404).end(),
    replyWith(status, body) {
      const text = typeof body === 'string' ? body : JSON.stringify(body);
      loopback.handleRequest = (response) => response.writeHead(status).end(text);
    },
  };
  const server = createServer((request, response) => {
    loopback.queries.push(new URL(request.url ?? '', loopback.url).searchParams);
    response.setHeader('Connection', 'close');
    loopback.handleRequest(response);
  });

  beforeAll(async () => {
    // The preset's fetch is backed by a mocked native module, so Node's replaces it.
    globalThis.fetch = runInThisContext('fetch') as typeof fetch;
    await once(server.listen(0, '127.0.0.1'), 'listening');
    loopback.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  });
  afterEach(() => {
    loopback.queries = [];
    server.closeAllConnections();
  });
  afterAll(() => once(server.close(), 'close'));
  return loopback;
}
