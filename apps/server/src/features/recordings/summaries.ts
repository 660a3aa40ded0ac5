import {summaryOf} from '@gma/analysis';
import {and, eq, inArray, type SQL} from 'drizzle-orm';
import type {Context, Subscription} from '../../core/context';
import type {Tx} from '../../core/database';
import {gamesImported, timelineArrived} from '../import/hooks';
import {gamesRestudied, matchRefetched} from '../matches/hooks';
import {isGame, NEWEST_FIRST} from '../matches/queries';
import {STORED_MATCH} from '../matches/storedMatch';
import {games, matches, type GameRow} from '../matches/tables';
import {IS_OF_GAME, ownStudy} from './queries';
import {recordings} from './tables';

/** The coach reads no further back. */
const MOST_GAMES = 100;

/** Rewrites the summaries of those of the games that their user recorded, and returns the new rows. The users are locked. */
export async function summariseRecorded(
  ctx: Context,
  tx: Tx,
  which: SQL | undefined,
): Promise<GameRow[]> {
  const found = await tx
    .select({userId: games.userId, player: games.player, match: STORED_MATCH})
    .from(games)
    .innerJoin(recordings, IS_OF_GAME)
    .innerJoin(matches, eq(matches.id, games.matchId))
    .where(which)
    .orderBy(...NEWEST_FIRST)
    .limit(MOST_GAMES);
  const rows: GameRow[] = [];
  for (const game of found) {
    const study = await ownStudy(ctx, tx, game.userId, game);
    rows.push(
      ...(await tx
        .update(games)
        .set({summary: summaryOf(study, game.player)})
        .where(isGame(game.userId, game.match.id))
        .returning()),
    );
  }
  return rows;
}

/** A game's row is first written from the study that all its players share. */
export const keepSummariesRecorded: Subscription[] = [
  gamesImported.subscribe(async (ctx, tx, {user, games: imported}) => {
    const matchIds = imported.map(game => game.matchId);
    await summariseRecorded(
      ctx,
      tx,
      and(eq(games.userId, user.id), inArray(games.matchId, matchIds)),
    );
  }),
  timelineArrived.subscribe(async (ctx, tx, {match}) => {
    await summariseRecorded(ctx, tx, eq(games.matchId, match.id));
  }),
  matchRefetched.subscribe(async (ctx, tx, {matchId}) => {
    await summariseRecorded(ctx, tx, eq(games.matchId, matchId));
  }),
  gamesRestudied.subscribe(async (ctx, tx, {user}) => {
    await summariseRecorded(ctx, tx, eq(games.userId, user.id));
  }),
];
