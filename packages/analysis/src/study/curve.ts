import type {ReviewContent, Side} from '@gma/contract';
import type {Match} from '../match/types';
import {chanceFor} from './price';
import type {Replay} from './replay';

export type Curve = ReviewContent['winProbability'];

const STEP_SEC = 20;

/** Each side's chance on a fixed grid, plus the second before each death, where the chart's drops begin. */
export function curvesOf(match: Match, replay: Replay): Record<Side, Curve> {
  const times = new Set([match.durationSec]);
  for (let timeSec = 0; timeSec < match.durationSec; timeSec += STEP_SEC) {
    times.add(timeSec);
  }
  for (const {timeSec} of replay.timeline.deaths) {
    times.add(Math.min(timeSec - 1, match.durationSec));
  }
  const radiant = Array.from(Int32Array.from(times).sort(), timeSec => ({
    timeSec,
    p: chanceFor('radiant', replay.chance.at(timeSec)),
  }));
  return {
    radiant,
    dire: radiant.map(({timeSec, p}) => ({timeSec, p: chanceFor('dire', p)})),
  };
}
