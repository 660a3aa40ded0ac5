import type {Match} from '@gma/analysis';
import {Hook} from '../../core/hooks';
import type {UserRow} from '../auth/tables';
import type {GameRow} from '../matches/tables';

/** Only `new` is news: a game that ended since the last check, or shortly before it. */
export type Arrival = 'first' | 'backfill' | 'late' | 'new';

export interface ImportedGame extends GameRow {
  arrival: Arrival;
  match: Match;
}

/** Once for each user and batch of up to 25 games, newest first. The user is locked. */
export const gamesImported = new Hook<{user: UserRow; games: ImportedGame[]}>();

/** A stored scoreboard got its timeline. `games` are the updated rows of its users, who are locked. */
export const timelineArrived = new Hook<{match: Match; games: GameRow[]}>();

/** A check, or a backfill, has stored all that it found. The user is locked. */
export const importFinished = new Hook<{
  user: UserRow;
  stage: 'first' | 'backfill' | 'poll';
}>();

/**
 * These players' new games are about to be stored. All users are locked in one call, so a feature
 * that will change others' records because of them adds those users to `alsoLock`.
 */
export const lockingForNewGames = new Hook<{
  playerIds: string[];
  alsoLock: Set<string>;
}>();
