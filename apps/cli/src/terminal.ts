import {once} from 'node:events';

/** Controls could move the cursor or recolour the terminal, and direction marks reorder what it shows. */
const UNPRINTABLE = /[\p{Cc}\p{Bidi_Control}]/gu;

export function printable(text: string): string {
  return text.replace(UNPRINTABLE, ' ');
}

/** Waits while the reader is behind, so that output never piles up in memory. */
export async function print(text: string): Promise<void> {
  if (!process.stdout.write(text)) {
    await once(process.stdout, 'drain');
  }
}

/** Says why on standard error, and makes the exit non-zero. */
export function reportFailure(error: unknown): void {
  const message = error instanceof Error ? error.message : String(error);
  process.stderr.write(`gma: ${printable(message)}\n`);
  process.exitCode = 1;
}
