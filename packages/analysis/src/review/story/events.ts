import type {ConfirmedDeath} from '../../match/confirmedDeaths';
import {otherSide, sideOf} from '../../match/sides';
import {sumBy} from '../../numbers';
import {
  scoreFor,
  swingFor,
  type KillScore,
  type StudiedFight,
} from '../../study/fights';
import {takenBetween, type Objective} from '../../study/objectives';
import {teamLeadAt, type TeamView} from '../../study/replay';
import type {Decline} from './decline';
import {holds} from '../../match';

export interface TimedScore extends KillScore {
  timeSec: number;
}

/** What happened to a team while its chance fell. */
export interface DeclineEvents extends KillScore {
  /** The costliest lost fights, in time order. */
  fights: TimedScore[];
  conceded: Objective[];
  /** The lead in gold earned, where its fall is part of the cause. */
  goldLead: {from: number; to: number} | null;
  /** False where the replay has no log of deaths. */
  knowsDeaths: boolean;
}

const MAX_FIGHTS_NAMED = 2;
const MIN_GOLD_SHIFT = 1000;

export function eventsOf(decline: Decline, team: TeamView): DeclineEvents {
  const {replay, side} = team;
  const {pace, from, to} = decline;
  const fights = fightsLostIn(decline, team)
    .slice(0, MAX_FIGHTS_NAMED)
    .map(fight => timedScore(fight, team))
    .sort((a, b) => a.timeSec - b.timeSec);
  const deaths = deathsIn(decline, team);
  const losses = sumBy(deaths, death => Number(sideOf(death.player) === side));
  const gold = {
    from: teamLeadAt(team, from.timeSec),
    to: teamLeadAt(team, to.timeSec),
  };
  return {
    kills: deaths.length - losses,
    losses,
    fights,
    conceded: takenBetween(
      replay.objectives,
      otherSide(side),
      from.timeSec + 1,
      to.timeSec,
    ).filter(({kind}) => kind !== 'ancient'),
    goldLead:
      gold.to < gold.from - MIN_GOLD_SHIFT &&
      (pace === 'slide' || fights.length === 0)
        ? gold
        : null,
    knowsDeaths: holds(replay.timeline, 'kills'),
  };
}

export function timedScore(fight: StudiedFight, {side}: TeamView): TimedScore {
  return {timeSec: fight.firstDeathSec, ...scoreFor(fight, side)};
}

export function isDuring({from, to}: Decline, timeSec: number): boolean {
  return timeSec > from.timeSec && timeSec <= to.timeSec;
}

/** Of both teams. */
export function deathsIn(
  decline: Decline,
  {replay}: TeamView,
): ConfirmedDeath[] {
  return replay.deaths.filter(death => isDuring(decline, death.timeSec));
}

/** Costliest first. */
export function fightsLostIn(
  {from, to}: Decline,
  {replay, side}: TeamView,
): StudiedFight[] {
  return replay.fights
    .filter(
      fight =>
        fight.lastDeathSec > from.timeSec &&
        fight.firstDeathSec <= to.timeSec &&
        fight.winner === otherSide(side),
    )
    .sort((a, b) => swingFor(a, side) - swingFor(b, side));
}
