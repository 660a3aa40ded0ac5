import {Command} from 'commander';
import type {ServeOptions} from '../serve/serve';
import {backendOptions} from './options';

const DEFAULT_PORT = 3001;

/** `distDir` holds the migrations. */
export function workerCommand(distDir: string): Command {
  return backendOptions(new Command('worker'), DEFAULT_PORT)
    .description(
      'run background jobs from the database in DATABASE_URL; its port serves health and metrics',
    )
    .action(async (options: ServeOptions) => {
      const {serve} = await import('../serve/serve');
      await serve({...options, role: 'worker'}, distDir);
    });
}
