import {Command} from 'commander';
import type {ReviewOptions} from '../review/reviewFiles';
import {playerOptions} from './options';

export function reviewCommand(): Command {
  return playerOptions(new Command('review'))
    .description('review matches, from files or by their IDs or links')
    .argument(
      '<FILE|DIR|ID|LINK...>',
      '.json or .json.gz files, or folders of them; match IDs, or Dotabuff, OpenDota or STRATZ links, to fetch from MATCH_DATA_URL',
    )
    .option('--all', 'every player')
    .option(
      '--feed <FILE>',
      "the game's own state posts, one JSON object a line, for a recap of each death",
    )
    .option('--json', 'print one line of JSON for each review')
    .action(async (paths: string[], options: ReviewOptions) => {
      const {reviewFiles} = await import('../review/reviewFiles');
      await reviewFiles(paths, options);
    });
}
