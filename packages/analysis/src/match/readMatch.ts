import {itemByKey} from '../game/items';
import {bracketOfRankTier} from '../game/ranks';
import {withCheckedReplay} from './checkReplay';
import {
  MatchPayload,
  type InventoryPayload,
  type PlayerPayload,
} from './payload';
import {hasBots, patchOf, queueOf, readDraft, readScore} from './readLobby';
import {readTimeline} from './readTimeline';
import {sideOf, SLOTS} from './sides';
import type {Match, MatchPlayer} from './types';
import {MATCH_FORMAT} from './versions';

/** Its message says why, in words for the user. */
export class UnusableMatchError extends Error {
  override name = 'UnusableMatchError';
}

const HIDDEN_ACCOUNT = 4294967295;
const FIRST_ABANDON_STATUS = 2;

/** Reads one match in OpenDota's shape or Steam's, parsed or not, bare or in the source's wrapper. */
export function readMatch(json: unknown): Match {
  const payload = checked(unwrapped(json));
  const players = payload.players.toSorted(
    (a, b) => a.player_slot - b.player_slot,
  );
  if (players.length !== SLOTS.length) {
    throw new UnusableMatchError(
      `the match has ${players.length} players, not 10`,
    );
  }
  if (players.some((player, index) => player.player_slot !== SLOTS[index])) {
    throw new UnusableMatchError(
      'the players are not five Radiant and five Dire',
    );
  }
  if (payload.duration === 0 || players.every(player => !player.hero_id)) {
    throw new UnusableMatchError('the game never started');
  }
  if (
    players.some(
      player =>
        player.hero_id && (player.kills == null || player.deaths == null),
    )
  ) {
    throw new UnusableMatchError('the match has no scoreboard');
  }
  const gameMode = payload.game_mode ?? 0;
  const match: Match = {
    format: MATCH_FORMAT,
    id: payload.match_id,
    startedAt: payload.start_time,
    durationSec: payload.duration,
    queue: queueOf(gameMode, payload.lobby_type ?? -1),
    gameMode,
    lobbyType: payload.lobby_type ?? null,
    hasBots: hasBots(payload),
    patch: patchOf(payload.start_time, payload.patch),
    winner:
      payload.radiant_win == null
        ? null
        : payload.radiant_win
          ? 'radiant'
          : 'dire',
    score: readScore(payload),
    draft: readDraft(payload),
    players: players.map(readPlayer),
    timeline: null,
    replayFault: null,
  };
  if (!players.some(player => player.gold_t?.length)) {
    return match;
  }
  const timeline = readTimeline({...payload, players}, match);
  return typeof timeline === 'string'
    ? {...match, replayFault: timeline}
    : withCheckedReplay(match, timeline);
}

function unwrapped(json: unknown): object {
  let inner = json;
  for (const wrapper of ['result', 'matches']) {
    if (isObject(inner) && wrapper in inner && !('match_id' in inner)) {
      inner = Reflect.get(inner, wrapper);
    }
  }
  if (Array.isArray(inner) && inner.some(looksLikeMatch)) {
    if (inner.length > 1) {
      throw new UnusableMatchError(
        `it holds ${inner.length} matches; save one match per file`,
      );
    }
    inner = inner[0];
  }
  if (!looksLikeMatch(inner)) {
    throw new UnusableMatchError(
      'it is JSON, but not a Dota 2 match from OpenDota or Steam',
    );
  }
  return inner;
}

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

function looksLikeMatch(value: unknown): value is object {
  return isObject(value) && 'match_id' in value && 'players' in value;
}

function checked(json: object): MatchPayload {
  const parsed = MatchPayload.safeParse(json);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    throw new UnusableMatchError(
      `the match has a bad ${issue?.path.join('.')} (${issue?.message})`,
    );
  }
  return parsed.data;
}

function readPlayer(player: PlayerPayload, index: number): MatchPlayer {
  const heroId = player.hero_id ?? 0;
  return {
    slot: player.player_slot,
    side: sideOf(index),
    accountId:
      player.account_id && player.account_id < HIDDEN_ACCOUNT
        ? player.account_id
        : null,
    name: player.personaname || null,
    bracket: bracketOfRankTier(player.rank_tier),
    heroId,
    abandoned:
      heroId === 0 || (player.leaver_status ?? 0) >= FIRST_ABANDON_STATUS,
    level: player.level ?? 1,
    kills: player.kills ?? 0,
    deaths: player.deaths ?? 0,
    assists: player.assists ?? 0,
    lastHits: player.last_hits ?? 0,
    denies: player.denies ?? 0,
    gpm: player.gold_per_min ?? 0,
    xpm: player.xp_per_min ?? 0,
    netWorth: wholeOrNull(player.net_worth),
    heroDamage: wholeOrNull(player.hero_damage),
    towerDamage: wholeOrNull(player.tower_damage),
    healing: wholeOrNull(player.hero_healing),
    items: readItems(player),
    skills:
      player.ability_upgrades_arr ??
      player.ability_upgrades?.map(step => step.ability) ??
      [],
  };
}

function wholeOrNull(value: number | null | undefined): number | null {
  return value == null ? null : Math.max(0, Math.round(value));
}

function readItems(player: PlayerPayload): number[] {
  const held = slotsOf(player).concat(
    ...(player.additional_units ?? []).map(slotsOf),
  );
  const scepter = itemByKey('ultimate_scepter')?.id;
  if (player.aghanims_scepter && !held.includes(scepter)) {
    held.push(scepter);
  }
  if (player.aghanims_shard) {
    held.push(itemByKey('aghanims_shard')?.id);
  }
  return held.filter((id): id is number => Boolean(id));
}

function slotsOf(unit: InventoryPayload): (number | null | undefined)[] {
  return [
    unit.item_0,
    unit.item_1,
    unit.item_2,
    unit.item_3,
    unit.item_4,
    unit.item_5,
    unit.backpack_0,
    unit.backpack_1,
    unit.backpack_2,
  ];
}
