import {spawn} from 'node:child_process';
import {once} from 'node:events';
import type {ServerOptions} from '@gma/server';

const PROGRAM = `
  const {startServer} = await import('@gma/server');
  process.on('disconnect', () => process.exit());
  const {url, close} = await startServer(JSON.parse(process.argv[1]));
  process.on('SIGTERM', () => close().then(() => process.exit()));
  process.send({url, pid: process.pid});`;

export interface BackendProcess {
  url: string;
  pid: number;
  signal(name: NodeJS.Signals): void;
  /** By SIGTERM. Returns the exit code. */
  stop(): Promise<number | null>;
  /** Without warning. */
  kill(): Promise<void>;
}

/** A backend in a process of its own, which ends with this one at the latest. `wrapper` is a command that runs it. */
export async function startBackend(
  options: ServerOptions,
  wrapper: string[] = [],
): Promise<BackendProcess> {
  const [program = '', ...args] = [...wrapper, process.execPath];
  const child = spawn(
    program,
    [
      ...args,
      '--import',
      'tsx',
      '--input-type=module',
      '--eval',
      PROGRAM,
      JSON.stringify(options),
    ],
    {stdio: ['ignore', 'inherit', 'inherit', 'ipc']},
  );
  const exited = once(child, 'exit');
  const [{url, pid}] = await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('The backend did not start'))),
  ]);
  return {
    url,
    pid,
    signal: name => void process.kill(pid, name),
    async stop() {
      process.kill(pid, 'SIGTERM');
      return (await exited)[0];
    },
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
