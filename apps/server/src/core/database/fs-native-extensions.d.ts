// Version 1.6.0 has types of its own, but crashes Node 20 as it loads.
declare module 'fs-native-extensions' {
  /** Takes an exclusive lock, which lasts until the file is closed. False if it is held. */
  export function tryLock(fd: number): boolean;
}
