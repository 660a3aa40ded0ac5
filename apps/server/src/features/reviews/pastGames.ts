import {RECORD_GAMES, type PastGame} from '@gma/analysis';
import {and, eq, sql} from 'drizzle-orm';
import type {Tx} from '../../core/database';
import {COUNTS, isBefore, NEWEST_FIRST} from '../matches/queries';
import {games} from '../matches/tables';

/** The results of a user's games before one, for their record on a hero and against others. */
export async function pastGamesOf(
  tx: Tx,
  {userId, matchId}: {userId: string; matchId: number},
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
    .where(
      and(
        eq(games.userId, userId),
        COUNTS,
        isBefore(startedAt.toISOString(), matchId),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(RECORD_GAMES);
  return rows.map(({heroId, result, deaths, enemyHeroIds}) => ({
    heroId,
    won: result === 'win',
    deaths,
    enemyHeroIds: enemyHeroIds ?? [],
  }));
}
