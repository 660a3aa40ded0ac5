import {sql} from 'drizzle-orm';
import {userBeingDeleted} from '../auth/hooks';

/** pg-boss moves a job to the second when its process has died on every try. */
const JOB_TABLES = [sql`pgboss.job`, sql`pgboss.archive`];

/** A job names its user in `userId`, or several in `userIds`. The others in a shared job keep their turn. */
export const forgetQueuedJobs = userBeingDeleted.subscribe(
  async (_ctx, tx, {user}) => {
    for (const table of JOB_TABLES) {
      await tx.execute(
        sql`delete from ${table} where data ->> 'userId' = ${user.id}`,
      );
      await tx.execute(sql`
        update ${table}
        set data = jsonb_set(data, '{userIds}', (data -> 'userIds') - ${user.id}::text)
        where data -> 'userIds' ? ${user.id}`);
    }
  },
);
