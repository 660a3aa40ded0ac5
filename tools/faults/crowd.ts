import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {ImportStatus, Session} from '@gma/contract';
import {freePort, startPostgres} from '../postgres';
import {startBackend, type BackendProcess} from './backendProcess';
import {GAME_PATTERNS} from './gamePatterns';
import {writeGame, type Game} from './matchFiles';

const CALLS_AT_ONCE = 20;
const PATIENCE_MS = 300_000;

export type DatabaseKind = 'embedded' | 'postgres';

/** Returns what went wrong. */
export type FaultRun = () => Promise<string[]>;

export interface Player {
  accountId: number;
  token: string;
  /** The one game that they start with. */
  matchId: number;
}

/** A backend in a process of its own, on its own database, reading a folder of matches. */
export interface Arena {
  url: string;
  /** Returns its ID. */
  addGame(game: Game): number;
  call(
    token: string,
    method: string,
    path: string,
    body?: object,
  ): Promise<unknown>;
  setClock(now: Date): Promise<unknown>;
  /** Kills the backend without warning, and starts another. */
  crash(): Promise<void>;
  /** Starts a worker process beside it, and returns its address. */
  addWorker(): Promise<string>;
  /** Crashes PostgreSQL, and starts it again. */
  restartDatabase(): Promise<void>;
}

export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export async function withArena<Result>(
  settings: Record<string, string>,
  use: (arena: Arena) => Promise<Result>,
  database: DatabaseKind = 'postgres',
): Promise<Result> {
  const postgres = database === 'postgres' ? await startPostgres() : undefined;
  const matchesDir = mkdtempSync(join(tmpdir(), 'gma-crowd-'));
  const dataDir = mkdtempSync(join(tmpdir(), 'gma-data-'));
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {...settings, DATABASE_URL: postgres?.url};
  const options = {port, dataDir, matchesDir, env};
  const workers: BackendProcess[] = [];
  let backend: BackendProcess | undefined;

  async function startAnew(): Promise<void> {
    await backend?.kill();
    backend = await startBackend(options);
  }

  const call: Arena['call'] = async (token, method, path, body) => {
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

  try {
    await startAnew();
    return await use({
      url,
      addGame: game => writeGame(matchesDir, GAME_PATTERNS, game),
      call,
      setClock: now => call('', 'POST', '/local/clock', {now}),
      crash: startAnew,
      async addWorker() {
        const worker = await startBackend({
          ...options,
          role: 'worker',
          port: 0,
        });
        workers.push(worker);
        return worker.url;
      },
      restartDatabase: async () => postgres?.restart(),
    });
  } finally {
    await Promise.all([backend, ...workers].map(each => each?.kill()));
    await postgres?.stop();
    for (const folder of [matchesDir, dataDir]) {
      rmSync(folder, {recursive: true, force: true});
    }
  }
}

/** Signs players in and imports their one game each, which ten of them share. */
export async function gather(
  arena: Arena,
  count: number,
  endedAt: Date,
): Promise<Player[]> {
  const accounts = Array.from({length: count}, (_, index) => 100_000 + index);
  const seats = groupsOf(accounts, 10).flatMap(accountIds => {
    const matchId = arena.addGame({accountIds, endedAt});
    return accountIds.map(accountId => ({accountId, matchId}));
  });
  return forAll(seats, async seat => {
    const {token} = Session.parse(
      await arena.call('', 'POST', '/session', {playerId: seat.accountId}),
    );
    await arena.call(token, 'POST', '/import/refresh');
    await until('a first import', async () => {
      const status = await arena.call(token, 'GET', '/import');
      return !ImportStatus.parse(status).running;
    });
    return {...seat, token};
  });
}

export function groupsOf<Item>(items: Item[], size: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / size)}, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** A few at a time. */
export async function forAll<Item, Result>(
  items: Item[],
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results = [];
  for (const some of groupsOf(items, CALLS_AT_ONCE)) {
    results.push(...(await Promise.all(some.map(work))));
  }
  return results;
}

export async function until(
  what: string,
  isDone: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await isDone())) {
    if (Date.now() > deadline) {
      throw new Error(`Gave up waiting for ${what}`);
    }
    await sleep(100);
  }
}
