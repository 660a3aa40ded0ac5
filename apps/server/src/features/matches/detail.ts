import {abilityById, itemById, shownPurchases, type Match} from '@gma/analysis';
import type {MatchDetail} from '@gma/contract';
import {and, eq, sql} from 'drizzle-orm';
import {perServer, type Context} from '../../core/context';
import {notFound} from '../../core/http';
import {reviews} from '../reviews/tables';
import {isGame, ROW_COLUMNS, toMatchRow} from './queries';
import {isReplayExpected} from './replayLife';
import {games, matches} from './tables';

const detailQuery = perServer(({db}) =>
  db
    .select({
      row: ROW_COLUMNS,
      player: games.player,
      stored: matches,
      review: {id: reviews.id, status: reviews.status},
    })
    .from(games)
    .innerJoin(matches, eq(matches.id, games.matchId))
    .leftJoin(
      reviews,
      and(eq(reviews.userId, games.userId), eq(reviews.matchId, games.matchId)),
    )
    .where(isGame(sql.placeholder('userId'), sql.placeholder('matchId')))
    .prepare('match_detail'),
);

export async function matchDetail(
  ctx: Context,
  userId: string,
  matchId: number,
): Promise<MatchDetail> {
  const [found] = await detailQuery(ctx).execute({userId, matchId});
  const own = found?.stored.data.players[found.player];
  const winner = found?.stored.data.winner;
  if (!found || !own || !winner) {
    throw notFound('match');
  }
  const {row, player, stored, review} = found;
  return {
    ...toMatchRow(row),
    slot: own.slot,
    winner,
    depth: stored.hasTimeline ? 'full' : 'scoreboard',
    replayExpected: isReplayExpected(ctx, stored),
    scoreboard: stored.data.players.map((line, index) => {
      // The user's own line must agree with their list, even if it was studied on another day.
      const {position, imp} =
        (index !== player && stored.ratings[index]) || row;
      return {...line, hero: line.heroId, position, imp};
    }),
    items: itemsOf(stored.data, player),
    skills: own.skills,
    abilities: [...new Set(own.skills)].map(abilityById),
    review,
  };
}

function itemsOf(match: Match, player: number): MatchDetail['items'] {
  return shownPurchases(match, player).flatMap(({itemId, timeSec}) => {
    const item = itemById(itemId);
    return item
      ? [{itemId, timeSec, name: item.name, imageUrl: item.imageUrl}]
      : [];
  });
}
