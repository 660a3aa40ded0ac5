import type {Movement, Trends, WeekChange} from '@gma/analysis';
import type {Coach} from '@gma/contract';
import {percent} from '../format';
import {sayHabitAverage, sayPeersOf} from '../habits/figures';
import {sayPlainMeasure} from './focusCause';
import {signed} from './numbers';

export function sayTrends({
  games,
  earlierGames,
  moved,
}: Trends): NonNullable<Coach['trends']> {
  return {
    moved: moved.map(({line, isBetter}) => ({isBetter, text: sayChange(line)})),
    rest: `Nothing ${moved.length > 0 ? 'else ' : ''}has clearly moved between your last ${games} games and the ${earlierGames} before.`,
  };
}

export function sayChange(change: WeekChange): string {
  switch (change.type) {
    case 'winRate':
      return `Win rate: ${sayMovement(change, percent)}.`;
    case 'imp':
      return `IMP: you averaged ${sayMovement(change, signed)}.`;
    case 'habit': {
      const average = (value: number): string =>
        sayHabitAverage(change.kind, value);
      return `${sayPlainMeasure(change.kind)}: you averaged ${sayMovement(change, average)}. For your peers it is ${average(change.peers)}.`;
    }
    case 'stillBehind': {
      const {kind, own, peers, games} = change;
      return `${sayPlainMeasure(kind)}: you averaged ${sayHabitAverage(kind, own)} over ${games} games, still behind ${sayPeersOf(kind)}' ${sayHabitAverage(kind, peers)}.`;
    }
  }
}

export function sayMovement(
  {now, games, before, earlierGames}: Movement,
  figure: (value: number) => string,
): string {
  return `${figure(now)} over ${games} games, ${now > before ? 'up' : 'down'} from ${figure(before)} over the ${earlierGames} before`;
}
