import {at, type Counts} from '@gma/analysis';
import {
  fightCastsOf,
  gameCastsOf,
  spellTargetsOf,
  type Casts,
} from './details/casts';
import {damageTargetsOf} from './details/damage';
import {laningPlacesOf, near, placeCounts, siteOf} from './details/places';
import {wardLogsOf, wardsOf} from './details/wards';
import type {Dice} from './dice';
import {
  laneOf,
  unitOf,
  wasDeadAt,
  type Fight,
  type Game,
  type Objective,
  type Takedown,
  type Totals,
} from './game';
import type {Played} from './played';
import {ROSHAN} from './siege';

const TEAM_NUMBERS = {radiant: 2, dire: 3};
const LANE_NUMBERS = {bot: 1, mid: 2, top: 3};
/** Each of a player's laning places stands for this long. */
const SEC_PER_PLACE = 15;
const FIGHT_REACH = 8;
const AEGIS_STEALS = 0.04;
const DISCONNECTS = 0.01;

/** What a parsed replay adds to the match, and to each of its players. */
export function replayOf(
  dice: Dice,
  game: Game,
  everyone: Played[],
): {match: object; players: object[]} {
  const wards = wardsOf(dice, game, everyone);
  const fightCasts = game.fights.map(fight =>
    everyone.map((played, index) => fightCastsOf(dice, played, fight, index)),
  );
  return {
    match: {
      objectives: game.objectives.flatMap(objective =>
        objectiveEntries(dice, game, objective),
      ),
      teamfights: game.fights.map((fight, index) =>
        fightEntry(dice, game, fight, at(fightCasts, index)),
      ),
    },
    players: everyone.map((played, index) => {
      const casts = gameCastsOf(
        dice,
        game,
        played,
        fightCasts.map(parts => at(parts, index)),
      );
      return {
        ...logsOf(played),
        ...wardLogsOf(game, played.player, wards),
        ...casts,
        ability_targets: spellTargetsOf(dice, game, played, casts.ability_uses),
        damage_targets: damageTargetsOf(dice, game, played),
        lane_pos: placeCounts(
          laningPlacesOf(dice, played.player),
          SEC_PER_PLACE,
        ),
        connection_log: connectionLog(dice, game),
      };
    }),
  };
}

function logsOf({
  player,
  shopping,
  runeTimes,
  campsStacked,
  stunSec,
}: Played): object {
  const series = (total: keyof Totals): number[] =>
    player.samples.map(totals => Math.floor(totals[total]));
  return {
    lane: LANE_NUMBERS[laneOf(player)],
    times: player.samples.map((_, minute) => minute * 60),
    gold_t: series('gold'),
    xp_t: series('xp'),
    lh_t: series('lastHits'),
    dn_t: series('denies'),
    purchase_log: shopping.purchases.map(({timeSec, item}) => ({
      time: timeSec,
      key: item.key,
    })),
    kills_log: player.kills.map(takedownEntry),
    deaths_log: player.deaths.map(takedownEntry),
    killed_by: countByHero(player.deaths),
    buyback_log: player.buybackTimes.map(time => ({time})),
    runes_log: runeTimes.map(time => ({time})),
    camps_stacked: campsStacked,
    stuns: stunSec,
  };
}

function takedownEntry({timeSec, other}: Takedown): object {
  return {time: timeSec, key: unitOf(other)};
}

function countByHero(takedowns: Takedown[]): Counts {
  const counts: Counts = {};
  for (const {other} of takedowns) {
    counts[unitOf(other)] = (counts[unitOf(other)] ?? 0) + 1;
  }
  return counts;
}

function fightEntry(
  dice: Dice,
  game: Game,
  fight: Fight,
  casts: Casts[],
): object {
  const site = siteOf(dice, game, fight);
  return {
    start: fight.startSec,
    end: fight.endSec,
    players: fight.parts.map((part, index) => ({
      ...at(casts, index),
      deaths: part.deaths,
      deaths_pos: placeCounts(
        Array.from({length: part.deaths}, () => near(dice, site, FIGHT_REACH)),
      ),
      killed: countByHero(part.kills),
      damage: Math.round(part.damage),
      gold_delta: Math.round(part.goldDelta),
    })),
  };
}

function objectiveEntries(
  dice: Dice,
  game: Game,
  objective: Objective,
): object[] {
  const {timeSec: time, side, target, player} = objective;
  if (target !== ROSHAN) {
    const owner = side === 'radiant' ? 'badguys' : 'goodguys';
    const key = `npc_dota_${owner}_${target}`;
    return [{time, type: 'building_kill', key, player_slot: player?.slot}];
  }
  const thief = dice.chance(AEGIS_STEALS)
    ? dice.pick(
        game.players.filter(
          each => each.side !== side && !wasDeadAt(each, time),
        ),
      )
    : undefined;
  return [
    {time, type: 'CHAT_MESSAGE_ROSHAN_KILL', team: TEAM_NUMBERS[side]},
    thief
      ? {time, type: 'CHAT_MESSAGE_AEGIS_STOLEN', player_slot: thief.slot}
      : {time, type: 'CHAT_MESSAGE_AEGIS', player_slot: player?.slot},
  ];
}

/** Too short to be an abandon, or to show in the player's farm. */
function connectionLog(dice: Dice, {durationSec}: Game): object[] {
  const time = dice.whole(0, durationSec - 60);
  return dice.chance(DISCONNECTS)
    ? [
        {time, event: 'disconnect'},
        {time: time + dice.whole(15, 45), event: 'reconnect'},
      ]
    : [];
}
