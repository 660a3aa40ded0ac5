import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect} from '@playwright/test';
import {announcedUrl} from '../../tools/announcedUrl';

export const GMA = join(import.meta.dirname, '../../dist/gma.js');

export type Backend = Awaited<ReturnType<typeof startBackend>>;
export type Player = Awaited<ReturnType<Backend['player']>>;

/** The built `gma serve`, on a free port and an empty database. */
export async function startBackend(matchesDir?: string, env = {}) {
  const data = mkdtempSync(join(tmpdir(), 'gma-e2e-'));
  const server = spawn(
    process.execPath,
    [
      GMA,
      'serve',
      '--port',
      '0',
      '--data',
      data,
      ...(matchesDir ? ['--matches', matchesDir] : []),
    ],
    // No inherited settings: a developer's database or Steam key must never reach a test.
    {stdio: ['ignore', 'pipe', 'inherit'], env},
  );
  const exited = once(server, 'exit');
  const url = new URL(await announcedUrl(server.stdout)).origin;

  const caller =
    (token?: string) => async (method: string, path: string, body?: object) => {
      const response = await fetch(url + path, {
        method,
        headers: {
          ...(token && {authorization: `Bearer ${token}`}),
          ...(body && {'content-type': 'application/json'}),
        },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
      return text ? JSON.parse(text) : undefined;
    };

  return {
    url,
    setClock: (now: string | Date) => caller()('POST', '/local/clock', {now}),

    /** Signs a player in over HTTP, and imports their games. */
    async player(playerId: number) {
      const {token} = await caller()('POST', '/session', {playerId});
      const call = caller(token);
      const importGames = async () => {
        await call('POST', '/import/refresh');
        await expect
          .poll(() => call('GET', '/import'), {
            timeout: 60_000,
            intervals: [100],
          })
          .toMatchObject({running: false, backfilling: false});
      };
      await importGames();
      return {
        token,
        call,
        importGames,
        matches: async () => (await call('GET', '/matches?limit=200')).matches,
        setPlan: (plan: string) => call('POST', '/local/plan', {plan}),
        async review(matchId: number) {
          const {id} = await call('POST', '/reviews', {matchId});
          await expect
            .poll(() => call('GET', `/reviews/${id}`), {intervals: [100]})
            .toMatchObject({status: 'ready'});
          return call('GET', `/reviews/${id}`);
        },
      };
    },

    async stop() {
      server.kill();
      await exited;
      rmSync(data, {recursive: true, force: true});
    },
  };
}
