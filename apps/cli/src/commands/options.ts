import {InvalidArgumentError, Option, type Command} from 'commander';

const LAST_PORT = 65535;

/** Adds what `serve` and `worker` both take. */
export function backendOptions(command: Command, defaultPort: number): Command {
  return command
    .addOption(
      new Option('--port <N>', 'the port to listen on; 0 takes a free one')
        .env('PORT')
        // A blank setting counts as unset.
        .argParser(text => (text.trim() ? parsePort(text) : defaultPort))
        .default(defaultPort),
    )
    .option('--matches <DIR>', 'serve these match files, not the samples');
}

/** Adds the ways in which `review` and `ask` both name a player. */
export function playerOptions(command: Command): Command {
  return command
    .option('--slot <N>', 'by player_slot: 0-4 Radiant, 128-132 Dire')
    .option('--player <ID>', 'by Dota account ID, SteamID64 or profile link')
    .option('--hero <NAME>', 'by hero, such as "antimage" or "AM"');
}

export function parsePort(text: string): number {
  if (!/^\d+$/.test(text.trim()) || Number(text) > LAST_PORT) {
    throw new InvalidArgumentError(`Give a number from 0 to ${LAST_PORT}.`);
  }
  return Number(text);
}
