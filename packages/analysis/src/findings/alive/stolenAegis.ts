import {sideOf} from '../../match/sides';
import {isDeadAt} from '../../study/replay';
import {detector} from '../detector';

/** The player's team killed Roshan, the player was alive, and an enemy took the Aegis. */
export const stolenAegis = detector({
  kind: 'stolen_aegis',
  needs: ['kills'],
  find: ({replay, side, player}) =>
    replay.timeline.aegises
      .filter(
        aegis =>
          aegis.stolen &&
          sideOf(aegis.player) !== side &&
          !isDeadAt(replay, player, aegis.timeSec),
      )
      .map(({timeSec, player: thief}) => ({timeSec, thief})),
});
