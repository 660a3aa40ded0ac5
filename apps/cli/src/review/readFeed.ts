import {open} from 'node:fs/promises';
import {at, heroName, Recorders, type Match} from '@gma/analysis';
import type {Recording} from '@gma/contract';
import {MatchFileError, parseJson} from '@gma/match-files';

/** The games in a file of the game's state posts, one JSON object a line. */
export async function readFeed(path: string): Promise<Recording[]> {
  const recorders = new Recorders();
  try {
    let badLine: number | null = null;
    let count = 0;
    for await (const line of (await open(path)).readLines()) {
      count++;
      if (line.trim() === '') {
        continue;
      }
      // Only the last line may be cut short, as it is when a logger is stopped.
      if (badLine !== null) {
        throw new Error(
          `line ${badLine} is not JSON. Give one post of the game's feed a line`,
        );
      }
      try {
        recorders.add(postIn(parseJson(line.trim())));
      } catch {
        badLine = count;
      }
    }
    if (recorders.recordings.length === 0) {
      throw new Error(
        "it has no post of the game's feed from a player in a match",
      );
    }
  } catch (cause) {
    throw new MatchFileError(path, cause);
  }
  return recorders.recordings;
}

/** Loggers often keep each post as the `body` beside its time. */
function postIn(line: unknown): unknown {
  return line instanceof Object && 'body' in line ? line.body : line;
}

export function recordingFor(
  recordings: Recording[],
  match: Match,
  player: number,
): Recording | undefined {
  return recordings.find(
    ({matchId, heroId}) =>
      matchId === match.id && heroId === at(match.players, player).heroId,
  );
}

export function sayUnusedFeed(path: string, recordings: Recording[]): string {
  const games = recordings.map(
    ({matchId, heroId}) => `${heroName(heroId)} in match ${matchId}`,
  );
  return `${path}: it was not used, as it is of another match or hero (${games.join(', ')})`;
}
