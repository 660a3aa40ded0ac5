import type {Position, Side} from '@gma/contract';
import {itemById} from '../game/items';
import {incomeScale} from '../game/mechanics';
import {isSupport} from '../game/roles';
import {isOldPatch} from '../heroes';
import {otherSide, teamKillsOf, teamOf} from '../match/sides';
import type {Match, MatchPlayer} from '../match/types';
import {at, maxBy, sumBy} from '../numbers';
import type {
  BuildingDamageCause,
  CarryCause,
  Cause,
  OutfarmedCause,
} from './cause';
import {draftCauseOf} from './draft';

const ITEMS_NAMED = 3;
const BIG_ITEM_GOLD = 2000;
const OUTFARMED_GPM = 100;
const GAPS_NAMED = 2;
/** A scoreboard has no win chance, so these only order the causes. */
const WEIGHTS = {carry: 30, building_damage: 25, outfarmed: 20};
/** With the kills less the deaths added, the weight leads a replay's chain unless one fight swung the game. */
const STAR = {kills: 10, killsPerDeath: 3, weight: 15};
/** In a game with few kills, a share of the team's is enough. */
const QUIET_STAR = {kills: 6, shareOfKills: 0.3};

/** What the final scoreboard shows of why `side` won. Nothing in it has a time. */
export function scoreboardCausesOf(
  match: Match,
  positions: readonly Position[],
  side: Side,
): Cause[] {
  return [
    draftCauseOf(match, positions, side, match.durationSec),
    carryOf(match, side),
    outfarmedOf(match, positions, side),
    buildingDamageOf(match, side),
  ].filter(cause => cause !== null);
}

export function teamTotal(
  {players}: Match,
  side: Side,
  figure: (line: MatchPlayer) => number | null,
): number {
  return sumBy(teamOf(side), player => figure(at(players, player)) ?? 0);
}

/** A hero who ends with less than this share of the teammates' mean experience was hardly in the game. */
const PLAYED_XP_SHARE = 0.25;

/** Positions are guessed from farm, so one who left or stood idle shifts those of the whole team. */
export function hadFullTeam({players}: Match, side: Side): boolean {
  const lines = teamOf(side).map(player => at(players, player));
  const total = sumBy(lines, ({xpm}) => xpm);
  return lines.every(
    ({xpm}) => xpm >= (PLAYED_XP_SHARE * (total - xpm)) / (lines.length - 1),
  );
}

/** Positions are guessed from today's line-ups, so an old scoreboard's are too uncertain to compare by. */
function hasKnownRoles({timeline, patch}: Match): boolean {
  return timeline !== null || !isOldPatch(patch);
}

/** The enemy of the same position, if they picked a hero and roles are known. */
export function rivalOf(
  match: Match,
  positions: readonly Position[],
  player: number,
): number | undefined {
  const {players} = match;
  if (!hasKnownRoles(match)) {
    return undefined;
  }
  return teamOf(otherSide(at(players, player).side)).find(
    enemy =>
      positions[enemy] === positions[player] && at(players, enemy).heroId !== 0,
  );
}

/** The winners' best line, where it was so good that no account of the game can leave it out. */
export function starOf(match: Match, side: Side): CarryCause | null {
  const carry = carryOf(match, side);
  const leastInQuietGame = Math.max(
    QUIET_STAR.kills,
    QUIET_STAR.shareOfKills * teamKillsOf(match, side),
  );
  return carry &&
    carry.kills >= Math.min(STAR.kills, leastInQuietGame) &&
    carry.kills >= STAR.killsPerDeath * carry.deaths
    ? {...carry, weight: STAR.weight + carry.kills - carry.deaths}
    : null;
}

/** The best line of a team. */
export function carryOf(match: Match, side: Side): CarryCause | null {
  const shareOf = (
    player: number,
    figure: (line: MatchPlayer) => number | null,
  ): number =>
    (figure(at(match.players, player)) ?? 0) /
    (teamTotal(match, side, figure) || 1);
  const player = maxBy(
    teamOf(side).filter(ally => at(match.players, ally).kills > 0),
    ally =>
      shareOf(ally, line => line.kills) +
      shareOf(ally, line => line.heroDamage) +
      2 * shareOf(ally, line => line.gpm) -
      shareOf(ally, line => line.deaths) / 2,
  );
  if (player === undefined) {
    return null;
  }
  const {kills, deaths, assists, heroDamage, items} = at(match.players, player);
  return {
    kind: 'carry',
    side,
    timeSec: null,
    players: [player],
    kills,
    deaths,
    assists,
    damageShare: heroDamage ? shareOf(player, line => line.heroDamage) : null,
    items: [...new Set(items)]
      .flatMap(id => itemById(id) ?? [])
      .filter(item => item.cost >= BIG_ITEM_GOLD && !item.isConsumable)
      .sort((a, b) => b.cost - a.cost)
      .slice(0, ITEMS_NAMED)
      .map(item => item.key),
    weight: WEIGHTS.carry,
  };
}

function outfarmedOf(
  match: Match,
  positions: readonly Position[],
  side: Side,
): OutfarmedCause | null {
  if (!hadFullTeam(match, side) || !hadFullTeam(match, otherSide(side))) {
    return null;
  }
  const richestOf = (team: Side): number | undefined =>
    maxBy(teamOf(team), player => at(match.players, player).gpm);
  const hasRoles = hasKnownRoles(match);
  const gaps = teamOf(side)
    .filter(player => hasRoles || player === richestOf(side))
    .flatMap(player => {
      const rival = hasRoles
        ? rivalOf(match, positions, player)
        : richestOf(otherSide(side));
      return rival === undefined || at(match.players, rival).abandoned
        ? []
        : {
            position: hasRoles ? at(positions, player) : null,
            player,
            rival,
            gpm: at(match.players, player).gpm - at(match.players, rival).gpm,
          };
    })
    .filter(({gpm}) => gpm >= OUTFARMED_GPM * incomeScale(match.queue))
    .sort(
      (a, b) =>
        Number(isSupport(a.position ?? 1)) -
          Number(isSupport(b.position ?? 1)) || b.gpm - a.gpm,
    )
    .slice(0, GAPS_NAMED);
  return gaps.length === 0
    ? null
    : {
        kind: 'outfarmed',
        side,
        timeSec: null,
        players: gaps.map(gap => gap.player),
        gaps,
        weight: WEIGHTS.outfarmed,
      };
}

function buildingDamageOf(
  match: Match,
  side: Side,
): BuildingDamageCause | null {
  const damageOf = (player: number): number =>
    at(match.players, player).towerDamage ?? 0;
  const player = maxBy(teamOf(side), damageOf) ?? at(teamOf(side), 0);
  const rivalDamage = sumBy(teamOf(otherSide(side)), damageOf);
  return teamKillsOf(match, otherSide(side)) >= teamKillsOf(match, side) &&
    damageOf(player) > rivalDamage
    ? {
        kind: 'building_damage',
        side,
        timeSec: null,
        players: [player],
        damage: damageOf(player),
        rivalDamage,
        weight: WEIGHTS.building_damage,
      }
    : null;
}
