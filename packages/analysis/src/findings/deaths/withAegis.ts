import {aegisLifeSec} from '../../game/mechanics';
import {deathDetector} from './deathDetector';

export const deathWithAegis = deathDetector({
  kind: 'death_with_aegis',
  judge({timeSec, previous}, {replay, player, match}) {
    const heldSince = Math.max(
      timeSec - aegisLifeSec(match.queue),
      previous?.timeSec ?? -Infinity,
    );
    const aegis = replay.timeline.aegises.find(
      taken =>
        taken.player === player &&
        taken.timeSec > heldSince &&
        taken.timeSec < timeSec,
    );
    return aegis ? {aegisSec: aegis.timeSec} : null;
  },
});
