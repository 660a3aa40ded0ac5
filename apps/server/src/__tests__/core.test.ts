import {sql} from 'drizzle-orm';
import {expect, onTestFinished, test, vi} from 'vitest';
import {openEmbedded} from '../core/database/embedded';
import {startServer} from '../server';
import {clientOf, PATIENCE, signInAt} from './support/client';
import {freshDatabase, POSTGRES_URL} from './support/databases';
import {serverProcess} from './support/serverProcess';
import {tempFolder} from './support/tempFolder';
import {testServer} from './support/testServer';

const NEWS = {name: 'test.news'};

test('jobs and messages follow their transaction, and waiting jobs merge by key', async () => {
  const [ran, heard] = [[], []];
  const job = {
    name: 'test.job',
    concurrency: 3,
    key: ({n}) => `${n}`,
    run: async (_ctx, {n}) => void ran.push(n),
  };
  const server = await testServer({features: [{name: 'test', jobs: [job]}]});
  const {db, jobs, bus} = server.ctx;
  bus.subscribe(NEWS, message => heard.push(message));
  await expect(
    db.transaction(async tx => {
      await jobs.enqueue(tx, job, [{n: -1}]);
      await bus.publish(tx, NEWS, 'undone');
      tx.rollback();
    }),
  ).rejects.toThrow();
  const backlog = Array.from({length: 300}, (_, n) => ({n}));
  await db.transaction(async tx => {
    await jobs.enqueue(tx, job, backlog);
    await jobs.enqueue(tx, job, backlog);
    await bus.publish(tx, NEWS, 'done');
  });
  await server.settle();
  expect(ran.sort((a, b) => a - b)).toEqual(backlog.map(({n}) => n));
  expect(heard).toEqual(['done']);
});

test('the clock keeps ticking after it is set', async () => {
  const server = await testServer();
  await server.setClock('2020-05-01T02:00:00+02:00');
  const elapsed = () =>
    server.ctx.clock.now().getTime() - Date.parse('2020-05-01T00:00:00Z');
  await vi.waitFor(() => expect(elapsed()).toBeGreaterThan(20));
  expect(elapsed()).toBeLessThan(60_000);
});

test('an import that was killed resumes, and a second server on its folder is refused', async () => {
  const dataDir = tempFolder();
  const database = POSTGRES_URL ? await freshDatabase() : undefined;
  onTestFinished(() => database?.drop());
  const options = {port: 0, dataDir, env: {...database?.env}};
  let server = await serverProcess(options);
  const player = await signInAt(() => server.url, 1001);
  await player.post('/import/refresh');
  await vi.waitFor(
    async () => expect((await player.get('/import')).total).toBeGreaterThan(0),
    PATIENCE,
  );
  await server.kill();

  server = await serverProcess(options);
  if (!database) {
    vi.stubEnv('TMPDIR', tempFolder());
    onTestFinished(() => void vi.unstubAllEnvs());
    server.signal('SIGSTOP');
    await expect(
      openEmbedded({dataDir, subfolder: ''}, console),
    ).rejects.toThrow('Another server');
    server.signal('SIGCONT');
  }
  const {imported, total} = await player.importDone();
  expect(imported).toBeGreaterThanOrEqual(60);
  expect(total).toBe(imported);
  expect(await player.allMatches()).toHaveLength(imported);
}, 120_000);

test.skipIf(!POSTGRES_URL)(
  'two servers start together, and outlive their connections (needs TEST_DATABASE_URL)',
  async () => {
    const database = await freshDatabase();
    onTestFinished(database.drop);
    const options = {
      port: 0,
      dataDir: '',
      env: {...database.env, LOG_LEVEL: 'silent'},
    };
    const [one, two] = await Promise.all([
      startServer(options),
      startServer(options),
    ]);
    onTestFinished(
      async () => void (await Promise.all([one.close(), two.close()])),
    );
    const heard = [];
    two.ctx.bus.subscribe(NEWS, message => heard.push(message));
    two.ctx.bus.onReconnect(() => heard.push('reconnected'));

    await one.ctx.db.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`,
    );
    await vi.waitFor(() => expect(heard).toEqual(['reconnected']), PATIENCE);
    await one.ctx.bus.publish(one.ctx.db, NEWS, 'from the other');
    await vi.waitFor(() => expect(heard).toContain('from the other'), PATIENCE);
    expect(await clientOf(() => two.url).get('/ready')).toEqual({ok: true});
  },
);
