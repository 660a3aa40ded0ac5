import type {Objective} from '../../study/objectives';
import type {ReplayView} from '../../study/playerView';
import {teamPriceOf} from '../../study/price';
import {detector} from '../detector';
import {uncontested} from './uncontested';

/** Further behind than this, giving up an outer tower is the right call. */
const CAN_DEFEND = 0.4;
/** Until then heroes keep to their lanes, and a tower is theirs alone to hold. */
const LANES_BREAK_UP_SEC = 900;

export const freeBuilding = detector({
  kind: 'free_building',
  needs: ['kills'],
  find: view =>
    uncontested(view)
      .filter(
        building =>
          (building.kind === 'tower' || building.kind === 'barracks') &&
          wasTheirsToHold(building, view) &&
          teamPriceOf(view, building.timeSec).wpBefore >= CAN_DEFEND,
      )
      .map(building => ({ownLane: isLaneTower(building), ...building})),
});

function isLaneTower({tier, timeSec}: Objective): boolean {
  return timeSec < LANES_BREAK_UP_SEC && (tier ?? 1) === 1;
}

function wasTheirsToHold(building: Objective, {own}: ReplayView): boolean {
  if (isLaneTower(building)) {
    return building.lane === own.lane;
  }
  // No team gathers for a side lane's first tower.
  return building.tier !== 1 || building.lane === 'middle';
}
