import type {MapArea} from '@gma/analysis';
import type {Side} from '@gma/contract';

/** With its preposition, for a player of `side`: `in their triangle`, `at the Roshan pit`. */
export function sayMapArea({name, owner}: MapArea, side: Side): string {
  const whose = owner === side ? 'your' : 'their';
  switch (name) {
    case 'roshan_pit':
      return 'at the Roshan pit';
    case 'top_river':
      return 'by the top river';
    case 'bottom_river':
      return 'by the bottom river';
    case 'base':
    case 'jungle':
    case 'triangle':
      return `in ${whose} ${name}`;
    case 'mid_lane':
      return `on ${whose} side of mid`;
    case 'safe_lane':
    case 'off_lane':
      return `on ${whose} side of ${(name === 'safe_lane') === (owner === 'radiant') ? 'bottom' : 'top'} lane`;
  }
}
