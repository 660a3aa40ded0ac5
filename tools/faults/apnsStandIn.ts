import {generateKeyPairSync, verify} from 'node:crypto';
import {once} from 'node:events';
import {
  createServer,
  type Http2Session,
  type IncomingHttpHeaders,
} from 'node:http2';
import type {AddressInfo} from 'node:net';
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

/** `drop` cuts the connection; `dropAfter` does so once the phone has the push, so that the sender cannot know. */
export type Answer = 200 | keyof typeof REASONS | 'drop' | 'dropAfter';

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
  const sessions = new Set<Http2Session>();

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
    const {headers, url, stream} = request;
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
    if (typeof answer === 'string') {
      return stream.session?.destroy();
    }
    return answer === 200 ? reply.end() : refuse(answer, REASONS[answer]);
  });
  server.on('session', session => sessions.add(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const standIn: ApnsStandIn = {
    env: {
      APNS_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      APNS_KEY: String(keys.privateKey.export({type: 'pkcs8', format: 'pem'})),
      APNS_KEY_ID: 'STANDINKEY',
      APNS_TEAM_ID: 'STANDINTEAM',
    },
    seen: [],
    answer: () => 200,
    async close() {
      sessions.forEach(session => session.destroy());
      await once(server.close(), 'close');
    },
  };
  return standIn;
}
