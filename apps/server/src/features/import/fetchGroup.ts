import {setImmediate as nextTurn} from 'node:timers/promises';
import {UnusableMatchError, type Match} from '@gma/analysis';
import {inArray} from 'drizzle-orm';
import {LRUCache} from 'lru-cache';
import {SECOND_MS} from '../../core/clock';
import {perServer, type Context} from '../../core/context';
import {
  chargedPlayer,
  type HistoryEntry,
  type MatchRequest,
  type Urgency,
} from '../../core/matchSource';
import {CallDeferredError} from '../../core/upstream';
import {STORED_MATCH} from '../matches/storedMatch';
import {accountsIn} from '../matches/study';
import {matches} from '../matches/tables';
import {noteOutage} from './noteOutage';

export interface Attempt {
  entry: HistoryEntry;
  outcome: 'answered' | 'unusable' | 'failed' | 'deferred';
  match?: Match;
}

/** Covers the moment between fetching a match and storing it, when a teammate's import wants it too. */
const recentFetches = perServer(
  ctx =>
    new LRUCache<number, Match, {request: MatchRequest; urgency: Urgency}>({
      max: 200,
      ttl: 5 * SECOND_MS,
      ignoreFetchAbort: true,
      fetchMethod: async (_id, _stale, {context}) =>
        (await ctx.source.match(context.request, context.urgency)) ?? undefined,
    }),
);

/** One player's matches, from the database where a teammate has brought them, else from the source. */
export async function fetchGroup(
  ctx: Context,
  {accountId, urgency}: {accountId: number; urgency: Urgency},
  entries: HistoryEntry[],
): Promise<Attempt[]> {
  const stored = await storedMatches(ctx, accountId, entries);
  const forAccount = chargedPlayer(accountId, urgency);
  async function attempt(entry: HistoryEntry): Promise<Attempt> {
    try {
      const match =
        stored.find(each => each.id === entry.matchId) ??
        (await recentFetches(ctx).fetch(entry.matchId, {
          context: {request: {...entry, forAccount}, urgency},
        }));
      return {
        entry,
        outcome: 'answered',
        match: match && naming(match, accountId, entry),
      };
    } catch (error) {
      if (error instanceof CallDeferredError || ctx.closing.aborted) {
        return {entry, outcome: 'deferred'};
      }
      if (error instanceof UnusableMatchError) {
        return {entry, outcome: 'unusable'};
      }
      noteOutage(ctx, error);
      return {entry, outcome: 'failed'};
    }
  }
  // A local source reads without waiting, so each attempt starts in its own turn of the event loop.
  let turn: Promise<void> = Promise.resolve();
  return Promise.all(
    entries.map(async entry => {
      turn = turn.then(() => nextTurn());
      await turn;
      return attempt(entry);
    }),
  );
}

/** The source's copy can date from when the player was private. Their history says where they sat. */
function naming(match: Match, accountId: number, {slot}: HistoryEntry): Match {
  if (accountsIn(match).includes(accountId)) {
    return match;
  }
  const players = match.players.map(player =>
    player.slot === slot && player.accountId === null
      ? {...player, accountId}
      : player,
  );
  return {...match, players};
}

/** A copy stored while this player was hidden cannot say who they were, so it is fetched again. */
async function storedMatches(
  {db}: Context,
  accountId: number,
  entries: HistoryEntry[],
): Promise<Match[]> {
  const rows = await db
    .select({data: STORED_MATCH})
    .from(matches)
    .where(
      inArray(
        matches.id,
        entries.map(entry => entry.matchId),
      ),
    );
  return rows
    .map(row => row.data)
    .filter(match => accountsIn(match).includes(accountId));
}
