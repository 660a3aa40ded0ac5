import {Command} from 'commander';

export function companionCommand(): Command {
  return new Command('companion');
}
