import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import type {Context, Job} from '../context';
import {isOutage} from '../database';
import {durations} from '../metrics';

const OUTAGE_PAUSE_MS = 2000;

const jobDurations = durations(
  'gma_job_duration_seconds',
  'How long a job ran in this process',
  ['queue', 'outcome'],
);

/**
 * Runs one kind of job. pg-boss's own workers sleep between fetches, which would cap a
 * backlog at two jobs a second; this one fetches whenever it has room and is woken.
 */
export class Worker {
  private readonly running = new Map<string, Promise<void>>();
  private fetching: Promise<void> | null = null;
  private mayHaveWork = false;

  constructor(
    private readonly ctx: Context,
    private readonly boss: PgBoss,
    private readonly job: Job<unknown>,
  ) {}

  get runningIds(): string[] {
    return [...this.running.keys()];
  }

  wake(): void {
    this.mayHaveWork = true;
    this.fill();
  }

  async finished(): Promise<void> {
    await this.fetching;
    await Promise.all(this.running.values());
  }

  private fill(): void {
    if (
      this.mayHaveWork &&
      !this.fetching &&
      !this.ctx.closing.aborted &&
      this.running.size < this.job.concurrency
    ) {
      this.fetching = this.fetch()
        .catch(err => this.report(err))
        .finally(() => {
          this.fetching = null;
          this.fill();
        });
    }
  }

  private async fetch(): Promise<void> {
    // The embedded database answers without I/O, so a backlog would otherwise starve requests.
    await nextTurn();
    this.mayHaveWork = false;
    const batchSize = this.job.concurrency - this.running.size;
    const batch = await this.boss.fetch(this.job.name, {
      batchSize,
      includeMetadata: true,
    });
    this.mayHaveWork ||= batch.length === batchSize;
    for (const entry of batch) {
      const run = this.run(entry)
        .catch(err => this.report(err))
        .finally(() => {
          this.running.delete(entry.id);
          this.fill();
        });
      this.running.set(entry.id, run);
    }
  }

  /** A finished job is deleted, not archived, so that the queue keeps no trace of a user. */
  private async run(entry: PgBoss.JobWithMetadata<unknown>): Promise<void> {
    const {ctx, boss, job} = this;
    const ended = jobDurations(ctx).startTimer({queue: job.name});
    try {
      await this.runThroughOutages(entry.data);
      ended({outcome: 'done'});
    } catch (err) {
      ended({outcome: 'failed'});
      if (ctx.closing.aborted) {
        // Being interrupted is no failure: the next process starts it afresh.
        await ctx.jobs.enqueue(ctx.db, job, [entry.data], entry.priority);
      } else {
        this.report(err);
        if (entry.retryCount < entry.retryLimit) {
          await boss.fail(job.name, entry.id);
          return;
        }
        await job.giveUp?.(ctx, entry.data);
      }
    }
    await boss.deleteJob(job.name, entry.id);
  }

  /** A database that is away or full is not the job's fault, and must not use up its retries. */
  private async runThroughOutages(data: unknown): Promise<void> {
    const {ctx, job} = this;
    for (;;) {
      try {
        return await job.run(ctx, data);
      } catch (err) {
        if (!isOutage(err)) {
          throw err;
        }
        ctx.log.warn({err, job: job.name}, 'A job waits for the database');
        await sleep(OUTAGE_PAUSE_MS, undefined, {signal: ctx.closing});
      }
    }
  }

  private report(err: unknown): void {
    this.ctx.log.error({err, job: this.job.name}, 'A job failed');
  }
}
