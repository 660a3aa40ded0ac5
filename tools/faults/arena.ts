import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {clientOf, type Client} from '../client';
import {freePort, startPostgres} from '../postgres';
import {startBackend, type BackendProcess} from './backendProcess';
import {GAME_PATTERNS} from './gamePatterns';
import {writeGame, type Game} from './matchFiles';

export type DatabaseKind = 'embedded' | 'postgres';

/** A backend in a process of its own, on its own database, reading a folder of matches. */
export interface Arena extends Client {
  /** Returns its ID. */
  addGame(game: Game): number;
  /** Kills the backend without warning, and starts another. */
  crash(): Promise<void>;
  /** Starts a worker process beside it, and returns its address. */
  addWorker(): Promise<string>;
  /** Crashes PostgreSQL, and starts it again. */
  restartDatabase(): Promise<void>;
}

export async function withArena<Result>(
  settings: Record<string, string>,
  use: (arena: Arena) => Promise<Result>,
  database: DatabaseKind = 'postgres',
): Promise<Result> {
  const postgres = database === 'postgres' ? await startPostgres() : undefined;
  const matchesDir = mkdtempSync(join(tmpdir(), 'gma-matches-'));
  const dataDir = mkdtempSync(join(tmpdir(), 'gma-data-'));
  const port = await freePort();
  const env = {...settings, DATABASE_URL: postgres?.url};
  const options = {port, dataDir, matchesDir, env};
  const workers: BackendProcess[] = [];
  let backend: BackendProcess | undefined;

  async function startAnew(): Promise<void> {
    await backend?.kill();
    backend = await startBackend(options);
  }

  try {
    await startAnew();
    return await use({
      ...clientOf(`http://127.0.0.1:${port}`),
      addGame: game => writeGame(matchesDir, GAME_PATTERNS, game),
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
    postgres?.stop();
    for (const folder of [matchesDir, dataDir]) {
      rmSync(folder, {recursive: true, force: true});
    }
  }
}
