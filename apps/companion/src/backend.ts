import {
  DemoGame,
  ErrorReply,
  PairingGrant,
  type FeedDigest,
  type Recording,
} from '@gma/contract';
import getStream from 'get-stream';

const TIMEOUT_MS = 5000;
/** The coach answers with a token or an error message. */
const MAX_REPLY_LENGTH = 64 * 1024;
const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])$/;

/** A refusal has the backend's status and message; one that could not be reached has 0. */
export class BackendError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }

  get endsPairing(): boolean {
    return this.status === 401 || this.status === 403;
  }
}

/** The address in one spelling. The pairing token never crosses a network in the clear. */
export function backendAddress(typed: string): string {
  const text = typed.trim();
  const hasScheme = text.includes('://');
  const url = URL.parse(hasScheme ? text : `https://${text}`);
  if (!url || !/^https?:$/.test(url.protocol) || url.username) {
    throw new Error(
      `--server ${text}: expected an address such as https://coach.example.com`,
    );
  }
  const isLoopback = LOOPBACK.test(url.hostname);
  if (isLoopback && !hasScheme) {
    url.protocol = 'http:';
  }
  if (url.protocol === 'http:' && !isLoopback) {
    throw new Error(
      `--server ${text}: plain http is only for this computer. Use https.`,
    );
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

export class Backend {
  constructor(readonly address: string) {}

  /** Trades the phone's code for a pairing token. */
  async pair(code: string): Promise<string> {
    const grant = await this.call('POST', '/live/companion', null, {code});
    return PairingGrant.parse(grant).token;
  }

  async checkPairing(token: string): Promise<void> {
    await this.call('GET', '/live/companion', token);
  }

  async send(token: string, digest: FeedDigest): Promise<void> {
    await this.call('POST', '/live/feed', token, digest);
  }

  async sendRecording(token: string, recording: Recording): Promise<void> {
    await this.call('POST', '/recordings', token, recording);
  }

  /** One of the user's own simulated games. Null where they have none, or the backend cannot say. */
  demoGame(token: string): Promise<DemoGame['game']> {
    return this.call('GET', '/recordings/demo', token).then(
      reply => DemoGame.parse(reply).game,
      () => null,
    );
  }

  private async call(
    method: string,
    path: string,
    token: string | null,
    body?: object,
  ): Promise<unknown> {
    let status = 0;
    let message = `The coach at ${this.address} cannot be reached.`;
    try {
      const reply = await fetch(this.address + path, {
        method,
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
        headers: {
          ...(token && {authorization: `Bearer ${token}`}),
          ...(body && {'content-type': 'application/json'}),
        },
        body: JSON.stringify(body),
      });
      const answer: unknown =
        reply.body &&
        JSON.parse(await getStream(reply.body, {maxBuffer: MAX_REPLY_LENGTH}));
      if (reply.ok) {
        return answer;
      }
      ({message} = ErrorReply.parse(answer).error);
      status = reply.status;
    } catch {
      // A proxy's error page, or a Wi-Fi login page, is no word from the coach either.
    }
    throw new BackendError(status, message);
  }
}
