import {randomUUID} from 'node:crypto';
import {sql} from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type {Bus, Topic} from '../bus';
import {MINUTE_MS} from '../clock';
import type {Context, Job, Jobs, Sweep} from '../context';
import type {Database, Db} from '../database';
import type {Log} from '../log';
import {addIndexes, lockWaitingJobs, renewLeases} from './bossTables';
import {Worker} from './Worker';

const JOB_ADDED: Topic<string> = {name: 'jobs.added'};
const TICK_MS = 1500;
/** Each tick renews the lease of running jobs, so only those of a dead process expire. */
const LEASE_SEC = 6;
const RETRIES = {retryLimit: 3, retryDelay: 1};

export class JobQueue implements Jobs {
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
    await addIndexes(this.database.db);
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
        if (!job.key) {
          break;
        }
        // An entry may have merged into a job that has started since, and so needs another.
        const keys = entries.map(entry => entry.singletonKey);
        const locked = await lockWaitingJobs(tx, job.name, keys);
        entries = entries.filter(entry => !locked.has(entry.singletonKey));
      }
      await this.bus.publish(tx, JOB_ADDED, job.name);
    });
  }

  async sweep(ctx: Context): Promise<void> {
    for (const sweep of this.sweeps) {
      await sweep(ctx).catch(err =>
        this.log.error({err, sweep: sweep.name}, 'A sweep failed'),
      );
    }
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
      await renewLeases(this.database.db, running);
    }
    await this.boss.expire();
    workers.forEach(worker => worker.wake());
    if (performance.now() >= this.nextSweepAt) {
      await this.enqueue(this.database.db, this.sweepJob, [{}]);
      this.nextSweepAt = performance.now() + MINUTE_MS;
    }
  }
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
