import {renameSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import type {SamplePayload} from '@gma/sample-matches';

const REPLAY_FIELD = /_t$|_log$|^objectives$|^teamfights$/;

let written = 0;

export interface Game {
  /** Up to ten. The first five are on Radiant. */
  accountIds: number[];
  endedAt: Date;
  awaitsReplay?: boolean;
}

/** Puts a copy of a game, played by the given players, into a folder of match files. Returns its ID. */
export function writeGame(
  folder: string,
  patterns: SamplePayload[],
  {accountIds, endedAt, awaitsReplay}: Game,
): number {
  const pattern = patterns[written % patterns.length];
  if (!pattern) {
    throw new Error('There is no game to copy');
  }
  const matchId = 8_000_000_000 + ++written;
  const payload = {
    ...pattern,
    match_id: matchId,
    start_time:
      Math.floor(endedAt.getTime() / 1000) - Number(pattern.duration) - 1,
    players: pattern.players.map((player, seat) => ({
      ...player,
      account_id: accountIds[seat] ?? null,
      personaname: accountIds[seat] ? `Player ${accountIds[seat]}` : null,
    })),
  };
  // A running server must never find half a file.
  const path = join(folder, String(matchId));
  writeFileSync(
    `${path}.part`,
    JSON.stringify(payload, (field, value: unknown) =>
      awaitsReplay && REPLAY_FIELD.test(field) ? undefined : value,
    ),
  );
  renameSync(`${path}.part`, `${path}.json`);
  return matchId;
}
