import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, beforeAll} from 'vitest';

export const ROOT = join(import.meta.dirname, '../../../..');

/** Builds `gma` if it is stale, and runs it as a process in an empty folder. */
export function useGma(env = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'gma-cli-'));
  const children = [];
  beforeAll(() => {
    execFileSync(process.execPath, [join(ROOT, 'scripts/gma.js'), '--version']);
  });
  afterAll(async () => {
    children.forEach(({child}) => child.kill('SIGKILL'));
    await Promise.all(children.map(({ended}) => ended));
    rmSync(folder, {recursive: true});
  });

  function start(...args) {
    const child = spawn(
      process.execPath,
      [join(ROOT, 'dist/gma.js'), ...args],
      {
        cwd: folder,
        env: {CI: 'true', ...env},
      },
    );
    const output = {stdout: '', stderr: ''};
    for (const stream of ['stdout', 'stderr']) {
      child[stream]
        .setEncoding('utf8')
        .on('data', text => (output[stream] += text));
    }
    const ended = once(child, 'close').then(([status]) => ({
      status,
      ...output,
    }));
    children.push({child, ended});
    return {child, output, ended};
  }

  return {folder, start, run: (...args) => start(...args).ended};
}
