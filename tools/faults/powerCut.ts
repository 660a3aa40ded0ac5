import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, dirname, join} from 'node:path';
import {DAY_MS} from '@gma/server/clock';
import {withArena, type Arena} from './arena';
import {setGoal} from './goals';
import {importedRegulars} from './regulars';

const GOALS_EACH = 5;
const CALLS =
  'read,write,writev,pwrite64,fsync,openat,?rename,?renameat,renameat2,?unlink,unlinkat';
/** PostgreSQL makes these anew after a crash. */
const DISPOSABLE = /pg_internal\.init|postmaster\.|pg_(stat|subtrans|notify)\b/;

/**
 * A power cut loses what was written and not yet flushed. strace shows that nothing is in that
 * state when a new database gets its name, a write is acknowledged or a checkpoint ends.
 */
export async function traceFlushes(): Promise<string[]> {
  const folder = mkdtempSync(join(tmpdir(), 'gma-trace-'));
  const trace = join(folder, 'trace');
  const wrapper = [
    'strace',
    '-f',
    '--seccomp-bpf',
    '-qq',
    '-y',
    '-e',
    `trace=${CALLS}`,
    '-o',
    trace,
  ];
  try {
    const goals = await withArena({LOG_LEVEL: 'error'}, play, 'embedded', {
      folder,
      wrapper,
    });
    return problemsIn(readFileSync(trace, 'utf8'), folder, goals);
  } finally {
    rmSync(folder, {recursive: true});
  }
}

/** Returns how many goals were acknowledged. Closing takes a checkpoint. */
async function play(arena: Arena): Promise<number> {
  const players = await importedRegulars(arena, {
    players: 10,
    games: 2,
    lastAt: Date.now() - DAY_MS,
  });
  for (const player of players) {
    for (let goal = 0; goal < GOALS_EACH; goal++) {
      await setGoal(arena, player, `Goal ${goal}`);
    }
  }
  await arena.backend().stop();
  return players.length * GOALS_EACH;
}

function problemsIn(trace: string, folder: string, goals: number): string[] {
  const problems: string[] = [];
  /** Files with new content, and folders with new names. */
  const unflushed = new Set<string>();
  const seen = {creations: 0, goals: 0, checkpoints: 0};
  let request: 'none' | 'read' | 'committed' = 'none';

  function expectFlushed(moment: string, which = /./): void {
    const paths = [...unflushed].filter(path => which.test(path));
    problems.push(...paths.map(path => `${path} was not flushed ${moment}`));
  }
  function change(path: string, changed = path): void {
    if (path.startsWith(folder) && !DISPOSABLE.test(path)) {
      unflushed.add(changed);
    }
  }

  for (const line of trace.split('\n')) {
    const [, call = '', file = ''] =
      /^\d+ +(\w+)\((?:\d+<([^>]*)>)?/.exec(line) ?? [];
    const [named = '', target = ''] = [...line.matchAll(/"([^"]*)"/g)].map(
      ([, text]) => text,
    );
    if (named.startsWith('POST /goals')) {
      request = 'read';
    } else if (named.startsWith('HTTP/1.1') && request !== 'none') {
      seen.goals += Number(request === 'committed');
      expectFlushed('before a reply', /\/pg_wal\b|gma-data-\w+$/);
      request = 'none';
    } else if (call === 'fsync') {
      if (
        unflushed.delete(file) &&
        file.includes('/pg_wal/') &&
        request === 'read'
      ) {
        request = 'committed';
      }
    } else if (call.includes('write')) {
      change(file);
    } else if (call === 'openat' && line.includes('O_CREAT')) {
      change(named, dirname(named));
    } else if (call.startsWith('unlink')) {
      unflushed.delete(named);
    } else if (call.startsWith('rename')) {
      if (basename(named) === 'database.new') {
        seen.creations++;
        expectFlushed('at the creation', /database\.new/);
      }
      if (unflushed.delete(named)) {
        change(target);
      }
      change(target, dirname(target));
    }
    seen.checkpoints += Number(
      call === 'fsync' && file.endsWith('/database/global/pg_control'),
    );
  }
  expectFlushed('by the last checkpoint');

  console.log(
    `${seen.goals} of ${goals} goals were flushed before their reply`,
  );
  return [
    ...new Set(problems),
    seen.goals !== goals && 'A goal was acknowledged before its flush',
    seen.creations !== 1 && 'The trace shows no creation',
    seen.checkpoints === 0 && 'The trace shows no checkpoint',
  ].filter(problem => problem !== false);
}
