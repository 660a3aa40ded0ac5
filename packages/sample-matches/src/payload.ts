import {at, HEROES, levelAtXp, sumBy} from '@gma/analysis';
import type {Side} from '@gma/contract';
import {Dice} from './dice';
import type {Game} from './game';
import {playedBy, type Played} from './played';
import {replayOf} from './replayPayload';
import {SHARD, type Shopping} from './shopping';

/** A match as OpenDota serves it. */
export interface SamplePayload extends Record<string, unknown> {
  match_id: number;
  players: Record<string, unknown>[];
}

const TURBO_MODE = 23;
const ALL_PICK_MODE = 22;
const RANKED_LOBBY = 7;
const BANS = 10;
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

export function payloadOf(game: Game): SamplePayload {
  const everyone = game.players.map(player => playedBy(game, player));
  // Detail has dice of its own, so that adding some changes no game's course.
  const dice = new Dice(-(game.matchId % 1e9) - 1);
  const draft = draftOf(dice, game);
  const replay = game.hasReplay ? replayOf(dice, game, everyone) : null;
  const scoreOf = (side: Side): number =>
    sumBy(game.players, player =>
      player.side === side ? player.kills.length : 0,
    );
  return {
    match_id: game.matchId,
    start_time: game.startedAt,
    duration: game.durationSec,
    radiant_win: game.objectives.at(-1)?.side === 'radiant',
    radiant_score: scoreOf('radiant'),
    dire_score: scoreOf('dire'),
    game_mode: game.queue === 'turbo' ? TURBO_MODE : ALL_PICK_MODE,
    lobby_type: game.queue === 'ranked' ? RANKED_LOBBY : 0,
    human_players: game.players.length,
    picks_bans: draft,
    players: everyone.map((played, index) => ({
      ...scoreboardOf(game, played),
      ...inventoryOf(played.shopping),
      ...replay?.players[index],
    })),
    ...replay?.match,
  };
}

/** The bans, and then the picks, with supports first as All Pick usually goes. */
function draftOf(dice: Dice, {players}: Game): object[] {
  const unplayed = HEROES.filter(
    hero => !players.some(player => player.hero === hero),
  );
  const bans = dice
    .shuffled(unplayed)
    .slice(0, BANS)
    .map((hero, index) => ({
      is_pick: false,
      hero_id: hero.id,
      team: index % 2,
    }));
  const picks = players
    .toSorted((a, b) => b.position - a.position)
    .map(({hero, side}) => ({
      is_pick: true,
      hero_id: hero.id,
      team: Number(side === 'dire'),
    }));
  return [...bans, ...picks].map((choice, order) => ({...choice, order}));
}

function scoreboardOf(game: Game, {player, skills}: Played): object {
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
    ability_upgrades_arr: skills,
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
