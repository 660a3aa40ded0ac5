import {fightJobsOf} from '../../heroes';
import {scoreFor, wentAgainst, type StudiedFight} from '../../study/fights';
import {shareIn} from '../../study/fightShare';
import {LANING_ENDS_SEC} from '../../study/lanes';
import {takenBetween} from '../../study/objectives';
import type {ReplayView} from '../../study/playerView';
import {detector} from '../detector';

/** With fewer teammates in it, it was a gank or a skirmish that nobody had to join. */
const MIN_ALLIES_PRESENT = 3;
/** A push that ends this soon after a fight was under way during it. */
const FINISHING_SEC = 20;

/** Fights after laning that most of the team took part in. */
export function teamFights(view: ReplayView): StudiedFight[] {
  return view.replay.fights.filter(
    fight =>
      fight.firstDeathSec >= LANING_ENDS_SEC &&
      fight.firstDeathSec < view.replay.judgedUntilSec &&
      fight.present[view.side] >= MIN_ALLIES_PRESENT,
  );
}

export const missedFight = detector({
  kind: 'missed_fight',
  needs: ['kills', 'fights'],
  find: view =>
    teamFights(view)
      .filter(
        fight =>
          wentAgainst(fight, view.side) &&
          shareIn(fight, view).presence === 'absent' &&
          !tookBuildingMeanwhile(fight, view),
      )
      .map(fight => ({
        timeSec: fight.firstDeathSec,
        ...scoreFor(fight, view.side),
        allies: fight.present[view.side],
      })),
});

/** A building is a fair price for a fight, and a split-pusher is meant to be elsewhere. */
function tookBuildingMeanwhile(
  {startSec, endSec}: StudiedFight,
  view: ReplayView,
): boolean {
  return takenBetween(
    view.replay.objectives,
    view.side,
    startSec,
    endSec + FINISHING_SEC,
  ).some(
    ({kind, lastHitBy}) =>
      lastHitBy === view.player ||
      (kind === 'tower' &&
        fightJobsOf(view.line.heroId, view.position)?.includes('split_pusher')),
  );
}
