import {isSupport} from '@gma/analysis';
import {atTimes, counted, times} from '../format';
import type {HabitWords} from './habitWords';

export const POSITIONING_HABITS = {
  caught_alone: {
    title: 'Count their heroes before you show',
    unit: 'pick-offs',
    evidence: ({value, moments, usual}) =>
      `You were picked off ${times(value)} after laning, ${atTimes(moments)}, with no teamfight on and nothing taken in return; ${usual}.`,
    drill: (target, position) =>
      `Next game, count the enemies on the map before ${isSupport(position) ? 'you walk out to ward or push a wave' : 'each wave or camp'}, and with three missing go back to your team. Pick-offs: ${target}.`,
    steps: [
      'Before you show on a wave, count the enemies that you can see.',
      'With three or more missing, stay on your side of the river or beside a teammate.',
      'After each pick-off, name what you did not know: who was missing, and for how long.',
    ],
  },
  risky_laning: {
    title: 'Respect their kill threat in lane',
    unit: 'costly laning deaths',
    evidence: ({value, moments, usual}) =>
      `You died ${times(value)} before 10:00 without a fair trade, ${atTimes(moments)}; ${usual}.`,
    drill: target =>
      `Next game, heal whenever you drop under half health, and step back when they gain a level first. Deaths like these before 10:00: ${target}.`,
    steps: [
      'In the loading screen, decide which of their spells kills you, and at what level.',
      'Under half health, heal before you go near the wave again.',
      'When a hero is missing from another lane, play next to your tower.',
    ],
  },
  first_in: {
    title: 'Enter fights second',
    unit: 'fights opened by your death',
    evidence: ({value, moments, usual}) =>
      `You were the first to die in ${counted(value, 'fight')} that went against your team, ${atTimes(moments)}; ${usual}.`,
    drill: (target, position) =>
      `Next game, ${position === 3 ? 'jump only when three teammates are close enough to follow' : 'stay out of sight until one of their stuns has gone on somebody else'}. Fights that open with your death: ${target}.`,
    steps: [
      'Name the enemy who starts their fights, and hold back until you see them.',
      'As the teams gather, wait where they cannot see you.',
      'If starting is your job, count your teammates in range first.',
    ],
  },
  overstaying: {
    title: 'Leave a fight that is lost',
    unit: 'deaths in fights already lost',
    evidence: ({value, moments, usual}) =>
      `You died ${times(value)} in a fight where your team was already two heroes down, ${atTimes(moments)}; ${usual}.`,
    drill: target =>
      `Next game, turn and leave the moment that your team is two heroes down. Deaths in fights already lost: ${target}.`,
    steps: [
      'Choose your way out before the fight starts.',
      'Two teammates down with no kill in return is the signal: leave.',
      'Do not go back for a teammate who is already caught.',
    ],
  },
  rushing_back: {
    title: 'Reset after each death',
    unit: 'deaths straight after a respawn',
    evidence: ({value, moments, usual}) =>
      `You died within a minute of respawning ${times(value)}, ${atTimes(moments)}; ${usual}.`,
    drill: target =>
      `Next game, spend the first minute after each respawn away from where you died. Deaths in that minute: ${target}.`,
    steps: [
      'While dead, find their heroes and choose the safest place to go next.',
      'Never teleport into a fight that has already started.',
      'Wait for teammates who respawn within 15 s of you.',
    ],
  },
} satisfies Record<string, HabitWords>;
