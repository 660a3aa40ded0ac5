import {execFile, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {chownSync, existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

const run = promisify(execFile);
const INSTALLED = '/usr/lib/postgresql';

// Dying of a signal would skip the exit hook that stops a cluster. So would the `tsx` command,
// which kills a process that is slow to end: run these tools with `node --import tsx`.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit(1));
}

export interface Postgres {
  /** For `DATABASE_URL` or `TEST_DATABASE_URL`. */
  url: string;
  /** Ends it as a crash would, and starts it again on the same port and data. */
  restart(): Promise<void>;
  /** Also deletes its data. The end of this process does the same. */
  stop(): void;
}

/** A throw-away cluster of Debian's PostgreSQL, on a free loopback port. Settings are `name=value`. */
export async function startPostgres(
  settings: string[] = [],
  parentFolder = tmpdir(),
): Promise<Postgres> {
  const programs = newestPrograms();
  const folder = mkdtempSync(join(parentFolder, 'gma-postgres-'));
  const owner = await unprivilegedUser();
  if (owner) {
    chownSync(folder, owner.uid, owner.gid);
  }
  const asOwner = {...owner, cwd: folder};
  const call = (program: string, ...args: string[]): Promise<unknown> =>
    run(join(programs, program), ['--pgdata', folder, ...args], asOwner);

  const port = await freePort();
  const start = (): Promise<unknown> =>
    call(
      'pg_ctl',
      'start',
      `--log=${join(folder, 'log')}`,
      `--options=-h 127.0.0.1 -p ${port} -c unix_socket_directories= -c max_connections=200 ${settings.map(each => `-c ${each}`).join(' ')}`,
    );
  // Synchronous, so that it can run as this process exits: Ctrl-C does not reach the cluster.
  const halt = (): unknown =>
    spawnSync(
      join(programs, 'pg_ctl'),
      ['stop', '--pgdata', folder, '--mode=immediate'],
      asOwner,
    );
  function stop(): void {
    process.off('exit', stop);
    halt();
    rmSync(folder, {recursive: true, force: true});
  }
  process.on('exit', stop);

  await call(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async restart() {
      halt();
      await start();
    },
    stop,
  };
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function newestPrograms(): string {
  const programs = (existsSync(INSTALLED) ? readdirSync(INSTALLED) : [])
    .sort((a, b) => Number(b) - Number(a))
    .map(version => join(INSTALLED, version, 'bin'))
    .find(folder => existsSync(join(folder, 'initdb')));
  if (!programs) {
    throw new Error(
      `There is no PostgreSQL in ${INSTALLED}. Install it with: apt-get install postgresql`,
    );
  }
  return programs;
}

/** PostgreSQL refuses to run as root, so root uses the account that its package made. */
async function unprivilegedUser(): Promise<{uid: number; gid: number} | null> {
  if (process.getuid?.() !== 0) {
    return null;
  }
  const id = async (flag: string): Promise<number> =>
    Number((await run('id', [flag, 'postgres'])).stdout);
  return {uid: await id('-u'), gid: await id('-g')};
}
