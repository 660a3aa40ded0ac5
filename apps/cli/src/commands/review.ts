import {Command} from 'commander';
import type {ReviewOptions} from '../review/reviewFiles';

export function reviewCommand(): Command {
  return new Command('review')
    .description('review matches saved from OpenDota or Steam')
    .argument('<FILE|DIR...>', '.json or .json.gz files, or folders of them')
    .option('--slot <N>', 'by player_slot: 0-4 Radiant, 128-132 Dire')
    .option('--player <ID>', 'by Dota account ID or SteamID64')
    .option('--hero <NAME>', 'by hero, such as "antimage" or "AM"')
    .option('--all', 'every player')
    .option('--json', 'print one line of JSON for each review')
    .action(async (paths: string[], options: ReviewOptions) => {
      const {reviewFiles} = await import('../review/reviewFiles');
      await reviewFiles(paths, options);
    });
}
