import {execFileSync} from 'node:child_process';
import {
  mkdtempSync,
  readFileSync,
  rmdirSync,
  rmSync,
  statfsSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {DAY_MS} from '@gma/server/clock';
import {CAPPED_HEAP, withArena, type Arena, type DatabaseKind} from './arena';
import {checkGoals, isServed, setGoal} from './goals';
import {forAll, until, within} from './pacing';
import {
  askForReviews,
  awaitImports,
  checkReviews,
  importOf,
  problemsOf,
  regulars,
  type Regular,
} from './regulars';

const GAMES = 30;
const FULL_MS = 15_000;
const RECOVERY_MS = 15_000;
const LONGEST_RUN_MS = 240_000;
const MOST_MEMORY_MB = 1500;

/** The database's disk fills during imports, and is freed. Mounting that disk takes root. */
export async function fillDisk(database: DatabaseKind): Promise<string[]> {
  const folder = mkdtempSync(join(tmpdir(), 'gma-disk-'));
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=200m', 'tmpfs', folder]);
  try {
    return await withArena(
      {LOG_LEVEL: 'silent'},
      arena => within(LONGEST_RUN_MS, 'The run', run(arena, folder, database)),
      database,
      {folder, wrapper: CAPPED_HEAP},
    );
  } finally {
    execFileSync('umount', ['--lazy', folder]);
    rmdirSync(folder);
  }
}

async function run(
  arena: Arena,
  folder: string,
  database: DatabaseKind,
): Promise<string[]> {
  const players = await regulars(arena, {
    players: 20,
    games: GAMES,
    lastAt: Date.now() - DAY_MS,
  });
  const goals = new Map(players.map(player => [player, [] as string[]]));
  const importing = new Set<Regular>();
  const problems: string[] = [];
  let refused = 0;

  async function play(player: Regular, round: number): Promise<void> {
    const label = `Goal ${round}`;
    if (await isServed(setGoal(arena, player, label))) {
      goals.get(player)?.push(label);
    } else {
      refused++;
    }
    if (
      !importing.has(player) &&
      (await isServed(arena.call(player.token, 'POST', '/import/refresh')))
    ) {
      importing.add(player);
    }
    await isServed(
      importOf(arena, player).then(({sourceDown}) =>
        problems.push(
          ...problemsOf(player, [
            sourceDown && 'was told that the source is down',
          ]),
        ),
      ),
    );
  }

  await forAll(players.slice(0, 10), player => play(player, 0));
  const filler = join(folder, 'filler');
  const {bavail, bsize} = statfsSync(folder);
  // The database may take some of the room first.
  try {
    writeFileSync(filler, Buffer.alloc(bavail * bsize));
  } catch {}
  for (let round = 1; round <= 15; round++) {
    await forAll(players, player => play(player, round));
    await sleep(FULL_MS / 15);
  }

  rmSync(filler);
  if (database === 'postgres') {
    // It shuts down when it has no room for its log, and its operator starts it again.
    await arena.restartDatabase();
  }
  await until(
    '/ready',
    () => isServed(arena.call('', 'GET', '/ready')),
    RECOVERY_MS,
  );
  const refusedWhileFull = refused;
  await forAll(players, player => play(player, 16));
  await awaitImports(arena, players);
  await forAll(players, async player => {
    await askForReviews(arena, player);
    const {imported} = await importOf(arena, player);
    problems.push(
      ...problemsOf(player, [imported !== GAMES && `has ${imported} games`]),
      ...(await checkGoals(arena, player, goals.get(player) ?? [])),
      ...(await checkReviews(arena, player)),
    );
  });

  const peakMb = peakMemoryMb(arena.backend().pid);
  console.log(`${refused} writes answered 503; at most ${peakMb} MB of memory`);
  return [
    ...problems,
    refused === 0 && 'No write met the full disk',
    refused > refusedWhileFull && 'A write failed after the disk was freed',
    peakMb > MOST_MEMORY_MB && `It took over ${MOST_MEMORY_MB} MB`,
  ].filter(problem => problem !== false);
}

function peakMemoryMb(pid: number): number {
  const status = readFileSync(`/proc/${pid}/status`, 'utf8');
  return Math.round(Number(/VmHWM:\s*(\d+)/.exec(status)?.[1]) / 1024);
}
