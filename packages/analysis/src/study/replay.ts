import type {Side} from '@gma/contract';
import {confirmedDeaths, type ConfirmedDeath} from '../match/confirmedDeaths';
import {leftForGood, otherSide, teamOf} from '../match/sides';
import type {Match, Timeline} from '../match/types';
import {remembered} from '../memo';
import {at, sumBy} from '../numbers';
import {winProbabilityOf, type WinProbability} from '../winProbability';
import {studyFights, type StudiedFight} from './fights';
import {objectivesOf, type Objective} from './objectives';
import {totalAt} from '../match/samples';

/** What a parsed replay shows, worked out once for all ten players. */
export interface Replay {
  timeline: Timeline;
  chance: WinProbability;
  deaths: ConfirmedDeath[];
  /** The same deaths, by player. */
  deathsOf: ConfirmedDeath[][];
  objectives: Objective[];
  fights: StudiedFight[];
  /** Nothing from here on is judged: somebody has left for good, or the replay has stopped. */
  judgedUntilSec: number;
  /** What `perTeam` has worked out so far. */
  cache: Record<Side, Map<unknown, unknown>>;
}

/** The match from one team's side. */
export interface TeamView {
  match: Match;
  replay: Replay;
  side: Side;
}

const STALE_SAMPLE_SEC = 120;

export function studyReplay(match: Match, timeline: Timeline): Replay {
  const chance = winProbabilityOf(match, timeline);
  const deaths = confirmedDeaths(match, timeline);
  const objectives = objectivesOf(timeline);
  // An abandon with no known time could have come at any point.
  const abandons = match.players.map((_, player) =>
    leftForGood(match, player)
      ? (at(timeline.players, player).leftAtSec ?? -Infinity)
      : Infinity,
  );
  return {
    timeline,
    chance,
    deaths,
    deathsOf: match.players.map((_, player) =>
      deaths.filter(death => death.player === player),
    ),
    objectives,
    fights: studyFights({match, timeline, deaths, objectives, chance}),
    judgedUntilSec: Math.min(
      ...abandons,
      timeline.cutOffAtSec ?? Infinity,
      (timeline.sampleTimes.at(-1) ?? 0) + STALE_SAMPLE_SEC,
    ),
    cache: {radiant: new Map(), dire: new Map()},
  };
}

/** For work that is the same for a team's five players: it is done once, on first use. */
export function perTeam<T extends object>(
  work: (team: TeamView) => T,
): (team: TeamView) => T {
  return ({match, replay, side}) =>
    remembered(replay.cache[side], work, () =>
      work({match, replay, side}),
    ) as T;
}

export function isDeadAt(
  replay: Replay,
  player: number,
  timeSec: number,
): boolean {
  return at(replay.deathsOf, player).some(
    death => death.timeSec <= timeSec && timeSec < death.backAtSec,
  );
}

export function aliveAt(replay: Replay, side: Side, timeSec: number): number {
  return sumBy(teamOf(side), player =>
    isDeadAt(replay, player, timeSec) ? 0 : 1,
  );
}

/** How far the team was ahead in gold earned, or in XP. */
export function teamLeadAt(
  {replay: {timeline}, side}: TeamView,
  timeSec: number,
  total: 'gold' | 'xp' = 'gold',
): number {
  const earned = (player: number): number =>
    totalAt(at(timeline.players, player)[total], timeline.sampleTimes, timeSec);
  return sumBy(teamOf(side), earned) - sumBy(teamOf(otherSide(side)), earned);
}
