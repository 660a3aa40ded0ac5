import {otherSide, sideOf} from '../../match/sides';
import {takenBetween} from '../../study/objectives';
import {SAME_PUSH_SEC} from '../deaths/afterBuyback';
import {detector} from '../detector';

const EFFECT_SEC = 60;

export const idleBuyback = detector({
  kind: 'idle_buyback',
  needs: ['kills'],
  find: ({replay, player, side, match}) =>
    replay.timeline.buybacks.flatMap(({player: buyer, timeSec}) => {
      const untilSec = timeSec + EFFECT_SEC;
      // With the Ancient about to fall there is nothing to save the gold for.
      if (buyer !== player || untilSec + EFFECT_SEC > match.durationSec) {
        return [];
      }
      const killed = replay.deaths.some(
        death =>
          sideOf(death.player) !== side &&
          death.timeSec >= timeSec &&
          death.timeSec <= untilSec,
      );
      // That is a mistake of its own, and one buyback must not count twice.
      const diedAgain = replay.deaths.some(
        death =>
          death.player === player &&
          death.timeSec > timeSec &&
          death.timeSec <= timeSec + SAME_PUSH_SEC,
      );
      const conceded = takenBetween(
        replay.objectives,
        otherSide(side),
        timeSec,
        untilSec,
      );
      // A buyback that made them walk away did its job.
      return !killed &&
        !diedAgain &&
        conceded.length > 0 &&
        takenBetween(replay.objectives, side, timeSec, untilSec).length === 0
        ? {timeSec, conceded, withinSec: EFFECT_SEC}
        : [];
    }),
});
