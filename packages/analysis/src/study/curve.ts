import type {ReviewContent} from '@gma/contract';
import {chanceFor} from './price';
import {perTeam} from './replay';

export type Curve = ReviewContent['winProbability'];

const STEP_SEC = 20;

/** The team's chance on a fixed grid, plus the second before each death, where the chart's drops begin. */
export const curveOf = perTeam(({match, replay, side}) => {
  const endSec = replay.timeline.cutOffAtSec ?? match.durationSec;
  const curve: Curve = [];
  let lastSec = -Infinity;
  let gridSec = 0;
  const add = (timeSec: number): void => {
    if (timeSec > lastSec) {
      curve.push({timeSec, p: chanceFor(side, replay.chance.at(timeSec))});
      lastSec = timeSec;
    }
  };
  const drawTo = (timeSec: number): void => {
    for (; gridSec < timeSec; gridSec += STEP_SEC) {
      add(gridSec);
    }
    add(timeSec);
  };
  for (const {timeSec} of replay.timeline.deaths) {
    drawTo(Math.min(timeSec - 1, endSec));
  }
  drawTo(endSec);
  return curve;
});
