import {chmod, mkdir, open, readdir, stat} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import PQueue from 'p-queue';

export const GROUP_AND_OTHERS = 0o077;
/** Windows keeps no such modes, and can neither flush a folder nor needs to. */
export const IS_WINDOWS = process.platform === 'win32';
const STICKY = 0o1000;
const FLUSHES_AT_ONCE = 16;

/** Creates the folder if need be, for its owner alone. */
export async function makePrivateFolder(folder: string): Promise<void> {
  const firstCreated = await mkdir(folder, {recursive: true, mode: 0o700});
  if (firstCreated) {
    for (let at = folder; at.length >= firstCreated.length; at = dirname(at)) {
      await flush(dirname(at));
    }
  }
  const {mode, uid} = await stat(folder);
  // A shared folder such as /tmp, or another user's, is not ours to close. What we put in it is still private.
  if (!(mode & STICKY) && uid === process.getuid?.()) {
    await makePrivate(folder);
  }
}

/** Releases up to 0.2.0 left their files open to everyone, and never flushed them. */
export async function repairOldFiles(database: string): Promise<void> {
  await forEachEntry(database, async path => {
    if (await makePrivate(path)) {
      await flush(path);
    }
  });
}

export function flushTree(folder: string): Promise<void> {
  return forEachEntry(folder, flush);
}

/** Waits until a file's content, or a folder's list of names, is on the disk. */
export async function flush(path: string): Promise<void> {
  if (IS_WINDOWS && (await stat(path)).isDirectory()) {
    return;
  }
  const file = await open(path, IS_WINDOWS ? 'r+' : 'r');
  await file.sync().finally(() => file.close());
}

/** Returns whether that changed anything. */
async function makePrivate(path: string): Promise<boolean> {
  const {mode} = await stat(path);
  const isOpen = !IS_WINDOWS && (mode & GROUP_AND_OTHERS) !== 0;
  if (isOpen) {
    await chmod(path, mode & ~GROUP_AND_OTHERS);
  }
  return isOpen;
}

async function forEachEntry(
  folder: string,
  work: (path: string) => Promise<void>,
): Promise<void> {
  const names = await readdir(folder, {recursive: true});
  await new PQueue({concurrency: FLUSHES_AT_ONCE}).addAll(
    ['', ...names].map(name => () => work(join(folder, name))),
  );
}
