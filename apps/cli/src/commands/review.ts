import {Command} from 'commander';
import type {ReviewOptions} from '../review/reviewFiles';
import {playerOptions} from './options';

export function reviewCommand(): Command {
  return playerOptions(new Command('review'))
    .description('review matches saved from OpenDota or Steam')
    .argument('<FILE|DIR...>', '.json or .json.gz files, or folders of them')
    .option('--all', 'every player')
    .option('--json', 'print one line of JSON for each review')
    .action(async (paths: string[], options: ReviewOptions) => {
      const {reviewFiles} = await import('../review/reviewFiles');
      await reviewFiles(paths, options);
    });
}
