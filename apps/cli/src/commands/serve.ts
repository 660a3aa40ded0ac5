import {Command, InvalidArgumentError, Option} from 'commander';
import type {ServeOptions} from '../serve/serve';

const DEFAULT_PORT = 3000;
const LAST_PORT = 65535;

/** `distDir` holds the built web app and the migrations. */
export function serveCommand(distDir: string): Command {
  return new Command('serve')
    .description('start the backend, which also serves the app')
    .addOption(
      new Option('--port <N>', 'the port to listen on; 0 takes a free one')
        .env('PORT')
        .argParser(parsePort)
        .default(DEFAULT_PORT),
    )
    .option('--data <DIR>', 'where the embedded database is kept', '.gma')
    .option('--matches <DIR>', 'serve these match files, not the samples')
    .action(async (options: ServeOptions) => {
      const {serve} = await import('../serve/serve');
      await serve(options, distDir);
    });
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text.trim()) || Number(text) > LAST_PORT) {
    throw new InvalidArgumentError(`Give a number from 0 to ${LAST_PORT}.`);
  }
  return Number(text);
}
