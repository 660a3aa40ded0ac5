import {Session} from '@gma/contract';

/** Calls to a backend in local mode. */
export interface Client {
  url: string;
  /** Throws a `Refusal` unless it succeeds. */
  call(
    token: string,
    method: string,
    path: string,
    body?: object,
  ): Promise<unknown>;
  signIn(playerId: number): Promise<Session>;
  setClock(now: Date): Promise<unknown>;
}

export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export function clientOf(url: string): Client {
  const call: Client['call'] = async (token, method, path, body) => {
    const reply = await fetch(url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
    });
    const text = await reply.text();
    if (!reply.ok) {
      throw new Refusal(reply.status, `${method} ${path}: ${text}`);
    }
    return text && JSON.parse(text);
  };
  return {
    url,
    call,
    signIn: async playerId =>
      Session.parse(await call('', 'POST', '/session', {playerId})),
    setClock: now => call('', 'POST', '/local/clock', {now}),
  };
}
