import {at, HERO_UNIT_PREFIX, levelAtXp} from '@gma/analysis';
import {
  byPosition,
  laneOf,
  type Game,
  type Objective,
  type Player,
  type Takedown,
  type Totals,
} from './game';
import {SHARD, shoppingOf, type Shopping} from './shopping';
import {ROSHAN} from './siege';
import {skillOrderOf} from './skills';

/** A match as OpenDota serves it. */
export interface SamplePayload extends Record<string, unknown> {
  match_id: number;
  players: Record<string, unknown>[];
}

const TURBO_MODE = 23;
const ALL_PICK_MODE = 22;
const RANKED_LOBBY = 7;
const TEAM_NUMBERS = {radiant: 2, dire: 3};
const LANE_NUMBERS = {bot: 1, mid: 2, top: 3};
const ITEM_SLOTS = [
  'item_0',
  'item_1',
  'item_2',
  'item_3',
  'item_4',
  'item_5',
  'backpack_0',
  'backpack_1',
  'backpack_2',
];

// In a game of 40 minutes, for each position.
const OBSERVERS = [0.3, 1, 0.4, 7, 8];
const SENTRIES = [0.1, 0.4, 0.3, 11, 14];
const RUNES = [4, 7, 4, 4, 3];
const STACKS = [1, 0.5, 0.5, 2, 2];
const DEWARDS = [0.5, 0.5, 0.5, 2.5, 3];
const STUN_SEC = [10, 25, 55, 55, 45];

export function payloadOf(game: Game): SamplePayload {
  const {hasReplay} = game;
  return {
    match_id: game.matchId,
    start_time: game.startedAt,
    duration: game.durationSec,
    radiant_win: game.objectives.at(-1)?.side === 'radiant',
    game_mode: game.queue === 'turbo' ? TURBO_MODE : ALL_PICK_MODE,
    lobby_type: game.queue === 'ranked' ? RANKED_LOBBY : 0,
    players: game.players.map(player => {
      const shopping = shoppingOf(game, player);
      return {
        ...scoreboardOf(game, player),
        ...inventoryOf(shopping),
        ...(hasReplay && logsOf(game, player, shopping)),
      };
    }),
    ...(hasReplay && {
      objectives: game.objectives.flatMap(objectiveEntries),
      teamfights: game.fights.map(fight => ({
        start: fight.startSec,
        end: fight.endSec,
        players: fight.parts.map(part => ({
          deaths: part.deaths,
          damage: Math.round(part.damage),
          gold_delta: Math.round(part.goldDelta),
        })),
      })),
    }),
  };
}

function scoreboardOf(game: Game, player: Player): object {
  const minutes = game.durationSec / 60;
  const bracket = (player.persona ?? at(game.party, 0)).bracket;
  return {
    player_slot: player.slot,
    account_id: player.persona?.accountId ?? null,
    personaname: player.persona?.name ?? null,
    rank_tier: bracket * 10 + 3,
    hero_id: player.hero.id,
    leaver_status: 0,
    level: levelAtXp(player.xp),
    kills: player.kills.length,
    deaths: player.deaths.length,
    assists: player.assists,
    last_hits: Math.floor(player.lastHits),
    denies: Math.floor(player.denies),
    gold_per_min: Math.round(player.gold / minutes),
    xp_per_min: Math.round(player.xp / minutes),
    net_worth: Math.round(player.gold * (0.98 - 0.012 * player.deaths.length)),
    hero_damage: Math.round(player.heroDamage),
    tower_damage: Math.round(player.towerDamage),
    hero_healing: 0,
    ability_upgrades_arr: skillOrderOf(game.dice, player),
  };
}

function inventoryOf({held}: Shopping): object {
  const carried = held
    .filter(item => item.key !== SHARD)
    .slice(-ITEM_SLOTS.length);
  return {
    ...Object.fromEntries(
      ITEM_SLOTS.map((slot, index) => [slot, carried[index]?.id ?? 0]),
    ),
    aghanims_shard: Number(held.some(item => item.key === SHARD)),
  };
}

function logsOf(game: Game, player: Player, {purchases}: Shopping): object {
  const {dice, durationSec} = game;
  const series = (total: keyof Totals): number[] =>
    player.samples.map(totals => Math.floor(totals[total]));
  const usual = (row: number[]): number =>
    Math.round(
      byPosition(row, player) * (durationSec / 2400) * dice.around(1, 0.7),
    );
  const spread = (row: number[]): {time: number}[] => {
    const count = usual(row);
    return Array.from({length: count}, (_, index) => ({
      time: Math.floor(((index + dice.between(0, 1)) * durationSec) / count),
    }));
  };
  return {
    lane: LANE_NUMBERS[laneOf(player)],
    times: player.samples.map((_, minute) => minute * 60),
    gold_t: series('gold'),
    xp_t: series('xp'),
    lh_t: series('lastHits'),
    dn_t: series('denies'),
    purchase_log: purchases.map(({timeSec, item}) => ({
      time: timeSec,
      key: item.key,
    })),
    kills_log: player.kills.map(takedownEntry),
    deaths_log: player.deaths.map(takedownEntry),
    buyback_log: player.buybackTimes.map(time => ({time})),
    obs_log: spread(OBSERVERS),
    sen_log: spread(SENTRIES),
    runes_log: spread(RUNES),
    observer_kills: usual(DEWARDS),
    camps_stacked: usual(STACKS),
    stuns: usual(STUN_SEC),
  };
}

function takedownEntry({timeSec, other}: Takedown): object {
  return {time: timeSec, key: HERO_UNIT_PREFIX + other.hero.key};
}

function objectiveEntries(objective: Objective): object[] {
  const {timeSec: time, side, target, player} = objective;
  if (target === ROSHAN) {
    return [
      {time, type: 'CHAT_MESSAGE_ROSHAN_KILL', team: TEAM_NUMBERS[side]},
      {time, type: 'CHAT_MESSAGE_AEGIS', player_slot: player?.slot},
    ];
  }
  const owner = side === 'radiant' ? 'badguys' : 'goodguys';
  const key = `npc_dota_${owner}_${target}`;
  return [{time, type: 'building_kill', key, player_slot: player?.slot}];
}
