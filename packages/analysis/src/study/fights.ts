import type {Outcome, Side} from '@gma/contract';
import {incomeScale} from '../game/mechanics';
import type {ConfirmedDeath} from '../match/confirmedDeaths';
import {otherSide, sideOf, teamOf} from '../match/sides';
import type {FightPart, Match, Timeline} from '../match/types';
import {at, clamp, sumBy} from '../numbers';
import {
  PRICE_WINDOW_SEC,
  type ChanceChange,
  type WinProbability,
} from '../winProbability';
import {takenBetween, type Objective} from './objectives';
import {holds} from '../match';

export interface StudiedFight {
  startSec: number;
  endSec: number;
  firstDeathSec: number;
  lastDeathSec: number;
  deaths: ConfirmedDeath[];
  /** Null for a fight that the parse left out, as it does the last one of most games. */
  parts: FightPart[] | null;
  losses: Record<Side, number>;
  /** Heroes who dealt damage, healed or died in it; 0 where `parts` is null. */
  present: Record<Side, number>;
  /** Radiant's gain in gold over Dire's; 0 where `parts` is null. */
  radiantGold: number;
  /** Null when it was even. */
  winner: Side | null;
  /** Radiant's chance before and after the whole fight. */
  chance: ChanceChange;
}

/** The parser's rule: three deaths close together, padded by 15 s. */
const MIN_DEATHS = 3;
const PADDING_SEC = 15;
/** The parser allows 15 s between deaths. That misses slow fights, whose deaths would then look like pick-offs. */
const GAP_SEC = 25;
/** A fight's margin is counted in kills. Gold and objectives add to it, capped so that neither outweighs a wipe. */
const GOLD_PER_DEATH = 1200;
const MAX_GOLD_WEIGHT = 1.5;
const MAX_OBJECTIVE_WEIGHT = 2;
const WINNING_MARGIN = 1.5;
const ONE_SIDED_KILLS = 3;
/** Less than these is lane harass or regeneration somewhere else. */
const MIN_DAMAGE = 50;
const MIN_HEALING = 400;

interface Sources {
  match: Match;
  timeline: Timeline;
  deaths: ConfirmedDeath[];
  objectives: Objective[];
  chance: WinProbability;
}

type FightSpan = Pick<StudiedFight, 'startSec' | 'endSec' | 'deaths' | 'parts'>;

export function studyFights(sources: Sources): StudiedFight[] {
  const {match, timeline} = sources;
  let unclaimed = sources.deaths;
  const parsed = timeline.fights.map(
    ({startSec, endSec, players}): FightSpan => {
      const inside = (death: ConfirmedDeath): boolean =>
        death.timeSec >= startSec && death.timeSec <= endSec;
      const deaths = unclaimed.filter(inside);
      unclaimed = unclaimed.filter(death => !inside(death));
      return {startSec, endSec, deaths, parts: players};
    },
  );
  // Revivals can make a "fight" of a single real death.
  const real = parsed.filter(
    fight => !holds(timeline, 'kills') || fight.deaths.length >= MIN_DEATHS - 1,
  );
  return [...real, ...omittedFights(unclaimed, match.durationSec)]
    .sort((a, b) => a.startSec - b.startSec)
    .map(span => studyFight(span, sources));
}

export function tookPart({deaths, damage, healing}: FightPart): boolean {
  return deaths > 0 || damage >= MIN_DAMAGE || healing >= MIN_HEALING;
}

export function outcomeFor(fight: StudiedFight, side: Side): Outcome {
  if (fight.winner === null) {
    return 'even';
  }
  return fight.winner === side ? 'won' : 'lost';
}

/** Lost outright, or even on the whole but behind on kills and costly. */
export function wentAgainst(fight: StudiedFight, side: Side): boolean {
  return fight.winner === null
    ? fight.losses[side] > fight.losses[otherSide(side)] &&
        swingFor(fight, side) < 0
    : fight.winner !== side;
}

export function swingFor(fight: StudiedFight, side: Side): number {
  const {before, after} = fight.chance;
  return side === 'radiant' ? after - before : before - after;
}

export interface KillScore {
  kills: number;
  losses: number;
}

/** Kills for and against, from one side's point of view. */
export function scoreFor(fight: StudiedFight, side: Side): KillScore {
  return {kills: fight.losses[otherSide(side)], losses: fight.losses[side]};
}

function omittedFights(
  deaths: ConfirmedDeath[],
  durationSec: number,
): FightSpan[] {
  const chains: ConfirmedDeath[][] = [];
  deaths.forEach((death, index) => {
    if (death.timeSec - (deaths[index - 1]?.timeSec ?? -Infinity) >= GAP_SEC) {
      chains.push([]);
    }
    chains.at(-1)?.push(death);
  });
  return chains
    .filter(chain => chain.length >= MIN_DEATHS)
    .map(chain => ({
      startSec: at(chain, 0).timeSec - PADDING_SEC,
      endSec: Math.min(
        at(chain, chain.length - 1).timeSec + PADDING_SEC,
        durationSec,
      ),
      deaths: chain,
      parts: null,
    }));
}

function studyFight(
  {startSec, endSec, deaths, parts}: FightSpan,
  {match, timeline, objectives, chance}: Sources,
): StudiedFight {
  const total = (side: Side, field: 'deaths' | 'goldDelta'): number =>
    parts ? sumBy(teamOf(side), player => at(parts, player)[field]) : 0;
  const lost = (side: Side): number =>
    holds(timeline, 'kills')
      ? deaths.filter(death => sideOf(death.player) === side).length
      : total(side, 'deaths');
  const taken = (side: Side): number =>
    takenBetween(objectives, side, startSec, endSec).length;
  const present = (side: Side): number =>
    teamOf(side).filter(player => parts && tookPart(at(parts, player))).length;
  const losses = {radiant: lost('radiant'), dire: lost('dire')};
  const goldPerDeath = GOLD_PER_DEATH * incomeScale(match.queue);
  const radiantGold =
    total('radiant', 'goldDelta') - total('dire', 'goldDelta');
  const margin =
    losses.dire -
    losses.radiant +
    clamp(radiantGold / goldPerDeath, -MAX_GOLD_WEIGHT, MAX_GOLD_WEIGHT) +
    clamp(
      taken('radiant') - taken('dire'),
      -MAX_OBJECTIVE_WEIGHT,
      MAX_OBJECTIVE_WEIGHT,
    );
  const firstDeathSec =
    deaths[0]?.timeSec ?? Math.min(startSec + PADDING_SEC, endSec);
  const {before, after} = chance.across(
    firstDeathSec - 1,
    Math.max(endSec, firstDeathSec + PRICE_WINDOW_SEC),
  );
  return {
    startSec,
    endSec,
    firstDeathSec,
    lastDeathSec:
      deaths.at(-1)?.timeSec ?? Math.max(firstDeathSec, endSec - PADDING_SEC),
    deaths,
    parts,
    losses,
    radiantGold,
    present: {radiant: present('radiant'), dire: present('dire')},
    winner:
      oneSidedWinnerOf(losses, radiantGold) ??
      // In a closer fight, a side whose chance fell has not won, whatever the count says.
      (Math.abs(margin) < WINNING_MARGIN || margin * (after - before) < 0
        ? null
        : margin > 0
          ? 'radiant'
          : 'dire'),
    chance: {before, after},
  };
}

/** Three kills for none, with the gold too, is a won fight whatever fell elsewhere on the map. */
export function oneSidedWinnerOf(
  losses: Record<Side, number>,
  radiantGold: number,
): Side | null {
  const richer = radiantGold > 0 ? 'radiant' : 'dire';
  return radiantGold !== 0 &&
    losses[richer] === 0 &&
    losses[otherSide(richer)] >= ONE_SIDED_KILLS
    ? richer
    : null;
}
