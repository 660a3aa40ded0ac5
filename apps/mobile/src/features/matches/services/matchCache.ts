import type {MatchPage} from '@gma/contract';
import unionBy from 'lodash/unionBy';
import type {MatchCache} from '@core/storage/keptQueries';

/** Puts a fresh first page on top, and keeps the older rows that follow on from it. */
export function withNewest(
  cache: MatchCache | undefined,
  {matches, nextCursor}: MatchPage,
): MatchCache {
  const lastId = matches.at(-1)?.id;
  const joint = cache?.matches.findIndex(match => match.id === lastId) ?? -1;
  if (!cache?.cursor || nextCursor === null || joint < 0) {
    return {matches, cursor: nextCursor, complete: nextCursor === null};
  }
  return {
    matches: [...matches, ...cache.matches.slice(joint + 1)],
    cursor: cache.cursor,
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
