import {OBSERVER_LIFE_SEC} from '../../game/mechanics';
import {chanceFor} from '../../study/price';
import {detector} from '../detector';
import {uncontested} from './uncontested';
import {holds} from '../../match';

/** Further behind than this, giving Roshan up is the right call. */
const CAN_CONTEST = 0.35;

export const freeRoshan = detector({
  kind: 'free_roshan',
  needs: ['kills'],
  find: view =>
    uncontested(view)
      .filter(({kind}) => kind === 'roshan')
      .map(({timeSec}) => ({
        timeSec,
        chanceBefore: chanceFor(view.side, view.replay.chance.at(timeSec - 1)),
        hadNoWard:
          view.support &&
          holds(view.replay.timeline, 'wardTimes') &&
          !view.own.observerTimes.some(
            placedSec =>
              placedSec <= timeSec && placedSec >= timeSec - OBSERVER_LIFE_SEC,
          ),
      }))
      .filter(({chanceBefore}) => chanceBefore >= CAN_CONTEST),
});
