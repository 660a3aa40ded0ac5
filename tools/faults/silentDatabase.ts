import {setTimeout as sleep} from 'node:timers/promises';
import {DAY_MS} from '@gma/server/clock';
import pg from 'pg';
import {CAPPED_HEAP, withArena, type Arena} from './arena';
import {checkGoals, isServed, setGoal} from './goals';
import {forAll, until, within} from './pacing';
import {
  askForReviews,
  checkReviews,
  importedRegulars,
  type Regular,
} from './regulars';
import {SilentProxy} from './silentProxy';

const REFUSAL_MS = 8000;
const RECOVERY_MS = 15_000;
const EXIT_MS = 20_000;
/** Longer than any silence that is taken for a fault. */
const LOCK_WAIT_MS = 12_000;
const LONGEST_RUN_MS = 180_000;

/** PostgreSQL's connections stay open but go silent. A long wait for a lock must not be taken for that. */
export async function silenceDatabase(): Promise<string[]> {
  const proxy = new SilentProxy();
  let directUrl = '';
  const route = (url: string): Promise<string> =>
    proxy.route((directUrl = url));
  async function runBeside(arena: Arena): Promise<string[]> {
    const db = new pg.Client(directUrl).on('error', () => {});
    await db.connect();
    return within(LONGEST_RUN_MS, 'The run', run(arena, proxy, db)).finally(
      () => db.end(),
    );
  }
  return withArena({LOG_LEVEL: 'silent'}, runBeside, 'postgres', {
    route,
    wrapper: CAPPED_HEAP,
  }).finally(() => proxy.close());
}

async function run(
  arena: Arena,
  proxy: SilentProxy,
  db: pg.Client,
): Promise<string[]> {
  const players = await importedRegulars(arena, {
    players: 10,
    games: 4,
    lastAt: Date.now() - DAY_MS,
  });
  const isReady = (): Promise<boolean> =>
    isServed(arena.call('', 'GET', '/ready'));
  const setGoals = (label: string): Promise<boolean[]> =>
    forAll(players, (player: Regular) =>
      isServed(setGoal(arena, player, label)),
    );
  const problems: (string | false)[] = [];

  await db.query('begin; lock table goals');
  const waiting = setGoals('After a lock');
  await sleep(LOCK_WAIT_MS);
  await db.query('commit');
  problems.push((await waiting).includes(false) && 'A wait for a lock was cut');

  // The silence begins inside transactions, whose locks PostgreSQL would keep.
  await db.query('begin; lock table goals');
  const inFlight = setGoals('Never stored');
  await sleep(500);
  proxy.silence();
  await db.query('commit');
  const served = [
    ...(await timed('503 for requests in progress', REFUSAL_MS, inFlight)),
    await timed('503 for a new request', REFUSAL_MS, isReady()),
  ];
  problems.push(served.includes(true) && 'A request was served in the silence');

  proxy.restore();
  await timed(
    'Ready again',
    RECOVERY_MS,
    until('/ready', isReady, RECOVERY_MS),
  );
  const after = await within(RECOVERY_MS, 'Writing', setGoals('Afterwards'));
  problems.push(after.includes(false) && 'A write failed afterwards');
  await until(
    'one LISTEN',
    async () => (await listenersOf(db)) === 1,
    RECOVERY_MS,
  );
  await forAll(players, async player => {
    await askForReviews(arena, player);
    problems.push(
      ...(await checkReviews(arena, player)),
      ...(await checkGoals(arena, player, ['After a lock', 'Afterwards'])),
    );
  });

  proxy.silence();
  const code = await timed('Ended by SIGTERM', EXIT_MS, arena.backend().stop());
  problems.push(code !== 0 && `It ended with code ${code}`);
  return problems.filter(problem => problem !== false);
}

/** Those whose heartbeat gets through. */
async function listenersOf(db: pg.Client): Promise<number | null> {
  const {rowCount} = await db.query(`
    select from pg_stat_activity where application_name = 'gma bus' and state_change > now() - interval '3 seconds'`);
  return rowCount;
}

async function timed<Result>(
  what: string,
  limitMs: number,
  work: Promise<Result>,
): Promise<Result> {
  const start = performance.now();
  const result = await within(limitMs, what, work);
  console.log(`${what}: ${((performance.now() - start) / 1000).toFixed(1)} s`);
  return result;
}
