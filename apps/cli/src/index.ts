#!/usr/bin/env node
import {Command} from 'commander';
import {description, version} from '../../../package.json';
import {askCommand} from './commands/ask';
import {companionCommand} from './commands/companion';
import {reviewCommand} from './commands/review';
import {serveCommand} from './commands/serve';
import {workerCommand} from './commands/worker';
import {reportFailure} from './terminal';

// The reader has left, as `head` does once it has enough.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    reportFailure(error);
  }
  process.exit();
});

// A command's file only declares it, and imports the code that does the work when it runs.
await new Command('gma')
  .description(description)
  .version(version)
  .addCommand(serveCommand(import.meta.dirname))
  .addCommand(workerCommand(import.meta.dirname))
  .addCommand(reviewCommand())
  .addCommand(askCommand())
  .addCommand(companionCommand())
  .parseAsync()
  .catch(reportFailure);
