import type {Side} from '@gma/contract';
import {confirmedDeaths, type ConfirmedDeath} from '../match/confirmedDeaths';
import {teamOf} from '../match/sides';
import type {Match, Timeline} from '../match/types';
import {at, roundTo} from '../numbers';
import {winProbabilityOf, type WinProbability} from '../winProbability';
import {studyFights, type StudiedFight} from './fights';
import {objectivesOf, type Objective} from './objectives';

/** What a parsed replay shows, worked out once for all ten players. */
export interface Replay {
  timeline: Timeline;
  chance: WinProbability;
  deaths: ConfirmedDeath[];
  objectives: Objective[];
  fights: StudiedFight[];
  /** Nothing from here on is judged: somebody has abandoned, or the samples have run out. */
  judgedUntilSec: number;
}

/** A team's chance just before a moment and 30 s after it. */
export interface Price {
  wpBefore: number;
  wpAfter: number;
}

export const PRICE_WINDOW_SEC = 30;
const CHANCE_DECIMALS = 4;
const STALE_SAMPLE_SEC = 120;

export function studyReplay(match: Match, timeline: Timeline): Replay {
  const chance = winProbabilityOf(match, timeline);
  const deaths = confirmedDeaths(match, timeline);
  const objectives = objectivesOf(timeline);
  // An abandon with no known time could have come at any point.
  const abandons = match.players.map((line, player) =>
    line.abandoned
      ? (at(timeline.players, player).leftAtSec ?? -Infinity)
      : Infinity,
  );
  return {
    timeline,
    chance,
    deaths,
    objectives,
    fights: studyFights({match, timeline, deaths, objectives, chance}),
    judgedUntilSec: Math.min(
      ...abandons,
      (timeline.sampleTimes.at(-1) ?? 0) + STALE_SAMPLE_SEC,
    ),
  };
}

/** Rounded first, so that the two teams' chances add to exactly 1. */
export function chanceFor(side: Side, radiantChance: number): number {
  const rounded = roundTo(radiantChance, CHANCE_DECIMALS);
  return side === 'radiant' ? rounded : roundTo(1 - rounded, CHANCE_DECIMALS);
}

export function priceOf(replay: Replay, side: Side, timeSec: number): Price {
  const {before, after} = replay.chance.across(
    timeSec - 1,
    timeSec + PRICE_WINDOW_SEC,
  );
  return {wpBefore: chanceFor(side, before), wpAfter: chanceFor(side, after)};
}

/** Percentage points of win chance lost; negative for a gain. */
export function pointsLost({wpBefore, wpAfter}: Price): number {
  return roundTo((wpBefore - wpAfter) * 100, 2);
}

export function isDeadAt(
  replay: Replay,
  player: number,
  timeSec: number,
): boolean {
  return replay.deaths.some(
    death =>
      death.player === player &&
      death.timeSec <= timeSec &&
      timeSec < death.backAtSec,
  );
}

export function aliveAt(replay: Replay, side: Side, timeSec: number): number {
  return teamOf(side).filter(player => !isDeadAt(replay, player, timeSec))
    .length;
}
