import {atTimes, counted, times} from '../../format';
import {teamFights} from '../../findings/alive/missedFight';
import {deathAfterRespawn} from '../../findings/deaths/afterRespawn';
import {deathFirstInFight} from '../../findings/deaths/firstInFight';
import {deathInLostFight} from '../../findings/deaths/inLostFight';
import {deathPickedOff} from '../../findings/deaths/pickedOff';
import {deathInLane} from '../../findings/deaths/inLane';
import {LANING_ENDS_SEC} from '../../study/lanes';
import type {Habit} from '../habit';
import {hasLogs, tally, wasFair, worthOfDeath} from '../observe';

/** Shorter than this, there was too little game after laning to judge. */
const MIN_MID_GAME_SEC = 900;

export const caughtAlone: Habit = {
  kind: 'caught_alone',
  title: 'Count their heroes before you show',
  unit: 'pick-offs',
  shape: 'count',
  decimals: 0,
  tier: 'basics',
  observe: view =>
    hasLogs(view) && view.match.durationSec >= MIN_MID_GAME_SEC
      ? tally(view, deathPickedOff, 1)
      : null,
  evidence: ({value, moments, usual}) =>
    `You were picked off ${times(value)} after laning, ${atTimes(moments)}, with no teamfight on and nothing taken in return; ${usual}.`,
  drill: (goal, {support}) =>
    `Next game, count the enemies on the map before ${support ? 'you walk out to ward or push a wave' : 'each wave or camp'}, and with three missing go back to your team. Pick-offs: ${goal}.`,
  steps: [
    'Before you show on a wave, count the enemies that you can see.',
    'With three or more missing, stay on your side of the river or beside a teammate.',
    'After each pick-off, name what you did not know: who was missing, and for how long.',
  ],
};

export const riskyLaning: Habit = {
  kind: 'risky_laning',
  title: 'Respect their kill threat in lane',
  unit: 'costly laning deaths',
  shape: 'count',
  decimals: 0,
  tier: 'basics',
  observe(view) {
    const seen =
      hasLogs(view) &&
      view.match.durationSec >= LANING_ENDS_SEC &&
      wasFair(view, LANING_ENDS_SEC)
        ? tally(view, deathInLane, 1)
        : null;
    return (
      seen && {...seen, unitCost: worthOfDeath(view, 0.6 * LANING_ENDS_SEC)}
    );
  },
  evidence: ({value, moments, usual}) =>
    `You died ${times(value)} before 10:00 without a fair trade, ${atTimes(moments)}; ${usual}.`,
  drill: goal =>
    `Next game, heal whenever you drop under half health, and step back when they gain a level first. Deaths like these before 10:00: ${goal}.`,
  steps: [
    'In the loading screen, decide which of their spells kills you, and at what level.',
    'Under half health, heal before you go near the wave again.',
    'When a hero is missing from another lane, play next to your tower.',
  ],
};

export const firstIn: Habit = {
  kind: 'first_in',
  title: 'Enter fights second',
  unit: 'fights opened by your death',
  shape: 'count',
  decimals: 0,
  tier: 'advanced',
  // Being first to fall loses the fight for everybody, not only one life.
  observe: view =>
    hasLogs(view) && view.replay.fights.length > 0
      ? tally(view, deathFirstInFight, 1.25)
      : null,
  evidence: ({value, moments, usual}) =>
    `You were the first to die in ${counted(value, 'fight')} that went against your team, ${atTimes(moments)}; ${usual}.`,
  drill: (goal, {position}) =>
    `Next game, ${position === 3 ? 'jump only when three teammates are close enough to follow' : 'stay out of sight until one of their stuns has gone on somebody else'}. Fights that open with your death: ${goal}.`,
  steps: [
    'Name the enemy who starts their fights, and hold back until you see them.',
    'As the teams gather, wait where they cannot see you.',
    'If starting is your job, count your teammates in range first.',
  ],
};

export const overstaying: Habit = {
  kind: 'overstaying',
  title: 'Leave a fight that is lost',
  unit: 'deaths in fights already lost',
  shape: 'count',
  decimals: 0,
  tier: 'advanced',
  observe: view =>
    hasLogs(view) && teamFights(view).length > 0
      ? tally(view, deathInLostFight, 1)
      : null,
  evidence: ({value, moments, usual}) =>
    `You died ${times(value)} in a fight where your team was already two heroes down, ${atTimes(moments)}; ${usual}.`,
  drill: goal =>
    `Next game, turn and leave the moment that your team is two heroes down. Deaths in fights already lost: ${goal}.`,
  steps: [
    'Choose your way out before the fight starts.',
    'Two teammates down with no kill in return is the signal: leave.',
    'Do not go back for a teammate who is already caught.',
  ],
};

export const rushingBack: Habit = {
  kind: 'rushing_back',
  title: 'Reset after each death',
  unit: 'deaths straight after a respawn',
  shape: 'count',
  decimals: 0,
  tier: 'basics',
  observe: view =>
    hasLogs(view) && view.match.durationSec >= MIN_MID_GAME_SEC
      ? tally(view, deathAfterRespawn, 0.8)
      : null,
  evidence: ({value, moments, usual}) =>
    `You died within a minute of respawning ${times(value)}, ${atTimes(moments)}; ${usual}.`,
  drill: goal =>
    `Next game, spend the first minute after each respawn away from where you died. Deaths in that minute: ${goal}.`,
  steps: [
    'While dead, find their heroes and choose the safest place to go next.',
    'Never teleport into a fight that has already started.',
    'Wait for teammates who respawn within 15 s of you.',
  ],
};
