import type {MatchPage, MatchRow} from '@gma/contract';
import unionBy from 'lodash/unionBy';

/** The newest games, without gaps, as far back as has been read. */
export interface MatchCache {
  matches: MatchRow[];
  /** Where to read on. After the last page it still points at that page, which a backfill can lengthen. */
  cursor: string | null;
  complete: boolean;
}

/** Puts a fresh first page on top, and keeps the older rows that follow on from it. */
export function withNewest(
  cache: MatchCache | undefined,
  {matches, nextCursor}: MatchPage,
): MatchCache {
  const lastId = matches.at(-1)?.id;
  const joint = cache?.matches.findIndex(match => match.id === lastId) ?? -1;
  if (!cache || nextCursor === null || joint < 0) {
    return {matches, cursor: nextCursor, complete: nextCursor === null};
  }
  return {
    matches: [...matches, ...cache.matches.slice(joint + 1)],
    cursor: cache.cursor ?? nextCursor,
    complete: false,
  };
}

export function withOlder(
  cache: MatchCache,
  {matches, nextCursor}: MatchPage,
): MatchCache {
  return {
    matches: unionBy(cache.matches, matches, 'id'),
    cursor: nextCursor ?? cache.cursor,
    complete: nextCursor === null,
  };
}
