import type {Outcome} from '@gma/contract';
import {incomeScale, LANING_ENDS_SEC} from '../game/mechanics';
import {totalAt} from '../match/samples';
import {otherSide, sideOf, teamOf} from '../match/sides';
import type {Lane, Match, Timeline} from '../match/types';
import {at, maxBy, sumBy} from '../numbers';

export {LANING_ENDS_SEC};

export interface LaneResult {
  lane: Lane;
  partners: number[];
  opponents: number[];
  /** With unequal numbers in the lane, only each side's richest hero is compared. */
  compares: 'sides' | 'cores';
  goldLead: number;
  xpLead: number;
  outcome: Outcome;
}

/** A lane is won by this lead in gold and XP averaged, for one hero a side; it grows with the heroes compared. */
const WINNING_LEAD = 450;
/** Experience alone never wins a lane. */
const MIN_GOLD_LEAD = 400;
/** This much gold wins a lane whatever the experience, which a support who roams leaves to the core. */
const DECISIVE_GOLD_LEAD = 1000;

/** Who won the player's lane by 10:00. Null without a lane, an opponent or a sample at 10:00. */
export function laneResultOf(
  match: Match,
  timeline: Timeline,
  player: number,
): LaneResult | null {
  const {lane} = at(timeline.players, player);
  const inLane = (team: readonly number[]): number[] =>
    team.filter(other => at(timeline.players, other).lane === lane);
  const allies = inLane(teamOf(sideOf(player)));
  const opponents = inLane(teamOf(otherSide(sideOf(player))));
  if (
    lane === null ||
    opponents.length === 0 ||
    !timeline.sampleTimes.includes(LANING_ENDS_SEC)
  ) {
    return null;
  }
  const sampled = (field: 'gold' | 'xp') => (other: number) =>
    totalAt(
      at(timeline.players, other)[field],
      timeline.sampleTimes,
      LANING_ENDS_SEC,
    );
  const compares = allies.length === opponents.length ? 'sides' : 'cores';
  const compared = (heroes: number[]): number[] =>
    compares === 'sides' ? heroes : [maxBy(heroes, sampled('gold')) ?? player];
  const lead = (field: 'gold' | 'xp'): number =>
    sumBy(compared(allies), sampled(field)) -
    sumBy(compared(opponents), sampled(field));
  const [goldLead, xpLead] = [lead('gold'), lead('xp')];
  const scale = incomeScale(match.queue);
  const needed = WINNING_LEAD * Math.sqrt(compared(allies).length) * scale;
  const wins = (sign: number): boolean =>
    sign * goldLead >= DECISIVE_GOLD_LEAD * scale ||
    ((sign * (goldLead + xpLead)) / 2 >= needed &&
      sign * goldLead >= MIN_GOLD_LEAD * scale);
  return {
    lane,
    partners: allies.filter(ally => ally !== player),
    opponents,
    compares,
    goldLead,
    xpLead,
    outcome: wins(1) ? 'won' : wins(-1) ? 'lost' : 'even',
  };
}
