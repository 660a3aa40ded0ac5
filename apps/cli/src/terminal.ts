import {once} from 'node:events';
import {fstatSync, writeFileSync} from 'node:fs';

/** Controls could move the cursor or recolour the terminal, and direction marks reorder what it shows. */
const UNPRINTABLE = /[\p{Cc}\p{Bidi_Control}]/gu;

export function printable(text: string): string {
  return text.replace(UNPRINTABLE, ' ');
}

/** All standard output goes through here. False if the reader is behind. */
export function write(text: string): boolean {
  const {stdout} = process;
  const target = fstatSync(stdout.fd);
  if (stdout.isTTY || target.isFIFO() || target.isSocket()) {
    return stdout.write(text);
  }
  try {
    // `stdout.write` takes no notice when a full disk accepts only part of the text.
    writeFileSync(stdout.fd, text);
  } catch (error) {
    endOnOutputError(error as NodeJS.ErrnoException);
  }
  return true;
}

/** Waits while the reader is behind, so that output never piles up in memory. */
export async function print(text: string): Promise<void> {
  if (!write(text)) {
    await once(process.stdout, 'drain');
  }
}

export function endOnOutputError(error: NodeJS.ErrnoException): never {
  // A broken pipe only means that the reader has left, as `head` does once it has enough.
  if (error.code !== 'EPIPE') {
    reportFailure(`the output is cut short (${error.message})`);
  }
  process.exit();
}

/** On standard error, so that it never mixes with JSON. */
export function notice(message: string): void {
  process.stderr.write(`gma: ${printable(message)}\n`);
}

/** Says why on standard error, and makes the exit non-zero. */
export function reportFailure(error: unknown): void {
  notice(error instanceof Error ? error.message : String(error));
  process.exitCode = 1;
}
