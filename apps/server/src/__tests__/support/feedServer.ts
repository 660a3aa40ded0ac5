import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

/** A loopback match-data server for meta and pro. A path that `replies` lacks is a 404. */
export async function feedServer(replies: Record<string, unknown>) {
  const calls: string[] = [];
  const server = createServer(async (request, response) => {
    const path = request.url.split('?')[0];
    calls.push(path);
    const reply = await replies[path];
    response.statusCode = reply === undefined ? 404 : 200;
    response.end(JSON.stringify(reply ?? {error: 'Not Found'}));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    replies,
    callsTo: (path: string) => calls.filter(each => each === path).length,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
