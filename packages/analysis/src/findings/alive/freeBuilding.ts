import {chanceFor} from '../../study/price';
import {detector} from '../detector';
import {uncontested} from './uncontested';

/** Further behind than this, giving up an outer tower is the right call. */
const CAN_DEFEND = 0.4;

export const freeBuilding = detector({
  kind: 'free_building',
  title: 'Gave up a building',
  find: view =>
    uncontested(view).filter(
      ({kind, timeSec}) =>
        (kind === 'tower' || kind === 'barracks') &&
        chanceFor(view.side, view.replay.chance.at(timeSec - 1)) >= CAN_DEFEND,
    ),
  happened: ({name}) =>
    `They took ${name} with all five of you alive, no fight and nothing traded for it. That is on the whole team.`,
  advice: (_, {support}) => [
    support
      ? 'Clear the wave from behind the tower with your spells: no creeps, no push.'
      : 'When they group on a tower, choose at once: teleport to defend it, or push the opposite lane and take one of theirs.',
    'Keep the lanes pushed out, so that they have to show themselves long before they reach a building.',
  ],
});
