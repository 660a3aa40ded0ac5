#!/usr/bin/env node
import {Command} from 'commander';
import {description, version} from '../../../package.json';
import {askCommand} from './commands/ask';
import {companionCommand} from './commands/companion';
import {reviewCommand} from './commands/review';
import {serveCommand} from './commands/serve';
import {workerCommand} from './commands/worker';
import {endOnOutputError, reportFailure, write} from './terminal';

process.stdout.on('error', endOnOutputError);

// A command's file only declares it, and imports the code that does the work when it runs.
const gma = new Command('gma')
  .description(description)
  .version(version)
  .addCommand(serveCommand(import.meta.dirname))
  .addCommand(workerCommand(import.meta.dirname))
  .addCommand(reviewCommand())
  .addCommand(askCommand())
  .addCommand(companionCommand());
for (const command of [gma, ...gma.commands]) {
  command.configureOutput({writeOut: write});
}
await gma.parseAsync().catch(reportFailure);
