import {teamFights} from '../../findings/alive/missedFight';
import {deathAfterRespawn} from '../../findings/deaths/afterRespawn';
import {deathFirstInFight} from '../../findings/deaths/firstInFight';
import {deathInLostFight} from '../../findings/deaths/inLostFight';
import {deathPickedOff} from '../../findings/deaths/pickedOff';
import {deathInLane} from '../../findings/deaths/inLane';
import {LANING_ENDS_SEC} from '../../study/lanes';
import type {PlayerView} from '../../study/playerView';
import type {Habit, Observation} from '../habit';
import {goesInFirst} from '../jobs';
import {
  hasKillLog,
  hasWholeKillLog,
  countFindings,
  hadNoAbandon,
  worthOfDeath,
} from '../observe';

/** Shorter than this, there was too little game after laning to judge. */
const MIN_MID_GAME_SEC = 900;

export const caughtAlone: Habit = {
  kind: 'caught_alone',
  shape: 'count',
  decimals: 0,
  tier: 'basics',
  observe: view =>
    hasWholeKillLog(view) && view.match.durationSec >= MIN_MID_GAME_SEC
      ? countFindings(view, deathPickedOff, 1)
      : null,
};

export const riskyLaning: Habit = {
  kind: 'risky_laning',
  shape: 'count',
  decimals: 0,
  tier: 'basics',
  observe(view) {
    const seen =
      hasKillLog(view) &&
      view.match.durationSec >= LANING_ENDS_SEC &&
      hadNoAbandon(view, LANING_ENDS_SEC)
        ? countFindings(view, deathInLane, 1)
        : null;
    return (
      seen && {...seen, unitCost: worthOfDeath(view, 0.6 * LANING_ENDS_SEC)}
    );
  },
};

/** Being first to fall loses the fight for everybody, not only one life. */
function firstDeaths(view: PlayerView): Observation | null {
  return hasWholeKillLog(view) && view.replay.fights.length > 0
    ? countFindings(view, deathFirstInFight, 1.25)
    : null;
}

export const firstIn: Habit = {
  kind: 'first_in',
  shape: 'count',
  decimals: 0,
  tier: 'advanced',
  observe: view => (goesInFirst(view) ? null : firstDeaths(view)),
};

/** The same deaths, for a hero that is right to go first: the fault is then in when, and with whom. */
export const goingInAlone: Habit = {
  kind: 'going_in_alone',
  shape: 'count',
  decimals: 0,
  tier: 'advanced',
  observe: view => (goesInFirst(view) ? firstDeaths(view) : null),
};

export const overstaying: Habit = {
  kind: 'overstaying',
  shape: 'count',
  decimals: 0,
  tier: 'advanced',
  observe: view =>
    hasWholeKillLog(view) && teamFights(view).length > 0
      ? countFindings(view, deathInLostFight, 1)
      : null,
};

export const rushingBack: Habit = {
  kind: 'rushing_back',
  shape: 'count',
  decimals: 0,
  tier: 'basics',
  observe: view =>
    hasWholeKillLog(view) && view.match.durationSec >= MIN_MID_GAME_SEC
      ? countFindings(view, deathAfterRespawn, 0.8)
      : null,
};
