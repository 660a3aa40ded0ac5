import {otherSide, sideOf} from '../../match/sides';
import {aliveAt, isDeadAt, perTeam} from '../../study/replay';
import {detector, fightAt} from '../detector';
import {
  hasTimeToConvert,
  lastOfEachRun,
  openingAt,
  OPENINGS_FROM_SEC,
  SETTLE_SEC,
  tookNothing,
} from './opening';

/** Both must stay dead this long after the second kill. */
const USABLE_SEC = 30;
const MIN_EXTRA_HEROES = 2;

const unusedPickOffs = perTeam(team => {
  const {replay, side} = team;
  const kills = replay.deaths.filter(({player}) => sideOf(player) !== side);
  const openingKills = kills.filter(({timeSec}) => {
    if (timeSec < OPENINGS_FROM_SEC || fightAt(team, timeSec)) {
      return false;
    }
    const dead = kills.filter(
      death =>
        death.timeSec <= timeSec && death.backAtSec >= timeSec + USABLE_SEC,
    );
    const shownSec = timeSec + SETTLE_SEC;
    return (
      dead.length >= MIN_EXTRA_HEROES &&
      dead.every(death => !fightAt(team, death.timeSec)) &&
      aliveAt(replay, side, shownSec) -
        aliveAt(replay, otherSide(side), shownSec) >=
        MIN_EXTRA_HEROES
    );
  });
  return lastOfEachRun(openingKills, kill => kill.timeSec)
    .filter(
      ({timeSec}) =>
        hasTimeToConvert(team, timeSec + SETTLE_SEC) &&
        tookNothing(team, timeSec - USABLE_SEC, timeSec + SETTLE_SEC),
    )
    .map(({timeSec}) => openingAt(team, timeSec + SETTLE_SEC));
});

export const unconvertedPickOffs = detector({
  kind: 'unconverted_pick_offs',
  needs: ['kills'],
  find: view =>
    unusedPickOffs(view).filter(
      ({timeSec}) => !isDeadAt(view.replay, view.player, timeSec),
    ),
});
