import {UnusableMatchError, type Match} from '@gma/analysis';
import {readPayload} from '@gma/match-files';

/** Null for what is no game to coach: a 1v1, an event mode, a game that never started. */
export function usableMatch(payload: unknown): Match | null {
  try {
    return readPayload(payload);
  } catch (error) {
    if (error instanceof UnusableMatchError) {
      return null;
    }
    throw error;
  }
}
