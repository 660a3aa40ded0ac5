import {LANING_ENDS_SEC} from '../game/mechanics';
import {isSupport} from '../game/roles';
import type {ConfirmedDeath} from '../match/confirmedDeaths';
import {otherSide, sideOf, teamOf} from '../match/sides';
import {at, sumBy} from '../numbers';
import {scoreFor, wentAgainst, type StudiedFight} from '../study/fights';
import {isInBase, takenBetween, type Objective} from '../study/objectives';
import {chanceFor, priceFor, priceOf, type Price} from '../study/price';
import type {
  Aftermath,
  CauseSearch,
  FightCause,
  PickOffCause,
  PushCause,
} from './cause';
import {lastingPoints} from './chances';
import {fightAreaOf, fightDecidersOf} from './fightDeciders';

/** A moment that cost the other team win chance. */
export type Setback = FightCause | PickOffCause | PushCause;

/** A respawned hero needs about this long to be back in play. */
const RETURN_SEC = 20;
/** Deaths this close together are one pick-off, or a trade. */
const TOGETHER_SEC = 30;
/** Buildings that fall this close together are one push. */
const PUSH_GAP_SEC = 90;
const FRESH_AEGIS_SEC = 180;
/** Respawn times are estimates, so a hero is missing only with this much left. */
const SURELY_DEAD_SEC = 15;
/** A pick-off takes this share of the blame for a fight lost without its victim. */
const MISSING_SHARE = 0.7;
/** A setback that cost less explains nothing. */
const MIN_FIGHT_POINTS = 2;
const MIN_PICK_OFF_POINTS = 8;

export function setbacksOf(search: CauseSearch): Setback[] {
  const {replay, side, untilSec} = search;
  const fights = replay.fights
    .filter(
      fight =>
        fight.firstDeathSec < untilSec && wentAgainst(fight, otherSide(side)),
    )
    .map(fight => ({fight, ...aftermathOfFight(fight, search)}));
  const fightCauses = fights
    .filter(({weight}) => weight >= MIN_FIGHT_POINTS)
    .map(({fight, ...aftermath}) => fightCause(fight, aftermath, search));
  // A death while the team was still down from a fight belongs to that fight.
  const pickOffs = pickOffsOf(search, fightCauses).filter(
    ({timeSec}) =>
      !fights.some(
        ({fight, untilSec: endSec}) =>
          timeSec > fight.firstDeathSec && timeSec <= endSec,
      ),
  );
  const explained = new Set(
    [...fights, ...pickOffs].flatMap(({taken}) => taken),
  );
  return [
    ...fightCauses,
    ...pickOffs.filter(({weight}) => weight >= MIN_PICK_OFF_POINTS),
    ...pushesOf(search, explained),
  ];
}

type Weighed = Aftermath & {weight: number};

function aftermathOfFight(fight: StudiedFight, search: CauseSearch): Weighed {
  const loser = otherSide(search.side);
  return aftermathOf(
    fight.firstDeathSec,
    fight.deaths.filter(death => sideOf(death.player) === loser),
    priceFor(loser, fight.chance),
    search,
  );
}

/** It lasts until the dead are back or the next fight begins. Losing the Ancient in it costs all that was left. */
function aftermathOf(
  timeSec: number,
  deaths: readonly ConfirmedDeath[],
  {wpBefore, wpAfter}: Price,
  search: CauseSearch,
): Weighed {
  const {replay, side} = search;
  const untilSec = Math.min(
    Math.max(timeSec, ...deaths.map(death => death.backAtSec)) + RETURN_SEC,
    (replay.fights.find(next => next.firstDeathSec > timeSec)?.firstDeathSec ??
      Infinity) - 1,
    search.untilSec,
  );
  const taken = takenInPlay(search, timeSec, untilSec);
  const lowest = taken.some(({kind}) => kind === 'ancient')
    ? 0
    : taken.length > 0
      ? Math.min(
          wpAfter,
          chanceFor(otherSide(side), replay.chance.at(untilSec)),
        )
      : wpAfter;
  return {
    untilSec,
    chance: {before: wpBefore, after: wpAfter},
    taken,
    weight: lastingPoints(search, wpBefore, lowest, untilSec),
  };
}

/** An Ancient that falls behind standing tier 4 towers was conceded, not taken. */
function takenInPlay(
  {replay: {objectives}, side}: CauseSearch,
  fromSec: number,
  toSec: number,
): Objective[] {
  return takenBetween(objectives, side, fromSec, toSec).filter(
    ({kind}) =>
      kind !== 'ancient' ||
      objectives.some(({takenBy, tier}) => takenBy === side && tier === 4),
  );
}

function fightCause(
  fight: StudiedFight,
  aftermath: Weighed,
  {match, replay, positions, side}: CauseSearch,
): FightCause {
  const timeSec = fight.firstDeathSec;
  const deciders = fightDecidersOf(fight, side, match);
  const {star, keySpell, killers} = deciders;
  const aegis = replay.timeline.aegises.find(
    pickup =>
      sideOf(pickup.player) === side &&
      !pickup.stolen &&
      pickup.timeSec < timeSec &&
      timeSec - pickup.timeSec <= FRESH_AEGIS_SEC &&
      // An earlier fight may have used it up.
      !replay.fights.some(
        other => other.lastDeathSec > pickup.timeSec && other.endSec < timeSec,
      ),
  );
  const missing = teamOf(otherSide(side)).find(
    player =>
      !isSupport(at(positions, player)) &&
      !fight.parts?.[player]?.damage &&
      at(replay.deathsOf, player).some(
        death =>
          death.timeSec < timeSec &&
          death.backAtSec >= timeSec + SURELY_DEAD_SEC &&
          !death.boughtBack,
      ),
  );
  return {
    kind: 'fight',
    side,
    timeSec,
    players: star
      ? [...new Set([star.player, keySpell?.player ?? star.player])]
      : killers,
    ...aftermath,
    ...scoreFor(fight, side),
    ...deciders,
    area: fightAreaOf(fight, match),
    aegisTaker: aegis?.player ?? null,
    missing: missing ?? null,
  };
}

function pickOffsOf(
  search: CauseSearch,
  fights: readonly FightCause[],
): PickOffCause[] {
  const {replay, side, untilSec} = search;
  const inFights = new Set(replay.fights.flatMap(fight => fight.deaths));
  const lone = replay.deaths.filter(
    death =>
      death.timeSec > LANING_ENDS_SEC &&
      death.timeSec < untilSec &&
      !inFights.has(death),
  );
  return runsOf(lone, TOGETHER_SEC).flatMap((deaths): PickOffCause | [] => {
    const {timeSec} = at(deaths, 0);
    const killers = deaths.flatMap(({killer}) =>
      killer !== null && sideOf(killer) === side ? killer : [],
    );
    const isFightsEdge = replay.fights.some(
      fight =>
        timeSec >= fight.startSec && timeSec <= fight.endSec + SURELY_DEAD_SEC,
    );
    if (killers.length < deaths.length || isFightsEdge) {
      return [];
    }
    const victims = deaths.map(death => death.player);
    const price = priceOf(replay, otherSide(side), timeSec);
    const aftermath = aftermathOf(timeSec, deaths, price, search);
    const fightsWithout = fights.filter(
      fight =>
        fight.timeSec === aftermath.untilSec + 1 &&
        victims.some(victim => victim === fight.missing),
    );
    return {
      kind: 'pick_off',
      side,
      timeSec,
      players: [...new Set(killers)],
      victims: [...new Set(victims)],
      ...aftermath,
      weight:
        aftermath.weight +
        MISSING_SHARE * sumBy(fightsWithout, fight => fight.weight),
    };
  });
}

function pushesOf(
  search: CauseSearch,
  explained: ReadonlySet<Objective>,
): PushCause[] {
  const {replay, side} = search;
  const fallen = takenInPlay(search, 0, search.untilSec).filter(
    objective => isInBase(objective) && !explained.has(objective),
  );
  return runsOf(fallen, PUSH_GAP_SEC).flatMap((taken): PushCause | [] => {
    const {timeSec} = at(taken, 0);
    const last = at(taken, taken.length - 1);
    if (taken.every(({kind}) => kind === 'tower')) {
      return [];
    }
    const {wpBefore: before, wpAfter} = priceFor(
      otherSide(side),
      replay.chance.across(timeSec - 1, last.timeSec),
    );
    const after = last.kind === 'ancient' ? 0 : wpAfter;
    const hitters = taken.flatMap(({lastHitBy}) =>
      lastHitBy !== null && sideOf(lastHitBy) === side ? lastHitBy : [],
    );
    return {
      kind: 'push',
      side,
      timeSec,
      players: [...new Set(hitters)],
      untilSec: last.timeSec,
      chance: {before, after},
      taken,
      weight: lastingPoints(search, before, after, last.timeSec),
    };
  });
}

/** Splits events in time order wherever more than `gapSec` passes between two. */
function runsOf<T extends {timeSec: number}>(
  events: readonly T[],
  gapSec: number,
): T[][] {
  const runs: T[][] = [];
  let lastSec = -Infinity;
  for (const event of events) {
    if (event.timeSec - lastSec > gapSec) {
      runs.push([]);
    }
    runs.at(-1)?.push(event);
    lastSec = event.timeSec;
  }
  return runs;
}
