import {mkdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {DIST} from './npm.js';

const LOCK = join(DIST, '.lock');
const RETRY_MS = 200;

/**
 * Makes commands that start together take turns at installing and building.
 * It runs before anything is installed, so it cannot use a library.
 * @param {() => Promise<void>} work
 */
export async function exclusively(work) {
  mkdirSync(DIST, {recursive: true});
  while (!tryToLock()) {
    await setTimeout(RETRY_MS);
  }
  try {
    await work();
  } finally {
    rmSync(LOCK, {force: true});
  }
}

function tryToLock() {
  try {
    writeFileSync(LOCK, String(process.pid), {flag: 'wx'});
    return true;
  } catch (error) {
    if (codeOf(error) !== 'EEXIST') {
      throw error;
    }
  }
  try {
    process.kill(Number(readFileSync(LOCK, 'utf8')), 0);
  } catch (error) {
    // Signal 0 only asks whether the holder is alive.
    if (codeOf(error) === 'ESRCH') {
      rmSync(LOCK, {force: true});
    }
  }
  return false;
}

/** @param {unknown} error */
function codeOf(error) {
  return /** @type {NodeJS.ErrnoException} */ (error).code;
}
