import {once} from 'node:events';
import {mkdir, realpath, rm} from 'node:fs/promises';
import {connect, createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import pRetry from 'p-retry';
import lockfile from 'proper-lockfile';
import {SetupError} from '../config';
import {hashOf} from '../secrets';

const RENEWAL = {stale: 4000, update: 1000, realpath: false};
/** They outlast the lock that a killed process leaves behind. */
const RETRIES = {retries: 22, factor: 1, minTimeout: 250};

/** Keeps other processes out of a database's folder. Returns how to let them in. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const dataDir = dirname(folder);
  try {
    await mkdir(dataDir, {recursive: true});
    const beacon = beaconOf(await realpath(dataDir));
    const unlock = await pRetry(
      async () => {
        if (await answers(beacon)) {
          throw Object.assign(new Error('The holder lives'), {code: 'ELOCKED'});
        }
        return lockfile.lock(folder, RENEWAL);
      },
      {...RETRIES, shouldRetry: isHeld},
    );
    await rm(beacon, {force: true}).catch(() => {});
    // Where no socket can be made, the lock file still holds for a running server.
    const server = createServer(socket => socket.destroy())
      .on('error', () => {})
      .listen(beacon)
      .unref();
    return async () => {
      server.close();
      await unlock();
    };
  } catch (cause) {
    throw new SetupError(
      isHeld(cause)
        ? `Another server is using the data folder ${dataDir}. Stop it, or choose another folder with --data.`
        : `Cannot use the data folder ${dataDir}: ${(cause as Error).message}`,
      {cause},
    );
  }
}

function isHeld(error: unknown): boolean {
  return (error as NodeJS.ErrnoException).code === 'ELOCKED';
}

/** A server that is suspended, as by Ctrl-Z, stops renewing its lock. Its socket still takes connections. */
function beaconOf(dataDir: string): string {
  const name = `gma-${hashOf(dataDir).slice(0, 16)}.sock`;
  return join(process.platform === 'win32' ? '\\\\.\\pipe' : tmpdir(), name);
}

async function answers(beacon: string): Promise<boolean> {
  const socket = connect(beacon);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}
