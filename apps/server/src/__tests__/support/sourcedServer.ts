import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'drizzle-orm';
import {expect, onTestFinished, vi} from 'vitest';
import {Clock} from '../../core/clock';
import {startServer} from '../../server';
import {clientOf, PATIENCE, signInAt} from './client';
import {freshDatabase} from './databases';
import {TEST_NOW} from './testServer';
import {startUpstreams, type Sources} from './upstreams';

export const NOW = new Date(TEST_NOW);

/** A real server whose match source is the loopback stand-ins. Waiting for a budget or a retry moves its clock on. */
export async function sourcedServer(sources: Sources | 'none', env = {}) {
  const upstreams = await startUpstreams();
  const database = await freshDatabase();
  const clock = new Clock();
  clock.set(NOW);
  async function pause(ms: number, signal: AbortSignal) {
    const until = clock.after(ms);
    await sleep(Math.min(ms / 50, 30), undefined, {signal});
    clock.set(new Date(Math.max(+until, +clock.now())));
  }
  const start = (change = {}) =>
    startServer(
      {
        port: 0,
        dataDir: '',
        env: {
          LOG_LEVEL: 'error',
          HOST: '127.0.0.1',
          ...database.env,
          ...upstreams.env(sources),
          ...env,
          ...change,
        },
      },
      {clock, pause, database: database.open()},
    );
  let running = await start();
  onTestFinished(async () => {
    await running.close();
    upstreams.close();
    await database.drop();
  });
  const url = () => running.url;
  const settle = () =>
    vi.waitFor(
      async () => {
        const {rows} = await running.ctx.db.execute(
          sql`select name from pgboss.job where state <= 'active' and (name like 'import.%' or name = 'sweep')`,
        );
        expect(rows).toEqual([]);
      },
      {...PATIENCE, interval: 50},
    );

  // The first sweep must not meet what a test sets up.
  await settle();

  return {
    ...upstreams,
    ...clientOf(url),
    url,
    clock,
    ctx: () => running.ctx,
    settle,
    signIn: (playerId: number) => signInAt(url, playerId),
    async advance(ms: number) {
      clock.set(clock.after(ms));
      await running.ctx.jobs.sweep(running.ctx);
      await settle();
    },
    /** Signs in, and waits for the import to do all that it can now. */
    async player(playerId: number) {
      const player = await signInAt(url, playerId);
      await player.post('/import/refresh');
      await settle();
      return player;
    },
    async restart(change = {}) {
      await running.close();
      running = await start(change);
    },
  };
}
