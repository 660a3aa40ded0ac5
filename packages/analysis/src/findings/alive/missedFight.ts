import {capitalised, score, spelled} from '../../format';
import {scoreFor, wentAgainst, type StudiedFight} from '../../study/fights';
import {shareIn} from '../../study/fightShare';
import {LANING_ENDS_SEC} from '../../study/lanes';
import type {ReplayView} from '../../study/playerView';
import {detector} from '../detector';

/** With fewer teammates in it, it was a gank or a skirmish that nobody had to join. */
const MIN_ALLIES_PRESENT = 3;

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
  title: 'Missed a fight',
  find: view =>
    teamFights(view)
      .filter(
        fight =>
          view.replay.timeline.hasLogs &&
          wentAgainst(fight, view.side) &&
          shareIn(fight, view).presence === 'absent',
      )
      .map(fight => ({
        timeSec: fight.firstDeathSec,
        ...scoreFor(fight, view.side),
        allies: fight.present[view.side],
      })),
  happened: fight =>
    `${capitalised(spelled(fight.allies))} of your team took a fight that went ${score(fight)}. You were alive, and dealt no real damage in it.`,
  advice: (_, {position, support}) => [
    position === 1 &&
      'Skipping a fight can be right for a carry, if your team knows. Call it early, and take a tower elsewhere while they are busy.',
    support &&
      'Your spells decide fights however poor you are. Stay a short walk from your strongest core.',
    !support &&
      'When three teammates group, farm towards them, so that you are seconds away when it starts.',
    'If you cannot get there in time, ping them back before it begins.',
  ],
});
