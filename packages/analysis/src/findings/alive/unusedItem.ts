import {itemAnswersTo, type ItemAnswer} from '../../heroes';
import {otherSide, teamOf} from '../../match/sides';
import {at} from '../../numbers';
import {scoreFor, type StudiedFight} from '../../study/fights';
import type {ReplayView} from '../../study/playerView';
import {detector} from '../detector';
import {hasCast, heroesHaveOwnKits} from '../kits';
import {lostFightsSurvived, unusedOf} from './survivedFights';

/** Bought to be used on an enemy in every fight, and back within about half a minute. */
const FIGHT_ITEMS = [
  'sheepstick',
  'abyssal_blade',
  'bloodthorn',
  'orchid',
  'nullifier',
  'heavens_halberd',
  'gungir',
  'rod_of_atos',
  'shivas_guard',
];

export const unusedItem = detector({
  kind: 'unused_item',
  needs: ['kills', 'fights', 'purchases'],
  find: view =>
    lostFightsSurvived(view).flatMap(fight => {
      const item = unusedOf(FIGHT_ITEMS, fight, view);
      return item
        ? {
            timeSec: fight.firstDeathSec,
            ...scoreFor(fight, view.side),
            item,
            target: targetOf(item, fight, view),
          }
        : [];
    }),
});

/** An enemy who cast a spell in that fight which the item answers. */
function targetOf(
  item: string,
  fight: StudiedFight,
  view: ReplayView,
): {player: number; answer: ItemAnswer} | null {
  for (const player of heroesHaveOwnKits(view)
    ? teamOf(otherSide(view.side))
    : []) {
    const answer = itemAnswersTo(
      at(view.match.players, player).heroId,
      view.line.heroId,
      view.position,
    )?.find(each => each.item === item && hasCast(fight, player, each.spell));
    if (answer) {
      return {player, answer};
    }
  }
  return null;
}
