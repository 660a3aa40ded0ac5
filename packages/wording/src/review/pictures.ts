import {
  at,
  itemName,
  spellNameOf,
  type DamageFacts,
  type PictureFacts,
} from '@gma/analysis';
import type {Pictures} from '@gma/contract';

export function sayPictures(facts: PictureFacts): Pictures {
  const {damageTaken, heroIds} = facts;
  return {
    ...facts,
    damageTaken: damageTaken && {
      byType: damageTaken.byType,
      sources: damageTaken.sources.map(source => ({
        heroId: at(heroIds, source.dealer),
        name: saySource(source),
        type: source.type,
        amount: source.amount,
      })),
    },
  };
}

function saySource({kind, source}: DamageFacts['sources'][number]): string {
  switch (kind) {
    case 'attack':
      return 'Attacks';
    case 'item':
      return itemName(source);
    case 'summon':
      return 'Summons';
    default:
      return spellNameOf(source) ?? 'Another spell';
  }
}
