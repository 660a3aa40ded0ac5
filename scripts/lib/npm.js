import {spawnSync} from 'node:child_process';
import {join} from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');
export const DIST = join(ROOT, 'dist');

/** Keeps standard output for `gma` itself. */
export const TO_STDERR = 2;

/**
 * Runs npm, and ends this process with the same status if it fails.
 * @param {string[]} args
 * @param {{cwd?: string, stdout?: 'inherit' | 'pipe' | number}} [options]
 * @returns {string} what it printed, when `stdout` is `pipe`
 */
export function npm(args, {cwd = ROOT, stdout = 'inherit'} = {}) {
  // An outer `npm run -s` would otherwise silence this one's errors too.
  const result = spawnSync('npm', ['--loglevel=error', ...args], {
    cwd,
    stdio: ['ignore', stdout, 'inherit'],
    encoding: 'utf8',
    shell: process.platform === 'win32',
  });
  if (result.status !== 0) {
    console.error(`"npm ${args.join(' ')}" failed.`, result.error ?? '');
    process.exit(result.status ?? 1);
  }
  return result.stdout;
}
