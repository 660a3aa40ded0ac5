import {Command} from 'commander';
import type {ServeOptions} from '../serve/serve';
import {backendOptions} from './options';

const DEFAULT_PORT = 3000;

/** `distDir` holds the built web app and the migrations. */
export function serveCommand(distDir: string): Command {
  return backendOptions(new Command('serve'), DEFAULT_PORT)
    .description('start the backend, which also serves the app')
    .option('--data <DIR>', 'where the embedded database is kept', '.gma')
    .option('--no-jobs', 'leave background jobs to `gma worker`')
    .action(async ({jobs, ...options}: ServeOptions & {jobs: boolean}) => {
      const {serve} = await import('../serve/serve');
      await serve({...options, role: jobs ? undefined : 'api'}, distDir);
    });
}
