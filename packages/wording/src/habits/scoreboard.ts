import {times, whole} from '../format';
import type {HabitWords} from './habitWords';

export const SCOREBOARD_HABITS = {
  dying_often: {
    title: 'Know your way out before you step up',
    unit: 'deaths',
    evidence: ({value, usual}) => `You died ${times(value)}; ${usual}.`,
    drill: target =>
      `Next game, ask before each move who can kill you and where they are. Deaths: ${target}.`,
    steps: [
      'In the loading screen, name the two enemies who can catch you.',
      'After each death, name the one thing that would have avoided it.',
      'Buy a defensive item as soon as the same hero has killed you twice.',
    ],
  },
  slow_farm: {
    title: 'Always be walking to creeps',
    unit: 'last hits a minute',
    evidence: ({value, scale, usual}) =>
      `You took ${whole(value / scale)} last hits, ${value.toFixed(1)} a minute; ${usual}.`,
    drill: target =>
      `Next game, pick your next wave or camp before you finish the current one. Last hits a minute: ${target}.`,
    steps: [
      'Warm up with five minutes of last hits in demo mode.',
      'Take the lane wave first, then the camps behind it.',
      'Check your last hits at 10:00, 20:00 and 30:00.',
    ],
  },
  low_levels: {
    title: 'Take the experience that nobody is using',
    unit: 'XP a minute',
    evidence: ({value, usual}) =>
      `You gained ${whole(value)} XP a minute; ${usual}.`,
    drill: target =>
      `Next game, take each wisdom shrine, and stand in any safe lane that your cores have left. XP a minute: ${target}.`,
    steps: [
      'Be at the wisdom shrine every seven minutes.',
      'Stand in a safe empty lane instead of following a farming core.',
      'Stay alive to the end of a fight: the experience goes to those who do.',
    ],
  },
  low_involvement: {
    title: 'Move with your team',
    unit: "of the team's kills",
    evidence: ({value, usual}) =>
      `You had a part in ${whole(value)}% of your team's kills; ${usual}.`,
    drill: target =>
      `Next game, whenever three teammates group, move towards them. Your part in the team's kills: ${target}.`,
    steps: [
      'Look at your teammates on the map after every wave or camp.',
      'Keep a teleport scroll for a fight under your own tower.',
      'When your ultimate is ready, ask for a smoke.',
    ],
  },
  low_damage: {
    title: 'Keep hitting in fights',
    unit: 'hero damage a minute',
    evidence: ({value, scale, usual}) =>
      `You dealt ${whole(value / scale)} hero damage, ${whole(value)} a minute; ${usual}.`,
    drill: target =>
      `Next game, hit the closest safe target in every fight instead of waiting for the perfect one. Hero damage a minute: ${target}.`,
    steps: [
      'Look for a fight each time you finish a big item.',
      'Use your spells on heroes early, so that they are ready again in the same fight.',
      'Buy what lets you stay in the fight before more damage.',
    ],
  },
  ignoring_towers: {
    title: 'Hit buildings when you are free to',
    unit: 'building damage in a win',
    evidence: ({value, usual}) =>
      `You dealt ${whole(value)} damage to buildings; in a win, ${usual}.`,
    drill: target =>
      `Next game, after each kill near a tower, hit it before any camp. Building damage: ${target}.`,
    steps: [
      'Push the wave in before a fight, so that a win leaves creeps at their tower.',
      'When they show on the far side of the map, hit the tower on yours.',
      'Push with the siege creep wave, every five minutes.',
    ],
  },
} satisfies Record<string, HabitWords>;
