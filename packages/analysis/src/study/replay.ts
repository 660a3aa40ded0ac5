import type {Side} from '@gma/contract';
import {confirmedDeaths, type ConfirmedDeath} from '../match/confirmedDeaths';
import {teamOf} from '../match/sides';
import type {Match, Timeline} from '../match/types';
import {at, sumBy} from '../numbers';
import {winProbabilityOf, type WinProbability} from '../winProbability';
import {studyFights, type StudiedFight} from './fights';
import {objectivesOf, type Objective} from './objectives';

/** What a parsed replay shows, worked out once for all ten players. */
export interface Replay {
  timeline: Timeline;
  chance: WinProbability;
  deaths: ConfirmedDeath[];
  /** The same deaths, by player. */
  deathsOf: ConfirmedDeath[][];
  objectives: Objective[];
  fights: StudiedFight[];
  /** Nothing from here on is judged: somebody has abandoned, or the samples have run out. */
  judgedUntilSec: number;
  /** What `perTeam` has worked out so far. */
  known: Record<Side, Map<unknown, unknown>>;
}

/** The match as one team lived it. */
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
  const abandons = match.players.map((line, player) =>
    line.abandoned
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
      (timeline.sampleTimes.at(-1) ?? 0) + STALE_SAMPLE_SEC,
    ),
    known: {radiant: new Map(), dire: new Map()},
  };
}

/** For work that is the same for a team's five players: it is done once, on first use. */
export function perTeam<T extends object | string>(
  work: (team: TeamView) => T,
): (team: TeamView) => T {
  return ({match, replay, side}) => {
    const known = replay.known[side];
    let result = known.get(work) as T | undefined;
    if (result === undefined) {
      result = work({match, replay, side});
      known.set(work, result);
    }
    return result;
  };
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
