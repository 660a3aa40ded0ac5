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
  /** Its process of the moment. */
  backend(): BackendProcess;
  /** Starts a worker process beside it, and returns its address. */
  addWorker(): Promise<string>;
  /** Crashes PostgreSQL, and starts it again. */
  restartDatabase(): Promise<void>;
}

export interface Site {
  /** Where the database is kept. */
  folder?: string;
  /** The address by which the backend reaches PostgreSQL. */
  route?(databaseUrl: string): Promise<string>;
  /** A command that runs the backend. */
  wrapper?: string[];
}

export const CAPPED_HEAP = ['env', 'NODE_OPTIONS=--max-old-space-size=512'];

export async function withArena<Result>(
  settings: Record<string, string>,
  use: (arena: Arena) => Promise<Result>,
  database: DatabaseKind = 'postgres',
  {folder = tmpdir(), route = async url => url, wrapper}: Site = {},
): Promise<Result> {
  const postgres =
    database === 'postgres' ? await startPostgres([], folder) : undefined;
  const matchesDir = mkdtempSync(join(tmpdir(), 'gma-matches-'));
  const dataDir = mkdtempSync(join(folder, 'gma-data-'));
  const port = await freePort();
  const env = {
    ...settings,
    DATABASE_URL: postgres && (await route(postgres.url)),
  };
  const options = {port, dataDir, matchesDir, env};
  const workers: BackendProcess[] = [];
  let backend: BackendProcess | undefined;

  async function startAnew(): Promise<void> {
    await backend?.kill();
    backend = await startBackend(options, wrapper);
  }

  try {
    await startAnew();
    return await use({
      ...clientOf(`http://127.0.0.1:${port}`),
      addGame: game => writeGame(matchesDir, GAME_PATTERNS, game),
      crash: startAnew,
      backend: () => backend as BackendProcess,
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
    for (const path of [matchesDir, dataDir]) {
      rmSync(path, {recursive: true, force: true});
    }
  }
}
