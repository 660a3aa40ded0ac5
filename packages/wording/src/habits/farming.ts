import {clock, fixed, whole} from '../format';
import type {HabitWords} from './habitWords';
import {sayFarmingHere, sayLaneOpponents} from './phrases';

export const FARMING_HABITS = {
  lane_last_hits: {
    title: 'Last-hit before you harass',
    unit: 'last hits at 10:00',
    evidence: ({value, usual}) =>
      `You had ${whole(value)} last hits at 10:00; ${usual}.`,
    involved: sayLaneOpponents,
    drill: () => 'Hit a hero only when no creep is low.',
    inThisGame: ({ownSpell, laneLine}) =>
      ownSpell
        ? `Secure each ranged creep with ${ownSpell}. ${laneLine ?? ''}`.trim()
        : laneLine,
    steps: [
      'Time your hit by the allied creeps that are attacking your target.',
      'Secure each ranged creep, with a spell if you must.',
      'Pull creep aggro to bring the wave to you instead of walking into their range.',
    ],
  },
  farm_gaps: {
    title: 'Keep farming between fights',
    unit: 'last hits a minute after laning',
    evidence: ({value, moments: [slowestSec = 0], usual}) =>
      `In the mid game you took ${fixed(value, 1)} last hits for each minute alive, fewest from ${clock(slowestSec)}; ${usual}.`,
    drill: () =>
      'Pick your next wave or camp before you finish this one, and clear one on every walk.',
    inThisGame: sayFarmingHere,
    steps: [
      'Take the lane wave first, then the camps behind it.',
      'Never walk across the map empty-handed: clear what lies on the way.',
      'When a fight ends with nothing to take, be back on creeps within 15 s.',
    ],
  },
} satisfies Record<string, HabitWords>;
