import {chance, sentences} from '../../format';
import {OBSERVER_LIFE_SEC} from '../../game/mechanics';
import {chanceFor} from '../../study/price';
import {detector} from '../detector';
import {uncontested} from './uncontested';

/** Further behind than this, giving Roshan up is the right call. */
const CAN_CONTEST = 0.35;

export const freeRoshan = detector({
  kind: 'free_roshan',
  title: 'Gave up Roshan',
  find: view =>
    uncontested(view)
      .filter(({kind}) => kind === 'roshan')
      .map(({timeSec}) => ({
        timeSec,
        chanceBefore: chanceFor(view.side, view.replay.chance.at(timeSec - 1)),
        hadNoWard:
          view.support &&
          !view.own.observerTimes.some(
            placedSec =>
              placedSec <= timeSec && placedSec >= timeSec - OBSERVER_LIFE_SEC,
          ),
      }))
      .filter(({chanceBefore}) => chanceBefore >= CAN_CONTEST),
  happened: ({chanceBefore, hadNoWard}) =>
    sentences(
      `They took Roshan without a fight or a trade, with all five of you alive and the game at ${chance(chanceBefore)}. That is on the whole team.`,
      hadNoWard && 'You had placed no observer in the six minutes before.',
    ),
  advice: (_, {support}) => [
    support
      ? 'While Roshan is up, keep one observer on the way to the pit, and scan it when they all vanish.'
      : 'When they all vanish and Roshan is up, check the pit, or hit a tower at once so that he costs them something.',
    'Note the time of each Roshan kill, and play on that side of the map when he is due.',
  ],
});
