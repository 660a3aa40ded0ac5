import {statSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {startServer, type ServerOptions} from '@gma/server';
import {reportFailure, write} from '../terminal';

/** Under the 30 seconds after which a container is usually killed. */
const CLOSE_DEADLINE_SEC = 25;

export interface ServeOptions {
  port: number;
  data?: string;
  matches?: string;
  role?: ServerOptions['role'];
}

export async function serve(
  {port, data = '.', matches, role}: ServeOptions,
  distDir: string,
): Promise<void> {
  if (matches !== undefined && !isFolder(matches)) {
    throw new Error(`--matches ${matches}: there is no such folder`);
  }
  const webRoot = join(distDir, 'web');
  const stopRequested = stopSignal();
  void stopRequested.then(exitAtDeadline);
  try {
    const server = await startServer({
      port,
      role,
      dataDir: resolve(data),
      matchesDir: matches && resolve(matches),
      webRoot: isFolder(webRoot) ? webRoot : undefined,
      migrationsDir: join(distDir, 'migrations'),
      env: process.env,
    });
    write(
      `The ${role === 'worker' ? 'worker' : 'coach'} is ready at ${server.url}\n`,
    );
    await stopRequested;
    await server.close();
  } catch (error) {
    reportFailure(error);
  }
  // A failed start can leave timers behind.
  process.exit();
}

/** It keeps listening: under `npm start`, one Ctrl-C arrives twice, and the second must not cut the shutdown short. */
function stopSignal(): Promise<void> {
  return new Promise(stop => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, stop);
    }
  });
}

/** Nothing is lost by it: a running job goes back to the queue, as after a kill. */
function exitAtDeadline(): void {
  setTimeout(() => {
    reportFailure(
      new Error(
        `Gave up waiting for work in progress after ${CLOSE_DEADLINE_SEC} seconds`,
      ),
    );
    process.exit();
  }, CLOSE_DEADLINE_SEC * 1000);
}

function isFolder(path: string): boolean {
  return statSync(path, {throwIfNoEntry: false})?.isDirectory() ?? false;
}
