import {SetupError} from '../config';
import {folderSource} from './folderSource';
import {sampleSource} from './sampleSource';
import type {MatchSource, SourceContext} from './types';

export type * from './types';

/** The one place where an adapter is chosen. */
export function chooseMatchSource(
  ctx: SourceContext,
  matchesDir: string | undefined,
): MatchSource {
  if (!ctx.config.isLocal) {
    throw new SetupError(
      'PUBLIC_URL is set, so the server needs a match source: set STEAM_API_KEY or MATCH_DATA_URL.',
    );
  }
  return matchesDir ? folderSource(matchesDir, ctx) : sampleSource(ctx);
}
