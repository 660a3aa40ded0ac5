import {once} from 'node:events';
import {createServer, type IncomingMessage} from 'node:http';
import type {AddressInfo} from 'node:net';
import {pipeline, Readable} from 'node:stream';
import {text} from 'node:stream/consumers';

export interface Call {
  method: string;
  url: URL;
  headers: IncomingMessage['headers'];
  body: string;
}

export type Answer =
  | {status?: number; headers?: Record<string, string>; body?: unknown}
  | 'hang up'
  | 'stay silent';

const HTML = {'content-type': 'text/html'};

/** The ways in which an upstream fails. */
export const FAULTS: Answer[] = [
  {status: 429, body: {error: 'minute rate limit exceeded'}},
  {status: 500, body: {error: 'Internal Server Error'}},
  {status: 502, headers: HTML, body: '<html>Bad gateway</html>'},
  {status: 403, headers: HTML, body: '<html>Forbidden</html>'},
  {headers: HTML, body: '<html>Just a moment</html>'},
  {body: '{"result": {"status": 1, "matc'},
  {body: 'null'},
  'hang up',
];

/** A server on a free loopback port, which keeps its calls. `fault` can answer in its place. */
export async function loopback(
  answer: (call: Call) => Answer | Promise<Answer>,
) {
  const server = createServer(async (request, response) => {
    const call = {
      method: request.method ?? '',
      url: new URL(request.url ?? '', standIn.url),
      headers: request.headers,
      body: await text(request).catch(() => ''),
    };
    standIn.calls.push(call);
    const reply = standIn.fault(call) ?? (await answer(call));
    if (reply === 'stay silent') {
      return;
    }
    if (reply === 'hang up') {
      request.socket.destroy();
      return;
    }
    const {status = 200, headers, body = ''} = reply;
    response.writeHead(status, {
      'content-type': 'application/json',
      ...headers,
    });
    if (body instanceof Readable) {
      // The caller may hang up part way.
      pipeline(body, response, () => {});
    } else {
      response.end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const standIn = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls: [] as Call[],
    fault: (_call: Call): Answer | undefined => undefined,
    callsTo: (path: string): Call[] =>
      standIn.calls.filter(call => call.url.pathname.includes(path)),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return standIn;
}
