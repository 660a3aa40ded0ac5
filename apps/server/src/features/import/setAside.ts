import {and, eq, inArray} from 'drizzle-orm';
import {DAY_MS, MINUTE_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import type {HistoryEntry} from '../../core/matchSource';
import {lockUsers} from '../auth/userLocks';
import type {Importer} from './storeMatches';
import {setAsideGames} from './tables';

export const LONGEST_ASIDE_MS = 7 * DAY_MS;
/** The waits grow from a minute to a day. After this many tries, about ten days, they are a week. */
const DAILY_TRIES = 15;
/** A game that is still unusable after two days stays so. */
const UNUSABLE_TRIES = 7;
/** A failure that outlasts these is the game's own, and no longer holds up the import. */
const OUTAGE_TRIES = 3;

type AsideRow = typeof setAsideGames.$inferSelect;

/** A listed game that an attempt did not bring. */
export interface Miss {
  entry: HistoryEntry;
  hasFailed: boolean;
  isUnusable: boolean;
}

export function holdsUpImport(row: AsideRow): boolean {
  return row.hasFailed && row.tries < OUTAGE_TRIES;
}

export function setAsideAmong(
  {db}: Pick<Context, 'db'>,
  userId: string,
  entries: HistoryEntry[],
): Promise<AsideRow[]> {
  const ids = entries.map(entry => entry.matchId);
  return db
    .select()
    .from(setAsideGames)
    .where(
      and(
        eq(setAsideGames.userId, userId),
        inArray(setAsideGames.matchId, ids),
      ),
    );
}

/** Notes the misses among `tried`, to be tried again after growing waits, and forgets the rest. */
export async function noteMisses(
  ctx: Context,
  {userId, stage}: Importer,
  tried: HistoryEntry[],
  misses: Miss[],
): Promise<void> {
  await ctx.db.transaction(async tx => {
    const [user] = await lockUsers(tx, [userId]);
    const ids = tried.map(entry => entry.matchId);
    const before = await tx
      .delete(setAsideGames)
      .where(
        and(
          eq(setAsideGames.userId, userId),
          inArray(setAsideGames.matchId, ids),
        ),
      )
      .returning();
    const rows = misses.map(({entry, hasFailed, isUnusable}) => {
      const {matchId} = entry;
      const tries = before.find(row => row.matchId === matchId)?.tries ?? 0;
      const waitMs = Math.min(
        MINUTE_MS * 4 ** tries,
        tries < DAILY_TRIES ? DAY_MS : LONGEST_ASIDE_MS,
      );
      const isGivenUp = isUnusable && tries >= UNUSABLE_TRIES;
      const retryAt = isGivenUp ? null : ctx.clock.after(waitMs);
      return {
        userId,
        matchId,
        entry,
        stage,
        hasFailed,
        isUnusable,
        tries: tries + 1,
        retryAt,
      };
    });
    if (user && rows.length > 0) {
      await tx.insert(setAsideGames).values(rows);
    }
  });
}
