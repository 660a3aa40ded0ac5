import {mkdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {DIST} from './npm.js';

const LOCK = join(DIST, '.lock');
const RETRY_MS = 200;
const QUIET_TRIES = 25;

/**
 * Makes commands that start together take turns at installing and building.
 * It runs before anything is installed, so it cannot use a library.
 * @param {() => Promise<void>} work
 */
export async function exclusively(work) {
  mkdirSync(DIST, {recursive: true});
  for (let tries = 1; !tryToLock(); tries++) {
    if (tries === QUIET_TRIES) {
      console.error(
        `Waiting for another build. If none is running, delete ${LOCK}`,
      );
    }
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
  if (isAbandoned()) {
    rmSync(LOCK, {force: true});
  }
  return false;
}

function isAbandoned() {
  try {
    const holder = Number(readFileSync(LOCK, 'utf8'));
    // Signal 0 only asks whether the holder is alive. A restarted container gives out the same IDs again.
    process.kill(holder, 0);
    return holder === process.pid;
  } catch (error) {
    return codeOf(error) === 'ESRCH';
  }
}

/** @param {unknown} error */
function codeOf(error) {
  return /** @type {NodeJS.ErrnoException} */ (error).code;
}
