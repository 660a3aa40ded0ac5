import {joinParts, withinLimits} from '@gma/analysis';
import {
  RECORDING_LIMIT_BYTES,
  RECORDING_LIMITS,
  type Recording,
} from '@gma/contract';
import {and, desc, eq, inArray, isNull} from 'drizzle-orm';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {lockCaller} from '../auth/userLocks';
import {gameRecorded} from '../matches/hooks';
import {isGame} from '../matches/queries';
import {games} from '../matches/tables';
import {IS_OF_GAME, storedRecording} from './queries';
import {summariseRecorded} from './summaries';
import {recordings} from './tables';

/** Some matches never come, such as a private lobby's. */
const MOST_WITHOUT_MATCH = 20;

export function receiveRecording(
  ctx: Context,
  userId: string,
  part: Recording,
): Promise<void> {
  return ctx.db.transaction(async tx => {
    const user = await lockCaller(tx, userId);
    const [known] = await tx
      .select({heroId: games.hero})
      .from(games)
      .where(isGame(userId, part.matchId));
    // Somebody else has played on the paired computer.
    if (known && known.heroId !== part.heroId) {
      return;
    }
    await storeRecording(ctx, tx, userId, part);
    const changed = await summariseRecorded(
      ctx,
      tx,
      isGame(userId, part.matchId),
    );
    for (const game of changed) {
      await gameRecorded.run(ctx, tx, {user, game});
    }
    await dropUnmatched(tx, userId);
  });
}

export async function storeRecording(
  ctx: Context,
  tx: Tx,
  userId: string,
  part: Recording,
): Promise<void> {
  const {matchId} = part;
  const earlier = await storedRecording(tx, userId, matchId);
  const data = withinLimits(
    joinParts(earlier?.heroId === part.heroId ? earlier : part, part),
    {...RECORDING_LIMITS, bytes: RECORDING_LIMIT_BYTES},
  );
  if (data) {
    const set = {data, receivedAt: ctx.clock.now()};
    await tx
      .insert(recordings)
      .values({userId, matchId, ...set})
      .onConflictDoUpdate({
        target: [recordings.userId, recordings.matchId],
        set,
      });
  }
}

async function dropUnmatched(tx: Tx, userId: string): Promise<void> {
  const isOwn = eq(recordings.userId, userId);
  const oldest = tx
    .select({matchId: recordings.matchId})
    .from(recordings)
    .leftJoin(games, IS_OF_GAME)
    .where(and(isOwn, isNull(games.matchId)))
    .orderBy(desc(recordings.receivedAt), desc(recordings.matchId))
    .offset(MOST_WITHOUT_MATCH);
  await tx
    .delete(recordings)
    .where(and(isOwn, inArray(recordings.matchId, oldest)));
}
