import {spawn} from 'node:child_process';
import {once} from 'node:events';
import type {ServerOptions} from '@gma/server';

const PROGRAM = `
  const {startServer} = await import('@gma/server');
  process.on('disconnect', () => process.exit());
  process.send((await startServer(JSON.parse(process.argv[1]))).url);`;

export interface BackendProcess {
  url: string;
  signal(name: NodeJS.Signals): void;
  /** Without warning. */
  kill(): Promise<void>;
}

/** A backend in a process of its own, which ends with this one at the latest. */
export async function startBackend(
  options: ServerOptions,
): Promise<BackendProcess> {
  const child = spawn(
    process.execPath,
    [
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
  const [url] = await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('The backend did not start'))),
  ]);
  return {
    url,
    signal: name => void child.kill(name),
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
