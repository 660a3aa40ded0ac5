import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {onTestFinished} from 'vitest';
import type {ServerOptions} from '../../server';

const PROGRAM = `
  const {startServer} = await import(${JSON.stringify(new URL('../../server.ts', import.meta.url))});
  process.send((await startServer(JSON.parse(process.argv[1]))).url);`;

/** A server in a process of its own, so that a test can kill it. */
export async function serverProcess(options: ServerOptions) {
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
  async function kill() {
    child.kill('SIGKILL');
    await exited;
  }
  onTestFinished(kill);
  const [url] = await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('The server did not start'))),
  ]);
  return {url: url as string, kill, signal: name => child.kill(name)};
}
