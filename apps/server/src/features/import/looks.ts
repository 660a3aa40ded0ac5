import {eq, sql, type Column, type SQL} from 'drizzle-orm';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {isDue, type Job} from '../../core/jobs';
import type {HistoryPage, Urgency} from '../../core/matchSource';
import {users, type UserRow} from '../auth/tables';
import {lockUsers, readProfile} from '../auth/users';
import {backfill, RETRY_MS} from './backfill';
import {importFinished} from './hooks';
import {importGames} from './importGames';
import {imports, type ImportRow} from './tables';

const POLL_MS = 10 * MINUTE_MS;
const PROFILE_LIFE_MS = DAY_MS;

type LookUrgency = Exclude<Urgency, 'backfill'>;

/** Reads the newest page of a user's history. The whole page is compared, which catches late arrivals. */
export const look: Job<{userId: string; urgency: LookUrgency}> = {
  name: 'import.look',
  concurrency: 4,
  key: ({userId, urgency}) => `${userId}/${urgency}`,
  async run(ctx, {userId, urgency}) {
    const [found] = await ctx.db
      .select()
      .from(imports)
      .innerJoin(users, eq(users.id, imports.userId))
      .where(eq(imports.userId, userId));
    if (!found || found.imports.looksDone >= found.imports.looksAsked) {
      return;
    }
    const {imports: state, users: user} = found;
    await refreshProfile(ctx, user, urgency);
    const outcome = await readNewest(ctx, user, state, urgency);

    await ctx.db.transaction(async tx => {
      const [locked] = await lockUsers(tx, [userId]);
      await tx
        .update(imports)
        .set({
          ...outcome,
          remaining: 0,
          looksDone: sql`greatest(${imports.looksDone}, ${state.looksAsked})`,
        })
        .where(eq(imports.userId, userId));
      if (locked && outcome.lookedAt) {
        const stage = state.lookedAt ? 'poll' : 'first';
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
      .set({...outage(ctx), remaining: 0, looksDone: imports.looksAsked})
      .where(eq(imports.userId, userId));
  },
};

/** Looks for a user's new games now. The first call starts their import, and with it their polls. */
export async function requestLook(
  ctx: Context,
  tx: Tx,
  userId: string,
): Promise<void> {
  await tx
    .insert(imports)
    .values({userId, nextLookAt: nextPoll(ctx, userId)})
    .onConflictDoUpdate({
      target: imports.userId,
      set: {looksAsked: sql`${imports.looksAsked} + 1`},
    });
  await ctx.jobs.enqueue(tx, look, [{userId, urgency: 'waiting'}], 1);
}

export async function startDuePolls(ctx: Context): Promise<void> {
  await ctx.db.transaction(async tx => {
    const due = tx
      .select({userId: imports.userId})
      .from(imports)
      .where(isDue(imports.nextLookAt, ctx.clock, POLL_MS))
      .orderBy(imports.userId)
      .for('no key update');
    const started = await tx
      .update(imports)
      .set({
        looksAsked: sql`${imports.looksAsked} + 1`,
        nextLookAt: nextPoll(ctx, imports.userId),
      })
      .where(sql`${imports.userId} in ${due}`)
      .returning({userId: imports.userId});
    await ctx.jobs.enqueue(
      tx,
      look,
      started.map(({userId}) => ({userId, urgency: 'poll' as const})),
    );
  });
}

/** Each user has a fixed moment in the ten minutes, taken from their random ID, so polls never bunch. */
function nextPoll({clock}: Context, userId: string | Column): SQL {
  const now = clock.now().getTime();
  const moment = sql`('x' || left(${userId}::text, 7))::bit(28)::bigint`;
  return sql`to_timestamp((${now + POLL_MS}::bigint - (${now}::bigint + ${moment}) % ${POLL_MS}) / 1000.0)`;
}

async function refreshProfile(
  ctx: Context,
  user: UserRow,
  urgency: Urgency,
): Promise<void> {
  const ageMs = ctx.clock.now().getTime() - Number(user.profileReadAt);
  if (Math.abs(ageMs) > PROFILE_LIFE_MS) {
    const profile = await readProfile(ctx, user.accountId, urgency);
    if (profile.profileReadAt) {
      await ctx.db.update(users).set(profile).where(eq(users.id, user.id));
    }
  }
}

/** Returns what the look changes in the user's import. */
async function readNewest(
  ctx: Context,
  {id: userId, accountId}: UserRow,
  state: ImportRow,
  urgency: Urgency,
): Promise<Partial<ImportRow>> {
  const lookedAt = ctx.clock.now();
  const page = await ctx.source.history(accountId, null, urgency).catch(err => {
    ctx.closing.throwIfAborted();
    ctx.log.warn({err}, 'The match source failed');
    return null;
  });
  if (page === null) {
    return outage(ctx);
  }
  if (page === 'private') {
    return {isPrivate: true, sourceDown: false, lookedAt: null};
  }
  const stage = state.lookedAt ? 'poll' : 'first';
  const run = {userId, accountId, stage, urgency} as const;
  if (!(await importGames(ctx, run, page.games))) {
    return {...outage(ctx), isPrivate: false};
  }
  return {
    isPrivate: false,
    sourceDown: false,
    lookedAt,
    revision: page.revision ?? null,
    ...(mayLackOlderGames(state, page) && {
      backfillCursor: page.nextCursor,
      backfillAt: ctx.clock.after(RETRY_MS),
    }),
  };
}

function mayLackOlderGames(state: ImportRow, page: HistoryPage): boolean {
  const oldest = page.games.at(-1);
  if (!page.nextCursor || !oldest) {
    return false;
  }
  return (
    !state.lookedAt ||
    oldest.startedAt * SECOND_MS > state.lookedAt.getTime() - DAY_MS ||
    (page.revision ?? null) !== state.revision
  );
}

function outage({clock}: Context): Partial<ImportRow> {
  return {sourceDown: true, nextLookAt: clock.after(RETRY_MS)};
}
