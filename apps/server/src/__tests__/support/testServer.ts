import {sql} from 'drizzle-orm';
import {expect, onTestFinished, vi} from 'vitest';
import {Clock} from '../../core/clock';
import type {Feature} from '../../core/feature';
import type {Hook} from '../../core/hooks';
import type {MatchSource} from '../../core/matchSource';
import {FEATURES} from '../../features';
import {startServer} from '../../server';
import {clientOf, PATIENCE, signInAt} from './client';
import {freshDatabase} from './databases';

/** A Wednesday. */
export const TEST_NOW = '2026-03-11T12:00:00.000Z';

interface Setup {
  /** The sample source, unless this or `matchesDir` is given. */
  source?: MatchSource;
  matchesDir?: string;
  webRoot?: string;
  env?: Record<string, string>;
  now?: string;
  /** Beside the product's own. */
  features?: Feature[];
}

/** A real server on a fresh database, which ends with the current test. */
export async function testServer(setup: Setup = {}) {
  const server = await sharedServer(setup);
  onTestFinished(server.close);
  return server;
}

/** For `beforeAll`: the caller closes it. */
export async function sharedServer(setup: Setup = {}) {
  const database = await freshDatabase();
  const clock = new Clock();
  clock.set(new Date(setup.now ?? TEST_NOW));
  const start = () =>
    startServer(
      {
        ...setup,
        port: 0,
        dataDir: '',
        env: {LOG_LEVEL: 'error', ...database.env, ...setup.env},
      },
      {
        clock,
        database: database.open(),
        source: setup.source,
        features: [...FEATURES, ...(setup.features ?? [])],
      },
    );
  let running = await start().catch(async error => {
    await database.drop();
    throw error;
  });
  const url = () => running.url;
  const anonymous = clientOf(url);

  /** Waits until no job is waiting or running. */
  const settle = () =>
    vi.waitFor(async () => {
      const {rows} = await running.ctx.db.execute(
        sql`select name from pgboss.job where state <= 'active'`,
      );
      expect(rows).toEqual([]);
    }, PATIENCE);

  async function setClock(now: string | Date) {
    await anonymous.post('/local/clock', {now});
    await settle();
  }

  return {
    ...anonymous,
    get url() {
      return running.url;
    },
    get ctx() {
      return running.ctx;
    },
    settle,
    /** Also waits for all the work that falls due. */
    setClock,
    advance: (ms: number) => setClock(clock.after(ms)),
    signIn: (playerId: number | string, timeZone?: string) =>
      signInAt(url, playerId, timeZone),
    /** Signs in and imports. */
    async player(playerId: number, timeZone?: string) {
      const player = await signInAt(url, playerId, timeZone);
      await player.refresh();
      await settle();
      // Sign-in does not wait long for a profile, so the import may be what read it.
      return {...player, user: await player.get('/me')};
    },
    /** With `now`, the server was down until then. */
    async restart(now?: string) {
      await running.close();
      if (now) {
        clock.set(new Date(now));
      }
      running = await start();
    },
    async close() {
      await running.close();
      await database.drop();
    },
  };
}

/** A feature that keeps every event of one hook. */
export function recorder<Event>(hook: Hook<Event>) {
  const events: Event[] = [];
  return {
    name: 'recorder',
    events,
    hooks: [
      hook.subscribe(async (_ctx, _tx, event) => void events.push(event)),
    ],
  };
}
