import {withRecording, type Match, type MatchStudy} from '@gma/analysis';
import type {Recording} from '@gma/contract';
import {and, eq, type SQL} from 'drizzle-orm';
import type {Context} from '../../core/context';
import type {Db} from '../../core/database';
import {prepareStudies} from '../matches/study';
import {games} from '../matches/tables';
import {recordings} from './tables';

export const IS_OF_GAME = and(
  eq(recordings.userId, games.userId),
  eq(recordings.matchId, games.matchId),
);

export function isRecording(userId: string, matchId: number): SQL | undefined {
  return and(eq(recordings.userId, userId), eq(recordings.matchId, matchId));
}

export async function storedRecording(
  db: Db,
  userId: string,
  matchId: number,
): Promise<Recording | undefined> {
  const [row] = await db
    .select({data: recordings.data})
    .from(recordings)
    .where(isRecording(userId, matchId));
  return row?.data;
}

/** A match as one user saw it: with their own recording, and so for nobody else. */
export async function ownStudy(
  ctx: Context,
  db: Db,
  userId: string,
  {match, player}: {match: Match; player: number},
): Promise<MatchStudy> {
  const study = await prepareStudies(ctx, db, [match]);
  const recording = await storedRecording(db, userId, match.id);
  return withRecording(study(match), player, recording);
}
