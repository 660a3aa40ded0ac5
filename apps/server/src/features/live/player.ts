import type {LivePlayer} from '@gma/analysis';
import {and, desc, eq, inArray} from 'drizzle-orm';
import type {Context} from '../../core/context';
import type {Caller} from '../../core/http';
import {games} from '../matches/tables';
import {heroRates} from '../meta';

const RECORD_GAMES = 200;

/** What draft advice knows of a player. */
export async function readPlayer(
  ctx: Context,
  {id, bracket}: Caller,
): Promise<LivePlayer> {
  const played = await ctx.db
    .select({
      heroId: games.hero,
      position: games.position,
      result: games.result,
    })
    .from(games)
    .where(and(eq(games.userId, id), inArray(games.kind, ['normal', 'turbo'])))
    .orderBy(desc(games.startedAt))
    .limit(RECORD_GAMES);
  return {
    games: played.map(({result, ...game}) => ({
      ...game,
      won: result === 'win',
    })),
    rates: await heroRates(ctx, bracket),
  };
}
