import {upgradeMatch, type Match} from '@gma/analysis';
import {sql} from 'drizzle-orm';
import {packMatch, unpackMatch} from './packing';
import {accountsIn} from './study';
import {matches} from './tables';

/** No packed match starts with this byte: a Brotli stream with a 64 KB window starts with an even one. */
const OPENING_BRACE = 0x7b;

/** Selects a row's match, in today's shape whichever release stored it. */
export const STORED_MATCH =
  sql`coalesce(${matches.packed}, convert_to(${matches.json}::text, 'UTF8'))`.mapWith(
    (bytes: Uint8Array): Match =>
      bytes[0] === OPENING_BRACE
        ? upgradeMatch(JSON.parse(new TextDecoder().decode(bytes)))
        : unpackMatch(bytes),
  );

/** The columns that hold a match, and those that must always agree with it. */
export function columnsOf(
  match: Match,
): Pick<
  typeof matches.$inferSelect,
  'packed' | 'json' | 'accountIds' | 'hasTimeline'
> {
  return {
    packed: packMatch(match),
    json: null,
    accountIds: accountsIn(match),
    hasTimeline: match.timeline !== null,
  };
}
