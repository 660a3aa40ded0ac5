import {onTestFinished} from 'vitest';
import {startBackend} from '../../../../../tools/faults/backendProcess';
import type {ServerOptions} from '../../server';

/** A server in a process of its own, which is killed when the current test ends. */
export async function serverProcess(options: ServerOptions) {
  const server = await startBackend(options);
  onTestFinished(server.kill);
  return server;
}
