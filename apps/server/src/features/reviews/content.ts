import {
  ANALYSIS_VERSION,
  reviewOf,
  summaryOf,
  type GameSummary,
  type Match,
} from '@gma/analysis';
import {ReviewContent} from '@gma/contract';
import {sayReview} from '@gma/wording';
import {eq} from 'drizzle-orm';
import {z} from 'zod';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {notFound} from '../../core/http';
import {matchRefetched} from '../matches/hooks';
import {isGame, NEWEST_FIRST} from '../matches/queries';
import {STORED_MATCH} from '../matches/storedMatch';
import {prepareStudies} from '../matches/study';
import {games, matches} from '../matches/tables';
import {ownStudy} from '../recordings/queries';
import {countedBefore, pastGamesOf, type GameKey} from './pastGames';
import {reviews, type ReviewRow} from './tables';

const EARLIER_GAMES = 4;
/** Compiled, since every read of a review checks it. */
const StoredContent = z.compile(ReviewContent);

/** Whether its text is from another analysis or an earlier copy of its match, or lacks what the contract now asks for. */
export function isOutdated({content, analysisVersion}: ReviewRow): boolean {
  return (
    content !== null &&
    (analysisVersion !== ANALYSIS_VERSION ||
      !z.validate(StoredContent, content))
  );
}

/** Rewrites an outdated review, at no cost in quota and with no notification. Its user is locked. */
export async function upToDate(
  ctx: Context,
  tx: Tx,
  review: ReviewRow,
): Promise<ReviewRow> {
  return isOutdated(review) ? storeContent(ctx, tx, review) : review;
}

export const outdateOnRefetch = matchRefetched.subscribe(
  async (_ctx, tx, {matchId}) => {
    await tx
      .update(reviews)
      .set({analysisVersion: null})
      .where(eq(reviews.matchId, matchId));
  },
);

/** Writes a review's content from today's study of its match, and stores it with any other changes. */
export async function storeContent(
  ctx: Context,
  tx: Tx,
  review: ReviewRow,
  changes: Partial<ReviewRow> = {},
): Promise<ReviewRow & {content: ReviewContent}> {
  const game = await storedGame(tx, review);
  const study = await ownStudy(ctx, tx, review.userId, game);
  const earlier = await summariesBefore(ctx, tx, review, game.startedAt);
  const past = await pastGamesOf(tx, review, game.startedAt);
  // What the app could not show must fail here, where it costs no quota.
  const content = ReviewContent.parse(
    sayReview(reviewOf(study, game.player, earlier, past)),
  );
  const written = {...changes, content, analysisVersion: ANALYSIS_VERSION};
  await tx.update(reviews).set(written).where(eq(reviews.id, review.id));
  return {...review, ...written};
}

async function storedGame(
  tx: Tx,
  {userId, matchId}: GameKey,
): Promise<{match: Match; player: number; startedAt: Date}> {
  const [game] = await tx
    .select({
      match: STORED_MATCH,
      player: games.player,
      startedAt: games.startedAt,
    })
    .from(games)
    .innerJoin(matches, eq(matches.id, games.matchId))
    .where(isGame(userId, matchId));
  if (!game) {
    throw notFound('match');
  }
  return game;
}

/** The games played just before one, newest first. */
async function summariesBefore(
  ctx: Context,
  tx: Tx,
  {userId, matchId}: GameKey,
  startedAt: Date,
): Promise<GameSummary[]> {
  const rows = await tx
    .select({
      matchId: games.matchId,
      summary: games.summary,
      version: games.analysisVersion,
    })
    .from(games)
    .where(countedBefore({userId, matchId}, startedAt))
    .orderBy(...NEWEST_FIRST)
    .limit(EARLIER_GAMES);
  // A review can be opened before the upgrade has reached its user's games.
  for (const row of rows.filter(({version}) => version < ANALYSIS_VERSION)) {
    const {match, player} = await storedGame(tx, {
      userId,
      matchId: row.matchId,
    });
    const study = await prepareStudies(ctx, tx, [match]);
    row.summary = summaryOf(study(match), player);
  }
  return rows.map(row => row.summary);
}
