import {itemName} from '../builds';
import {keptPurchasesOf} from '../builds/purchases';
import {clock} from '../format';
import {isSupport} from '../game/roles';
import {at} from '../numbers';
import type {ChatGame} from './answer';

/** Questions worth asking about this game, each of which the coach can answer. */
export function startersOf({study, player, review}: ChatGame): string[] {
  const {result, mistakes, lane, position} = review;
  const [firstItem] = keptPurchasesOf(study.match, player);
  const view = at(study.views, player);
  const hasKillers =
    view.replay !== null &&
    view.scenes.filter(scene => scene.killer).length > 1;
  return [
    result === null
      ? 'How did I do?'
      : `Why did we ${result === 'win' ? 'win' : 'lose'}?`,
    mistakes[0] &&
      `What happened at ${clock(Math.max(0, mistakes[0].timeSec))}?`,
    firstItem
      ? `Was my ${itemName(firstItem.item)} on time?`
      : 'How was my build?',
    hasKillers && 'Who killed me most?',
    lane?.outcome === 'lost' && 'How did my lane go?',
    isSupport(position) && view.standings.observers
      ? 'Did I ward enough?'
      : 'How was my farm?',
    'What should I work on?',
  ].filter(starter => typeof starter === 'string');
}
