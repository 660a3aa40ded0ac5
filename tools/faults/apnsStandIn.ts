import {generateKeyPairSync, verify} from 'node:crypto';
import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http2';
import {
  connect,
  createServer as createRelay,
  type AddressInfo,
  type Server,
  type Socket,
} from 'node:net';
import {pipeline} from 'node:stream';
import {json} from 'node:stream/consumers';
import {PushAlert} from '@gma/contract';
import {z} from 'zod';

const REASONS = {
  400: 'BadDeviceToken',
  403: 'ExpiredProviderToken',
  410: 'Unregistered',
  429: 'TooManyRequests',
  500: 'InternalServerError',
} as const;

/** `drop` cuts the connection; `dropAfter` does so once the phone has the push, so that the sender cannot know. `silence` leaves it open, carrying nothing. */
export type Answer =
  200 | keyof typeof REASONS | 'drop' | 'dropAfter' | 'silence';

const Payload = z.object({
  aps: z.looseObject({alert: z.object({title: z.string(), body: z.string()})}),
  body: PushAlert,
});

export interface SeenPush {
  token: string;
  headers: IncomingHttpHeaders;
  payload: z.infer<typeof Payload>;
  answer: Answer;
}

export interface ApnsStandIn {
  /** The settings that point a backend at it. */
  env: Record<string, string>;
  /** Every request with a good signature, whatever it was answered. */
  seen: SeenPush[];
  answer(token: string): Answer;
  close(): Promise<void>;
}

export function wasDelivered({answer}: SeenPush): boolean {
  return answer === 200 || answer === 'dropAfter';
}

/** Apple's push service as its documents describe it, on loopback and without TLS. */
export async function startApnsStandIn(): Promise<ApnsStandIn> {
  const keys = generateKeyPairSync('ec', {namedCurve: 'prime256v1'});
  const connections = new Set<Socket>();
  const cut = (): void =>
    connections.forEach(connection => connection.destroy());

  function isSigned({authorization = ''}: IncomingHttpHeaders): boolean {
    const [head, claims, signature = ''] = authorization
      .replace('bearer ', '')
      .split('.');
    return verify(
      'sha256',
      Buffer.from(`${head}.${claims}`),
      {key: keys.publicKey, dsaEncoding: 'ieee-p1363'},
      Buffer.from(signature, 'base64url'),
    );
  }

  const server = createServer(async (request, reply) => {
    const {headers, url} = request;
    const refuse = (status: number, reason: string): unknown =>
      reply.writeHead(status).end(
        JSON.stringify({
          reason,
          ...(status === 410 && {timestamp: Date.now()}),
        }),
      );
    const {data: payload} = Payload.safeParse(
      await json(request).catch(String),
    );
    if (!payload) {
      return refuse(400, 'PayloadEmpty');
    }
    if (!isSigned(headers)) {
      return refuse(403, 'InvalidProviderToken');
    }
    const token = url.replace('/3/device/', '');
    const answer = standIn.answer(token);
    standIn.seen.push({token, headers, payload, answer});
    if (answer === 'silence') {
      return connections.forEach(connection => connection.cork());
    }
    if (typeof answer === 'string') {
      return cut();
    }
    return answer === 200 ? reply.end() : refuse(answer, REASONS[answer]);
  });
  const port = await listen(server);
  // Connections are cut at a relay, as a network would cut them, and never from inside a live HTTP/2 session.
  const relay = createRelay({noDelay: true}, connection => {
    connections.add(connection);
    pipeline(
      connection,
      connect({port, host: '127.0.0.1', noDelay: true}),
      connection,
      () => connections.delete(connection),
    );
  });

  const standIn: ApnsStandIn = {
    env: {
      APNS_URL: `http://127.0.0.1:${await listen(relay)}`,
      APNS_KEY: String(keys.privateKey.export({type: 'pkcs8', format: 'pem'})),
      APNS_KEY_ID: 'STANDINKEY',
      APNS_TEAM_ID: 'STANDINTEAM',
    },
    seen: [],
    answer: () => 200,
    async close() {
      cut();
      server.close();
      await once(relay.close(), 'close');
    },
  };
  return standIn;
}

async function listen(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}
