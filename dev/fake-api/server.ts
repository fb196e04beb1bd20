import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { Schemas } from '@/api/types';

import { cannedResponses } from './responses';
import type { CannedResponse, RecordedRequest, Route } from './routes';

/** An error response, a dropped connection, or no answer at all. */
export type Failure = ({ status: number } & Partial<Schemas['ErrorBody']>) | 'disconnect' | 'hang';

/** An HTTP server with canned responses and failure modes, and no business logic. */
export interface FakeApi {
  url: string;
  respond<Name extends Route>(route: Name, response: CannedResponse<Name>): void;
  /** Fails the next `requestCount` requests to `route`; by default, all of them. */
  fail(route: Route, failure: Failure, requestCount?: number): void;
  recover(route: Route): void;
  getRequests(route: Route): RecordedRequest[];
  stop(): void;
}

export async function startFakeApi(): Promise<FakeApi> {
  const responses = new Map(Object.entries(cannedResponses) as [Route, unknown][]);
  const failures = new Map<Route, { failure: Failure; remainingCount: number }>();
  const requests: RecordedRequest[] = [];

  const server = createServer(async (message, response) => {
    const request = await readRequest(message, [...responses.keys(), ...failures.keys()]);
    if (!request) return sendFailure(response, { status: 404, code: 'not_found' });
    requests.push(request);

    const scheduled = failures.get(request.route);
    if (scheduled && scheduled.remainingCount > 0) {
      scheduled.remainingCount -= 1;
      return sendFailure(response, scheduled.failure);
    }
    const canned = responses.get(request.route);
    sendBody(request, response, typeof canned === 'function' ? await canned(request) : canned);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    respond: (route, response) => void responses.set(route, response),
    fail: (route, failure, remainingCount = Infinity) =>
      void failures.set(route, { failure, remainingCount }),
    recover: (route) => void failures.delete(route),
    getRequests: (route) => requests.filter((request) => request.route === route),
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

async function readRequest(
  message: IncomingMessage,
  routes: Route[],
): Promise<RecordedRequest | null> {
  const url = new URL(message.url ?? '/', 'http://127.0.0.1');
  // Reading fails when the app aborts the request.
  const body = await text(message).catch(() => '');
  for (const route of routes) {
    const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    const match = pattern.exec(`${message.method} ${url.pathname}`);
    if (match) {
      return { route, url, pathParameters: { ...match.groups }, headers: message.headers, body };
    }
  }
  return null;
}

function sendFailure(response: ServerResponse, failure: Failure): void {
  if (failure === 'hang') return;
  if (failure === 'disconnect') return void response.destroy();
  const { status, ...body } = failure;
  response
    .writeHead(status, { 'Content-Type': 'application/json' })
    .end(JSON.stringify({ code: 'internal_error', message: 'Request failed.', ...body }));
}

function sendBody(request: RecordedRequest, response: ServerResponse, body: unknown): void {
  if (body === null) return void response.writeHead(204).end();
  if (ArrayBuffer.isView(body)) return void response.writeHead(200).end(body);
  const json = JSON.stringify(body);
  const etag = `W/"${createHash('sha256').update(json).digest('hex')}"`;
  const status = request.headers['if-none-match'] === etag ? 304 : 200;
  response.writeHead(status, { 'Content-Type': 'application/json', ETag: etag }).end(json);
}
