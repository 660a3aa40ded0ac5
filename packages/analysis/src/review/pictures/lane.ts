import type {Pictures} from '@gma/contract';
import {LANING_ENDS_SEC} from '../../game/mechanics';
import {totalAt} from '../../match/samples';
import {at, maxBy, sumBy} from '../../numbers';
import type {ReplayView} from '../../study/playerView';

const MINUTES = Array.from(
  {length: LANING_ENDS_SEC / 60 + 1},
  (_, minute) => minute * 60,
);

/** The gold of the heroes that the lane's result compares. */
export function laneCurvesOf({
  lane,
  player,
  match,
  replay: {timeline},
}: ReplayView): Pictures['laneCurves'] {
  if (!lane) {
    return null;
  }
  const goldAt = (hero: number, timeSec: number): number =>
    totalAt(at(timeline.players, hero).gold, timeline.sampleTimes, timeSec);
  const curveOf = (side: number[]): {heroIds: number[]; gold: number[]} => {
    const heroes =
      lane.compares === 'sides'
        ? side
        : [maxBy(side, hero => goldAt(hero, LANING_ENDS_SEC)) ?? player];
    return {
      heroIds: heroes.map(hero => at(match.players, hero).heroId),
      gold: MINUTES.map(timeSec =>
        Math.round(sumBy(heroes, hero => goldAt(hero, timeSec))),
      ),
    };
  };
  return {
    own: curveOf([player, ...lane.partners]),
    enemy: curveOf(lane.opponents),
  };
}
