import {spawnSync} from 'node:child_process';
import {startPostgres} from './postgres';

// Making and dropping a database for each test would otherwise wait on the disk.
const {url} = await startPostgres(['fsync=off']);
const {status} = spawnSync(
  'npx',
  ['vitest', 'run', '--project', 'server', ...process.argv.slice(2)],
  {stdio: 'inherit', env: {...process.env, TEST_DATABASE_URL: url}},
);
process.exitCode = status ?? 1;
