import {
  abilityById,
  at,
  itemById,
  shownPurchases,
  type Match,
} from '@gma/analysis';
import type {MatchDetail} from '@gma/contract';
import {and, eq, sql} from 'drizzle-orm';
import {perServer, type Context} from '../../core/context';
import {notFound} from '../../core/http';
import {reviews} from '../reviews/tables';
import {isGame, ROW_COLUMNS, toMatchRow} from '../matches/queries';
import {isReplayAwaited} from '../matches/replayLife';
import {STORED_MATCH} from '../matches/storedMatch';
import {games, matches} from '../matches/tables';

const detailQuery = perServer(({db}) =>
  db
    .select({
      row: ROW_COLUMNS,
      player: games.player,
      match: STORED_MATCH,
      ratings: matches.ratings,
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
  if (!found) {
    throw notFound('match');
  }
  const {row, player, match, ratings, review} = found;
  const own = at(match.players, player);
  return {
    ...toMatchRow(row),
    slot: own.slot,
    winner: match.winner,
    depth: match.timeline ? 'full' : 'scoreboard',
    replayExpected: isReplayAwaited(ctx, match),
    scoreboard: match.players.map((line, index) => {
      // The user's own line must agree with their list, even if it was studied on another day.
      const {position, imp} = (index !== player && ratings[index]) || row;
      return {...line, hero: line.heroId, position, imp};
    }),
    items: itemsOf(match, player),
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
