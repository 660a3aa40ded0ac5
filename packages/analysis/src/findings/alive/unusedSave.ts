import {listed, score} from '../../format';
import {itemByKey} from '../../game/items';
import {sideOf} from '../../match/sides';
import {scoreFor, wentAgainst} from '../../study/fights';
import {shareIn} from '../../study/fightShare';
import {heroOf} from '../../study/playerView';
import {detector} from '../detector';
import {heldSince} from '../ownedItems';
import {teamFights} from './missedFight';

/** Items that help a teammate, and cool down fast enough to be ready at some point of any fight. */
const SAVES = [
  'glimmer_cape',
  'force_staff',
  'lotus_orb',
  'solar_crest',
  'pavise',
  'guardian_greaves',
  'mekansm',
  'pipe',
  'crimson_guard',
];

export const unusedSave = detector({
  kind: 'unused_save',
  title: 'A save left unused',
  find: view =>
    teamFights(view).flatMap(fight => {
      if (!wentAgainst(fight, view.side)) {
        return [];
      }
      const {presence, died} = shareIn(fight, view);
      const used = fight.parts?.[view.player]?.itemsUsed ?? [];
      const fallen = fight.deaths.filter(
        death => sideOf(death.player) === view.side,
      );
      const item =
        presence === 'present' &&
        !died &&
        SAVES.find(
          save =>
            !used.includes(save) &&
            heldSince(view, save, fight.startSec) !== null,
        );
      return item && fallen[0]
        ? {
            timeSec: fallen[0].timeSec,
            ...scoreFor(fight, view.side),
            item: itemByKey(item)?.name ?? item,
            fallen: [
              ...new Set(fallen.map(death => heroOf(view, death.player))),
            ],
          }
        : [];
    }),
  happened: fight =>
    `${listed(fight.fallen)} died in a fight that went ${score(fight)}. You survived it without using your ${fight.item}.`,
  advice: ({item}) => [
    `Stand within range of the teammate they will jump, and use ${item} on the first burst instead of waiting for low health.`,
    'Before a fight, decide whom your item is for, and watch that hero rather than the enemy.',
  ],
});
