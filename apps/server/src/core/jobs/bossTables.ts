// The only code that touches pg-boss's own tables. Each function says why its API will not do,
// and has a test in __tests__/bossTables.test.ts that an upgrade of pg-boss must pass.
import {sql} from 'drizzle-orm';
import type {Db, Tx} from '../database';

/** pg-boss sorts the whole backlog for every fetch without the first, and scans it for expiry without the second. */
export async function addIndexes(db: Db): Promise<void> {
  await db.execute(sql`
    create index if not exists job_waiting on pgboss.job (name, priority desc, created_on, id) where state < 'active'`);
  await db.execute(sql`
    create index if not exists job_active on pgboss.job (id) where state = 'active'`);
}

/** pg-boss 10 has no heartbeat. Without one, a killed process's jobs would wait as long as the slowest job may run. */
export async function renewLeases(db: Db, ids: string[]): Promise<void> {
  await db.execute(sql`
    update pgboss.job set started_on = now() where state = 'active' and id = any(${sql.param(ids)}::uuid[])`);
}

/**
 * A job that merges into a waiting one must not start before its transaction commits, or it would miss
 * the change, and pg-boss takes no lock when it merges. Returns the keys of the jobs that are now locked.
 */
export async function lockWaitingJobs(
  tx: Tx,
  queue: string,
  keys: string[],
): Promise<Set<string>> {
  const {rows} = await tx.execute<{key: string}>(sql`
    select coalesce(singleton_key, '') as key from pgboss.job
    where name = ${queue} and state = 'created' and policy = 'short'
      and coalesce(singleton_key, '') = any(${sql.param(keys)}::text[])
    for share`);
  return new Set(rows.map(row => row.key));
}

type Backlog = {queue: string; jobs: number; ageSec: number};

/** Each queue's jobs that are due and have not started, and the age of the oldest, which pg-boss does not report. */
export async function backlogs(db: Db): Promise<Backlog[]> {
  const {rows} = await db.execute<Backlog>(sql`
    select queue.name as queue, count(job.id)::int as jobs,
      coalesce(extract(epoch from now() - min(greatest(job.created_on, job.start_after))), 0)::float as "ageSec"
    from pgboss.queue
    left join pgboss.job on job.name = queue.name and job.state < 'active' and job.start_after <= now()
    group by queue.name`);
  return rows;
}

/**
 * Removes a user from the queue; pg-boss cannot find jobs by their data. A job names its user in `userId`,
 * or several in `userIds`. A locked job is not waited for: it is about to run, finds no user, and is deleted then.
 */
export async function forgetJobsOf(tx: Tx, userId: string): Promise<void> {
  // A job moves to the archive when its process has died on every try.
  for (const table of [sql`pgboss.job`, sql`pgboss.archive`]) {
    await tx.execute(sql`
      delete from ${table} where id in (
        select id from ${table} where data ->> 'userId' = ${userId} for update skip locked)`);
    await tx.execute(sql`
      update ${table}
      set data = jsonb_set(data, '{userIds}', (data -> 'userIds') - ${userId}::text)
      where id in (
        select id from ${table} where data -> 'userIds' ? ${userId} for update skip locked)`);
  }
}
