import {createInterface} from 'node:readline';
import {PairCode} from '@gma/contract';
import {BackendError, type Backend} from './backend';

/** Asks until a code is accepted. Returns the pairing token. */
export async function askToPair(
  backend: Backend,
  say: (line: string) => void,
): Promise<string> {
  const prompt = 'Open Live on your phone, and type its 6-digit code here:';
  const lines = createInterface({input: process.stdin});
  say(prompt);
  try {
    for await (const line of lines) {
      const code = PairCode.safeParse(line);
      if (!code.success) {
        say('A code has 6 digits, such as 123 456. Try again:');
        continue;
      }
      try {
        return await backend.pair(code.data);
      } catch (error) {
        if (!(error instanceof BackendError)) {
          throw error;
        }
        say(`${error.message} Try again:`);
      }
    }
  } finally {
    lines.close();
  }
  throw new Error('Not paired: the input ended before a code was accepted.');
}

/** False only on the backend's own word: a pairing outlasts an outage. */
export function isStillPaired(
  backend: Backend,
  token: string,
): Promise<boolean> {
  return backend.checkPairing(token).then(
    () => true,
    (error: BackendError) => !error.endsPairing,
  );
}
