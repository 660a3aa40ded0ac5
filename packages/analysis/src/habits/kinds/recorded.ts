import type {PathSample} from '@gma/contract';
import {mapAreaOf} from '../../game/mapAreas';
import {incomeScale, LANING_ENDS_SEC} from '../../game/mechanics';
import {otherSide, teamOf} from '../../match/sides';
import {at, sumBy} from '../../numbers';
import {BUYBACK_MATTERS_SEC, FAR_ALLY} from '../../recaps';
import {PATH_STEP_SEC} from '../../recording';
import type {PlayerView} from '../../study/playerView';
import type {RecordedGame} from '../../study/recorded';
import {isDeadAt} from '../../study/replay';
import type {Habit, HabitKind, Observation} from '../habit';
import {playsApart} from '../jobs';
import {worthOfDeath, worthOfGold} from '../observe';

/** A recording of less of the game than this shows no habit. The rest allows for time spent dead. */
const LEAST_COVERED = 0.6;
/** Two samples further apart have a death or a gap between them. */
const LONGEST_STEP_SEC = PATH_STEP_SEC + 5;
/** Longer than a scroll's cooldown, or a courier's trip. */
const LAPSE_SEC = 120;
/** Whoever saves for the dearest part, at 3,400, passes this for less than `LAPSE_SEC`. */
const IDLE_GOLD = 3000;
const MANY_MISSING = 3;
/** Assumed: what each unit costs, in deaths, or for gold in gold lost for good. */
const WORTH = {save: 0.5, scrollMinute: 0.05, exposure: 0.15, goldMinute: 100};

function recordedHabit(
  kind: HabitKind,
  allowed: number,
  observe: (view: PlayerView, recorded: RecordedGame) => Observation | null,
): Habit {
  return {
    kind,
    shape: 'count',
    decimals: 0,
    tier: 'basics',
    recorded: {allowed},
    observe: view =>
      view.recorded &&
      view.recorded.path.length * PATH_STEP_SEC >=
        LEAST_COVERED * view.match.durationSec
        ? observe(view, view.recorded)
        : null,
  };
}

export const dyingWithSave = recordedHabit(
  'dying_with_save',
  1,
  (view, {recaps}) =>
    counted(
      recaps
        .filter(
          ({saves, paidOff}) =>
            !paidOff && saves.some(({fate}) => fate === 'unused'),
        )
        .map(({timeSec}) => timeSec),
      WORTH.save * worthOfDeath(view),
    ),
);

export const noScroll = recordedHabit('no_scroll', 3, (view, {path}) =>
  minutesOf(
    stretchesOf(
      path,
      LAPSE_SEC,
      ([sec, , , , , has]) => isAfterLanes(view, sec) && !has.includes('t'),
    ),
    WORTH.scrollMinute * worthOfDeath(view),
  ),
);

export const unspentGold = recordedHabit('unspent_gold', 2, (view, {path}) =>
  minutesOf(
    stretchesOf(path, LAPSE_SEC, ([sec, , , gold, buybackCost, has]) => {
      const isLate = sec >= BUYBACK_MATTERS_SEC / incomeScale(view.match.queue);
      return (
        !has.includes('f') && gold - (isLate ? buybackCost : 0) >= IDLE_GOLD
      );
    }),
    worthOfGold(view, WORTH.goldMinute),
  ),
);

export const showingAlone = recordedHabit('showing_alone', 2, (view, {path}) =>
  playsApart(view) || path.every(([, , , , , , , missing]) => missing === null)
    ? null
    : counted(
        stretchesOf(path, PATH_STEP_SEC, sample => isExposed(view, sample)).map(
          ({fromSec}) => fromSec,
        ),
        WORTH.exposure * worthOfDeath(view),
      ),
);

/** In a lane on their half of the map, where creeps give the player away. */
function isExposed(
  view: PlayerView,
  [sec, x, y, , , , ally, missing]: PathSample,
): boolean {
  const {replay, match} = view;
  const enemy = otherSide(view.side);
  const area = mapAreaOf({x, y}, match.patch);
  // The feed can miss a death, which the replay does not.
  const dead = teamOf(enemy).filter(
    player => replay && isDeadAt(replay, player, sec),
  );
  return (
    isAfterLanes(view, sec) &&
    area.owner === enemy &&
    area.name.endsWith('lane') &&
    (ally ?? 0) >= FAR_ALLY &&
    (missing ?? 0) - dead.length >= MANY_MISSING
  );
}

function isAfterLanes({match}: PlayerView, sec: number): boolean {
  return sec >= LANING_ENDS_SEC / incomeScale(match.queue);
}

interface Stretch {
  fromSec: number;
  toSec: number;
}

/** The unbroken runs of samples that all pass a test, and last at least `leastSec`. */
function stretchesOf(
  path: PathSample[],
  leastSec: number,
  test: (sample: PathSample) => boolean,
): Stretch[] {
  const stretches: Stretch[] = [];
  for (const [sec] of path.filter(test)) {
    const last = stretches.length > 0 && at(stretches, stretches.length - 1);
    if (last && sec - last.toSec <= LONGEST_STEP_SEC) {
      last.toSec = sec;
    } else {
      stretches.push({fromSec: sec, toSec: sec});
    }
  }
  return stretches.filter(({fromSec, toSec}) => toSec - fromSec >= leastSec);
}

function counted(moments: number[], unitCost: number): Observation {
  return {value: moments.length, scale: 1, moments, unitCost};
}

function minutesOf(stretches: Stretch[], unitCost: number): Observation {
  return {
    value: Math.floor(sumBy(stretches, each => each.toSec - each.fromSec) / 60),
    scale: 1,
    moments: stretches.map(({fromSec}) => fromSec),
    unitCost,
  };
}
