import {otherSide, sideOf} from '../../match/sides';
import {takenBetween} from '../../study/objectives';
import {aliveAt, isDeadAt, perTeam} from '../../study/replay';
import {detector, fightAt} from '../detector';
import {CONVERSION_SEC} from './unconvertedFight';

/** Before this, two kills are not enough to take a building. */
const FROM_SEC = 1200;
/** Both must stay dead this long after the second kill. */
const USABLE_SEC = 30;
/** As after a fight, the cost is measured from this long after the last kill. */
const SETTLE_SEC = 15;

const unusedPickOffs = perTeam(team => {
  const {replay, side, match} = team;
  return replay.deaths.flatMap(({timeSec: killSec, player: victim}) => {
    if (
      killSec < FROM_SEC ||
      sideOf(victim) === side ||
      killSec + CONVERSION_SEC > match.durationSec ||
      fightAt(team, killSec)
    ) {
      return [];
    }
    const dead = replay.deaths.filter(
      death =>
        sideOf(death.player) !== side &&
        death.timeSec <= killSec &&
        death.backAtSec >= killSec + USABLE_SEC,
    );
    const isOpen =
      dead.length >= 2 &&
      dead.every(death => !fightAt(team, death.timeSec)) &&
      aliveAt(replay, side, killSec + SETTLE_SEC) -
        aliveAt(replay, otherSide(side), killSec + SETTLE_SEC) >=
        2;
    return isOpen &&
      takenBetween(
        replay.objectives,
        side,
        killSec - USABLE_SEC,
        killSec + CONVERSION_SEC,
      ).length === 0
      ? {
          timeSec: killSec + SETTLE_SEC,
          killSec,
          dead: dead.map(death => death.player),
          withinSec: CONVERSION_SEC,
        }
      : [];
  });
});

export const unconvertedPickOffs = detector({
  kind: 'unconverted_pick_offs',
  needs: ['kills'],
  find: view =>
    unusedPickOffs(view).filter(
      ({timeSec}) => !isDeadAt(view.replay, view.player, timeSec),
    ),
});
