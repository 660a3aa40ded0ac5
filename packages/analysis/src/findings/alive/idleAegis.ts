import {aegisLifeSec} from '../../game/mechanics';
import {takenBetween} from '../../study/objectives';
import {detector} from '../detector';

export const idleAegis = detector({
  kind: 'idle_aegis',
  needs: ['kills'],
  find: ({replay, player, side, match}) =>
    replay.timeline.aegises.flatMap(({player: holder, timeSec: takenSec}) => {
      const timeSec = takenSec + aegisLifeSec(match.queue);
      const within = (event: {timeSec: number}): boolean =>
        event.timeSec > takenSec && event.timeSec <= timeSec;
      const idle =
        holder === player &&
        timeSec < match.durationSec &&
        !takenBetween(replay.objectives, side, takenSec + 1, timeSec).some(
          ({kind}) => kind !== 'tormentor',
        ) &&
        !replay.fights.some(
          fight =>
            fight.winner === side && within({timeSec: fight.lastDeathSec}),
        ) &&
        !replay.timeline.deaths.some(
          death => death.player === player && within(death),
        );
      return idle ? {timeSec, takenSec} : [];
    }),
});
