import {expect, vi} from 'vitest';

export const PATIENCE = {timeout: 40_000, interval: 10};

/** Calls a server over HTTP, as one signed-in user or as nobody. */
export function clientOf(url: () => string, token?: string) {
  async function send(method: string, path: string, body?: unknown) {
    const reply = await fetch(url() + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(body !== undefined && {'content-type': 'application/json'}),
      },
      body: JSON.stringify(body),
    });
    const text = await reply.text();
    const isJson = reply.headers.get('content-type')?.includes('json');
    return {
      status: reply.status,
      headers: reply.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  /** The body of a reply that must succeed. */
  async function ok(method: string, path: string, body?: unknown) {
    const reply = await send(method, path, body);
    expect(
      reply.status,
      `${method} ${path}: ${JSON.stringify(reply.body)}`,
    ).toBeLessThan(300);
    return reply.body;
  }

  const get = (path: string) => ok('GET', path);
  const post = (path: string, body?: unknown) => ok('POST', path, body);

  const importDone = () =>
    vi.waitFor(async () => {
      const status = await get('/import');
      expect(status).toMatchObject({running: false, backfilling: false});
      return status;
    }, PATIENCE);

  return {
    send,
    ok,
    get,
    post,
    importDone,
    async refresh() {
      await post('/import/refresh');
      return importDone();
    },
    async allMatches() {
      let page = await get('/matches?limit=50');
      const rows = [...page.matches];
      while (page.nextCursor) {
        page = await get(`/matches?limit=50&cursor=${page.nextCursor}`);
        rows.push(...page.matches);
      }
      return rows;
    },
    /** Asks for a review, and waits until it is ready or has failed. */
    async review(matchId: number) {
      const {id} = await post('/reviews', {matchId});
      return vi.waitFor(async () => {
        const review = await get(`/reviews/${id}`);
        expect(review.status).not.toBe('pending');
        return review;
      }, PATIENCE);
    },
  };
}

export async function signInAt(
  url: () => string,
  playerId: number | string,
  timeZone?: string,
) {
  const {token, user} = await clientOf(url).post('/session', {
    playerId,
    timeZone,
  });
  return {...clientOf(url, token), token, user};
}
