import {teamFights} from '../../findings/alive/missedFight';
import {deathAfterRespawn} from '../../findings/deaths/afterRespawn';
import {deathFirstInFight} from '../../findings/deaths/firstInFight';
import {deathInLostFight} from '../../findings/deaths/inLostFight';
import {deathPickedOff} from '../../findings/deaths/pickedOff';
import {deathInLane} from '../../findings/deaths/inLane';
import {LANING_ENDS_SEC} from '../../study/lanes';
import type {Habit} from '../habit';
import {
  hasKillLog,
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
    hasKillLog(view) && view.match.durationSec >= MIN_MID_GAME_SEC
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

export const firstIn: Habit = {
  kind: 'first_in',
  shape: 'count',
  decimals: 0,
  tier: 'advanced',
  // Being first to fall loses the fight for everybody, not only one life.
  observe: view =>
    hasKillLog(view) && view.replay.fights.length > 0
      ? countFindings(view, deathFirstInFight, 1.25)
      : null,
};

export const overstaying: Habit = {
  kind: 'overstaying',
  shape: 'count',
  decimals: 0,
  tier: 'advanced',
  observe: view =>
    hasKillLog(view) && teamFights(view).length > 0
      ? countFindings(view, deathInLostFight, 1)
      : null,
};

export const rushingBack: Habit = {
  kind: 'rushing_back',
  shape: 'count',
  decimals: 0,
  tier: 'basics',
  observe: view =>
    hasKillLog(view) && view.match.durationSec >= MIN_MID_GAME_SEC
      ? countFindings(view, deathAfterRespawn, 0.8)
      : null,
};
