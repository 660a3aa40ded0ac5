import fs, {chmodSync, readdirSync, statSync} from 'node:fs';
import {syncBuiltinESMExports} from 'node:module';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {MINUTE_MS} from '../core/clock';
import {isOutage} from '../core/database';
import {openEmbedded} from '../core/database/embedded';
import {PATIENCE} from './support/client';
import {POSTGRES_URL} from './support/databases';

describe.skipIf(POSTGRES_URL)('the embedded database', () => {
  let dataDir: string;
  beforeAll(() => void (dataDir = fs.mkdtempSync(join(tmpdir(), 'gma-test-'))));
  afterAll(() => fs.rmSync(dataDir, {recursive: true}));

  const openFolder = () => openEmbedded({dataDir, subfolder: 'steam'}, console);
  async function open() {
    const database = await openFolder();
    onTestFinished(database.close);
    const value = async (text: string) =>
      Object.values((await database.executeSql(text)).rows[0])[0];
    return {...database, value};
  }

  function spyOnFs(name: 'fsyncSync' | 'writeSync') {
    const spy = vi.spyOn(fs, name);
    syncBuiltinESMExports();
    onTestFinished(() => {
      spy.mockRestore();
      syncBuiltinESMExports();
    });
    return spy;
  }

  test.skipIf(process.platform === 'win32')(
    "is its owner's alone, also where an earlier release left it open",
    async () => {
      const paths = () =>
        ['', ...readdirSync(dataDir, {recursive: true})].map(name =>
          join(dataDir, name),
        );
      const shared = () => paths().filter(path => statSync(path).mode & 0o077);
      const first = await openFolder();
      await first.executeSql('create table private (id int)');
      expect(shared()).toEqual([]);
      await first.close();

      paths()
        .filter(path => !path.endsWith('server.lock'))
        .forEach(path =>
          chmodSync(path, statSync(path).isFile() ? 0o666 : 0o755),
        );
      await open();
      expect(shared()).toEqual([]);
    },
  );

  test('flushes a commit before it returns', async () => {
    const database = await open();
    await database.executeSql('create table flushed (id int)');
    const flushes = spyOnFs('fsyncSync');
    await database.executeSql('insert into flushed values ($1)', [1]);
    expect(flushes).toHaveBeenCalled();
  });

  test('works on after a script fails between its BEGIN and COMMIT', async () => {
    const database = await open();
    await expect(
      database.executeSql('begin; select 1 / 0; commit'),
    ).rejects.toThrow('zero');
    expect(await database.value('select 1')).toBe(1);
  });

  test('starts again after a write to its log fails, and has only what it acknowledged', async () => {
    const database = await open();
    const heard = [];
    await database.listen('news', {
      onMessage: text => heard.push(text),
      onReconnect: () => heard.push('reconnected'),
    });
    await database.executeSql('create table kept as select 1 as id');

    const writes = spyOnFs('writeSync').mockImplementation(() => {
      throw Object.assign(new Error('No space'), {code: 'ENOSPC'});
    });
    await expect(
      database.executeSql('insert into kept values (2)'),
    ).rejects.toSatisfy(isOutage);
    writes.mockRestore();

    expect(await database.value('select array_agg(id) from kept')).toEqual([1]);
    await database.executeSql(`notify news, 'again'`);
    expect(heard).toEqual(['reconnected', 'again']);
  });

  test('gives back the room of deleted rows, and of its log', async () => {
    vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
    onTestFinished(() => void vi.useRealTimers());
    const database = await open();
    const size = () => database.value(`select pg_relation_size('queue')`);
    const checkpoint = () =>
      database.value('select redo_lsn from pg_control_checkpoint()');
    await database.executeSql(`
      create table queue as select repeat('x', 1000) from generate_series(1, 20000);
      delete from queue`);
    const before = await checkpoint();
    expect(await size()).toBeGreaterThan(500_000);
    await vi.advanceTimersByTimeAsync(MINUTE_MS);
    await vi.waitFor(async () => {
      expect(await size()).toBe(0);
      expect(await checkpoint()).not.toBe(before);
    }, PATIENCE);
  });
});
