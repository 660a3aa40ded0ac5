import {sql} from 'drizzle-orm';
import {expect, onTestFinished, test, vi} from 'vitest';
import {backlogs, forgetJobsOf} from '../core/jobs';
import {lockWaitingJobs, renewLeases} from '../core/jobs/bossTables';
import {PATIENCE} from './support/client';
import {testServer} from './support/testServer';

/** One job is running and stays so, and the rest wait behind it. */
async function blockedQueue(waiting: {key: string}[] = []) {
  let release;
  const released = new Promise<void>(resolve => (release = resolve));
  const job = {
    name: 'test.blocked',
    concurrency: 1,
    key: ({key}) => key,
    run: vi.fn(() => released),
  };
  const {ctx} = await testServer({features: [{name: 'test', jobs: [job]}]});
  onTestFinished(() => release());
  await ctx.jobs.enqueue(ctx.db, job, [{key: 'running'}]);
  await vi.waitFor(() => expect(job.run).toHaveBeenCalled(), PATIENCE);
  await ctx.jobs.enqueue(ctx.db, job, waiting);
  return ctx.db;
}

test('the queue has the indexes for fetching and for expiry', async () => {
  const db = await blockedQueue();
  const {rows} = await db.execute(
    sql`select indexname from pg_indexes where indexname in ('job_active', 'job_waiting')`,
  );
  expect(rows).toHaveLength(2);
});

test('a renewed job is no longer past its time', async () => {
  const db = await blockedQueue();
  await db.transaction(async tx => {
    const {rows} = await tx.execute(sql`
      update pgboss.job set started_on = now() - interval '1 hour' where name = 'test.blocked' returning id`);
    await renewLeases(tx, [rows[0].id]);
    const fresh = await tx.execute(
      sql`select from pgboss.job where name = 'test.blocked' and started_on + expire_in > now()`,
    );
    expect(fresh.rows).toHaveLength(1);
  });
});

test('only waiting jobs are locked, or counted in the backlog', async () => {
  const db = await blockedQueue([{key: 'a'}, {key: 'b'}]);
  expect(
    await db.transaction(tx =>
      lockWaitingJobs(tx, 'test.blocked', ['running', 'a', 'none']),
    ),
  ).toEqual(new Set(['a']));
  expect(await backlogs(db)).toContainEqual({
    queue: 'test.blocked',
    jobs: 2,
    ageSec: expect.any(Number),
  });
});

test("a user leaves the queue, and others' jobs stay", async () => {
  const db = await blockedQueue([
    {key: 'a', userId: 'gone'},
    {key: 'b', userId: 'stays'},
    {key: 'c', userIds: ['gone', 'stays']},
  ]);
  await db.transaction(tx => forgetJobsOf(tx, 'gone'));
  const {rows} = await db.execute(sql`
    select data from pgboss.job where name = 'test.blocked' and state = 'created' order by singleton_key`);
  expect(rows.map(row => row.data)).toEqual([
    {key: 'b', userId: 'stays'},
    {key: 'c', userIds: ['stays']},
  ]);
});
