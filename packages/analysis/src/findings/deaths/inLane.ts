import {LANING_ENDS_SEC} from '../../study/lanes';
import {untimedDeaths} from '../../study/playerView';
import {deathDetector} from './deathDetector';

/** The first creep waves have met by then. */
export const LANES_BEGIN_SEC = 40;

export const deathBeforeLanes = deathDetector({
  kind: 'death_before_lanes',
  judge: ({timeSec}) => (timeSec < LANES_BEGIN_SEC ? {} : null),
});

export const deathInLane = deathDetector({
  kind: 'death_in_lane',
  judge(scene, view) {
    const {killer, timeSec} = scene;
    if (timeSec < LANES_BEGIN_SEC || timeSec >= LANING_ENDS_SEC) {
      return null;
    }
    const opponents = view.lane?.opponents;
    const isKnown = killer !== null && opponents !== undefined;
    const wasOpponent = isKnown && opponents.includes(killer);
    return {
      // A death with no recorded time could have come earlier.
      nth: untimedDeaths(view) === 0 ? view.scenes.indexOf(scene) + 1 : null,
      wasOpponent,
      fromAnotherLane: isKnown && !wasOpponent,
    };
  },
});
