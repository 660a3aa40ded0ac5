import {followGame, isAnotherGame, type FollowedGame} from '@gma/analysis';
import type {FeedDigest} from '@gma/contract';
import {and, eq} from 'drizzle-orm';
import {SECOND_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import {currentFocusKind} from '../coach/focusQueries';
import {awaitMatch} from './awaitedMatches';
import {announcePost} from './news';
import {NO_CHOICES, pulseOf} from './sessions';
import {liveSessions, type LiveSessionRow} from './tables';

/** Most posts move only the clock and gold. Those travel on the bus, and are stored this often. */
const STORE_EVERY_MS = 5 * SECOND_MS;
/** The timers follow the stored clock, so a jump cannot wait. */
const CLOCK_JUMP_SEC = 10;

export async function takeDigest(
  ctx: Context,
  session: LiveSessionRow,
  {game: digest}: FeedDigest,
): Promise<void> {
  const {userId} = session;
  const change = digest
    ? await changeInGame(ctx, session, digest)
    : {state: session.state === 'ended' ? session.state : ('waiting' as const)};
  const next = {...session, ...change};
  const now = ctx.clock.now();
  const hasChanged =
    Math.abs(Number(now) - Number(session.lastEventAt)) >= STORE_EVERY_MS ||
    Math.abs((next.game?.clockSec ?? 0) - (session.game?.clockSec ?? 0)) >=
      CLOCK_JUMP_SEC ||
    lastingStateOf(next) !== lastingStateOf(session);

  // Leaving for the menu counts too: many players do, as the Ancient falls.
  const isOver =
    (next.state !== session.state || next.gameNumber !== session.gameNumber) &&
    (next.state === 'ended' ||
      (next.state === 'waiting' && session.state === 'in_game'));
  if (isOver && next.game?.matchId) {
    await awaitMatch(ctx, userId, next.game.matchId);
  }
  if (hasChanged) {
    await ctx.db
      .update(liveSessions)
      .set({...change, lastEventAt: now})
      .where(
        and(
          eq(liveSessions.id, session.id),
          eq(liveSessions.tokenHash, session.tokenHash ?? ''),
        ),
      );
  }
  await announcePost(ctx)({
    userId,
    hasChanged,
    beat: {pulse: digest && pulseOf(digest)},
  });
}

async function changeInGame(
  ctx: Context,
  {userId, game: before, gameNumber}: LiveSessionRow,
  digest: NonNullable<FeedDigest['game']>,
): Promise<Partial<LiveSessionRow>> {
  if (before && !isAnotherGame(before, digest)) {
    const game = followGame(before, digest, before.focusKind);
    return {game, state: game.phase};
  }
  return {
    game: followGame(null, digest, await currentFocusKind(ctx.db, userId)),
    state: digest.phase,
    gameNumber: gameNumber + 1,
    choices: NO_CHOICES,
  };
}

/** All of a session that the phone or a later post depends on, without the figures that change every second. */
function lastingStateOf({state, gameNumber, game}: LiveSessionRow): string {
  const everChanging: Partial<FollowedGame> = {
    clockSec: 0,
    gold: 0,
    lastHits: 0,
    healthPercent: 0,
    buybackCost: 0,
  };
  return JSON.stringify([state, gameNumber, {...game, ...everChanging}]);
}
