import {setMaxListeners} from 'node:events';
import {join, resolve} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import type {FastifyInstance} from 'fastify';
import {Bus} from './core/bus';
import {Clock} from './core/clock';
import {readConfig, SetupError, type Env} from './core/config';
import type {Context} from './core/context';
import {
  checkMigrationHistory,
  openDatabase,
  type Database,
} from './core/database';
import type {Feature} from './core/feature';
import {createApp} from './core/http/createApp';
import {mountRoutes} from './core/http/mountRoutes';
import {JobQueue} from './core/jobs';
import {
  chooseMatchSource,
  populationOf,
  type MatchSource,
} from './core/matchSource';
import {FEATURES} from './features';
import {findCaller} from './features/auth/sessions';
import {claimDatabase} from './features/import/claimDatabase';
import {spendingIn} from './features/import/spending';
import {operationsFeature} from './features/operations';

const CLOSE_GRACE_MS = 3000;

export interface ServerOptions {
  /** 0 takes any free port. */
  port: number;
  /** Without one, the process both answers requests and runs jobs. */
  role?: 'api' | 'worker';
  dataDir: string;
  matchesDir?: string;
  /** The app's web build. */
  webRoot?: string;
  /** Needed once this file is bundled, and no longer lies beside the migrations. */
  migrationsDir?: string;
  env: Env;
}

export interface RunningServer {
  url: string;
  ctx: Context;
  close(): Promise<void>;
}

/** Parts that a test or a benchmark brings itself. */
export interface StandIns {
  database?: Database;
  source?: MatchSource;
  clock?: Clock;
  pause?(ms: number, closing: AbortSignal): Promise<void>;
  features?: readonly Feature[];
}

export async function startServer(
  options: ServerOptions,
  standIns: StandIns = {},
): Promise<RunningServer> {
  const config = readConfig(options.env);
  if (options.role && !config.databaseUrl) {
    throw new SetupError(
      'Separate API and worker processes share their work through PostgreSQL. Set DATABASE_URL.',
    );
  }
  const {
    features = FEATURES,
    clock = new Clock(),
    pause = (ms, signal) => sleep(ms, undefined, {signal}),
  } = standIns;
  const population = populationOf(config, options.matchesDir);
  // Each kind of account has an embedded database of its own, so one setting can switch between them.
  const place = {
    dataDir: resolve(options.dataDir),
    subfolder: population === 'offline' ? '' : population,
  };
  const app = createApp(config);
  const {log} = app;
  const closing = new AbortController();
  // Every upstream call and pause listens to it.
  setMaxListeners(0, closing.signal);

  const closers: (() => unknown)[] = [];
  let closed: Promise<void> | undefined;
  const close = (): Promise<void> =>
    (closed ??= (async () => {
      closing.abort();
      for (const closer of closers.toReversed()) {
        await closer();
      }
    })());

  try {
    const database =
      standIns.database ?? (await openDatabase(config, place, log));
    closers.push(() => database.close());
    const base = {
      config,
      db: database.db,
      clock,
      log,
      closing: closing.signal,
      pause: (ms: number) => pause(ms, closing.signal),
      updateSpending: spendingIn(database.db),
    };
    const bus = new Bus(log);
    const jobs = new JobQueue(
      database,
      bus,
      log,
      features.flatMap(feature => feature.jobs ?? []),
      features.flatMap(feature => feature.sweeps ?? []),
    );
    const ctx: Context = {
      ...base,
      bus,
      source: standIns.source ?? chooseMatchSource(base, options.matchesDir),
      hooks: features.flatMap(feature => feature.hooks ?? []),
      jobs,
    };

    const started: Feature[] = [];
    closers.push(async () => {
      await jobs.stop();
      for (const feature of started.toReversed()) {
        await feature.stop?.(ctx);
      }
    });
    const {migrationsDir = join(import.meta.dirname, '../migrations')} =
      options;
    await database.exclusively(async () => {
      await checkMigrationHistory(database.db, migrationsDir);
      await database.migrate(migrationsDir);
      await claimDatabase(database.db, population);
      await jobs.install();
    });
    await bus.connect(database);
    for (const feature of features) {
      await feature.start?.(ctx);
      started.push(feature);
    }

    closers.push(() => closeApp(app));
    await mountRoutes(
      app,
      ctx,
      options.role === 'worker'
        ? {features: [operationsFeature], findCaller}
        : {features, findCaller, webRoot: options.webRoot, hasDocs: true},
    );
    const url = await listen(app, config.host, options.port);
    if (options.role !== 'api') {
      await jobs.startWorkers(ctx);
    }
    return {url, ctx, close};
  } catch (error) {
    await close();
    throw error;
  }
}

/** Returns the server's address. */
function listen(
  app: FastifyInstance,
  host: string,
  port: number,
): Promise<string> {
  return app.listen({host, port}).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'EADDRINUSE') {
      throw new SetupError(
        `Port ${port} is in use. Choose another with --port.`,
      );
    }
    throw error.syscall
      ? new SetupError(
          `Cannot listen on port ${port} of ${host} (${error.code}). Check --port and HOST.`,
        )
      : error;
  });
}

/** Requests in progress may finish, but a client that only holds a connection open cannot delay the end. */
async function closeApp(app: FastifyInstance): Promise<void> {
  const deadline = setTimeout(() => {
    app.server.closeAllConnections();
    app.websocketServer.clients.forEach(socket => socket.terminate());
  }, CLOSE_GRACE_MS);
  await app.close();
  clearTimeout(deadline);
}
