import {RECORD_GAMES, type PastGame} from '@gma/analysis';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import type {Tx} from '../../core/database';
import {COUNTS, isBefore, NEWEST_FIRST} from '../matches/queries';
import {games} from '../matches/tables';

export interface GameKey {
  userId: string;
  matchId: number;
}

/** Selects the user's games that count, and that came before this one. */
export function countedBefore(
  {userId, matchId}: GameKey,
  startedAt: Date,
): SQL | undefined {
  return and(
    eq(games.userId, userId),
    COUNTS,
    isBefore(startedAt.toISOString(), matchId),
  );
}

/** The results of a user's games before one, for their record on a hero and against others. */
export async function pastGamesOf(
  tx: Tx,
  game: GameKey,
  startedAt: Date,
): Promise<PastGame[]> {
  const rows = await tx
    .select({
      heroId: games.hero,
      result: games.result,
      deaths: games.deaths,
      enemyHeroIds: sql<number[] | null>`${games.summary} -> 'enemyHeroIds'`,
    })
    .from(games)
    .where(countedBefore(game, startedAt))
    .orderBy(...NEWEST_FIRST)
    .limit(RECORD_GAMES);
  return rows.map(({heroId, result, deaths, enemyHeroIds}) => ({
    heroId,
    won: result === 'win',
    deaths,
    enemyHeroIds: enemyHeroIds ?? [],
  }));
}
