import type {Queue} from '@gma/contract';
import {patch as PATCHES} from 'dotaconstants';
import {patchAt} from '../game/patches';
import type {MatchPayload} from './payload';
import type {DraftChoice, Match} from './types';

const TURBO_MODE = 23;
const RANKED_LOBBIES = [5, 6, 7];
const UNRANKED_MODES = [1, 2, 3, 4, 5, 12, 16, 17, 22];
/** The tutorial, co-op against bots, and local bots. */
const BOT_LOBBIES = [3, 4, 10];
const FIRST_DIRE_SLOT = 128;

export function queueOf(gameMode: number, lobbyType: number): Queue {
  if (gameMode === TURBO_MODE) {
    return 'turbo';
  }
  if (RANKED_LOBBIES.includes(lobbyType)) {
    return 'ranked';
  }
  return lobbyType === 0 && UNRANKED_MODES.includes(gameMode)
    ? 'unranked'
    : 'other';
}

export function hasBots(payload: MatchPayload): boolean {
  const heroes = payload.players.filter(player => player.hero_id);
  // Only people have a leaver status, so a count of 0 beside one was just not filled in.
  const people =
    payload.human_players === 0
      ? heroes.filter(player => player.leaver_status != null).length
      : (payload.human_players ?? heroes.length);
  return (
    BOT_LOBBIES.includes(payload.lobby_type ?? -1) || people < heroes.length
  );
}

/** By OpenDota's number for the patch, or else by the date. */
export function patchOf(
  startedAt: number,
  patchId?: number | null,
): Match['patch'] {
  return patchId == null
    ? patchAt(new Date(startedAt * 1000)).name
    : (PATCHES[patchId]?.name ?? null);
}

export function readScore({
  radiant_score: radiant,
  dire_score: dire,
}: MatchPayload): Match['score'] {
  // Matches from before the field existed have 0 for both.
  return radiant == null || dire == null || radiant + dire === 0
    ? null
    : {radiant, dire};
}

export function readDraft({picks_bans, players}: MatchPayload): DraftChoice[] {
  return (picks_bans ?? [])
    .toSorted((a, b) => (a.order ?? 0) - (b.order ?? 0))
    .flatMap(({hero_id: heroId, team, is_pick: isPick}): DraftChoice[] => {
      const slot = players.find(each => each.hero_id === heroId)?.player_slot;
      const isRadiant =
        slot === undefined ? team === 0 : slot < FIRST_DIRE_SLOT;
      // All Pick also lists picks that clashed and were undone, and bans that lost the vote.
      return isPick === (slot !== undefined)
        ? [{heroId, side: isRadiant ? 'radiant' : 'dire', isPick}]
        : [];
    });
}
