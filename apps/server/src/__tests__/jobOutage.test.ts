import {sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {testServer} from './support/testServer';

test('a job that meets a full disk waits, and uses none of its retries', async () => {
  const retriesUsed = [];
  const job = {
    name: 'test.fullDisk',
    concurrency: 1,
    async run({db}) {
      const {rows} = await db.execute(
        sql`select retry_count from pgboss.job where name = 'test.fullDisk'`,
      );
      if (retriesUsed.push(rows[0].retry_count) === 1) {
        throw Object.assign(new Error('No space left'), {code: '53100'});
      }
    },
  };
  const server = await testServer({features: [{name: 'test', jobs: [job]}]});
  await server.ctx.jobs.enqueue(server.ctx.db, job, [{}]);
  await server.settle();
  expect(retriesUsed).toEqual([0, 0]);
});
