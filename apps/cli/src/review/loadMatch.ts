import {existsSync} from 'node:fs';
import type {Match} from '@gma/analysis';
import {MatchFileError, readMatchFile} from '@gma/match-files';
import type {matchLookup} from '@gma/server/match-lookup';
import {notice} from '../terminal';
import {matchIdIn} from './matchIdIn';

let lookUp: ReturnType<typeof matchLookup> | undefined;

/** The match in a file, or else the one that an ID or a link names. Every error starts with what was typed. */
export async function loadMatch(typed: string): Promise<Match> {
  if (existsSync(typed)) {
    return readMatchFile(typed);
  }
  const fetched = await fetchNamed(typed).catch(error => {
    throw new MatchFileError(typed, error);
  });
  return fetched ?? readMatchFile(typed);
}

async function fetchNamed(typed: string): Promise<Match | null> {
  const matchId = matchIdIn(typed);
  if (matchId === null) {
    return null;
  }
  // Loaded only now, so that a review of files starts no slower.
  lookUp ??= (await import('@gma/server/match-lookup')).matchLookup(
    process.env,
  );
  const {match, isBeingParsed} = await lookUp(matchId);
  if (isBeingParsed) {
    notice(
      `match ${matchId} has only its scoreboard so far. Its replay is being parsed: run this again in a few minutes for the full review.`,
    );
  }
  return match;
}
