import type {z} from 'zod';
import {MINUTE_MS, SECOND_MS} from '../clock';
import {
  upstreamSettings,
  type Limit,
  type Upstream,
  type Urgency,
} from '../upstream';
import {STEAM_BAD_MATCH, SteamSequence} from './replies';
import type {SourceContext} from './types';

/** GetMatchDetails has answered only with errors since patch 7.36, so scoreboards come from here too. */
const SEQUENCE = '/IDOTA2Match_570/GetMatchHistoryBySequenceNum/V001';
/** Steam minds bursts, so the minute's calls are spread over windows of about this length. */
const WINDOW_MS = 3 * SECOND_MS;

export type SequenceRow = Extract<
  z.infer<typeof SteamSequence>['result'],
  {matches: unknown}
>['matches'][number];

/** Up to `count` matches from a sequence number on. Null if Steam cannot serve one of them. */
export type ReadSequence = (
  from: number,
  count: number,
  caller: {urgency: Urgency; accountId?: number},
) => Promise<SequenceRow[] | null>;

export function steamSequence(
  {config}: SourceContext,
  api: Upstream,
): ReadSequence {
  const perMinute = upstreamSettings(config.env).STEAM_MATCH_CALLS_PER_MINUTE;
  const calls = Math.ceil((perMinute * WINDOW_MS) / MINUTE_MS);
  const windowMs = Math.ceil((calls * MINUTE_MS) / perMinute);
  const limit: Limit = {name: 'sequence', windowMs, calls};

  return async (from, count, caller) => {
    const {result} = await api.get(SEQUENCE, {
      ...caller,
      query: {start_at_match_seq_num: from, matches_requested: count},
      schema: SteamSequence,
      limit,
      isLongList: count > 1,
    });
    return result.status === STEAM_BAD_MATCH ? null : result.matches;
  };
}
