import type {DataStatus} from '@gma/contract';
import {
  eq,
  isNull,
  notBetween,
  or,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import {z} from 'zod';
import {MINUTE_MS} from '../../core/clock';
import {perServer, type Context} from '../../core/context';
import type {Job} from '../../core/jobs';
import {
  matchDataServer,
  UpstreamError,
  type Upstream,
} from '../../core/upstream';
import {cachedReplies} from './tables';

const RETRY_MS = 10 * MINUTE_MS;

type CachedReply = typeof cachedReplies.$inferSelect;

interface CachePlan<Data> {
  name: string;
  everyMs: number;
  /** Throws on a bad reply, so that the last good one stays. */
  fetch(upstream: Upstream, ctx: Context): Promise<Data>;
  /** For local mode without a match-data server. */
  sample(now: Date): Data;
}

/** Each process keeps the replies that it has decoded, and only asks whether a newer one is stored. */
const storedReplies = perServer(({db}) => {
  const isNamed = eq(cachedReplies.name, sql.placeholder('name'));
  const timeQuery = db
    .select({fetchedAt: cachedReplies.fetchedAt})
    .from(cachedReplies)
    .where(isNamed)
    .prepare('cached_reply_time');
  const kept = new Map<string, CachedReply | undefined>();
  return async (name: string): Promise<CachedReply | undefined> => {
    const [latest] = await timeQuery.execute({name});
    if (latest?.fetchedAt?.getTime() !== kept.get(name)?.fetchedAt?.getTime()) {
      const [row] = await db
        .select()
        .from(cachedReplies)
        .where(isNamed)
        .execute({name});
      kept.set(name, row);
    }
    return kept.get(name);
  };
});

/** Something from the match-data server that a job fetches and stores, so that no request waits for it. */
export class UpstreamCache<Data> {
  readonly job: Job<unknown>;

  constructor(private readonly plan: CachePlan<Data>) {
    this.job = {
      name: `refresh.${plan.name}`,
      concurrency: 1,
      key: () => '',
      run: ctx => this.fetch(ctx),
    };
  }

  async read(ctx: Context): Promise<DataStatus & {data: Data | null}> {
    if (!matchDataServer(ctx)) {
      return ctx.config.isLocal
        ? {
            source: 'sample',
            updatedAt: null,
            data: this.plan.sample(ctx.clock.now()),
          }
        : {source: 'none', updatedAt: null, data: null};
    }
    const stored = await storedReplies(ctx)(this.plan.name);
    return stored?.fetchedAt
      ? {
          source: 'server',
          updatedAt: stored.fetchedAt.toISOString(),
          data: stored.data as Data,
        }
      : {source: 'pending', updatedAt: null, data: null};
  }

  /** Starts a fetch if the stored reply is older than this. Of many callers at once, one does. */
  async keepFresh(ctx: Context, withinMs = this.plan.everyMs): Promise<void> {
    if (!matchDataServer(ctx)) {
      return;
    }
    const {clock} = ctx;
    // A time ahead of the clock means that the clock was set back.
    const isOlder = (column: Column, ms: number): SQL | undefined =>
      or(isNull(column), notBetween(column, clock.after(-ms), clock.after(ms)));
    await ctx.db.transaction(async tx => {
      const claimed = await tx
        .insert(cachedReplies)
        .values({name: this.plan.name, triedAt: clock.now()})
        .onConflictDoUpdate({
          target: cachedReplies.name,
          set: {triedAt: clock.now()},
          setWhere: sql`${isOlder(cachedReplies.fetchedAt, withinMs)} and ${isOlder(cachedReplies.triedAt, Math.min(withinMs, RETRY_MS))}`,
        })
        .returning({name: cachedReplies.name});
      await ctx.jobs.enqueue(tx, this.job, claimed);
    });
  }

  private async fetch(ctx: Context): Promise<void> {
    const upstream = matchDataServer(ctx);
    if (!upstream) {
      return;
    }
    try {
      const data = await this.plan.fetch(upstream, ctx);
      await ctx.db
        .update(cachedReplies)
        .set({data, fetchedAt: ctx.clock.now()})
        .where(eq(cachedReplies.name, this.plan.name));
    } catch (err) {
      // The upstream has been retried already; `keepFresh` comes back to it later.
      if (!(err instanceof UpstreamError)) {
        throw err;
      }
      ctx.log.warn(
        {err, cache: this.plan.name},
        'A refresh failed, so the last reply stays',
      );
    }
  }
}

/** A list in which a null or malformed row is dropped, and the rest kept. */
export function goodRows<Row extends z.ZodType>(
  row: Row,
): z.ZodType<z.output<Row>[]> {
  return z
    .array(z.unknown())
    .transform(rows => rows.flatMap(each => row.safeParse(each).data ?? []));
}

/** For a list that should never be empty. */
export function someRows<Row extends z.ZodType>(
  row: Row,
): z.ZodType<z.output<Row>[]> {
  return goodRows(row).refine(rows => rows.length > 0);
}
