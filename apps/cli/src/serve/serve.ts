import {statSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {startServer, type ServerOptions} from '@gma/server';
import {reportFailure, write} from '../terminal';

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

function isFolder(path: string): boolean {
  return statSync(path, {throwIfNoEntry: false})?.isDirectory() ?? false;
}
