import {randomUUID} from 'node:crypto';
import {sql} from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type {Bus, Topic} from '../bus';
import {MINUTE_MS} from '../clock';
import type {Context, Log} from '../context';
import type {Database, Db} from '../database';
import type {Job, Sweep} from './types';
import {Worker} from './Worker';

const JOB_ADDED: Topic<string> = {name: 'jobs.added'};
const TICK_MS = 1500;
/** Each tick renews the lease of running jobs, so only those of a dead process expire. */
const LEASE_SEC = 6;
const RETRIES = {retryLimit: 3, retryDelay: 1};

/** pg-boss sorts the whole backlog for every fetch without the first, and scans it for expiry without the second. */
const INDEXES = `
  create index if not exists job_waiting on pgboss.job (name, priority desc, created_on, id) where state < 'active';
  create index if not exists job_active on pgboss.job (id) where state = 'active'`;

type Backlog = {queue: string; jobs: number; ageSec: number};

export class JobQueue {
  private readonly boss: PgBoss;
  private readonly workers = new Map<string, Worker>();
  private readonly sweepJob: Job<unknown> = {
    name: 'sweep',
    concurrency: 1,
    key: () => '',
    run: ctx => this.sweep(ctx),
  };
  private readonly jobs: Job<unknown>[];
  private timer: NodeJS.Timeout | undefined;
  private nextSweepAt = 0;
  private ticking: Promise<void> | null = null;

  constructor(
    private readonly database: Database,
    private readonly bus: Bus,
    private readonly log: Log,
    jobs: Job<unknown>[],
    private readonly sweeps: Sweep[],
  ) {
    this.jobs = [...jobs, this.sweepJob];
    // pg-boss's cron leaves calls unawaited, so a database outage would end the process. Ticks start the sweeps.
    this.boss = new PgBoss({db: database, schedule: false});
    this.boss.on('error', err => log.error({err}, 'The job queue failed'));
  }

  /** Creates what is missing in the database. One process at a time. */
  async install(): Promise<void> {
    await this.boss.start();
    await this.database.executeSql(INDEXES);
    for (const {name} of this.jobs) {
      await this.boss.createQueue(name, {name, policy: 'short'});
    }
  }

  async startWorkers(ctx: Context): Promise<void> {
    for (const job of this.jobs) {
      this.workers.set(job.name, new Worker(ctx, this.boss, job));
    }
    this.bus.subscribe(JOB_ADDED, name => this.workers.get(name)?.wake());
    await this.tick();
    this.timer = setInterval(() => this.tickOnce(), TICK_MS);
  }

  /** Adds one job for each entry of `data`. Given a transaction, they exist only if it commits. A higher priority goes first. */
  async enqueue<Data>(
    db: Db,
    job: Job<Data>,
    data: readonly NoInfer<Data>[],
    priority = 0,
  ): Promise<void> {
    if (!this.jobs.includes(job)) {
      throw new Error(`No feature lists the job "${job.name}"`);
    }
    if (data.length === 0) {
      return;
    }
    let entries = data.map(item => ({
      ...RETRIES,
      name: job.name,
      data: item as object,
      priority,
      singletonKey: job.key?.(item) ?? randomUUID(),
      expireInSeconds: LEASE_SEC,
      // A fetch within the same millisecond must see it.
      startAfter: '-1 second',
    }));
    await db.transaction(async tx => {
      while (entries.length > 0) {
        await this.boss.insert(entries, {db: asBossDb(tx)});
        entries = job.key ? await notHeld(tx, job.name, entries) : [];
      }
      await this.bus.publish(tx, JOB_ADDED, job.name);
    });
  }

  /** One failing sweep does not stop the others, and runs again within a minute. */
  async sweep(ctx: Context): Promise<void> {
    for (const sweep of this.sweeps) {
      await sweep(ctx).catch(err =>
        this.log.error({err, sweep: sweep.name}, 'A sweep failed'),
      );
    }
  }

  /** The jobs of each kind that are due and have not started, and the age of the oldest. */
  async backlog(): Promise<Backlog[]> {
    const {rows} = await this.database.db.execute<Backlog>(sql`
      select queue.name as queue, count(job.id)::int as jobs,
        coalesce(extract(epoch from now() - min(greatest(job.created_on, job.start_after))), 0)::float as "ageSec"
      from pgboss.queue
      left join pgboss.job on job.name = queue.name and job.state < 'active' and job.start_after <= now()
      group by queue.name`);
    return rows;
  }

  /** Waits for running jobs. `ctx.closing` has already stopped new ones. */
  async stop(): Promise<void> {
    await Promise.all([...this.workers.values()].map(each => each.finished()));
    clearInterval(this.timer);
    await this.ticking;
    await this.boss.stop({graceful: false, close: false});
  }

  private tickOnce(): void {
    this.ticking ??= this.tick()
      .catch(err => this.log.warn({err}, 'The job queue is out of reach'))
      .finally(() => (this.ticking = null));
  }

  private async tick(): Promise<void> {
    const workers = [...this.workers.values()];
    const running = workers.flatMap(worker => worker.runningIds);
    if (running.length > 0) {
      await this.database.executeSql(
        `update pgboss.job set started_on = now() where state = 'active' and id = any($1::uuid[])`,
        [running],
      );
    }
    await this.boss.expire();
    workers.forEach(worker => worker.wake());
    if (performance.now() >= this.nextSweepAt) {
      await this.enqueue(this.database.db, this.sweepJob, [{}]);
      this.nextSweepAt = performance.now() + MINUTE_MS;
    }
  }
}

/**
 * A job that merged into a waiting one must not start before this transaction commits, or it
 * would miss the change. Locks the waiting jobs, and returns the entries whose job started first.
 */
async function notHeld<Entry extends {singletonKey: string}>(
  db: Db,
  name: string,
  entries: Entry[],
): Promise<Entry[]> {
  const keys = entries.map(entry => entry.singletonKey);
  const {rows} = await db.execute<{key: string}>(sql`
    select coalesce(singleton_key, '') as key from pgboss.job
    where name = ${name} and state = 'created' and policy = 'short'
      and coalesce(singleton_key, '') = any(${sql.param(keys)}::text[])
    for share`);
  const held = new Set(rows.map(row => row.key));
  return entries.filter(entry => !held.has(entry.singletonKey));
}

function asBossDb(db: Db): PgBoss.Db {
  return {
    executeSql: (text, values) =>
      db.execute(
        sql.join(
          text
            .split(/\$(\d+)/)
            .map((part, index) =>
              index % 2
                ? sql.param(values[Number(part) - 1] ?? null)
                : sql.raw(part),
            ),
        ),
      ),
  };
}
