import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {startPostgres} from './postgres';

// Ctrl-C reaches the tests too; this process stays to stop the cluster.
process.on('SIGINT', () => {});

// Making and dropping a database for each test would otherwise wait on the disk.
const postgres = await startPostgres(['fsync=off']);
try {
  const tests = spawn(
    'npx',
    ['vitest', 'run', '--project', 'server', ...process.argv.slice(2)],
    {stdio: 'inherit', env: {...process.env, TEST_DATABASE_URL: postgres.url}},
  );
  const [status] = await once(tests, 'exit');
  process.exitCode = status ?? 1;
} finally {
  await postgres.stop();
}
