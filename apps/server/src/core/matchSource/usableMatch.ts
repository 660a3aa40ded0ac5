import {readMatch, UnusableMatchError, type Match} from '@gma/analysis';

/** Null for what is no game to coach: a 1v1, an event mode, a game that never started. */
export function usableMatch(payload: unknown): Match | null {
  try {
    return readMatch(payload);
  } catch (error) {
    if (error instanceof UnusableMatchError) {
      return null;
    }
    throw error;
  }
}
