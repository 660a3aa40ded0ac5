import {otherSide, teamOf} from '../../match/sides';
import type {Lane} from '../../match/types';
import {takenBetween} from '../../study/objectives';
import {aliveAt, isDeadAt, type TeamView} from '../../study/replay';

/** What a team with the numbers could have gone for. */
export type OpenTarget =
  {kind: 'roshan'} | {kind: 'tower'; tier: number; lane: Lane | null};

/** A time when enemies were dead and the team could have used it. */
export interface Opening {
  timeSec: number;
  withinSec: number;
  /** The enemies who were dead. */
  dead: number[];
  allies: number;
  /** Null where the logs do not say which towers stood. */
  target: OpenTarget | null;
}

export const CONVERSION_SEC = 90;
/** Earlier, heroes are back before a tower can fall. */
export const OPENINGS_FROM_SEC = 900;
/** As after a fight, an opening is timed from this long after the last kill. */
export const SETTLE_SEC = 15;
/** Roshan is certainly back this long after a kill. */
const ROSHAN_RESPAWN_SEC = 660;
/** Earlier, or with fewer heroes, most line-ups cannot finish him before the enemy is back. */
const ROSHAN_FROM_SEC = 1200;
const HEROES_FOR_ROSHAN = 3;
const LANES: Lane[] = ['middle', 'top', 'bottom'];
const LANE_TIERS = [1, 2, 3];

export function openingAt(team: TeamView, timeSec: number): Opening {
  const {replay, side} = team;
  const allies = aliveAt(replay, side, timeSec);
  return {
    timeSec,
    withinSec: CONVERSION_SEC,
    dead: teamOf(otherSide(side)).filter(enemy =>
      isDeadAt(replay, enemy, timeSec),
    ),
    allies,
    target:
      allies >= HEROES_FOR_ROSHAN && isRoshanUp(team, timeSec)
        ? {kind: 'roshan'}
        : nextTower(team, timeSec),
  };
}

/** The window runs from the time that the review shows, so that "nothing taken" is true as it is read. */
export function tookNothing(
  {replay, side}: TeamView,
  fromSec: number,
  shownSec: number,
): boolean {
  return (
    takenBetween(replay.objectives, side, fromSec, shownSec + CONVERSION_SEC)
      .length === 0
  );
}

export function hasTimeToConvert(
  {match, replay}: TeamView,
  shownSec: number,
): boolean {
  return (
    shownSec + CONVERSION_SEC <=
    Math.min(match.durationSec, replay.judgedUntilSec)
  );
}

/** Kills that follow each other make one opening, which begins when the last has fallen. */
export function lastOfEachRun<T>(
  inOrder: T[],
  timeOf: (each: T) => number,
): T[] {
  return inOrder.filter((each, index) => {
    const next = inOrder[index + 1];
    return next === undefined || timeOf(next) - timeOf(each) > CONVERSION_SEC;
  });
}

function isRoshanUp({replay}: TeamView, timeSec: number): boolean {
  return (
    timeSec >= ROSHAN_FROM_SEC &&
    replay.timeline.roshanKills.every(
      kill =>
        kill.timeSec > timeSec || kill.timeSec <= timeSec - ROSHAN_RESPAWN_SEC,
    )
  );
}

/** The enemy's outermost standing tower; its lane is named only where no other lane has one of that tier. */
export function nextTower(
  {replay, side}: TeamView,
  timeSec: number,
): OpenTarget | null {
  const fallen = takenBetween(
    replay.objectives,
    side,
    -Infinity,
    timeSec,
  ).filter(({kind}) => kind === 'tower');
  for (const tier of fallen.some(tower => tower.tier === null)
    ? []
    : LANE_TIERS) {
    const [lane, another] = LANES.filter(
      each => !fallen.some(tower => tower.tier === tier && tower.lane === each),
    );
    if (lane) {
      return {kind: 'tower', tier, lane: another ? null : lane};
    }
  }
  return null;
}
