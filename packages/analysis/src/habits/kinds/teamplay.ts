import {idleBuyback} from '../../findings/alive/idleBuyback';
import {missedFight, teamFights} from '../../findings/alive/missedFight';
import {
  CONVERSION_SEC,
  openings,
  unconvertedFight,
} from '../../findings/alive/unconvertedFight';
import {deathAfterBuyback} from '../../findings/deaths/afterBuyback';
import type {Detector} from '../../findings/detector';
import {atTimes, counted, spelled, times} from '../../format';
import type {Habit} from '../habit';
import {hasLogs, tally} from '../observe';

export const missingFights: Habit = {
  kind: 'missing_fights',
  title: 'Be there when your team fights',
  unit: 'missed fights',
  shape: 'count',
  decimals: 0,
  tier: 'basics',
  observe: view =>
    hasLogs(view) ? tally(view, missedFight, 1, teamFights(view).length) : null,
  evidence: ({value, scale, moments, usual}) =>
    `You were alive but absent when your team lost ${value} of its ${counted(scale, 'fight')} after laning, ${atTimes(moments)}; ${usual}.`,
  drill: goal =>
    `Next game, whenever three teammates group, move towards them or tell them that you are not coming. Lost fights without you: ${goal}.`,
  steps: [
    'Look at your teammates on the map after every wave or camp.',
    'Keep a teleport scroll ready, and stay within reach of a fight.',
    'If you will not join, say so before the fight, not during it.',
  ],
};

export const notConverting: Habit = {
  kind: 'not_converting',
  title: 'Turn won fights into buildings',
  unit: 'won fights left unused',
  shape: 'count',
  decimals: 0,
  tier: 'advanced',
  observe: view =>
    hasLogs(view)
      ? tally(view, unconvertedFight, 1, openings(view).length)
      : null,
  evidence: ({value, scale, moments, usual}) =>
    `Your team won ${counted(scale, 'fight')} after 15:00 that left you alive and two heroes up, and took nothing within ${CONVERSION_SEC} s of ${value === scale ? (value === 1 ? 'it' : 'any') : spelled(value)}, ${atTimes(moments)}; ${usual}.`,
  drill: goal =>
    `Next game, when two enemies are dead, walk to the nearest tower or Roshan before any camp. Won fights left unused: ${goal}.`,
  steps: [
    'Before a fight, know which building or Roshan a win would buy.',
    'Ping it as the last kill lands, and walk there first.',
    'Go back to farming only when their timers are under 15 s.',
  ],
};

const wastedBuyback: Detector = view =>
  [...deathAfterBuyback(view), ...idleBuyback(view)].sort(
    (a, b) => a.timeSec - b.timeSec,
  );

export const hastyBuybacks: Habit = {
  kind: 'hasty_buybacks',
  title: 'Buy back only with a plan',
  unit: 'wasted buybacks',
  shape: 'count',
  decimals: 0,
  tier: 'advanced',
  observe: view =>
    hasLogs(view) &&
    view.replay.timeline.buybacks.some(({player}) => player === view.player)
      ? tally(view, wastedBuyback, 1)
      : null,
  evidence: ({value, moments, usual}) =>
    `A buyback of yours ended in a second death or changed nothing ${times(value)}, ${atTimes(moments)}; ${usual}.`,
  drill: goal =>
    `Next game, count who will be alive beside you before you buy back, and come back behind them. Wasted buybacks: ${goal}.`,
  steps: [
    'Ask who else has buyback before you spend yours.',
    'Buy back only when it brings your team to even numbers or better.',
    'Return to the edge of the fight: a second death lasts longer.',
  ],
};
