import {Command} from 'commander';
import type {AskOptions} from '../ask/askQuestions';
import {playerOptions} from './options';

export function askCommand(): Command {
  return playerOptions(new Command('ask'))
    .description('ask the coach about one match')
    .argument(
      '<FILE|ID|LINK>',
      'a .json or .json.gz match file, or a match ID or link to fetch from MATCH_DATA_URL',
    )
    .argument('<QUESTION...>', 'each in quotes; one may follow up on the last')
    .option('--json', 'print one line of JSON for each question')
    .action(async (path: string, questions: string[], options: AskOptions) => {
      const {askQuestions} = await import('../ask/askQuestions');
      await askQuestions(path, questions, options);
    });
}
