import {open, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {tryLock} from 'fs-native-extensions';
import {SetupError} from '../config';

/** A server that is closing may take this long to let go. */
const WAIT_MS = 5000;
const RETRY_MS = 100;
const OLD_LOCK_STALE_MS = 4000;

/**
 * Keeps other servers out of a folder, and returns how to let them in. The operating system holds
 * the lock, so it lasts while this process is paused and ends when it is killed.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const file = await open(join(folder, 'server.lock'), 'a', 0o600);
  const deadline = performance.now() + WAIT_MS;
  while ((await isHeldByOldRelease(folder)) || !tryLock(file.fd)) {
    if (performance.now() > deadline) {
      await file.close();
      throw new SetupError(
        `Another server is using the data folder ${folder}. Stop it, or choose another folder with --data.`,
      );
    }
    await sleep(RETRY_MS);
  }
  return () => file.close();
}

/** Up to 0.2.0, a server touched this entry every second. One may still be running during an upgrade. */
function isHeldByOldRelease(folder: string): Promise<boolean> {
  return stat(join(folder, 'database.lock')).then(
    ({mtimeMs}) => Math.abs(Date.now() - mtimeMs) < OLD_LOCK_STALE_MS,
    () => false,
  );
}
