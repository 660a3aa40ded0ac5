import type {KeyObject} from 'node:crypto';
import {once} from 'node:events';
import {
  connect,
  type ClientHttp2Session,
  type OutgoingHttpHeaders,
} from 'node:http2';
import type {PushAlert} from '@gma/contract';
import getStream from 'get-stream';
import {SignJWT} from 'jose';
import {z} from 'zod';
import {MINUTE_MS, SECOND_MS} from '../clock';
import type {Push, PushGateway, PushOutcome} from './types';

/** Apple accepts a provider token for an hour, and refuses one that is renewed within 20 minutes. */
const TOKEN_LIFE_MS = 50 * MINUTE_MS;
/** A refusal is one short line of JSON. */
const MAX_REPLY_LENGTH = 4096;
const TIMEOUT_MS = 10 * SECOND_MS;
const DEAD_TOKEN_REASONS = ['BadDeviceToken', 'Unregistered', 'ExpiredToken'];

const Refusal = z.object({
  reason: z.string(),
  timestamp: z.number().optional(),
});

interface Account {
  url: string;
  key: KeyObject;
  keyId: string;
  teamId: string;
  topic: string;
}

/** Apple's push service, over one long-lived HTTP/2 connection. Its times are the real clock's. */
export class ApnsGateway implements PushGateway {
  private session: ClientHttp2Session | undefined;
  private signed: {jwt: Promise<string>; at: number} | undefined;

  constructor(private readonly account: Account) {}

  async send({deviceToken, alert, lifeMs}: Push): Promise<PushOutcome> {
    const jwt = this.providerToken();
    const {status, body} = await this.post(
      {
        ':path': `/3/device/${deviceToken}`,
        authorization: `bearer ${await jwt}`,
        'apns-topic': this.account.topic,
        'apns-push-type': 'alert',
        'apns-priority': 10,
        'apns-expiration': Math.ceil((Date.now() + lifeMs) / SECOND_MS),
        'apns-collapse-id': alert.collapseId,
      },
      payloadOf(alert),
    );
    if (status === 200) {
      return {type: 'sent'};
    }
    if (status >= 500) {
      throw new Error(`APNs answered ${status}`);
    }
    const {reason, timestamp} = Refusal.parse(JSON.parse(body));
    if (DEAD_TOKEN_REASONS.includes(reason)) {
      return {type: 'deadToken', since: timestamp ? new Date(timestamp) : null};
    }
    if (reason === 'ExpiredProviderToken') {
      // Every request in flight hears this, and one new token serves them all.
      if (this.signed?.jwt === jwt) {
        this.signed = undefined;
      }
      throw new Error('APNs wants a new provider token');
    }
    return {type: 'refused', reason};
  }

  close(): void {
    this.session?.destroy();
  }

  private providerToken(): Promise<string> {
    const {key, keyId, teamId} = this.account;
    if (!this.signed || Date.now() - this.signed.at > TOKEN_LIFE_MS) {
      this.signed = {
        at: Date.now(),
        jwt: new SignJWT()
          .setProtectedHeader({alg: 'ES256', kid: keyId})
          .setIssuer(teamId)
          .setIssuedAt()
          .sign(key),
      };
    }
    return this.signed.jwt;
  }

  private async post(
    headers: OutgoingHttpHeaders,
    payload: object,
  ): Promise<{status: number; body: string}> {
    const session = this.connection();
    const stream = session.request({':method': 'POST', ...headers});
    // A connection that has gone silent would hold up every later push too.
    stream.setTimeout(TIMEOUT_MS, () =>
      session.destroy(new Error('APNs did not answer')),
    );
    stream.end(JSON.stringify(payload));
    const ended = getStream(stream, {maxBuffer: MAX_REPLY_LENGTH});
    const [reply] = await Promise.race([
      once(stream, 'response'),
      ended.then(() => Promise.reject(new Error('APNs hung up'))),
    ]);
    return {status: Number(reply[':status']), body: await ended};
  }

  private connection(): ClientHttp2Session {
    if (!this.session || this.session.closed || this.session.destroyed) {
      // A connection's error also fails each of its requests, which report it.
      this.session = connect(this.account.url).on('error', () => {});
    }
    return this.session;
  }
}

function payloadOf(alert: PushAlert): object {
  return {
    aps: {
      alert: {title: alert.title, body: alert.body},
      'thread-id': alert.kind,
      ...(alert.silent
        ? {'interruption-level': 'passive'}
        : {sound: 'default'}),
    },
    // The key under which expo-notifications hands data to the app.
    body: alert,
  };
}
