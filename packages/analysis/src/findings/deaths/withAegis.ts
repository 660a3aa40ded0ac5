import {aegisLifeSec} from '../../game/mechanics';
import {untimedDeaths} from '../../study/playerView';
import {deathDetector} from './deathDetector';

/** Nothing logs an Aegis being spent or expiring, so a death near its end proves neither. */
const DOUBTFUL_SEC = 45;

export const deathWithAegis = deathDetector({
  kind: 'death_with_aegis',
  judge({timeSec, previous}, view) {
    const heldSince = Math.max(
      timeSec - aegisLifeSec(view.match.queue) + DOUBTFUL_SEC,
      previous?.timeSec ?? -Infinity,
    );
    const aegis = view.replay.timeline.aegises.find(
      taken =>
        taken.player === view.player &&
        taken.timeSec > heldSince &&
        taken.timeSec < timeSec,
    );
    // With a death missing from the log, this entry could be the revival standing in for it.
    return aegis && untimedDeaths(view) === 0
      ? {aegisSec: aegis.timeSec}
      : null;
  },
});
