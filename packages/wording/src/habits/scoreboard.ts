import {isSupport} from '@gma/analysis';
import {counted, fixed, percent, sentences, times, whole} from '../format';
import type {HabitWords} from './habitWords';
import {
  sayCounterpart,
  sayCatcher,
  sayMissedSpell,
  sayFarmingHere,
  sayKillers,
  sayLevelsBring,
} from './phrases';

export const SCOREBOARD_HABITS = {
  dying_often: {
    title: 'Know your way out before you step up',
    unit: 'deaths',
    evidence: ({value, usual}) => `You died ${times(value)}; ${usual}.`,
    involved: names =>
      sayKillers(names) ??
      (names.other &&
        `${names.other} took the most kills for them, ${names.otherKills}.`),
    drill: () => 'Before each move, ask who can kill you and where they are.',
    inThisGame: names => sentences(sayCatcher(names), names.safetyLine),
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
      `You took ${whole(value / scale)} last hits, ${fixed(value, 1)} a minute; ${usual}.`,
    involved: sayCounterpart('took'),
    drill: () => 'Pick your next wave or camp before you finish this one.',
    inThisGame: sayFarmingHere,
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
    involved: sayCounterpart('gained'),
    drill: () =>
      'Next game, take each wisdom shrine, and stand in any safe lane that your cores have left.',
    inThisGame: sayLevelsBring,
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
    involved: ({counterpart}) =>
      counterpart &&
      `Their ${counterpart.name} had ${percent(counterpart.value)}.`,
    drill: () => 'Whenever three teammates group, move towards them.',
    inThisGame: sayMissedSpell,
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
    involved: sayCounterpart('dealt'),
    drill: position =>
      isSupport(position)
        ? 'Cast your damage spells early in every fight, so that they are ready again before it ends.'
        : 'Hit the closest safe target in every fight instead of waiting for the perfect one.',
    inThisGame: ({ownSpell, fightLine}) =>
      fightLine ?? (ownSpell && `Get ${ownSpell} out in every fight.`),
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
    drill: () => 'After each kill near a tower, hit it before any camp.',
    inThisGame: ({pushLine}) => pushLine,
    steps: [
      'Push the wave in before a fight, so that a win leaves creeps at their tower.',
      'When they show on the far side of the map, hit the tower on yours.',
      'Push with the siege creep wave, every five minutes.',
    ],
  },
  few_denies: {
    title: 'Contest every creep in lane',
    unit: 'denies',
    evidence: ({value, usual}) =>
      `You denied ${counted(value, 'creep')}; ${usual}.`,
    involved: sayCounterpart('denied'),
    drill: () =>
      'When no last hit is due, attack your own creeps under half health, the ranged one first.',
    inThisGame: ({laneLine}) => laneLine,
    steps: [
      'Watch the health of your own creeps as closely as theirs.',
      'Start your attack as their hero steps up for the creep.',
      'Deny the ranged creep above all: it is worth the most experience.',
    ],
  },
  low_healing: {
    title: 'Heal from the first hit',
    unit: 'healing a minute',
    evidence: ({value, scale, usual}) =>
      `You healed ${whole(value / scale)}, ${whole(value)} a minute; ${usual}.`,
    drill: () =>
      'Stay in range of the core who is being hit, and heal early, so that it is ready again in the same fight.',
    inThisGame: ({ownSpell, otherSpell}) =>
      ownSpell &&
      `Use ${ownSpell}${otherSpell ? ` to keep them too healthy for ${otherSpell}` : ' between fights too'}.`,
    steps: [
      'Before a fight, choose the core whom you will stand behind.',
      'Heal as the damage starts, not when they are nearly dead.',
      'Buy enough mana to heal between fights as well.',
    ],
  },
} satisfies Record<string, HabitWords>;
