import type {FeedStatus} from '@gma/contract';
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
import {feeds} from './tables';

const RETRY_MS = 10 * MINUTE_MS;

type FeedRow = typeof feeds.$inferSelect;

interface FeedPlan<Data> {
  name: string;
  everyMs: number;
  /** Throws rather than return what should not replace the last good reply. */
  fetch(upstream: Upstream, ctx: Context): Promise<Data>;
  /** For local mode without a match-data server. */
  sample(now: Date): Data;
}

/** Each process keeps the replies that it has decoded, and only asks whether a newer one is stored. */
const storedReplies = perServer(({db}) => {
  const isNamed = eq(feeds.name, sql.placeholder('name'));
  const timeQuery = db
    .select({fetchedAt: feeds.fetchedAt})
    .from(feeds)
    .where(isNamed)
    .prepare('feed_time');
  const kept = new Map<string, FeedRow | undefined>();
  return async (name: string): Promise<FeedRow | undefined> => {
    const [latest] = await timeQuery.execute({name});
    if (latest?.fetchedAt?.getTime() !== kept.get(name)?.fetchedAt?.getTime()) {
      const [row] = await db
        .select()
        .from(feeds)
        .where(isNamed)
        .execute({name});
      kept.set(name, row);
    }
    return kept.get(name);
  };
});

/** Something from the match-data server that a job fetches and stores, so that no request waits for it. */
export class Feed<Data> {
  readonly job: Job<unknown>;

  constructor(private readonly plan: FeedPlan<Data>) {
    this.job = {
      name: `feed.${plan.name}`,
      concurrency: 1,
      key: () => '',
      run: ctx => this.fetch(ctx),
    };
  }

  async read(ctx: Context): Promise<FeedStatus & {data: Data | null}> {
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
        .insert(feeds)
        .values({name: this.plan.name, triedAt: clock.now()})
        .onConflictDoUpdate({
          target: feeds.name,
          set: {triedAt: clock.now()},
          setWhere: sql`${isOlder(feeds.fetchedAt, withinMs)} and ${isOlder(feeds.triedAt, Math.min(withinMs, RETRY_MS))}`,
        })
        .returning({name: feeds.name});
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
        .update(feeds)
        .set({data, fetchedAt: ctx.clock.now()})
        .where(eq(feeds.name, this.plan.name));
    } catch (err) {
      // The upstream has been retried already; `keepFresh` comes back to it later.
      if (!(err instanceof UpstreamError)) {
        throw err;
      }
      ctx.log.warn({err, feed: this.plan.name}, 'A feed keeps its last reply');
    }
  }
}

/** A list in which a null or malformed row costs only itself. */
export function goodRows<Row extends z.ZodType>(
  row: Row,
): z.ZodType<z.output<Row>[]> {
  return z
    .array(z.unknown())
    .transform(rows => rows.flatMap(each => row.safeParse(each).data ?? []));
}

/** For a list that is never rightly empty. */
export function someRows<Row extends z.ZodType>(
  row: Row,
): z.ZodType<z.output<Row>[]> {
  return goodRows(row).refine(rows => rows.length > 0);
}
