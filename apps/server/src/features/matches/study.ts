import {studyMatch, type Match, type MatchStudy} from '@gma/analysis';
import {inArray} from 'drizzle-orm';
import type {Context} from '../../core/context';
import type {Db} from '../../core/database';
import {users} from '../auth/tables';
import {currentBenchmarks} from './benchmarks';

export function accountsIn(match: Match): number[] {
  return match.players.flatMap(player => player.accountId ?? []);
}

/** Studies any of the given matches, with the brackets of the users in them: payloads often lack ranks. */
export async function prepareStudies(
  ctx: Context,
  db: Db,
  batch: Match[],
): Promise<(match: Match) => MatchStudy> {
  const known = await db
    .select({accountId: users.accountId, bracket: users.bracket})
    .from(users)
    .where(inArray(users.accountId, [...new Set(batch.flatMap(accountsIn))]));
  const knownBrackets = new Map(
    known.flatMap(({accountId, bracket}) =>
      bracket === null ? [] : [[accountId, bracket] as const],
    ),
  );
  const benchmarks = currentBenchmarks(ctx).tables;
  return match => studyMatch(match, {benchmarks, knownBrackets});
}
