import {CONVERSION_SEC} from '@gma/analysis';
import {atTimes, counted, sentences, times} from '../format';
import type {HabitWords} from './habitWords';
import {sayMissedSpell, sayPeersDo} from './phrases';

export const TEAMPLAY_HABITS = {
  missing_fights: {
    title: 'Be there when your team fights',
    unit: 'missed fights',
    evidence: facts =>
      `Your team lost ${counted(facts.value, 'fight')} while you were alive and took no part, ${atTimes(facts.moments)}. ${sayPeersDo(facts, 'misses such a fight')}`,
    drill: () =>
      'When three teammates group, move towards them, or tell them that you are not coming.',
    inThisGame: sayMissedSpell,
    steps: [
      'Look at your teammates on the map after every wave or camp.',
      'Keep a teleport scroll ready, and stay within reach of a fight.',
      'If you will not join, say so before the fight, not during it.',
    ],
  },
  not_converting: {
    title: 'Turn won fights into buildings',
    unit: 'won fights left unused',
    evidence: facts =>
      `Your team took nothing within ${CONVERSION_SEC} s of ${counted(facts.value, 'won fight')} that left you alive and two heroes up, ${atTimes(facts.moments)}. ${sayPeersDo(facts, 'sees that')}`,
    drill: () =>
      'When two enemies are dead, walk to the nearest tower or Roshan before any camp.',
    inThisGame: ({pushLine}) => pushLine,
    steps: [
      'Before a fight, know which building or Roshan a win would buy.',
      'Ping it as the last kill lands, and walk there first.',
      'Go back to farming only when their timers are under 15 s.',
    ],
  },
  hasty_buybacks: {
    title: 'Buy back only with a plan',
    unit: 'wasted buybacks',
    evidence: facts =>
      `Your buyback ended in a second death or changed nothing ${times(facts.value)}, ${atTimes(facts.moments)}.`,
    drill: () =>
      'Count who will be alive beside you before you buy back, and come back behind them.',
    inThisGame: ({ownSpell, otherSpell}) =>
      sentences(
        ownSpell && `Check that ${ownSpell} is ready first.`,
        otherSpell && `Stay out of reach of ${otherSpell} until it is spent.`,
      ),
    steps: [
      'Ask who else has buyback before you spend yours.',
      'Buy back only when it brings your team to even numbers or better.',
      'Return to the edge of the fight: a second death lasts longer.',
    ],
  },
  spell_uncast: {
    title: 'Cast your key spell before you die',
    unit: 'deaths with a key spell uncast',
    evidence: ({value, moments}) =>
      `You died ${times(value)} in a fight without casting a spell that your peers nearly always do, ${atTimes(moments)}.`,
    involved: ({uncast}) =>
      uncast && `It was ${uncast}; the log cannot show stuns or cooldowns.`,
    drill: () =>
      'Before each fight, choose the spell that you must not die with, and cast it early.',
    inThisGame: ({uncast, otherSpell}) =>
      uncast &&
      otherSpell &&
      `Here, get ${uncast} out before ${otherSpell} can stop you.`,
    steps: [
      'As the teams gather, check that the spell is ready and that you have its mana.',
      'Cast it on a good target rather than waiting for the perfect one.',
      'While it is on cooldown, tell your team, and do not take a fight.',
    ],
  },
} satisfies Record<string, HabitWords>;
