import type {CompanionOptions} from '@gma/companion';
import {Command, Option} from 'commander';
import {print, printable, write} from '../terminal';
import {parsePort} from './options';

export function companionCommand(): Command {
  return new Command('companion')
    .description(
      "relay Dota 2's own game feed to Live, and record your deaths for the review",
    )
    .option(
      '--server <URL>',
      'the backend (default: the last one paired with, or http://127.0.0.1:3000)',
    )
    .option('--game-dir <DIR>', "Dota 2's folder, if it is not found")
    .option(
      '--port <N>',
      'the local port that the game posts to (default: the last one used, or 3570)',
      parsePort,
    )
    .addOption(
      new Option('--config-dir <DIR>', 'where the pairing is kept').env(
        'GMA_CONFIG_DIR',
      ),
    )
    .option('--demo', 'play and review a simulated game, without Dota')
    .action(async (options: CompanionOptions) => {
      const {runCompanion} = await import('@gma/companion');
      const demo = await runCompanion(options, line =>
        write(`${printable(line)}\n`),
      );
      const {demoReview} = await import('../review/demoReview');
      await print(demoReview(demo));
    });
}
