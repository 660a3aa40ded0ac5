import {SetupError, type Config} from '../config';
import {matchDataServer, steamApi, upstreamSettings} from '../upstream';
import {folderSource} from './folderSource';
import {matchDataSource} from './matchDataSource';
import {pairedSource} from './pairedSource';
import {sampleSource} from './sampleSource';
import {steamSource} from './steamSource';
import type {MatchSource, SourceContext} from './types';

export {chargedPlayer} from './chargedPlayer';
export {latestRealStart} from './deliveredMatch';
export type * from './types';

/** Whose accounts a server holds. No database may serve two of these. */
export type Population = 'offline' | 'local-real' | 'production';

export function populationOf(
  config: Config,
  matchesDir: string | undefined,
): Population {
  const {STEAM_API_KEY, MATCH_DATA_URL} = upstreamSettings(config.env);
  if (!config.isLocal) {
    return 'production';
  }
  return !matchesDir && (STEAM_API_KEY || MATCH_DATA_URL)
    ? 'local-real'
    : 'offline';
}

/** The one place where an adapter is chosen. */
export function chooseMatchSource(
  ctx: SourceContext,
  matchesDir: string | undefined,
): MatchSource {
  if (populationOf(ctx.config, matchesDir) === 'offline') {
    return matchesDir ? folderSource(matchesDir, ctx) : sampleSource(ctx);
  }
  const [api, data] = [steamApi(ctx), matchDataServer(ctx)];
  const steam = api && steamSource(ctx, api);
  const server = data && matchDataSource(ctx, data);
  const source =
    steam && server ? pairedSource(steam, server) : (steam ?? server);
  if (!source) {
    throw new SetupError(
      'PUBLIC_URL is set, so the server needs a match source: set STEAM_API_KEY or MATCH_DATA_URL.',
    );
  }
  if (matchesDir) {
    throw new SetupError(
      '--matches is for local mode. Leave it out, or unset PUBLIC_URL.',
    );
  }
  return source;
}
