import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Match} from '@gma/analysis';
import {and, eq, inArray} from 'drizzle-orm';
import {LRUCache} from 'lru-cache';
import {SECOND_MS} from '../../core/clock';
import {perServer, type Context} from '../../core/context';
import type {HistoryEntry, Urgency} from '../../core/matchSource';
import {accountsIn} from '../matches/study';
import {games, matches} from '../matches/tables';
import {takeTimeline} from './replays';
import {storeMatches, type Importer} from './storeMatches';
import {imports} from './tables';

const BATCH_SIZE = 25;

/** Covers the moment between fetching a match and storing it, when a teammate's import wants it too. */
const recentFetches = perServer(
  ctx =>
    new LRUCache<number, Match, {entry: HistoryEntry; urgency: Urgency}>({
      max: 200,
      ttl: 5 * SECOND_MS,
      ignoreFetchAbort: true,
      fetchMethod: async (_id, _stale, {context}) =>
        (await ctx.source.match(context.entry, context.urgency)) ?? undefined,
    }),
);

export interface ImportRun extends Importer {
  accountId: number;
  urgency: Urgency;
}

/** Stores what the user lacks of one history page, newest first. False if the source failed for any of it. */
export async function importGames(
  ctx: Context,
  run: ImportRun,
  page: HistoryEntry[],
): Promise<boolean> {
  const {missing, nowParsed} = await compareWithStored(ctx, run.userId, page);
  if (run.stage !== 'backfill' && missing.length > 0) {
    await ctx.db
      .update(imports)
      .set({remaining: missing.length, isPrivate: false, sourceDown: false})
      .where(eq(imports.userId, run.userId));
  }
  let complete = true;
  const noteOutage = (err: unknown): undefined => {
    ctx.log.warn({err}, 'The match source failed');
    complete = false;
  };

  for (const entry of nowParsed) {
    const match = await ctx.source.match(entry, run.urgency).catch(noteOutage);
    if (match?.timeline) {
      await takeTimeline(ctx, match);
    }
  }
  for (let from = 0; from < missing.length; from += BATCH_SIZE) {
    const entries = missing.slice(from, from + BATCH_SIZE);
    const stored = await storedMatches(ctx, run.accountId, entries);
    const fetches: Promise<Match | undefined>[] = [];
    for (const entry of entries) {
      if (!stored.some(match => match.id === entry.matchId)) {
        // A local source reads without waiting, so each gets its own turn of the event loop.
        await nextTurn();
        const context = {entry, urgency: run.urgency};
        fetches.push(
          recentFetches(ctx).fetch(entry.matchId, {context}).catch(noteOutage),
        );
      }
    }
    const fetched = await Promise.all(fetches);
    await storeMatches(
      ctx,
      [...stored, ...fetched.filter(match => match !== undefined)],
      run,
    );
    ctx.closing.throwIfAborted();
  }
  return complete;
}

async function compareWithStored(
  {db}: Context,
  userId: string,
  page: HistoryEntry[],
): Promise<{missing: HistoryEntry[]; nowParsed: HistoryEntry[]}> {
  const entries = new Map(page.map(entry => [entry.matchId, entry]));
  const rows = await db
    .select({
      id: matches.id,
      isScored: matches.isScored,
      hasTimeline: matches.hasTimeline,
      owner: games.userId,
    })
    .from(matches)
    .leftJoin(
      games,
      and(eq(games.userId, userId), eq(games.matchId, matches.id)),
    )
    .where(inArray(matches.id, [...entries.keys()]));
  const stored = new Map(rows.map(row => [row.id, row]));
  const unique = [...entries.values()];
  return {
    missing: unique.filter(({matchId}) => {
      const row = stored.get(matchId);
      return !row || (row.isScored && !row.owner);
    }),
    nowParsed: unique.filter(({matchId, hasTimeline}) => {
      const row = stored.get(matchId);
      return hasTimeline && row?.isScored && !row.hasTimeline;
    }),
  };
}

/** A copy stored while this player was hidden cannot say who they were, so it is fetched again. */
async function storedMatches(
  {db}: Context,
  accountId: number,
  entries: HistoryEntry[],
): Promise<Match[]> {
  const rows = await db
    .select({data: matches.data})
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
