import {and, eq, gte, lt, or, sql, type Column, type SQL} from 'drizzle-orm';
import {DAY_MS, HOUR_MS, SECOND_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {isDue, type Job} from '../../core/jobs';
import type {HistoryEntry, HistoryPage, Urgency} from '../../core/matchSource';
import {CallDeferredError, ShareSpentError} from '../../core/upstream';
import {users, type UserRow} from '../auth/tables';
import {lockUsers} from '../auth/userLocks';
import {readProfile} from '../auth/users';
import {backfill, RETRY_MS} from './backfill';
import {importFinished} from './hooks';
import {importGames} from './importGames';
import {noteOutage} from './noteOutage';
import {POLL_MS, pollPlan} from './pollPlan';
import {imports, type ImportRow} from './tables';

const PROFILE_LIFE_MS = DAY_MS;
/** A source learns a new player's rank a little after it is first asked. */
const RANK_DELAY_MS = HOUR_MS;
/** A check that holds up a poll for this long has lost its job, as when its process died on every try. */
const LOST_CHECK_MS = 6 * HOUR_MS;

type CheckUrgency = Exclude<Urgency, 'backfill'>;

/** Reads the newest page of a user's history. The whole page is compared, which catches late arrivals. */
export const checkHistory: Job<{userId: string; urgency: CheckUrgency}> = {
  name: 'import.look',
  // A first check at a slow source spends minutes waiting for its turn.
  concurrency: 16,
  key: ({userId}) => userId,
  async run(ctx, {userId, urgency}) {
    const [found] = await ctx.db
      .select()
      .from(imports)
      .innerJoin(users, eq(users.id, imports.userId))
      .where(eq(imports.userId, userId));
    if (!found || found.imports.checksDone >= found.imports.checksAsked) {
      return;
    }
    const {imports: state, users: user} = found;
    const outcome = await readNewest(ctx, user, state, urgency);

    await ctx.db.transaction(async tx => {
      const [locked] = await lockUsers(tx, [userId]);
      await tx
        .update(imports)
        .set({
          ...outcome,
          remaining: 0,
          checksDone: sql`greatest(${imports.checksDone}, ${state.checksAsked})`,
        })
        .where(eq(imports.userId, userId));
      if (locked && outcome.checkedAt) {
        const stage = state.checkedAt ? 'poll' : 'first';
        await importFinished.run(ctx, tx, {user: locked, stage});
      }
      if (locked && outcome.backfillCursor) {
        await ctx.jobs.enqueue(tx, backfill, [{userId}]);
      }
    });
  },
  async giveUp(ctx, {userId}) {
    await ctx.db
      .update(imports)
      // The source's failures are never thrown, so this is no outage of it.
      .set({
        nextPollAt: ctx.clock.after(RETRY_MS),
        remaining: 0,
        checksDone: imports.checksAsked,
      })
      .where(eq(imports.userId, userId));
  },
};

/** The same work in a queue of its own, so that no backlog of polls keeps a player waiting. */
export const pollHistory: typeof checkHistory = {
  ...checkHistory,
  name: 'import.poll',
  concurrency: 4,
};

/** Checks for a user's new games now. The first call starts their import, and with it their polls. */
export async function requestHistoryCheck(
  ctx: Context,
  tx: Tx,
  userId: string,
): Promise<void> {
  await tx
    .insert(imports)
    .values({userId, nextPollAt: nextPoll(ctx, userId, POLL_MS)})
    .onConflictDoUpdate({
      target: imports.userId,
      set: {checksAsked: sql`${imports.checksAsked} + 1`},
    });
  await ctx.jobs.enqueue(tx, checkHistory, [{userId, urgency: 'waiting'}], 1);
}

export async function startDuePolls(ctx: Context): Promise<void> {
  const {everyMs} = await pollPlan(ctx);
  // A check at a metered source can take minutes, and a poll beside it would pay for its games twice.
  const isFree =
    ctx.source.callsPerDay === undefined
      ? undefined
      : or(
          gte(imports.checksDone, imports.checksAsked),
          lt(imports.nextPollAt, ctx.clock.after(-LOST_CHECK_MS)),
        );
  await ctx.db.transaction(async tx => {
    const due = tx
      .select({userId: imports.userId})
      .from(imports)
      .where(and(isDue(imports.nextPollAt, ctx.clock, everyMs), isFree))
      .orderBy(imports.userId)
      .for('no key update');
    const started = await tx
      .update(imports)
      .set({
        checksAsked: sql`${imports.checksAsked} + 1`,
        nextPollAt: nextPoll(ctx, imports.userId, everyMs),
      })
      .where(sql`${imports.userId} in ${due}`)
      .returning({userId: imports.userId});
    await ctx.jobs.enqueue(
      tx,
      pollHistory,
      started.map(({userId}) => ({userId, urgency: 'poll' as const})),
    );
  });
}

/** Each user has a fixed moment in the interval, taken from their random ID, so polls never bunch. */
function nextPoll(
  {clock}: Context,
  userId: string | Column,
  everyMs: number,
): SQL {
  const now = clock.now().getTime();
  const moment = sql`('x' || right(${userId}::text, 12))::bit(48)::bigint`;
  return sql`to_timestamp((${now + everyMs}::bigint - (${now}::bigint + ${moment}) % ${everyMs}::bigint) / 1000.0)`;
}

async function refreshProfile(
  ctx: Context,
  user: UserRow,
  urgency: Urgency,
): Promise<void> {
  const ageOf = (date: Date | null): number =>
    Math.abs(ctx.clock.now().getTime() - Number(date));
  const awaitsRank =
    user.bracket === null &&
    ctx.source.bringsReplays &&
    ageOf(user.createdAt) < RANK_DELAY_MS;
  if (awaitsRank || ageOf(user.profileReadAt) > PROFILE_LIFE_MS) {
    const profile = await readProfile(ctx, user.accountId, urgency);
    if (profile.profileReadAt) {
      await ctx.db.update(users).set(profile).where(eq(users.id, user.id));
    }
  }
}

/** Returns what the check changes in the user's import. */
async function readNewest(
  ctx: Context,
  user: UserRow,
  state: ImportRow,
  urgency: Urgency,
): Promise<Partial<ImportRow>> {
  const {id: userId, accountId} = user;
  const checkedAt = ctx.clock.now();
  // Side by side, so that a silent source costs the player one wait.
  const [page] = await Promise.all([
    ctx.source.history(accountId, null, urgency).catch((error: Error) => {
      noteOutage(ctx, error);
      return error;
    }),
    refreshProfile(ctx, user, urgency),
  ]);
  if (page instanceof Error) {
    // A routine poll that found no room waits for its next turn. A player past their share is left to the polls.
    const canWait =
      page instanceof ShareSpentError ||
      (page instanceof CallDeferredError &&
        urgency === 'poll' &&
        state.checkedAt);
    return canWait ? {} : outage(ctx);
  }
  if (page === 'private') {
    return {isPrivate: true, sourceDown: false, checkedAt: null};
  }
  const stage = state.checkedAt ? 'poll' : 'first';
  const run = {userId, accountId, stage, urgency} as const;
  const {isComplete, isAllMissing, wanted} = await importGames(
    ctx,
    run,
    page.games,
  );
  if (!isComplete) {
    return {...outage(ctx), isPrivate: false};
  }
  // It must not read as an empty history. The games have their own retries, so the next poll is not hurried.
  if (isAllMissing) {
    return {sourceDown: true, isPrivate: false};
  }
  return {
    isPrivate: false,
    sourceDown: false,
    checkedAt,
    revision: page.revision ?? null,
    ...(mayLackOlderGames(state, page, wanted) && {
      backfillCursor: page.nextCursor,
      isBackfillResting: false,
      backfillAt: ctx.clock.after(RETRY_MS),
    }),
  };
}

function mayLackOlderGames(
  state: ImportRow,
  page: HistoryPage,
  wanted: HistoryEntry[],
): boolean {
  const oldest = page.games.at(-1);
  if (!page.nextCursor || !oldest) {
    return false;
  }
  const isRecent = ({startedAt}: HistoryEntry): boolean =>
    startedAt * SECOND_MS > Number(state.checkedAt) - DAY_MS;
  return (
    !state.checkedAt ||
    isRecent(oldest) ||
    // The source has learnt of old games, and perhaps of older ones too.
    !wanted.every(isRecent) ||
    (page.revision ?? null) !== state.revision
  );
}

function outage({clock}: Context): Partial<ImportRow> {
  return {sourceDown: true, nextPollAt: clock.after(RETRY_MS)};
}
