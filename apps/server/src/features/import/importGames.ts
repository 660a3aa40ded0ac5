import {and, eq, inArray} from 'drizzle-orm';
import {SECOND_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import type {HistoryEntry, Urgency} from '../../core/matchSource';
import {games, matches} from '../matches/tables';
import {fetchGroup, type Attempt} from './fetchGroup';
import {noteOutage} from './noteOutage';
import {takeTimeline} from './replays';
import {holdsUpImport, noteMisses, setAsideAmong} from './setAside';
import {storeMatches, type Importer} from './storeMatches';
import {imports} from './tables';

/** Fetched at once. Few, so that imports take turns at a slow source. */
const GROUP_SIZE = 5;
const BATCH_SIZE = 25;
const LONGEST_UNSTORED_MS = SECOND_MS;

export interface ImportRun extends Importer {
  accountId: number;
  urgency: Urgency;
}

interface Taken {
  /** False if the source failed for any of it. */
  isComplete: boolean;
  /** The history lists games, but the source has delivered none of them. */
  isAllMissing: boolean;
  /** The games that the user lacked. */
  wanted: HistoryEntry[];
}

/** Stores what the user lacks of one history page, newest first. */
export async function importGames(
  ctx: Context,
  run: ImportRun,
  page: HistoryEntry[],
): Promise<Taken> {
  const {missing, nowParsed} = await lackedGames(ctx, run.userId, page);
  if (missing.length + nowParsed.length === 0) {
    return {isComplete: true, isAllMissing: false, wanted: []};
  }
  // Set-aside games have their own retries. A refresh hurries all that may still come.
  const left = (await setAsideAmong(ctx, run.userId, missing))
    .filter(row => !holdsUpImport(row))
    .filter(row => row.isUnusable || run.urgency !== 'waiting');
  const wanted = missing.filter(
    entry => !left.some(row => row.matchId === entry.matchId),
  );
  if (run.stage !== 'backfill' && wanted.length > 0) {
    await ctx.db
      .update(imports)
      .set({remaining: wanted.length, isPrivate: false, sourceDown: false})
      .where(eq(imports.userId, run.userId));
  }
  for (const entry of nowParsed) {
    const match = await ctx.source
      .match(entry, run.urgency)
      .catch(error => noteOutage(ctx, error));
    if (match?.timeline || match?.replayFault) {
      await takeTimeline(ctx, match);
    }
  }
  const triedAll = await takeGames(ctx, run, wanted);
  const aside = await setAsideAmong(ctx, run.userId, missing);
  return {
    isComplete: triedAll && !aside.some(holdsUpImport),
    isAllMissing:
      page.every(entry => aside.some(row => row.matchId === entry.matchId)) &&
      aside.some(row => !row.isUnusable),
    wanted,
  };
}

/** Fetches and stores games, and sets aside those that do not come. False if the source stopped it early. */
export async function takeGames(
  ctx: Context,
  run: ImportRun,
  entries: HistoryEntry[],
): Promise<boolean> {
  let batch: Attempt[] = [];
  let storeAt = performance.now() + LONGEST_UNSTORED_MS;
  for (let from = 0; from < entries.length; from += GROUP_SIZE) {
    const group = await fetchGroup(
      ctx,
      run,
      entries.slice(from, from + GROUP_SIZE),
    );
    batch.push(...group.filter(each => each.outcome !== 'deferred'));
    const mustStop =
      group.some(each => each.outcome === 'deferred') ||
      group.filter(each => each.outcome === 'failed').length === GROUP_SIZE;
    if (
      mustStop ||
      from + GROUP_SIZE >= entries.length ||
      batch.length >= BATCH_SIZE ||
      performance.now() > storeAt
    ) {
      await storeBatch(ctx, run, batch);
      batch = [];
      storeAt = performance.now() + LONGEST_UNSTORED_MS;
    }
    ctx.closing.throwIfAborted();
    if (mustStop) {
      return false;
    }
  }
  return true;
}

async function storeBatch(
  ctx: Context,
  run: ImportRun,
  batch: Attempt[],
): Promise<void> {
  const tried = batch.map(each => each.entry);
  await storeMatches(
    ctx,
    batch.flatMap(each => each.match ?? []),
    run,
  );
  const {missing} = await lackedGames(ctx, run.userId, tried);
  const misses = batch
    .filter(each => missing.includes(each.entry))
    .map(({entry, outcome}) => ({
      entry,
      hasFailed: outcome === 'failed',
      isUnusable: outcome === 'unusable',
    }));
  await noteMisses(ctx, run, tried, misses);
}

export async function lackedGames(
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
      return !row?.owner;
    }),
    nowParsed: unique.filter(({matchId, hasTimeline}) => {
      const row = stored.get(matchId);
      return hasTimeline && row?.isScored && !row.hasTimeline;
    }),
  };
}
