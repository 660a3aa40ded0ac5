import type {ProEntity, ProList} from '@gma/contract';
import {z} from 'zod';
import {MINUTE_MS, SECOND_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import {UpstreamName} from '../../core/upstream';
import {UpstreamCache, goodRows} from '../meta/UpstreamCache';
import {sampleLiveGames} from './samples';

/** The app asks every 30 s, and each of its polls must bring a fetch, even after a slow one. */
const WATCHED_MS = 20 * SECOND_MS;
/** While nobody looks, a call a minute would take half of a keyless day's budget. */
const UNWATCHED_MS = 10 * MINUTE_MS;
/** The server keeps a game for hours after its last sign of life. */
const SILENT_MS = 15 * MINUTE_MS;

const RunningLeagueGame = z.object({
  match_id: z.union([z.string(), z.int()]),
  league_id: z.int().positive(),
  deactivate_time: z.literal(0),
  last_update_time: z.number(),
  team_name_radiant: UpstreamName.catch('Radiant'),
  team_name_dire: UpstreamName.catch('Dire'),
  radiant_score: z.int(),
  dire_score: z.int(),
  game_time: z.int(),
  spectators: z.int().catch(0),
});

export const liveGamesCache = new UpstreamCache<ProEntity[]>({
  name: 'liveGames',
  everyMs: UNWATCHED_MS,
  sample: sampleLiveGames,
  async fetch(upstream, {clock}) {
    const rows = await upstream.get('/live', {
      schema: goodRows(RunningLeagueGame),
      urgency: 'poll',
    });
    const heardSince = clock.after(-SILENT_MS).getTime() / SECOND_MS;
    return rows
      .filter(row => row.last_update_time > heardSince)
      .sort((a, b) => b.spectators - a.spectators)
      .map(row => ({
        id: String(row.match_id),
        kind: 'liveGame',
        name: `${row.team_name_radiant} vs ${row.team_name_dire}`,
        data: {
          radiant: row.team_name_radiant,
          dire: row.team_name_dire,
          radiantScore: row.radiant_score,
          direScore: row.dire_score,
          gameTimeSec: row.game_time,
        },
      }));
  },
});

/** Answers from the store, and hurries the next fetch along. A list from before an outage is not live. */
export async function watchLiveGames(ctx: Context): Promise<ProList> {
  const {data, source, updatedAt} = await liveGamesCache.read(ctx);
  await liveGamesCache.keepFresh(ctx, WATCHED_MS);
  return updatedAt && new Date(updatedAt) < ctx.clock.after(-SILENT_MS)
    ? {source: 'pending', updatedAt: null, entities: []}
    : {source, updatedAt, entities: data ?? []};
}
