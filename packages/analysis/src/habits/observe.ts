import type {Detector} from '../findings/detector';
import {incomeScale} from '../game/mechanics';
import {holds} from '../match';
import {hasAbandon} from '../match/sides';
import type {MetricName} from '../peers';
import type {PlayerView, ReplayView} from '../study/playerView';
import {chanceOfDeath, chanceOfGold} from '../winProbability';
import type {Observation} from './habit';

/** A cost spread over a whole game is priced this far through it. */
const TYPICAL_SHARE_OF_GAME = 0.7;
/** Assumed values. A cause and its symptom are compared by cost, so both must use the same ones. */
export const LAST_HIT_GOLD = 40;
const GOLD_PER_XP = 0.4;

function typicalSec({match}: PlayerView): number {
  return match.durationSec * TYPICAL_SHARE_OF_GAME;
}

export function worthOfDeath(
  view: PlayerView,
  timeSec = typicalSec(view),
): number {
  return chanceOfDeath(timeSec, view.match.queue);
}

/** `gold` is in a normal game's gold. */
export function worthOfGold(
  view: PlayerView,
  gold: number,
  timeSec = typicalSec(view),
): number {
  const {queue} = view.match;
  return chanceOfGold(gold * incomeScale(queue), timeSec, queue);
}

/** `xp` is as this game's mode counts it. */
export function worthOfXp(
  view: PlayerView,
  xp: number,
  timeSec = typicalSec(view),
): number {
  return chanceOfGold(GOLD_PER_XP * xp, timeSec, view.match.queue);
}

export function hasKillLog(view: PlayerView): view is ReplayView {
  return holds(view.replay?.timeline ?? null, 'kills');
}

/** A count over the whole game needs a replay that reaches its end. */
export function hasWholeKillLog(view: PlayerView): view is ReplayView {
  return hasKillLog(view) && view.replay.timeline.cutOffAtSec === null;
}

/** Counts a mistake detector's findings, each worth `deaths` typical deaths. Null when the game gave no occasion for the mistake. */
export function countFindings(
  view: ReplayView,
  detect: Detector,
  deaths: number,
  occasions = 1,
): Observation | null {
  const moments = detect(view).map(finding => finding.timeSec);
  return occasions === 0
    ? null
    : {
        value: moments.length,
        scale: occasions,
        moments,
        unitCost: deaths * worthOfDeath(view),
      };
}

/** Reads a benchmarked figure, as a total or as a rate over `perSec` seconds. `worth` is the win chance of one more in the total. */
export function readMetric(
  view: PlayerView,
  metric: MetricName,
  worth: number,
  perSec?: number,
): Observation | null {
  const comparison = view.comparisons[metric];
  const scale = perSec === undefined ? 1 : perSec / view.match.durationSec;
  return (
    comparison && {
      value: comparison.value * scale,
      scale,
      moments: [],
      unitCost: worth / scale,
    }
  );
}

/** Whether the game was five against five up to this time, by default its end. */
export function hadNoAbandon(
  {match, replay}: PlayerView,
  untilSec = match.durationSec,
): boolean {
  return replay ? replay.judgedUntilSec >= untilSec : !hasAbandon(match);
}
