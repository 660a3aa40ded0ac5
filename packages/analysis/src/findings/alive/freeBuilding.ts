import {chanceFor} from '../../study/price';
import {detector} from '../detector';
import {uncontested} from './uncontested';

/** Further behind than this, giving up an outer tower is the right call. */
const CAN_DEFEND = 0.4;

export const freeBuilding = detector({
  kind: 'free_building',
  needs: ['kills'],
  find: view =>
    uncontested(view).filter(
      ({kind, timeSec}) =>
        (kind === 'tower' || kind === 'barracks') &&
        chanceFor(view.side, view.replay.chance.at(timeSec - 1)) >= CAN_DEFEND,
    ),
});
